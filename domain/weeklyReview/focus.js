import { MIN_RECORDED_DAY_COUNT } from './periodChanges.js';
import { DAYS_PER_WEEK } from './periods.js';
import { CHECK_IN_ANSWER_LIMITS, CHECK_IN_QUESTIONS } from '../checkIns.js';
import { calculateMean, calculateSum } from '../numbers.js';
import { WEEKLY_EXERCISE_TARGET_MINUTES } from '../thresholds.js';

const MIDDLE_ANSWER = (CHECK_IN_ANSWER_LIMITS.min + CHECK_IN_ANSWER_LIMITS.max) / 2;

/** Returns the check-in question with the lowest mean, if that is below the middle answer. */
function findLowestAnswerId({ checkInCount, dailyValues }) {
  if (checkInCount < MIN_RECORDED_DAY_COUNT) {
    return null;
  }
  const [lowest] = CHECK_IN_QUESTIONS.map(({ id }) => ({
    id,
    mean: calculateMean(dailyValues[id]),
  })).sort((first, second) => first.mean - second.mean);
  return lowest.mean < MIDDLE_ANSWER ? lowest.id : null;
}

/** Returns the first habit that is behind, preferring one that serves the member's goals. */
function findHabitId(goals, summary, weightProgress) {
  const { dayCount, dailyValues } = summary;
  const expectedMinutes = (WEEKLY_EXERCISE_TARGET_MINUTES * dayCount) / DAYS_PER_WEEK;
  const habits = [
    {
      id: 'check_in',
      pillars: ['stress', 'social'],
      isBehind: summary.checkInCount < dayCount / 2,
    },
    {
      id: 'exercise',
      pillars: ['exercise'],
      isBehind: calculateSum(dailyValues.exerciseMinutes) < expectedMinutes,
    },
    { id: 'meals', pillars: ['nutrition'], isBehind: summary.mealDayCount < dayCount / 2 },
    {
      id: 'weigh_in',
      pillars: [],
      isBehind: weightProgress !== null && weightProgress.latestDate < summary.startDate,
    },
  ].filter((habit) => habit.isBehind);
  const goalHabit = habits.find(({ pillars }) => pillars.some((pillar) => goals.includes(pillar)));
  return (goalHabit ?? habits[0])?.id ?? null;
}

/** Returns { id }, with programmeId when id is 'next_task'. summary comes from summarizePeriod. */
export function chooseFocus({ goals, summary, weightProgress, activeProgrammeId }) {
  const id = findLowestAnswerId(summary) ?? findHabitId(goals, summary, weightProgress);
  if (id) {
    return { id };
  }
  return activeProgrammeId
    ? { id: 'next_task', programmeId: activeProgrammeId }
    : { id: 'join_programme' };
}
