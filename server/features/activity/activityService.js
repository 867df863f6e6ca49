import { ACTIVITY_FIELDS } from '../../../domain/activity.js';
import { isFutureDate } from '../../../domain/dates.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';

function assertValidDays(days, now, timeZone) {
  const seenDates = new Set();
  for (const day of days) {
    if (seenDates.has(day.date)) {
      throw new ValidationError(`date ${day.date} appears more than once in days`);
    }
    seenDates.add(day.date);
    if (!ACTIVITY_FIELDS.some((field) => field in day)) {
      throw new ValidationError(`date ${day.date} has neither exerciseMinutes nor steps`);
    }
  }
  const latestDate = [...seenDates].sort().at(-1);
  if (isFutureDate(latestDate, now, timeZone)) {
    throw new ValidationError(`date ${latestDate} is in the future`);
  }
}

export function saveActivityDays(repositories, { member, now }, { source, days }) {
  assertValidDays(days, now, member.timeZone);
  const syncedAt = now.toISOString();
  return repositories.activity.saveRecords(member.id, { source, syncedAt, days });
}

export function deleteActivityRecord(repositories, memberId, id) {
  return runInMemberTransaction(repositories, memberId, async (transaction) => {
    const record = await transaction.activity.deleteRecord(memberId, id);
    if (!record) {
      throw new NotFoundError(`ActivityDay id ${id} does not exist`);
    }
    if (record.source !== 'manual') {
      await transaction.activity.saveTombstone(memberId, record);
    }
  });
}
