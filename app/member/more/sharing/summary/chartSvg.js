import { html } from './html';
import { formatFullDate } from './summaryFormat';
import {
  buildLinePath,
  calculateChartLayout,
} from '../../../../../src/components/chart/chartLayout';
import { formatNumber } from '../../../../../src/utils/textFormat';

const CHART_SIZE = { width: 330, height: 110 };
const DATE_LABEL_OFFSET = 16;
const MAX_MARKER_COUNT = 40;

function buildAxes({ plot, valueTicks, dateTicks }) {
  const labelY = plot.bottom + DATE_LABEL_OFFSET;
  return [
    valueTicks.map(
      ({ y }) => html`<line x1="${plot.left}" x2="${plot.right}" y1="${y}" y2="${y}" />`,
    ),
    valueTicks.map(
      ({ value, y }) => html`<text y="${y}" dy="0.35em">${formatNumber(value)}</text>`,
    ),
    dateTicks.map(
      ({ date, x, anchor }) =>
        html`<text x="${x}" y="${labelY}" text-anchor="${anchor}">${formatFullDate(date)}</text>`,
    ),
  ];
}

function buildSeries(points, className) {
  const markedPoints = points.length <= MAX_MARKER_COUNT ? points : points.slice(-1);
  return html`
    <g class="${className}">
      <path d="${buildLinePath(points)}" />
      ${markedPoints.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2" />`)}
    </g>
  `;
}

export function buildChartSvg({ title, points, secondaryPoints, startDate, endDate }) {
  const seriesList = [points, secondaryPoints];
  const layout = calculateChartLayout({ seriesList, startDate, endDate, ...CHART_SIZE });
  const [primarySeries, secondarySeries] = layout.seriesList;
  return html`
    <svg viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}" role="img" aria-label="${title}">
      <g>${buildAxes(layout)}</g>
      ${buildSeries(primarySeries, 'primary-series')}
      ${buildSeries(secondarySeries, 'secondary-series')}
    </svg>
  `;
}
