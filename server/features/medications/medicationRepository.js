const MEDICATION_COLUMNS = 'id, member_id AS "memberId", rxcui, name, added_at AS "addedAt"';

export function createMedicationRepository(database) {
  return {
    /** The version is 0 until the catalogue is first written, and increases with every change. */
    async getCatalogueVersion() {
      const row = await database.queryRow('SELECT version FROM medication_catalogue_version');
      return row.version;
    },

    listCatalogueEntries() {
      return database.queryRows('SELECT rxcui, name, synonyms FROM medication_catalogue');
    },

    findCatalogueEntry(rxcui) {
      return database.queryRow(
        'SELECT rxcui, name, synonyms FROM medication_catalogue WHERE rxcui = $1',
        [rxcui],
      );
    },

    /** Call it in a transaction. */
    async replaceCatalogue(entries) {
      await database.queryRows('DELETE FROM medication_catalogue');
      await database.queryRows(
        `INSERT INTO medication_catalogue (rxcui, name, synonyms)
         SELECT rxcui, name, synonyms
         FROM json_to_recordset($1) AS entry (rxcui text, name text, synonyms text[])`,
        [JSON.stringify(entries)],
      );
    },

    saveMedication(memberId, { id, rxcui, name, addedAt }) {
      return database.queryRow(
        `INSERT INTO medications (member_id, id, rxcui, name, added_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (member_id, id) DO UPDATE SET rxcui = $3, name = $4, added_at = $5
         RETURNING ${MEDICATION_COLUMNS}`,
        [memberId, id, rxcui, name, addedAt],
      );
    },

    findMedicationByRxcui(memberId, rxcui) {
      return database.queryRow(
        `SELECT ${MEDICATION_COLUMNS} FROM medications WHERE member_id = $1 AND rxcui = $2`,
        [memberId, rxcui],
      );
    },

    listMedications(memberId, page) {
      return database.queryRows(
        `SELECT ${MEDICATION_COLUMNS}, sequence_number AS "sequenceNumber"
         FROM medications WHERE member_id = $1 AND (added_at, sequence_number) < ($2, $3)
         ORDER BY added_at DESC, sequence_number DESC LIMIT $4`,
        [memberId, page.sortKey, page.sequenceNumber, page.rowLimit],
      );
    },

    /** Returns false when the medication does not exist. */
    async deleteMedication(memberId, id) {
      const row = await database.queryRow(
        'DELETE FROM medications WHERE member_id = $1 AND id = $2 RETURNING id',
        [memberId, id],
      );
      return row !== null;
    },
  };
}
