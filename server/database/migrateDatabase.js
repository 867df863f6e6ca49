import path from 'node:path';

import { runner } from 'node-pg-migrate';

/** Applies pending migrations and returns their names. A concurrent run waits for this one. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
