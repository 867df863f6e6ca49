import { calculateMean, roundTo } from '../numbers.js';

export const MIN_RECORDED_DAY_COUNT = 3;
// One different answer in a full week moves the mean by at most 2/7, which is not a trend.
const MIN_ANSWER_MEAN_CHANGE = 0.3;
const DAY_COUNT_METRICS = ['mealDayCount', 'checkInCount'];

function calculateCountChange(count, previousCount) {
  return count === 0 && previousCount === 0 ? null : count - previousCount;
}

/** Compares means, because comparing totals would count a day without data as zero. */
function calculateMeanChange(values, previousValues, decimalCount) {
  if (Math.min(values.length, previousValues.length) < MIN_RECORDED_DAY_COUNT) {
    return null;
  }
  return roundTo(calculateMean(values) - calculateMean(previousValues), decimalCount);
}

function calculateAnswerChange(answers, previousAnswers) {
  const change = calculateMeanChange(answers, previousAnswers, 2);
  return change !== null && Math.abs(change) < MIN_ANSWER_MEAN_CHANGE ? 0 : change;
}

/**
 * Compares two results of summarizePeriod. Returns null when either has too few recorded days;
 * otherwise each metric's change, which is null when that metric has too little data.
 */
export function calculatePeriodChanges(current, previous) {
  if (Math.min(current.recordedDayCount, previous.recordedDayCount) < MIN_RECORDED_DAY_COUNT) {
    return null;
  }
  const { dailyValues: values } = current;
  const { dailyValues: previousValues } = previous;
  return {
    mealDayCount: calculateCountChange(current.mealDayCount, previous.mealDayCount),
    checkInCount: calculateCountChange(current.checkInCount, previous.checkInCount),
    taskCount: calculateCountChange(current.taskCount, previous.taskCount),
    exerciseMinutes: calculateMeanChange(values.exerciseMinutes, previousValues.exerciseMinutes, 0),
    sleep: calculateAnswerChange(values.sleep, previousValues.sleep),
    stress: calculateAnswerChange(values.stress, previousValues.stress),
    social: calculateAnswerChange(values.social, previousValues.social),
  };
}

/** Returns review's change of metric, or null. Being one day behind is no trend until today ends. */
export function getReportableChange({ changes, current }, metric, todayDate) {
  const change = changes?.[metric] ?? null;
  const isOneDayBehind = DAY_COUNT_METRICS.includes(metric) && change === -1;
  return isOneDayBehind && current.endDate >= todayDate ? null : change;
}
