import { randomBytes } from 'node:crypto';

import { createNamedDatabase } from '../database/databaseServer.js';

/** Returns the URL of a new database, migrated unless isEmpty. It is dropped when the run ends. */
export function createTestDatabase({ isEmpty = false } = {}) {
  const templateName = process.env.TEMPLATE_DATABASE_NAME;
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  return createNamedDatabase(databaseName, isEmpty ? undefined : templateName);
}
