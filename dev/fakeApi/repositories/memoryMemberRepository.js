import { randomUUID } from 'node:crypto';

import { omitSequenceNumber } from '../memoryRows.js';

const COLUMN_DEFAULTS = {
  displayName: null,
  birthDate: null,
  sex: null,
  heightCm: null,
  smoker: null,
  conditions: [],
  goals: [],
  profileStep: 0,
  timeZone: 'UTC',
  units: {},
  messageEmailsEnabled: true,
};

export function createMemoryMemberRepository(database) {
  const members = database.getTable('members');

  async function findMember(memberId) {
    const row = members.findRow({ id: memberId });
    const coachName = members.findRow({ id: row?.coachId })?.displayName ?? null;
    return row && { ...omitSequenceNumber(row), coachName };
  }

  return {
    findMember,

    insertMember(member) {
      const { id } = members.insertRow({ id: randomUUID(), ...COLUMN_DEFAULTS, ...member });
      return findMember(id);
    },

    updateProfile(memberId, profile) {
      members.updateRows({ id: memberId }, profile);
      return findMember(memberId);
    },
  };
}
