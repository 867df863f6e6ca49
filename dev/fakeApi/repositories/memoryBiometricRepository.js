import { omitSequenceNumber, selectPageRows } from '../memoryRows.js';

export function createMemoryBiometricRepository(database) {
  const alerts = database.getTable('alerts');
  const biometrics = database.getTable('biometrics');
  const tombstones = database.getTable('reading_tombstones');

  function toReading({ alertId, ...row }) {
    return { ...omitSequenceNumber(row), alertKind: alerts.findRow({ id: alertId })?.kind ?? null };
  }

  function findPairedDiastolic({ memberId, type, measuredAt }) {
    const row =
      type === 'systolic' &&
      biometrics.listRows({ memberId, type: 'diastolic', measuredAt }).at(-1);
    return row ? { id: row.id, value: row.value } : null;
  }

  function isStorable(memberId, { id, source }) {
    if (source === 'wearable' && tombstones.findRow({ memberId, id })) {
      return false;
    }
    const storedSource = biometrics.findRow({ memberId, id })?.source ?? source;
    return storedSource === source || (storedSource === 'wearable' && source === 'manual');
  }

  function saveReading(memberId, reading) {
    const { id, measuredAt } = reading;
    const { localDate } = biometrics.findRow({ memberId, id, measuredAt }) ?? reading;
    return toReading(biometrics.upsertRow({ memberId, id }, { ...reading, localDate }));
  }

  return {
    async saveReadings(memberId, readings) {
      return readings
        .filter((reading) => isStorable(memberId, reading))
        .map((reading) => saveReading(memberId, reading));
    },

    async findReading(memberId, id) {
      const row = biometrics.findRow({ memberId, id });
      return row && toReading(row);
    },

    async listReadings(memberId, type, page) {
      const rows = biometrics.listRows(type ? { memberId, type } : { memberId });
      return selectPageRows(rows, 'measuredAt', page).map((row) => ({
        ...toReading(row),
        sequenceNumber: row.sequenceNumber,
        diastolic: findPairedDiastolic(row),
      }));
    },

    async listBloodPressureReadingsAt(memberId, instants) {
      return biometrics
        .listRows({ memberId })
        .filter(
          (row) =>
            ['systolic', 'diastolic'].includes(row.type) && instants.includes(row.measuredAt),
        )
        .map(toReading);
    },

    async deleteReading(memberId, id) {
      biometrics.deleteRows({ memberId, id });
    },

    async insertTombstone(memberId, id) {
      tombstones.upsertRow({ memberId, id }, {});
    },
  };
}
