import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { createDatabase } from '../../server/database/createDatabase.js';
import { findFreePort } from '../server/ports.js';
import { createTestDatabase } from '../testing/createTestDatabase.js';

const SCRIPT_PATH = path.join(import.meta.dirname, 'startDevelopment.js');

// It occupies a port, and is no PostgreSQL server.
const closingServer = createServer((socket) => socket.resume().end());

beforeAll(() => once(closingServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(closingServer.close(), 'close'));

/** Runs the script, which must fail, and returns its `code`, `stdout` and `stderr`. */
async function getStartFailure(settings) {
  const ports = { PORT: await findFreePort(), EXPO_PORT: await findFreePort() };
  const databaseUrl = `postgres://user@127.0.0.1:${closingServer.address().port}/fourfold_dev`;
  const env = { ...process.env, ...ports, DATABASE_URL: databaseUrl, ...settings };
  return promisify(execFile)(process.execPath, [SCRIPT_PATH], { env, timeout: 50_000 }).catch(
    (error) => error,
  );
}

test('prints one message that says what to set when PostgreSQL is unreachable', async () => {
  const { code, stdout, stderr } = await getStartFailure();

  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([
    'Cannot use PostgreSQL: Connection terminated unexpectedly',
    expect.stringContaining('Start PostgreSQL'),
    expect.stringContaining('createuser --createdb'),
    expect.stringContaining('set DATABASE_URL in .env'),
    '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/fourfold_dev',
  ]);
});

test.each(['localhost:5432', 'postgres://user:p#ss@localhost/fourfold', 'postgres://localhost'])(
  'gives the expected form of the malformed DATABASE_URL %s',
  async (databaseUrl) => {
    const { stderr } = await getStartFailure({ DATABASE_URL: databaseUrl });

    expect(stderr).toMatch(/^DATABASE_URL must have the form postgres:.*\n$/);
  },
);

test.each(['PORT', 'EXPO_PORT'])('names %s when its port is in use', async (settingName) => {
  const { port } = closingServer.address();

  const { stderr } = await getStartFailure({ [settingName]: port });

  expect(stderr).toBe(`Port ${port} is in use. Set ${settingName} in .env to a free port.\n`);
});

test('refuses a database with foreign tables before migrating it', async () => {
  const databaseUrl = await createTestDatabase({ isEmpty: true });
  const database = createDatabase(databaseUrl);
  await database.queryRows('CREATE TABLE invoices ()');

  const { stderr } = await getStartFailure({ DATABASE_URL: databaseUrl });
  const tables = await database.queryRows('SELECT relname FROM pg_stat_user_tables');
  await database.close();

  expect(stderr).toContain('has tables that "npm run dev" did not create');
  expect(tables).toEqual([{ relname: 'invoices' }]);
});
