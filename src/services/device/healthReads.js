// The parts of readDays and readBiometrics that both platforms share.

import moment from 'moment';

import { addDays } from '../../../domain/dates';
import { toDeviceDate } from '../../utils/dateFormat';

/**
 * Returns the last dayCount local days as their dates and two Dates. The range ends at tomorrow's
 * midnight because platforms prorate an all-day record: ending at noon would halve it.
 */
export function getDayRange(now, dayCount) {
  const end = moment(now).add(1, 'day').startOf('day').toDate();
  const start = moment(now)
    .subtract(dayCount - 1, 'days')
    .startOf('day')
    .toDate();
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(toDeviceDate(start), index));
  return { start, end, dates };
}

/** Covers the last dayCount local days from a UTC midnight, as selectStorableSamples requires. */
export function getSampleRange(now, dayCount) {
  const start = moment.utc(getDayRange(now, dayCount).start).startOf('day').toDate();
  return { start, end: now };
}

/** Returns one day per date from totals, each { date, field, value }. A field without one is absent. */
export function buildDays(dates, totals) {
  return dates.map((date) => {
    const fieldEntries = totals
      .filter((total) => total.date === date)
      .map(({ field, value }) => [field, Math.round(value)]);
    return { date, ...Object.fromEntries(fieldEntries) };
  });
}

/**
 * Concatenates readType(type) for each of types. A type whose read fails is skipped, unless all
 * fail or findFatalError(error) returns an error that ends the run.
 */
export async function readEachType(types, readType, findFatalError) {
  const results = [];
  const errors = [];
  for (const type of types) {
    try {
      results.push(await readType(type));
    } catch (error) {
      const fatalError = findFatalError(error);
      if (fatalError) {
        throw fatalError;
      }
      errors.push(error);
    }
  }
  if (results.length === 0) {
    throw errors[0];
  }
  return results.flat();
}
