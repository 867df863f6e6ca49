import { addActivity } from '../../dev/testing/activity.js';
import { callAdmin } from '../../dev/testing/adminConsole.js';
import { addLabResult } from '../../dev/testing/labs.js';
import { postReadings } from '../../dev/testing/readings.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';
import { addDays } from '../../domain/dates.js';

const POUND_KG = 0.45359237;

const api = setUpTestApi();
let todayDate;

// The views read PostgreSQL's clock, so the API's clock follows it.
beforeEach(async () => {
  await api.database.queryRows('DELETE FROM members; DELETE FROM activation_codes');
  ({ todayDate } = await api.database.queryRow('SELECT current_date AS "todayDate"'));
  api.clock.setTime(`${todayDate}T12:00:00Z`);
});

const getPastDate = (dayCount) => addDays(todayDate, -dayCount);

/** Creates a member of cohort whose fourth week ends today. */
async function createCohortMember(cohort = 'spring') {
  const member = await api.createMember();
  const [{ code }] = await callAdmin(api, 'issue_activation_codes', { count: 1, cohort });
  await api.database.queryRows(
    `UPDATE members SET created_at = current_date - 27,
       activation_code_id = (SELECT id FROM activation_codes WHERE code = $2)
     WHERE id = $1`,
    [member.id, code],
  );
  return member;
}

function postPastReadings(member, dayCount, valuesByType) {
  return postReadings(member, valuesByType, { measuredAt: `${getPastDate(dayCount)}T08:00:00Z` });
}

async function createMemberWithChange(baselineValues, followUpValues) {
  const member = await createCohortMember();
  await postPastReadings(member, 27, baselineValues);
  await postReadings(member, followUpValues);
  return member;
}

const listCohortRows = () => api.database.queryRows('SELECT * FROM admin.cohort_outcomes');
const getCohortRow = async () => (await listCohortRows())[0];

describe('the outcome', () => {
  test('HbA1c from 6.1 to 5.9 meets the outcome', async () => {
    const member = await createCohortMember();
    await addLabResult(member, 'HbA1c', 6.1, '%', { takenAt: getPastDate(90) });
    await addLabResult(member, 'HbA1c', 5.9, '%', { takenAt: todayDate });

    expect((await getCohortRow()).outcome_met_count).toBe(1);
  });

  test.each([
    ['hba1c_pct', 6.1, 5.91, 0],
    ['hba1c_pct', 5.9, 6.1, 0],
    ['weight_kg', 82, 77.9, 1],
    ['weight_kg', 100, 95.01, 0],
    ['weight_kg', 200 * POUND_KG, 190 * POUND_KG, 1],
  ])('%s from %d to %d counts %i', async (type, baseline, followUp, expectedCount) => {
    await createMemberWithChange({ [type]: baseline }, { [type]: followUp });

    expect((await getCohortRow()).outcome_met_count).toBe(expectedCount);
  });

  test.each([
    [96, 600, 1],
    [96, 599, 0],
    [96.1, 600, 0],
  ])(
    '100 to %d kg with %i minutes in four weeks counts %i',
    async (weightKg, exerciseMinutes, expectedCount) => {
      const member = await createMemberWithChange({ weight_kg: 100 }, { weight_kg: weightKg });
      await addActivity(member, 'manual', { date: todayDate, exerciseMinutes });

      expect((await getCohortRow()).outcome_met_count).toBe(expectedCount);
    },
  );

  test('members without a follow-up stay in the denominator', async () => {
    await createMemberWithChange({ weight_kg: 100 }, { weight_kg: 90 });
    await postReadings(await createCohortMember(), { weight_kg: 100 });
    await createCohortMember();

    expect((await getCohortRow()).outcome_met_percent).toBe(33.3);
  });
});

describe('changes', () => {
  test('are means over the members with a follow-up', async () => {
    const baseline = { weight_kg: 100, hba1c_pct: 6.5, systolic: 150, diastolic: 90 };
    await createMemberWithChange(baseline, {
      weight_kg: 90,
      hba1c_pct: 6,
      systolic: 130,
      diastolic: 80,
    });
    await createMemberWithChange(baseline, { weight_kg: 102 });

    expect(await getCohortRow()).toMatchObject({
      mean_weight_change_percent: -4,
      mean_hba1c_change: -0.5,
      mean_systolic_change: -20,
      mean_diastolic_change: -10,
    });
  });

  test('use the latest reading, not the lowest', async () => {
    const member = await createMemberWithChange({ weight_kg: 100 }, { weight_kg: 99 });
    await postPastReadings(member, 10, { weight_kg: 90 });

    expect((await getCohortRow()).mean_weight_change_percent).toBe(-1);
  });

  test.each([
    ['two readings on one day', 5, 5],
    ['two readings from before joining', 60, 28],
    ['a baseline over a year before joining', 393, 0],
  ])('ignore %s', async (_description, baselineAgeDays, followUpAgeDays) => {
    const member = await createCohortMember();
    await postPastReadings(member, baselineAgeDays, { weight_kg: 100 });
    await postPastReadings(member, followUpAgeDays, { weight_kg: 90 });

    expect((await getCohortRow()).weight_follow_up_count).toBe(0);
  });
});

test('weekly minutes take the highest source of each day', async () => {
  const member = await createCohortMember();
  await addActivity(member, 'manual', { date: todayDate, exerciseMinutes: 40 });
  await addActivity(member, 'healthkit', { date: todayDate, exerciseMinutes: 60 });

  expect((await getCohortRow()).mean_weekly_minutes).toBe(15);
});

test.each([
  [29, 1],
  [30, 0],
])('an entry from %i days ago gives %i active members', async (dayCount, expectedCount) => {
  await postPastReadings(await createCohortMember(), dayCount, { weight_kg: 80 });

  expect((await getCohortRow()).active_in_30_days_count).toBe(expectedCount);
});

test('has a row for each cohort, and one for members without a cohort', async () => {
  await callAdmin(api, 'issue_activation_codes', { count: 3, cohort: 'autumn' });
  await createCohortMember('spring');
  await api.createMember();
  await api.createCoach();

  expect(await listCohortRows()).toMatchObject([
    { cohort: 'autumn', issued_code_count: 3, activated_count: 0 },
    { cohort: 'spring', issued_code_count: 1, activated_count: 1 },
    { cohort: null, issued_code_count: 0, activated_count: 1 },
  ]);
});
