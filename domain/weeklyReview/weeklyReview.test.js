import { addDays } from '../dates.js';
import { calculateWeeklyReview } from './weeklyReview.js';

const MEMBER = { heightCm: 175, sex: 'male', smoker: false, conditions: [], goals: ['nutrition'] };
const WEEK_ON_TARGET = { minutes: [50, 50, 50], mealDayCount: 4, sleep: [2, 2, 2, 2] };

/** Each array holds one value per day, from Monday. There is one check-in per sleep answer. */
function buildInputs(startDate, week = {}) {
  const { minutes = [], sleep = [], stress = [], social = [], latestReadings = [] } = week;
  const { dayCount = 7, mealDayCount = 0, taskCount = 0 } = week;
  return {
    startDate,
    endDate: addDays(startDate, dayCount - 1),
    exerciseDays: minutes.map((value, index) => ({ date: addDays(startDate, index), value })),
    mealDates: Array.from({ length: mealDayCount }, (_, index) => addDays(startDate, index)),
    checkIns: sleep.map((answer, index) => ({
      localDate: addDays(startDate, index),
      sleep: answer,
      stress: stress[index] ?? 2,
      social: social[index] ?? 2,
    })),
    tickDates: Array(taskCount).fill(startDate),
    latestReadings,
    readingCount: latestReadings.length,
    lifestyleAnswers: null,
    recentTickCount: taskCount,
    storedHealthScore: null,
  };
}

function calculateReview(week, previousWeek, overrides) {
  return calculateWeeklyReview({
    member: MEMBER,
    inputs: buildInputs('2027-01-04', week),
    previousInputs: buildInputs('2026-12-28', previousWeek),
    firstWeightReading: null,
    activeProgrammeId: null,
    ...overrides,
  });
}

describe('changes', () => {
  test('compares each metric with the week before', () => {
    const { changes } = calculateReview(
      { minutes: [30, 40, 50], mealDayCount: 3, taskCount: 4, sleep: [3, 3, 3, 3], stress: [1, 1] },
      { minutes: [20, 20, 20], mealDayCount: 5, taskCount: 1, sleep: [2, 2, 2] },
    );

    expect(changes).toEqual({
      exerciseMinutes: 20,
      mealDayCount: -2,
      taskCount: 3,
      checkInCount: 1,
      sleep: 1,
      stress: -0.5,
      social: 0,
    });
  });

  test('a day without exercise data does not count as zero minutes', () => {
    const { changes } = calculateReview({ minutes: [30, 30, 30] }, { minutes: Array(7).fill(30) });

    expect(changes.exerciseMinutes).toBe(0);
  });

  test('a day recorded as zero minutes counts', () => {
    const { changes } = calculateReview({ minutes: [30, 30, 0] }, { minutes: [30, 30, 30] });

    expect(changes.exerciseMinutes).toBe(-10);
  });

  test.each([
    [2, 7],
    [7, 2],
  ])('claims no trend from %i recorded days against %i', (dayCount, previousDayCount) => {
    const review = calculateReview({ mealDayCount: dayCount }, { mealDayCount: previousDayCount });

    expect(review.changes).toBeNull();
  });

  test('several records on one day are one recorded day', () => {
    const review = calculateReview({ minutes: [30], mealDayCount: 1, taskCount: 3, sleep: [2] });

    expect(review.current.recordedDayCount).toBe(1);
  });

  test('claims no exercise trend from two days of exercise data', () => {
    const { changes } = calculateReview({ minutes: [90, 90], mealDayCount: 7 }, WEEK_ON_TARGET);

    expect(changes.exerciseMinutes).toBeNull();
  });

  test('claims no trend for a metric that neither week recorded', () => {
    expect(calculateReview(WEEK_ON_TARGET, WEEK_ON_TARGET).changes.taskCount).toBeNull();
  });

  test('one poor night in a full week is not a trend', () => {
    const review = calculateReview({ sleep: [1, 3, 3, 3, 3, 3, 3] }, { sleep: Array(7).fill(3) });

    expect(review.changes.sleep).toBe(0);
  });
});

describe('focus', () => {
  test.each([
    ['sleep', { sleep: [1, 1, 2, 2] }],
    ['stress', { stress: [1, 1, 1], sleep: [1, 2, 2, 2] }],
    ['social', { social: [1, 1], mealDayCount: 0 }],
    ['check_in', { sleep: [1, 1] }],
    ['exercise', { minutes: [50, 50, 49] }],
    ['meals', { mealDayCount: 3 }],
    ['join_programme', {}],
  ])('is %s for a week that is on target except for %j', (expectedId, week) => {
    expect(calculateReview({ ...WEEK_ON_TARGET, ...week }).focus).toEqual({ id: expectedId });
  });

  test.each([
    ['nutrition', 'meals'],
    ['exercise', 'exercise'],
    ['social', 'check_in'],
  ])('without data, the goal %s leads to %s', (goal, expectedId) => {
    const { focus } = calculateReview({}, {}, { member: { ...MEMBER, goals: [goal] } });

    expect(focus.id).toBe(expectedId);
  });

  test('expects 86 of the 150 minutes by Thursday', () => {
    const { focus } = calculateReview({ ...WEEK_ON_TARGET, dayCount: 4, minutes: [86] });

    expect(focus.id).toBe('join_programme');
  });

  test('is a weigh-in when weight progress has no reading this week', () => {
    const reading = { type: 'weight_kg', value: 90, localDate: '2027-01-03' };
    const week = { ...WEEK_ON_TARGET, latestReadings: [reading] };

    expect(calculateReview(week, {}, { firstWeightReading: reading }).focus.id).toBe('weigh_in');
  });

  test("is the active programme's next task when the week is on target", () => {
    const { focus } = calculateReview(WEEK_ON_TARGET, {}, { activeProgrammeId: 'move-more' });

    expect(focus).toEqual({ id: 'next_task', programmeId: 'move-more' });
  });
});
