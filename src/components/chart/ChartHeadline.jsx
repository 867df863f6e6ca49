import { StyleSheet, View } from 'react-native';

import { calculateMean, roundTo } from '../../../domain/numbers';
import { SPACE } from '../../constants/layout';
import { useTodayDate } from '../../hooks/useDeviceState';
import { formatDay } from '../../utils/dateFormat';
import { formatNumber } from '../../utils/textFormat';
import Badge from '../Badge';
import Text from '../Text';

function calculateRoundedMean(points) {
  const mean = calculateMean(points.map((point) => point.value));
  return roundTo(mean, mean < 10 ? 1 : 0);
}

function ChangeBadge({ points, dayCount, unitSymbol, goodDirection }) {
  const change = roundTo(points.at(-1).value - points[0].value, 4);
  if (change === 0) {
    return <Badge tone="secondaryText" label={`No change in ${dayCount} days`} />;
  }
  const direction = change > 0 ? 'up' : 'down';
  return (
    <Badge
      icon={`arrow-${direction}`}
      tone={direction === goodDirection ? 'success' : 'secondaryText'}
      label={`${change > 0 ? 'Up' : 'Down'} ${formatNumber(Math.abs(change))} ${unitSymbol} in ${dayCount} days`}
    />
  );
}

/** Shows one day's value, beside the period's mean for bars or its change for a line. */
export default function ChartHeadline({
  kind,
  date,
  valueText,
  points,
  dayCount,
  unitSymbol,
  goodDirection,
}) {
  const todayDate = useTodayDate();
  const meanValue = calculateRoundedMean(points);

  return (
    <View style={styles.headline}>
      <View>
        <Text variant="title">
          {valueText}{' '}
          <Text variant="secondary" style={styles.unit}>
            {unitSymbol}
          </Text>
        </Text>
        <Text variant="caption">{formatDay(date, todayDate)}</Text>
      </View>
      {points.length > 1 && kind === 'bar' && (
        <Badge label={`Average ${formatNumber(meanValue)} ${unitSymbol}`} />
      )}
      {points.length > 1 && kind === 'line' && (
        <ChangeBadge
          points={points}
          dayCount={dayCount}
          unitSymbol={unitSymbol}
          goodDirection={goodDirection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  unit: { fontWeight: '400' },
});
