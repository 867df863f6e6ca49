import { buildTestServer } from './buildTestServer.js';
import { createMemoryDatabase } from './createMemoryDatabase.js';
import { createMemoryRepositories } from './createMemoryRepositories.js';
import { loadContent } from '../../server/features/loadContent.js';

/** The real routes and rules over in-memory repositories that hold the seed content. */
export async function createFakeApi() {
  const database = createMemoryDatabase();
  const repositories = createMemoryRepositories(database);
  await loadContent(repositories);
  const testServer = await buildTestServer(repositories);
  return { ...testServer, database, close: () => testServer.server.close() };
}
