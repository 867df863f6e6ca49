import { addDays } from '../../../domain/dates.js';
import { findScoredTest, toComparisonKey, toLabReading } from '../../../domain/labs.js';
import { SERIES_DAY_COUNTS } from '../../../domain/series.js';

const DAY_COUNT = Math.max(...SERIES_DAY_COUNTS);
const MAX_VALUE_COUNT = 2000;

function convertToStoredUnit(row) {
  const scoredTest = findScoredTest(row.test);
  return scoredTest
    ? { ...row, value: toLabReading(row).value, unit: scoredTest.units[0].symbol }
    : row;
}

/** Returns one { test, unit, points } per test and unit, the most recently taken first. */
export async function listLabSeries(repositories, { member, localDate }) {
  const newestFirstRows = await repositories.labs.listValues(member.id, {
    startDate: addDays(localDate, 1 - DAY_COUNT),
    rowLimit: MAX_VALUE_COUNT,
  });
  const seriesByKey = new Map();
  for (const { test, unit, value, takenAt } of newestFirstRows.map(convertToStoredUnit)) {
    const key = JSON.stringify([toComparisonKey(test), toComparisonKey(unit)]);
    if (!seriesByKey.has(key)) {
      seriesByKey.set(key, { test, unit, points: [] });
    }
    const { points } = seriesByKey.get(key);
    if (points[0]?.date !== takenAt) {
      points.unshift({ date: takenAt, value });
    }
  }
  return [...seriesByKey.values()];
}
