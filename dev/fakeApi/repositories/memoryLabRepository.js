import { calculateSum } from '../../../domain/numbers.js';
import { omitSequenceNumber, selectPageRows, sortNewestFirst } from '../memoryRows.js';

export function createMemoryLabRepository(database) {
  const biometrics = database.getTable('biometrics');
  const files = database.getTable('lab_files');
  const results = database.getTable('lab_results');

  function joinFile(row) {
    const file = files.findRow({ memberId: row.memberId, id: row.fileId });
    return { ...row, fileName: file?.fileName ?? null, byteCount: file?.byteCount ?? null };
  }

  return {
    async saveResult(memberId, { id, fileName, byteCount, ...columns }) {
      const { createdAt } = results.findRow({ memberId, id }) ?? columns;
      results.upsertRow({ memberId, id }, { ...columns, createdAt });
    },

    async findResult(memberId, id) {
      const row = results.findRow({ memberId, id });
      return row && omitSequenceNumber(joinFile(row));
    },

    async listResults(memberId, takenAt, page) {
      const rows = results.listRows(takenAt ? { memberId, takenAt } : { memberId });
      return selectPageRows(rows, 'takenAt', page).map(joinFile);
    },

    async listValues(memberId, { startDate, rowLimit }) {
      const rows = results
        .listRows({ memberId })
        .filter((row) => row.takenAt >= startDate && row.value !== null);
      return sortNewestFirst(rows, 'takenAt').slice(0, rowLimit);
    },

    async deleteResult(memberId, id) {
      results.deleteRows({ memberId, id });
    },

    async findLinkedReading(memberId, labResultId) {
      return biometrics.findRow({ memberId, labResultId });
    },

    async insertFile(memberId, file) {
      files.insertRow({ memberId, ...file, byteCount: file.content.length });
    },

    async readFileChunk(memberId, fileId, { offset, byteCount }) {
      const file = files.findRow({ memberId, id: fileId });
      return file && file.content.subarray(offset, offset + byteCount);
    },

    async sumFileBytes(memberId) {
      return calculateSum(files.listRows({ memberId }).map((file) => file.byteCount));
    },

    async deleteFile(memberId, fileId) {
      files.deleteRows({ memberId, id: fileId });
    },
  };
}
