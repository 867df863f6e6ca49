import { buildSummaryContent } from './summaryContent';
import { buildSummaryHtml } from './summaryHtml';
import { buildSummary, buildSummaryMember } from '../../../../../dev/testing/doctorSummary';

const MARKUP = `<b>"A" & 'B'</b>`;
const ESCAPED_MARKUP = '&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;';

function buildHtml(summaryFields, memberFields) {
  return buildSummaryHtml(
    buildSummaryContent(buildSummary(summaryFields), buildSummaryMember(memberFields)),
  );
}

function buildLabTests(fields) {
  const latest = { test: 'ALT', value: 31, unit: 'U/L', takenAt: '2027-01-08', ...fields };
  return [{ latest, previous: null }];
}

test.each([
  ["the member's name", {}, { displayName: MARKUP }],
  ['a medication', { medicationNames: [MARKUP] }, {}],
  ['a lab test', { labTests: buildLabTests({ test: MARKUP }) }, {}],
  ['a lab unit', { labTests: buildLabTests({ unit: MARKUP }) }, {}],
])('markup in %s stays text', (_, summaryFields, memberFields) => {
  const summaryHtml = buildHtml(summaryFields, memberFields);

  expect(summaryHtml).toContain(ESCAPED_MARKUP);
  expect(summaryHtml).not.toContain('<b>');
});

test('a section without data says so', () => {
  expect(buildHtml()).toContain('No readings in the 7 days to 8 Jan 2027');
});

test('a summary without data prints no missing value', () => {
  expect(buildHtml()).not.toMatch(/undefined|null|NaN/);
});

test('draws a trend as an inline SVG path', () => {
  const points = [
    { date: '2026-12-10', value: 84 },
    { date: '2027-01-08', value: 80 },
  ];

  expect(buildHtml({ trends: { weight_kg: points } })).toContain('d="M48.6 10.0L317.4 86.0"');
});
