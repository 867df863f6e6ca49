import { omitSequenceNumber, selectPageRows } from '../memoryRows.js';

export function createMemoryEnrolmentRepository(database) {
  const enrolments = database.getTable('enrolments');
  const programmes = database.getTable('programmes');
  const ticks = database.getTable('task_ticks');

  function addJoinedColumns(row) {
    const enrolmentTicks = ticks.listRows({ memberId: row.memberId, enrolmentId: row.id });
    return {
      ...row,
      programmeTitle: programmes.findRow({ id: row.programmeId }).title,
      doneTaskIds: enrolmentTicks.map((tick) => tick.taskId),
      doneDatesByTaskId: Object.fromEntries(
        enrolmentTicks.map((tick) => [tick.taskId, tick.localDate]),
      ),
    };
  }

  async function findMatchingEnrolment(fields) {
    const row = enrolments.findRow(fields);
    return row && omitSequenceNumber(addJoinedColumns(row));
  }

  return {
    insertEnrolment(memberId, enrolment) {
      const { id } = enrolments.insertRow({ memberId, ...enrolment, status: 'active' });
      return findMatchingEnrolment({ memberId, id });
    },

    findEnrolment: (memberId, id) => findMatchingEnrolment({ memberId, id }),

    findActiveEnrolment: (memberId) => findMatchingEnrolment({ memberId, status: 'active' }),

    async hasEnrolment(memberId, programmeId) {
      return enrolments.findRow({ memberId, programmeId }) !== null;
    },

    async listEnrolments(memberId, page) {
      return selectPageRows(enrolments.listRows({ memberId }), 'startedAt', page).map(
        addJoinedColumns,
      );
    },

    updateStatus(memberId, id, status) {
      enrolments.updateRows({ memberId, id }, { status });
      return findMatchingEnrolment({ memberId, id });
    },

    async insertTick(memberId, tick) {
      if (!ticks.findRow({ memberId, enrolmentId: tick.enrolmentId, taskId: tick.taskId })) {
        ticks.insertRow({ memberId, ...tick });
      }
    },

    async deleteTick(memberId, { enrolmentId, taskId }) {
      ticks.deleteRows({ memberId, enrolmentId, taskId });
    },
  };
}
