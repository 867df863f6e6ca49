import { NotFoundError } from '../../errors.js';

/**
 * Runs callback(transaction) while holding the member's row lock. Writes to one member's records
 * therefore run one at a time on all instances, and a stored score matches the final data.
 */
export function runInMemberTransaction(repositories, memberId, callback) {
  return repositories.runInTransaction(async (transaction) => {
    const memberExists = await transaction.members.lockMember(memberId);
    if (!memberExists) {
      throw new NotFoundError(`memberId ${memberId} does not exist`);
    }
    return callback(transaction);
  });
}
