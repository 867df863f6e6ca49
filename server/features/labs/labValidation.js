import { isFutureDate } from '../../../domain/dates.js';
import { findScoredTest, findScoredUnit } from '../../../domain/labs.js';
import { ValidationError } from '../../errors.js';

export function assertValidTakenAt(takenAt, { member, now }) {
  if (isFutureDate(takenAt, now, member.timeZone)) {
    throw new ValidationError(`takenAt ${takenAt} is in the future`);
  }
}

/** Returns a scored test and its unit in their standard spelling, and any other as typed. */
export function parseTestAndUnit({ test, unit = null }) {
  const scoredTest = findScoredTest(test);
  if (!scoredTest) {
    return { test: test.trim(), unit: unit?.trim() ?? null };
  }
  const scoredUnit = findScoredUnit(scoredTest, unit);
  if (!scoredUnit) {
    const symbols = scoredTest.units.map(({ symbol }) => symbol).join(' or ');
    throw new ValidationError(
      `unit for ${scoredTest.name} must be ${symbols}, received ${JSON.stringify(unit)}`,
    );
  }
  return { test: scoredTest.name, unit: scoredUnit.symbol };
}
