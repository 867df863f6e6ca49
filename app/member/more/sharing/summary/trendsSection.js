import { formatFullDate } from './summaryFormat';
import { BIOMETRIC_DEFINITIONS, getBiometricUnit } from '../../../../../domain/biometrics';
import { addDays, countDaysBetween } from '../../../../../domain/dates';
import { SERIES_DAY_COUNTS } from '../../../../../domain/series';
import { toDisplayValue } from '../../../../../domain/units';

const MIN_POINT_COUNT = 2;

/** "80.5 on 8 Jan 2027", or "135/85 on 8 Jan 2027" when that date has a secondary point. */
export function describePoint({ secondaryPoints }, { date, value }) {
  const secondaryPoint = secondaryPoints.find((point) => point.date === date);
  const valueText = secondaryPoint ? `${value}/${secondaryPoint.value}` : value;
  return `${valueText} on ${formatFullDate(date)}`;
}

/** Returns the start of the shortest standard period that reaches back to firstDate. */
function findStartDate(firstDate, endDate) {
  const dayCount = SERIES_DAY_COUNTS.find((count) => count > countDaysBetween(firstDate, endDate));
  return addDays(endDate, 1 - dayCount);
}

function buildChart(type, { trends, date: endDate }, units) {
  const unit = getBiometricUnit(type, units);
  const convertPoint = ({ date, value }) => ({ date, value: toDisplayValue(value, unit) });
  const points = trends[type].map(convertPoint);
  const chart = {
    title: `${BIOMETRIC_DEFINITIONS[type].label} (${unit.symbol})`,
    points,
    secondaryPoints: type === 'systolic' ? trends.diastolic.map(convertPoint) : [],
    startDate: findStartDate(points[0].date, endDate),
    endDate,
  };
  const caption = `From ${describePoint(chart, points[0])} to ${describePoint(chart, points.at(-1))}`;
  return { ...chart, caption };
}

export function buildTrendsSection(summary, units) {
  const chartedTypes = Object.keys(summary.trends).filter(
    (type) => type !== 'diastolic' && summary.trends[type].length >= MIN_POINT_COUNT,
  );
  return {
    title: 'Trends',
    kind: 'charts',
    items: chartedTypes.map((type) => buildChart(type, summary, units)),
    emptyText: 'Too few readings in the last year to show a trend',
  };
}
