import { createTestDatabase } from './createTestDatabase.js';
import { setUpApiLifecycle } from './setUpApiLifecycle.js';
import { createDatabase } from '../../server/database/createDatabase.js';
import { createRepositories } from '../../server/database/createRepositories.js';
import { buildTestServer } from '../fakeApi/buildTestServer.js';
import { createFakeApi } from '../fakeApi/index.js';

/** Route tests run on both, which keeps the in-memory repositories equal to the SQL ones. */
export const API_BACKENDS = ['PostgreSQL', 'fakeApi'];

async function createPostgresApi() {
  const databaseUrl = await createTestDatabase();
  const database = createDatabase(databaseUrl, { poolSize: 5 });
  const testServer = await buildTestServer(createRepositories(database));

  async function close() {
    await testServer.server.close();
    await database.close();
  }

  return { ...testServer, database, databaseUrl, close };
}

export function setUpTestApi(backend = 'PostgreSQL') {
  return setUpApiLifecycle(backend === 'PostgreSQL' ? createPostgresApi : createFakeApi);
}
