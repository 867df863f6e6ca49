import { createMemoryMemberRepository } from './memoryMemberRepository.js';

export function createMemoryAccountRepository(database) {
  const activationCodes = database.getTable('activation_codes');
  const members = database.getTable('members');
  const { findMember } = createMemoryMemberRepository(database);

  return {
    async findAccountByEmail(email) {
      const row = members.findRow({ email });
      return row && findMember(row.id);
    },

    async deleteMember(memberId) {
      activationCodes.updateRows({ memberId }, { memberId: null });
      for (const table of database.listTables()) {
        table.deleteRows({ memberId });
      }
      members.deleteRows({ id: memberId });
    },
  };
}
