import { addDays, countDaysBetween } from '../../../domain/dates';
import { roundTo } from '../../../domain/numbers';

const PLOT_MARGIN = { top: 10, right: 8, bottom: 24, left: 44 };
const TICK_INTERVAL_COUNT = 3;
const MIN_WIDTH_FOR_MIDDLE_TICK = 240;

/** Returns the smallest round step (1, 2 or 5 times a power of ten) that is at least minStep. */
function getRoundStep(minStep) {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return [1, 2, 5, 10].find((multiple) => multiple * magnitude >= minStep) * magnitude;
}

/** Returns round values that enclose values. Equal values get a range around them. */
function calculateTickValues(values) {
  const padding = Math.max(...values) === Math.min(...values) ? 1 : 0;
  const min = Math.max(0, Math.min(...values) - padding);
  const max = Math.max(...values) + padding;
  const step = getRoundStep((max - min) / TICK_INTERVAL_COUNT);
  const firstMultiple = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_, index) =>
    roundTo((firstMultiple + index) * step, 4),
  );
}

function calculateDateTicks(startDate, endDate, plot) {
  const startTick = { date: startDate, x: plot.left, anchor: 'start' };
  const endTick = { date: endDate, x: plot.right, anchor: 'end' };
  if (plot.right - plot.left < MIN_WIDTH_FOR_MIDDLE_TICK) {
    return [startTick, endTick];
  }
  const middleDate = addDays(startDate, Math.ceil(countDaysBetween(startDate, endDate) / 2));
  return [
    startTick,
    { date: middleDate, x: (plot.left + plot.right) / 2, anchor: 'middle' },
    endTick,
  ];
}

/**
 * Maps seriesList, an array of arrays of { date, value } with at least one point, to coordinates.
 * The x axis is scaled by time from startDate to endDate. The y axis also covers includedValues.
 */
export function calculateChartLayout({
  seriesList,
  startDate,
  endDate,
  includedValues = [],
  width,
  height,
}) {
  const plot = {
    left: PLOT_MARGIN.left,
    right: width - PLOT_MARGIN.right,
    top: PLOT_MARGIN.top,
    bottom: height - PLOT_MARGIN.bottom,
  };
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const dayWidth = (plot.right - plot.left) / dayCount;
  const tickValues = calculateTickValues([
    ...seriesList.flat().map((point) => point.value),
    ...includedValues,
  ]);
  const valueRange = tickValues.at(-1) - tickValues[0];

  const getX = (date) => plot.left + (countDaysBetween(startDate, date) + 0.5) * dayWidth;
  const getY = (value) =>
    plot.bottom - ((value - tickValues[0]) / valueRange) * (plot.bottom - plot.top);

  return {
    plot,
    dayWidth,
    getY,
    seriesList: seriesList.map((points) =>
      points.map((point) => ({ ...point, x: getX(point.date), y: getY(point.value) })),
    ),
    valueTicks: tickValues.map((value) => ({ value, y: getY(value) })),
    dateTicks: calculateDateTicks(startDate, endDate, plot),
  };
}

export function buildLinePath(points) {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** One path of vertical strokes: 365 separate rectangles would each be a native view. */
export function buildBarPath(points, baselineY) {
  return points.map(({ x, y }) => `M${x.toFixed(1)} ${baselineY}V${y.toFixed(1)}`).join('');
}

export function findNearestPoint(points, x) {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
