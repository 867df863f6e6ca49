import { sortNewestFirst } from '../memoryRows.js';

function toCheckIn({ localDate, sleep, stress, social }) {
  return { localDate, sleep, stress, social };
}

export function createMemoryCheckInRepository(database) {
  const checkIns = database.getTable('check_ins');

  return {
    async saveCheckIn(memberId, { localDate, ...values }) {
      return toCheckIn(checkIns.upsertRow({ memberId, localDate }, values));
    },

    async listCheckIns(memberId, { startDate, endDate }) {
      return sortNewestFirst(checkIns.listRows({ memberId }), 'localDate')
        .filter(({ localDate }) => localDate >= startDate && localDate <= endDate)
        .reverse()
        .map(toCheckIn);
    },

    async deleteCheckIn(memberId, localDate) {
      return checkIns.deleteRows({ memberId, localDate }).length > 0;
    },
  };
}
