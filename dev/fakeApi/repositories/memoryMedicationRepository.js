import { omitSequenceNumber, selectPageRows } from '../memoryRows.js';

export function createMemoryMedicationRepository(database) {
  const catalogue = database.getTable('medication_catalogue');
  const medications = database.getTable('medications');
  let catalogueVersion = 0;

  return {
    async getCatalogueVersion() {
      return catalogueVersion;
    },

    async listCatalogueEntries() {
      return catalogue.listRows().map(omitSequenceNumber);
    },

    async findCatalogueEntry(rxcui) {
      const row = catalogue.findRow({ rxcui });
      return row && omitSequenceNumber(row);
    },

    async replaceCatalogue(entries) {
      catalogue.deleteRows();
      entries.forEach(catalogue.insertRow);
      catalogueVersion += 1;
    },

    async saveMedication(memberId, medication) {
      return omitSequenceNumber(medications.upsertRow({ memberId, id: medication.id }, medication));
    },

    async findMedicationByRxcui(memberId, rxcui) {
      const row = medications.findRow({ memberId, rxcui });
      return row && omitSequenceNumber(row);
    },

    async listMedications(memberId, page) {
      return selectPageRows(medications.listRows({ memberId }), 'addedAt', page);
    },

    async deleteMedication(memberId, id) {
      return medications.deleteRows({ memberId, id }).length > 0;
    },
  };
}
