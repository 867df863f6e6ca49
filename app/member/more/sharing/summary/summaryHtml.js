import { buildChartSvg } from './chartSvg';
import { html } from './html';
import { SUMMARY_STYLE } from './summaryStyle';

function buildList(items) {
  return html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

function buildRow([label, value, date, detail]) {
  return html`
    <tr>
      <th scope="row">${label}</th>
      <td class="value">${value}</td>
      <td class="date">${date}</td>
      <td class="detail">${detail}</td>
    </tr>
  `;
}

function buildTable(rows) {
  return html`<table>
    ${rows.map(buildRow)}
  </table>`;
}

function buildFigures(charts) {
  return charts.map(
    (chart) => html`
      <figure>
        <h3>${chart.title}</h3>
        <p>${chart.caption}</p>
        ${buildChartSvg(chart)}
      </figure>
    `,
  );
}

const BODY_BUILDERS_BY_KIND = { list: buildList, table: buildTable, charts: buildFigures };

function buildSection({ title, kind, items, emptyText, note }) {
  return html`
    <section>
      <h2>${title}</h2>
      ${items.length > 0 ? BODY_BUILDERS_BY_KIND[kind](items) : html`<p>${emptyText}</p>`}
      ${note ? html`<p class="note">${note}</p>` : ''}
    </section>
  `;
}

/** Returns a self-contained HTML document for content, a result of buildSummaryContent. */
export function buildSummaryHtml({ title, name, profileDetails, sections, footer }) {
  const document = html`
    <!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${SUMMARY_STYLE}
      </head>
      <body>
        <header>
          <p>${title}</p>
          <h1>${name}</h1>
          <p>${profileDetails.join(' · ')}</p>
        </header>
        <main>${sections.map(buildSection)}</main>
        <footer>
          <p>${name} · ${title}</p>
          <p>${footer}</p>
        </footer>
      </body>
    </html>
  `;
  return document.text;
}
