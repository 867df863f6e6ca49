export function createOfferRepository(database) {
  return {
    /** Returns the offers without their codes, the first to end first. */
    listValidOffers(localDate) {
      return database.queryRows(
        `SELECT id, partner, title, detail, valid_until AS "validUntil" FROM offers
         WHERE archived_at IS NULL AND valid_until >= $1
         ORDER BY valid_until, id`,
        [localDate],
      );
    },

    async findValidOfferCode(id, localDate) {
      const offer = await database.queryRow(
        'SELECT code FROM offers WHERE id = $1 AND archived_at IS NULL AND valid_until >= $2',
        [id, localDate],
      );
      return offer?.code ?? null;
    },
  };
}
