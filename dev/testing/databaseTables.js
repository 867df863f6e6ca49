import { waitUntil } from './waitUntil.js';

/** Lists the tables of every schema from the catalogue: all, or those that have columnName. */
export async function listTableNames(database, columnName = null) {
  const rows = await database.queryRows(
    `SELECT DISTINCT relid::regclass::text AS name
     FROM pg_stat_user_tables JOIN pg_attribute ON attrelid = relid
     WHERE attname = coalesce($1, attname) ORDER BY name`,
    [columnName],
  );
  return rows.map((row) => row.name);
}

/** Lists the tables in which any column of any row contains text. */
export async function listTablesContaining(database, text) {
  const matchingNames = [];
  for (const tableName of await listTableNames(database)) {
    const row = await database.queryRow(
      `SELECT 1 FROM ${tableName} AS stored_row WHERE strpos(stored_row::text, $1) > 0 LIMIT 1`,
      [text],
    );
    if (row) {
      matchingNames.push(tableName);
    }
  }
  return matchingNames;
}

/** Blocks writes to tableName while callback runs, which holds a request at a known statement. */
export function runWithWritesBlocked(database, tableName, callback) {
  return database.runInTransaction(async (transaction) => {
    await transaction.queryRows(`LOCK TABLE ${tableName} IN SHARE MODE`);
    return callback();
  });
}

/** Waits until connectionCount connections to this database wait for a lock. Returns their pids. */
export function waitForBlockedConnections(database, connectionCount = 1) {
  return waitUntil(async () => {
    const rows = await database.queryRows(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length === connectionCount && rows.map((row) => row.pid);
  });
}
