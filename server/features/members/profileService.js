import { runInMemberTransaction } from './memberTransaction.js';
import { toLocalDate } from '../../../domain/dates.js';
import { AGE_LIMITS, calculateAge, isAllowedAge } from '../../../domain/profile.js';
import { ValidationError } from '../../errors.js';
import { updateDailyScores } from '../scores/scoreService.js';

const SCORED_FIELDS = ['heightCm', 'sex', 'smoker'];

function assertAllowedBirthDate(birthDate, todayDate) {
  if (!isAllowedAge(calculateAge(birthDate, todayDate))) {
    throw new ValidationError(
      `birthDate ${birthDate} must give an age of ${AGE_LIMITS.min} to ${AGE_LIMITS.max}`,
    );
  }
}

export async function updateProfile(repositories, { member, now }, changes) {
  if (changes.birthDate) {
    assertAllowedBirthDate(
      changes.birthDate,
      toLocalDate(now, changes.timeZone ?? member.timeZone),
    );
  }
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const storedMember = await transaction.members.findMember(member.id);
    const profile = { ...storedMember, ...changes };
    const updatedMember = await transaction.members.updateProfile(member.id, {
      ...profile,
      displayName: profile.displayName?.trim() ?? null,
      // A second phone can save an earlier step after the first has completed later ones.
      profileStep: Math.max(storedMember.profileStep, profile.profileStep),
      units: { ...storedMember.units, ...changes.units },
    });
    if (SCORED_FIELDS.some((field) => updatedMember[field] !== storedMember[field])) {
      await updateDailyScores(transaction, updatedMember, now);
    }
    return updatedMember;
  });
}
