import { createNamedDatabase, getDatabaseUrl, listDatabaseNames } from './databaseServer.js';
import { createDatabase } from '../../server/database/createDatabase.js';
import { createRepositories } from '../../server/database/createRepositories.js';
import { migrateDatabase } from '../../server/database/migrateDatabase.js';
import { loadContent } from '../../server/features/loadContent.js';

/** The `development` schema marks a database that these tools created. */
async function claimDatabase(database, databaseName) {
  const { tableCount, isClaimed } = await database.queryRow(
    `SELECT count(*) AS "tableCount", to_regnamespace('development') IS NOT NULL AS "isClaimed"
     FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  if (tableCount > 0 && !isClaimed) {
    throw new Error(
      `Database "${databaseName}" has tables that "npm run dev" did not create, and test logins ` +
        'must not reach real data. Set DATABASE_URL to a new or empty database.',
    );
  }
  await database.queryRows('CREATE SCHEMA IF NOT EXISTS development');
}

/** Creates databaseName if it is missing, migrates it and loads the seed content. The caller closes `database`. */
export async function prepareDatabase(databaseName) {
  if (!(await listDatabaseNames()).includes(databaseName)) {
    await createNamedDatabase(databaseName);
  }
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = createDatabase(databaseUrl, { statementTimeoutMs: 0 });
  const repositories = createRepositories(database);
  await claimDatabase(database, databaseName);
  await migrateDatabase(databaseUrl);
  await loadContent(repositories);
  return { databaseUrl, database, repositories };
}
