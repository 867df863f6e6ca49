import moment from 'moment';

import { addDays } from '../../domain/dates';
import { toDeviceDate } from '../../src/utils/dateFormat';

// Indexed by day of the week from Sunday, so that a date has the same values on every sync.
const VALUES_BY_WEEKDAY = [
  { exerciseMinutes: 45, steps: 10480, weight: 80.4, systolic: 127, diastolic: 81, glucose: 5.6 },
  { exerciseMinutes: 22, steps: 6400, weight: 80.6, systolic: 132, diastolic: 85, glucose: 5.9 },
  { exerciseMinutes: 34, steps: 8150, weight: 80.5, systolic: 129, diastolic: 83, glucose: 5.7 },
  { exerciseMinutes: 0, steps: 3920, weight: 80.3, systolic: 131, diastolic: 84, glucose: 5.8 },
  { exerciseMinutes: 30, steps: 7730, weight: 80.2, systolic: 128, diastolic: 82, glucose: 5.5 },
  { exerciseMinutes: 24, steps: 6890, weight: 80, systolic: 126, diastolic: 80, glucose: 5.4 },
  { exerciseMinutes: 15, steps: 5260, weight: 80.1, systolic: 125, diastolic: 79, glucose: 5.6 },
];
const RESTING_HEART_RATE = 64;

function listDates(now, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(toDeviceDate(now), index + 1 - dayCount),
  );
}

export function buildFixedDays(now, dayCount) {
  return listDates(now, dayCount).map((date) => {
    const { exerciseMinutes, steps } = VALUES_BY_WEEKDAY[moment(date).day()];
    return { date, exerciseMinutes, steps };
  });
}

export function buildFixedSamples(now, dayCount) {
  return listDates(now, dayCount).flatMap((date) => {
    const { weight, systolic, diastolic, glucose } = VALUES_BY_WEEKDAY[moment(date).day()];
    const measuredAt = moment(`${date}T07:15`).toISOString();
    return [
      { type: 'weight_kg', value: weight },
      { type: 'systolic', value: systolic, diastolic: { value: diastolic } },
      { type: 'glucose_mmol', value: glucose },
      { type: 'resting_hr', value: RESTING_HEART_RATE },
    ].map((sample) => ({ ...sample, sampleId: `${sample.type}-${date}`, measuredAt }));
  });
}
