import { buildSummaryContent } from './summaryContent';
import { buildSummary, buildSummaryMember } from '../../../../../dev/testing/doctorSummary';

const US_UNITS = { weight: 'lb', height: 'in', ldl: 'mg/dL' };
const WEIGHT = { type: 'weight_kg', value: 80, localDate: '2027-01-05', source: 'wearable' };
const WEIGHT_POINTS = [
  { date: '2026-12-10', value: 84 },
  { date: '2027-01-05', value: 80 },
];
const LDL_TEST = {
  latest: { test: 'LDL cholesterol', value: 3, unit: 'mmol/L', takenAt: '2026-12-01' },
  previous: { test: 'LDL cholesterol', value: 140, unit: 'mg/dL', takenAt: '2026-06-01' },
};

function buildContent(summaryFields, memberFields) {
  return buildSummaryContent(buildSummary(summaryFields), buildSummaryMember(memberFields));
}

function buildSection(title, summaryFields, memberFields) {
  const { sections } = buildContent(summaryFields, memberFields);
  return sections.find((section) => section.title === title);
}

describe('the profile', () => {
  test("gives age, sex, smoking and height in the member's unit", () => {
    expect(buildContent({}, { units: US_UNITS }).profileDetails).toEqual([
      'Born 15 Jun 1970 (age 56)',
      'Sex: Male',
      'Height: 5 ft 9 in',
      'Non-smoker',
    ]);
  });

  test('omits the details that are unknown', () => {
    const memberFields = { birthDate: null, heightCm: null, smoker: null };

    expect(buildContent({}, memberFields).profileDetails).toEqual(['Sex: Male']);
  });

  test('identifies a member without a name by e-mail address', () => {
    expect(buildContent({}, { displayName: null }).name).toBe('sam@example.com');
  });

  test('says how many medications are left out', () => {
    const summaryFields = { medicationNames: ['metformin'], medicationCount: 3 };

    expect(buildSection('Medications', summaryFields).note).toBe('Not shown: 2 other medications.');
  });
});

describe('readings', () => {
  test("a reading has its value in the member's unit, its date and its source", () => {
    const section = buildSection(
      'Latest readings',
      { latestReadings: [WEIGHT] },
      { units: US_UNITS },
    );

    expect(section.items).toEqual([['Weight', '176.4 lb (BMI 26.0)', '5 Jan 2027', 'Device']]);
  });

  test('the blood pressure mean says how many readings it rests on', () => {
    const bloodPressureMean = { systolic: 131.5, diastolic: 84.3, readingCount: 6, dayCount: 3 };

    expect(buildSection('7-day blood pressure', { bloodPressureMean }).items).toEqual([
      ['Average', '132/84 mmHg', 'To 8 Jan 2027', '6 readings on 3 days'],
    ]);
  });

  test('a mean without diastolic readings says so', () => {
    const bloodPressureMean = { systolic: 135, diastolic: null, readingCount: 1, dayCount: 1 };

    expect(buildSection('7-day blood pressure', { bloodPressureMean }).items).toEqual([
      ['Average, systolic only', '135 mmHg', 'To 8 Jan 2027', '1 reading on 1 day'],
    ]);
  });
});

describe('trends', () => {
  test("a chart is in the member's unit", () => {
    const trends = { weight_kg: WEIGHT_POINTS };

    expect(buildSection('Trends', { trends }, { units: US_UNITS }).items).toMatchObject([
      { title: 'Weight (lb)', points: [{ value: 185.2 }, { value: 176.4 }] },
    ]);
  });

  test('one point makes no chart', () => {
    const trends = { weight_kg: WEIGHT_POINTS.slice(1) };

    expect(buildSection('Trends', { trends }).items).toEqual([]);
  });

  test('systolic and diastolic share one chart', () => {
    const trends = {
      systolic: [
        { date: '2027-01-01', value: 140 },
        { date: '2027-01-08', value: 130 },
      ],
      diastolic: [{ date: '2027-01-08', value: 82 }],
    };

    expect(buildSection('Trends', { trends }).items).toMatchObject([
      { caption: 'From 140 on 1 Jan 2027 to 130/82 on 8 Jan 2027' },
    ]);
  });

  test.each([
    ['2026-12-10', '2026-12-10'],
    ['2026-12-09', '2026-10-11'],
    ['2026-01-09', '2026-01-09'],
  ])('a chart whose first point is on %s starts on %s', (date, expectedStartDate) => {
    const trends = { weight_kg: [{ date, value: 84 }, WEIGHT_POINTS[1]] };

    expect(buildSection('Trends', { trends }).items[0].startDate).toBe(expectedStartDate);
  });
});

describe('labs', () => {
  test("a test has its last two results in the member's unit", () => {
    expect(
      buildSection('Lab results', { labTests: [LDL_TEST] }, { units: US_UNITS }).items,
    ).toEqual([['LDL cholesterol', '116 mg/dL', '1 Dec 2026', 'Was 140 mg/dL on 1 Jun 2026']]);
  });

  test.each([
    [2, 0, null],
    [2, 1, 'Not shown: 1 PDF report.'],
    [100, 2, 'Not shown: 98 other results and 2 PDF reports.'],
  ])('with %i values and %i files, the note is %p', (labValueCount, labFileCount, expectedNote) => {
    const summaryFields = { labTests: [LDL_TEST], labValueCount, labFileCount };

    expect(buildSection('Lab results', summaryFields).note).toBe(expectedNote);
  });
});

describe('activity', () => {
  test('has a row only for a figure with data', () => {
    const activity = { steps: { total: 22_001, mean: 7333.67, dayCount: 3 } };

    expect(buildSection('Activity', { activity }).items).toEqual([
      ['Average steps in 28 days', '7,334 steps a day', 'To 8 Jan 2027', '3 days with data'],
    ]);
  });
});
