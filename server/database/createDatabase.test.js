import { createDatabase } from './createDatabase.js';
import { createTestDatabase } from '../../dev/testing/createTestDatabase.js';

let shortTimeoutDatabase;
let database;

beforeAll(async () => {
  const databaseUrl = await createTestDatabase({ isEmpty: true });
  shortTimeoutDatabase = createDatabase(databaseUrl, { statementTimeoutMs: 200 });
  database = createDatabase(databaseUrl, { statementTimeoutMs: 0 });
});

afterAll(() => Promise.all([shortTimeoutDatabase.close(), database.close()]));

test('a statement that exceeds statementTimeoutMs fails with 503', async () => {
  await expect(shortTimeoutDatabase.queryRow('SELECT pg_sleep(30)')).rejects.toMatchObject({
    statusCode: 503,
  });
});

test('a transaction that stalls loses its locks and fails with 503', async () => {
  const stalledTransaction = shortTimeoutDatabase.runInTransaction(async (transaction) => {
    await transaction.queryRow('SELECT pg_advisory_xact_lock(1)');
    await database.queryRow('SELECT pg_advisory_xact_lock(1)');
  });

  await expect(stalledTransaction).rejects.toMatchObject({ statusCode: 503 });
});

describe('a transaction with a rowLock', () => {
  const rowLock = { table: 'items', id: "it's" };

  beforeAll(() => database.queryRows(`CREATE TABLE items AS SELECT 'it''s' AS id`));

  test('holds that row', async () => {
    const unlockedRows = await database.runInTransaction(
      () => database.queryRows('SELECT id FROM items FOR UPDATE SKIP LOCKED'),
      rowLock,
    );

    expect(unlockedRows).toEqual([]);
  });

  test('fails with 404 when the row does not exist', async () => {
    const transaction = database.runInTransaction(jest.fn(), { ...rowLock, id: 'unknown' });

    await expect(transaction).rejects.toMatchObject({ statusCode: 404 });
  });
});

describe('queryRowInBatch', () => {
  const REPEAT_QUERY = {
    parameterTypes: ['text', 'integer'],
    text: 'SELECT repeat($1, $2) AS text WHERE $2 > 0',
  };
  const TRANSACTION_ID_QUERY = {
    parameterTypes: ['boolean'],
    text: 'SELECT txid_current() AS id WHERE $1',
  };

  test('gives each concurrent call its own row, or null', async () => {
    const rows = await Promise.all([
      database.queryRowInBatch(REPEAT_QUERY, ['a', 2]),
      database.queryRowInBatch(REPEAT_QUERY, ['b', 0]),
      database.queryRowInBatch(REPEAT_QUERY, ['"$1\\', 1]),
    ]);

    expect(rows).toEqual([{ text: 'aa' }, null, { text: '"$1\\' }]);
  });

  test('runs concurrent calls as one statement', async () => {
    const [firstRow, secondRow] = await Promise.all([
      database.queryRowInBatch(TRANSACTION_ID_QUERY, [true]),
      database.queryRowInBatch(TRANSACTION_ID_QUERY, [true]),
    ]);

    expect(firstRow.id).toBe(secondRow.id);
  });

  test('runs in the transaction on which it is called', async () => {
    const [batchRow, transactionRow] = await database.runInTransaction(async (transaction) => [
      await transaction.queryRowInBatch(TRANSACTION_ID_QUERY, [true]),
      await transaction.queryRow('SELECT txid_current() AS id'),
    ]);

    expect(batchRow.id).toBe(transactionRow.id);
  });
});
