import pg from 'pg';

import { createBatchReader } from './createBatchReader.js';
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

async function beginTransaction(transaction, rowLock) {
  if (!rowLock) {
    await transaction.queryRows('BEGIN');
    return;
  }
  // Two statements can share a round trip only without parameters.
  const { table, id } = rowLock;
  const lockedRow = await transaction.queryRow(`
    BEGIN;
    SELECT FROM ${pg.escapeIdentifier(table)} WHERE id = ${pg.escapeLiteral(id)} FOR NO KEY UPDATE`);
  if (!lockedRow) {
    throw new NotFoundError(`id ${id} does not exist in table ${table}`);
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

  return { queryRows, queryRow, queryRowInBatch: ({ text }, values) => queryRow(text, values) };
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
  const batchReadersByQuery = new Map();

  function getStatementName(text) {
    if (!statementNamesByText.has(text)) {
      statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
    }
    return statementNamesByText.get(text);
  }

  /**
   * Returns the rows of text's last statement. A statement with values is prepared once per
   * connection, so its text must be a constant.
   */
  async function runStatement(poolOrClient, text, values) {
    try {
      const statement = values ? { name: getStatementName(text), text } : text;
      const result = await poolOrClient.query(statement, values);
      return Array.isArray(result) ? result.at(-1).rows : result.rows;
    } catch (error) {
      throw translateError(error);
    }
  }

  function runPooledStatement(text, values) {
    return retryAfterDeadlock(() => runStatement(pool, text, values));
  }

  /**
   * queryRow for the most frequent reads: concurrent calls share one statement, except in a
   * transaction. query is a constant { text, parameterTypes }, and values must be valid for them.
   */
  function queryRowInBatch(query, values) {
    if (!batchReadersByQuery.has(query)) {
      batchReadersByQuery.set(query, createBatchReader(runPooledStatement, query));
    }
    const readRow = batchReadersByQuery.get(query);
    return readRow(values);
  }

  async function runTransaction(callback, rowLock) {
    const client = await pool.connect().catch((error) => {
      throw translateError(error);
    });
    const transaction = createQueryRunner((text, values) => runStatement(client, text, values));
    let shouldDestroyClient = false;
    try {
      await beginTransaction(transaction, rowLock);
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
    ...createQueryRunner(runPooledStatement),
    queryRowInBatch,
    /**
     * callback runs again after a deadlock, so it must have no effect outside the database. The
     * optional rowLock, a { table, id }, names a row to hold until the transaction ends.
     */
    runInTransaction: (callback, rowLock) =>
      retryAfterDeadlock(() => runTransaction(callback, rowLock)),
    close: () => pool.end(),
  };
}
