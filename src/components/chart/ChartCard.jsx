import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SERIES_DAY_COUNTS } from '../../../domain/series';
import { useIsOnline, useTodayDate } from '../../hooks/useDeviceState';
import { toDeviceDate } from '../../utils/dateFormat';
import { formatCount, formatNumber } from '../../utils/textFormat';
import Badge from '../Badge';
import Card from '../Card';
import ChipSelect from '../ChipSelect';
import Text from '../Text';
import Chart from './Chart';
import ChartHeadline from './ChartHeadline';

const RANGE_OPTIONS = SERIES_DAY_COUNTS.map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

function describePoints(title, points, dayCount, unitSymbol) {
  const values = points.map((point) => point.value);
  const valueRange = `from ${formatNumber(Math.min(...values))} to ${formatNumber(Math.max(...values))} ${unitSymbol}`;
  return `${title}, last ${dayCount} days: ${formatCount(points.length, 'day')} with data, ${valueRange}`;
}

function describeMissingData(query, isOnline, dayCount) {
  if (query.data) return `Nothing to chart in the last ${dayCount} days`;
  if (!isOnline) return 'This chart will load when you are back online';
  return query.error
    ? 'We could not load this chart. Pull down to try again.'
    : 'Loading the chart…';
}

/**
 * A chart with its headline and range chips. points are { date, value } in the unit shown, derived
 * from query. target is { max, description }. A change in goodDirection, 'up' or 'down', is green.
 */
export default function ChartCard({
  title,
  isTitleVisible = false,
  kind = 'line',
  tone = 'primary',
  query,
  points,
  secondaryPoints = [],
  unitSymbol,
  target,
  goodDirection,
  dayCount,
  onChangeDayCount,
}) {
  const endDate = useTodayDate();
  const isOnline = useIsOnline();
  const [selectedDate, setSelectedDate] = useState(null);
  const startDate = toDeviceDate(moment(endDate).subtract(dayCount - 1, 'days'));
  // A cached series can start before today's range.
  const isInRange = ({ date }) => date >= startDate && date <= endDate;
  const visiblePoints = points.filter(isInRange);
  const headlinePoint =
    visiblePoints.find(({ date }) => date === selectedDate) ?? visiblePoints.at(-1);
  const secondaryPoint = secondaryPoints.find(({ date }) => date === headlinePoint?.date);

  return (
    <Card>
      {isTitleVisible && (
        <Text isBold role="heading">
          {title}
        </Text>
      )}
      {headlinePoint ? (
        <>
          <ChartHeadline
            kind={kind}
            date={headlinePoint.date}
            valueText={
              formatNumber(headlinePoint.value) + (secondaryPoint ? `/${secondaryPoint.value}` : '')
            }
            points={visiblePoints}
            dayCount={dayCount}
            unitSymbol={unitSymbol}
            goodDirection={goodDirection}
          />
          <Chart
            kind={kind}
            tone={tone}
            points={visiblePoints}
            secondaryPoints={secondaryPoints.filter(isInRange)}
            startDate={startDate}
            endDate={endDate}
            target={target}
            summary={describePoints(title, visiblePoints, dayCount, unitSymbol)}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
          {target && <Badge tone="success" label={`Target: ${target.description}`} />}
        </>
      ) : (
        <View style={styles.missingData}>
          <Text variant="secondary" isCentered>
            {describeMissingData(query, isOnline, dayCount)}
          </Text>
        </View>
      )}
      <ChipSelect
        label={`${title} chart range`}
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={onChangeDayCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  missingData: { minHeight: 96, justifyContent: 'center' },
});
