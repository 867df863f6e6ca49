import { calculateMean } from '../../../domain/numbers.js';

function compareRows(first, second, sortFields) {
  const differingField = sortFields.find((field) => first[field] !== second[field]);
  if (!differingField) {
    return 0;
  }
  return first[differingField] < second[differingField] ? -1 : 1;
}

function selectFields(row, fields) {
  return Object.fromEntries(fields.map((field) => [field, row[field] ?? null]));
}

export function createMemoryExportRepository(database) {
  const biometrics = database.getTable('biometrics');
  const labResults = database.getTable('lab_results');
  const medications = database.getTable('medications');

  return {
    async listRows(memberId, { tableName, fields, sortFields }, { previousRow, rowLimit }) {
      return database
        .getTable(tableName)
        .listRows({ memberId })
        .filter((row) => !previousRow || compareRows(row, previousRow, sortFields) > 0)
        .sort((first, second) => compareRows(first, second, sortFields))
        .slice(0, rowLimit)
        .map((row) => selectFields(row, [...fields, ...sortFields]));
    },

    async getBloodPressureMean(memberId, { startDate, endDate }) {
      const listReadings = (type) =>
        biometrics
          .listRows({ memberId, type })
          .filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
      const systolicReadings = listReadings('systolic');
      return {
        systolic: calculateMean(systolicReadings.map(({ value }) => value)),
        diastolic: calculateMean(listReadings('diastolic').map(({ value }) => value)),
        readingCount: systolicReadings.length,
        dayCount: new Set(systolicReadings.map(({ localDate }) => localDate)).size,
      };
    },

    async countRecords(memberId) {
      const results = labResults.listRows({ memberId });
      return {
        medicationCount: medications.listRows({ memberId }).length,
        labValueCount: results.filter(({ value }) => value !== null).length,
        labFileCount: results.filter(({ fileId }) => fileId !== null).length,
      };
    },
  };
}
