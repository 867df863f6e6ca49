const DEFAULT_OFFER = {
  id: 'swim-pass',
  partner: 'Example Leisure',
  title: '20% off a swim pass',
  detail: 'Show the code at reception.',
  code: 'SWIM20',
  validUntil: '2027-01-31',
};

/** Stores an offer on either backend. No repository writes offers: an administrator does, in SQL. */
export async function addOffer({ database }, fields) {
  const offer = { ...DEFAULT_OFFER, ...fields };
  const isMemoryDatabase = 'getTable' in database;
  if (isMemoryDatabase) {
    database.getTable('offers').insertRow({ ...offer, archivedAt: null });
    return;
  }
  await database.queryRows(
    `INSERT INTO offers (id, partner, title, detail, code, valid_until)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [offer.id, offer.partner, offer.title, offer.detail, offer.code, offer.validUntil],
  );
}
