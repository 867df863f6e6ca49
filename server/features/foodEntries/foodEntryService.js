import { isFutureInstant, toIsoInstant, toLocalDate } from '../../../domain/dates.js';
import { calculatePortionAmount } from '../../../domain/food.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { resolveRecordId } from '../../http/recordIds.js';

/** Needs no transaction: it writes one row, on which no score depends. */
export async function saveEntry(repositories, { member, now }, input) {
  const { meal, servings } = input;
  // A private dish's id is a UUID, which a client can send in upper case.
  const dishId = input.dishId.toLowerCase();
  const id = resolveRecordId(input.id);
  const loggedAt = toIsoInstant(input.loggedAt ?? now);
  if (isFutureInstant(loggedAt, now)) {
    throw new ValidationError(`loggedAt ${loggedAt} is in the future`);
  }
  const dishSnapshot = await repositories.foodEntries.findDishSnapshot(member.id, {
    entryId: id,
    dishId,
  });
  if (!dishSnapshot) {
    throw new NotFoundError(`dishId ${dishId} does not exist or is archived`);
  }
  return repositories.foodEntries.saveEntry(member.id, {
    ...dishSnapshot,
    id,
    meal,
    servings,
    kcal: calculatePortionAmount(dishSnapshot.kcalPerServing, servings),
    loggedAt,
    localDate: toLocalDate(loggedAt, member.timeZone),
  });
}

export function updateEntry(repositories, { member, now }, id, changes) {
  return repositories.runInTransaction(async (transaction) => {
    const storedEntry = await transaction.foodEntries.findEntryForUpdate(member.id, id);
    if (!storedEntry) {
      throw new NotFoundError(`Food entry id ${id} does not exist`);
    }
    return saveEntry(transaction, { member, now }, { ...storedEntry, ...changes });
  });
}

export async function deleteEntry(repositories, memberId, id) {
  const wasDeleted = await repositories.foodEntries.deleteEntry(memberId, id);
  if (!wasDeleted) {
    throw new NotFoundError(`Food entry id ${id} does not exist`);
  }
}
