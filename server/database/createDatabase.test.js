import { createDatabase } from './createDatabase.js';
import { createTestDatabase } from '../../dev/testing/createTestDatabase.js';

let database;
let otherDatabase;

beforeAll(async () => {
  const databaseUrl = await createTestDatabase({ isEmpty: true });
  database = createDatabase(databaseUrl, { statementTimeoutMs: 200 });
  otherDatabase = createDatabase(databaseUrl, { statementTimeoutMs: 0 });
});

afterAll(() => Promise.all([database.close(), otherDatabase.close()]));

test('a statement that exceeds statementTimeoutMs fails with 503', async () => {
  await expect(database.queryRow('SELECT pg_sleep(30)')).rejects.toMatchObject({ statusCode: 503 });
});

test('a transaction that stalls loses its locks and fails with 503', async () => {
  const stalledTransaction = database.runInTransaction(async (transaction) => {
    await transaction.queryRow('SELECT pg_advisory_xact_lock(1)');
    await otherDatabase.queryRow('SELECT pg_advisory_xact_lock(1)');
  });

  await expect(stalledTransaction).rejects.toMatchObject({ statusCode: 503 });
});
