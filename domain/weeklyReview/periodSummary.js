import { CHECK_IN_QUESTIONS } from '../checkIns.js';
import { countDaysBetween } from '../dates.js';

/** dailyValues holds, for each metric, one value per day with data. A day without data is absent. */
export function summarizePeriod({
  startDate,
  endDate,
  exerciseDays,
  mealDates,
  checkIns,
  tickDates,
}) {
  const recordedDates = new Set([
    ...exerciseDays.map((day) => day.date),
    ...checkIns.map((checkIn) => checkIn.localDate),
    ...mealDates,
    ...tickDates,
  ]);
  const answersByQuestionId = Object.fromEntries(
    CHECK_IN_QUESTIONS.map(({ id }) => [id, checkIns.map((checkIn) => checkIn[id])]),
  );
  return {
    startDate,
    endDate,
    dayCount: countDaysBetween(startDate, endDate) + 1,
    recordedDayCount: recordedDates.size,
    mealDayCount: mealDates.length,
    checkInCount: checkIns.length,
    taskCount: tickDates.length,
    dailyValues: { exerciseMinutes: exerciseDays.map((day) => day.value), ...answersByQuestionId },
  };
}
