import { MEMBER_COLUMNS } from '../members/memberRepository.js';

export function createAccountRepository(database) {
  return {
    findAccountByEmail(email) {
      return database.queryRow(`SELECT ${MEMBER_COLUMNS} FROM members WHERE email = $1`, [email]);
    },

    /** Foreign keys delete the member's records and clear member_id on their activation codes. */
    async deleteMember(memberId) {
      await database.queryRows('DELETE FROM members WHERE id = $1', [memberId]);
    },
  };
}
