/**
 * Runs callback(transaction) while holding the member's row lock. Writes to one member's records
 * therefore run one at a time on all instances, and a stored score matches the final data.
 */
export function runInMemberTransaction(repositories, memberId, callback) {
  return repositories.runInTransaction(callback, { table: 'members', id: memberId });
}
