import { dropNamedDatabase, listDatabaseNames } from '../database/databaseServer.js';

/** Drops the template database and every copy of it. */
export default async function dropTestDatabases() {
  for (const databaseName of await listDatabaseNames()) {
    if (databaseName.startsWith(process.env.TEMPLATE_DATABASE_NAME)) {
      await dropNamedDatabase(databaseName);
    }
  }
}
