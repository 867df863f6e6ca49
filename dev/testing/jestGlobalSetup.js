import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { createNamedDatabase } from '../database/databaseServer.js';

/** Builds the migrated database, with seed content, that each server test file copies. */
export default async function createTemplateDatabase() {
  const templateName = `fourfold_test_${randomBytes(4).toString('hex')}`;
  const env = { ...process.env, DATABASE_URL: await createNamedDatabase(templateName) };
  process.env.TEMPLATE_DATABASE_NAME = templateName;
  execFileSync(process.execPath, ['server/scripts/migrate.js'], { env });
  execFileSync(process.execPath, ['server/scripts/loadContent.js'], { env });
}
