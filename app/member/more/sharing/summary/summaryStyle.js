import { html } from './html';
import { LIGHT_COLORS } from '../../../../../src/constants/colors';

export const PAGE_MARGIN_POINTS = 36;

export const SUMMARY_STYLE = html`
  <style>
    @page {
      margin: ${PAGE_MARGIN_POINTS}pt;
    }
    * {
      margin: 0;
      padding: 0;
    }
    body {
      color: ${LIGHT_COLORS.text};
      font:
        11.5px/15px -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      /* A row of charts is one line, and a page may break after any row. */
      orphans: 1;
      widows: 1;
    }
    header {
      border-bottom: 2px solid ${LIGHT_COLORS.primary};
      padding-bottom: 8px;
    }
    h1 {
      font-size: 20px;
      line-height: 26px;
    }
    h2 {
      break-after: avoid;
      color: ${LIGHT_COLORS.primaryText};
      font-size: 11px;
      letter-spacing: 0.6px;
      margin: 14px 0 4px;
      text-transform: uppercase;
    }
    h3 {
      font-size: inherit;
    }
    ul {
      columns: 3;
      column-gap: 8px;
    }
    li {
      break-inside: avoid;
      margin-left: 14px;
    }
    table {
      border-collapse: collapse;
      table-layout: fixed;
      width: 100%;
    }
    tr {
      border-top: 1px solid ${LIGHT_COLORS.divider};
      break-inside: avoid;
    }
    th,
    td {
      font-weight: normal;
      padding: 2px 8px 2px 0;
      text-align: left;
      vertical-align: top;
    }
    .value {
      font-weight: bold;
      width: 19%;
    }
    .date {
      width: 14%;
    }
    .detail {
      width: 31%;
    }
    figure {
      break-inside: avoid;
      display: inline-block;
      margin: 0 2% 6px 0;
      vertical-align: top;
      width: 47%;
    }
    svg {
      display: block;
    }
    line {
      stroke: ${LIGHT_COLORS.divider};
    }
    text {
      fill: ${LIGHT_COLORS.secondaryText};
      font-size: 10px;
    }
    path {
      fill: none;
      stroke: currentColor;
      stroke-linejoin: round;
      stroke-width: 1.25;
    }
    circle {
      fill: currentColor;
    }
    .primary-series {
      color: ${LIGHT_COLORS.primary};
    }
    .secondary-series {
      color: ${LIGHT_COLORS.accent};
    }
    p,
    .detail {
      color: ${LIGHT_COLORS.secondaryText};
    }
    .note {
      font-style: italic;
      margin-top: 4px;
    }
    footer {
      font-size: 10px;
      line-height: 13px;
      margin-top: 12px;
    }
  </style>
`;
