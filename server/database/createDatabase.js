import pg from 'pg';

import { NotFoundError, ServiceUnavailableError } from '../errors.js';

const CONNECTION_TIMEOUT_MS = 5_000;
const DEFAULT_STATEMENT_TIMEOUT_MS = 10_000;
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator
// intervention. A retry can succeed after each.
const TRANSIENT_ERROR_PATTERN = /^(08|40|53|57)/;

/** Rows hold calendar dates as YYYY-MM-DD, instants as ISO 8601 in UTC and numbers as numbers. */
function createTypeParsers() {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return types;
}

function translateError(error) {
  if (
    !(error instanceof pg.DatabaseError) ||
    error.severity === 'FATAL' ||
    TRANSIENT_ERROR_PATTERN.test(error.code)
  ) {
    return new ServiceUnavailableError('PostgreSQL is unavailable', error);
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new NotFoundError(`The row referenced through ${error.constraint} does not exist`);
  }
  return error;
}

/** PostgreSQL ends a deadlock by rolling back one of its transactions, which can then run again. */
async function retryAfterDeadlock(runTransaction) {
  try {
    return await runTransaction();
  } catch (error) {
    if (error.cause?.code !== DEADLOCK_DETECTED) {
      throw error;
    }
    return runTransaction();
  }
}

async function tryRollback(client) {
  try {
    await client.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

function createQueryRunner(queryRows) {
  async function queryRow(text, values) {
    const [row = null] = await queryRows(text, values);
    return row;
  }

  return { queryRows, queryRow };
}

// pg emits a lost connection as an event, and also rejects the queries that it affects.
function ignoreConnectionError() {}

/** statementTimeoutMs of 0 disables the timeouts of statements and transactions. */
export function createDatabase(
  databaseUrl,
  { poolSize, statementTimeoutMs = DEFAULT_STATEMENT_TIMEOUT_MS } = {},
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    max: poolSize,
    statement_timeout: statementTimeoutMs,
    // Covers a server that stops answering and so cannot enforce statement_timeout.
    query_timeout: statementTimeoutMs * 1.2,
    // Releases the locks of an instance that freezes or loses its network in a transaction.
    idle_in_transaction_session_timeout: statementTimeoutMs * 3,
    types: createTypeParsers(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const statementNamesByText = new Map();

  function getStatementName(text) {
    if (!statementNamesByText.has(text)) {
      statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
    }
    return statementNamesByText.get(text);
  }

  /** A statement with values is prepared once per connection, so its text must be a constant. */
  async function runStatement(poolOrClient, text, values) {
    try {
      const name = values && getStatementName(text);
      return (await poolOrClient.query({ name, text, values })).rows;
    } catch (error) {
      throw translateError(error);
    }
  }

  async function runTransaction(callback) {
    const client = await pool.connect().catch((error) => {
      throw translateError(error);
    });
    const transaction = createQueryRunner((text, values) => runStatement(client, text, values));
    let shouldDestroyClient = false;
    try {
      await transaction.queryRows('BEGIN');
      const result = await callback(transaction);
      await transaction.queryRows('COMMIT');
      return result;
    } catch (error) {
      // Destroying the connection rolls back too, without waiting for a server that may hang.
      shouldDestroyClient =
        error instanceof ServiceUnavailableError || !(await tryRollback(client));
      throw error;
    } finally {
      client.release(shouldDestroyClient);
    }
  }

  return {
    ...createQueryRunner((text, values) =>
      retryAfterDeadlock(() => runStatement(pool, text, values)),
    ),
    /** callback runs again after a deadlock, so it must have no effect outside the database. */
    runInTransaction: (callback) => retryAfterDeadlock(() => runTransaction(callback)),
    close: () => pool.end(),
  };
}
