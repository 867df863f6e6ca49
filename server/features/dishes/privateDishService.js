import { toIsoInstant } from '../../../domain/dates.js';
import { MAX_PRIVATE_DISH_COUNT } from '../../../domain/food.js';
import { ApiError, NotFoundError } from '../../errors.js';
import { resolveRecordId } from '../../http/recordIds.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';

export function savePrivateDish(repositories, { member, now }, input) {
  const dish = {
    ...input,
    id: resolveRecordId(input.id),
    name: input.name.trim().replace(/\s+/g, ' '),
    createdAt: toIsoInstant(now),
  };
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const otherDishCount = await transaction.dishes.countOtherPrivateDishes(member.id, dish.id);
    if (otherDishCount >= MAX_PRIVATE_DISH_COUNT) {
      throw new ApiError(
        409,
        'private_dish_limit',
        `Private dish id ${dish.id} exceeds the limit of ${MAX_PRIVATE_DISH_COUNT} per member`,
      );
    }
    return transaction.dishes.savePrivateDish(member.id, dish);
  });
}

export async function deletePrivateDish(repositories, memberId, id) {
  const wasDeleted = await repositories.dishes.deletePrivateDish(memberId, id);
  if (!wasDeleted) {
    throw new NotFoundError(`Private dish id ${id} does not exist`);
  }
}
