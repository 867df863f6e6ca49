import {
  runWithWritesBlocked,
  waitForBlockedConnections,
} from '../../dev/testing/databaseTables.js';
import { listReadingValues, postReadings } from '../../dev/testing/readings.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';
import { startDatabaseProxy } from '../../dev/testing/startDatabaseProxy.js';
import { createWrites, listStoredReadingCounts, sendWrites } from '../../dev/testing/writeLoad.js';

const deployment = setUpDeployment();
let api;
let proxy;

beforeAll(async () => {
  proxy = await startDatabaseProxy(deployment.databaseUrl);
  api = await deployment.startInstance({ DATABASE_URL: proxy.databaseUrl });
});

afterEach(() => proxy.endOutage());

afterAll(() => proxy.close());

function listStatuses(results) {
  return [...new Set(results.map(({ status }) => status))].sort();
}

describe('connections dropped halfway through 200 writes', () => {
  let results;

  beforeAll(async () => {
    results = await sendWrites(api, await createWrites(api, 200), (finishedCount) => {
      if (finishedCount === 100) {
        proxy.startOutage();
      }
    });
    proxy.endOutage();
  });

  test('give the remaining writes 503', () => {
    expect(listStatuses(results)).toEqual([200, 503]);
  });

  test('lose no acknowledged write', async () => {
    const acknowledgedWrites = results.filter(({ status }) => status === 200);

    expect(await listStoredReadingCounts(api.database, acknowledgedWrites)).toEqual([2]);
  });

  test('store no partial write', async () => {
    expect(await listStoredReadingCounts(api.database, results)).not.toContain(1);
  });

  test('need no restart before the failed writes succeed', async () => {
    const failedWrites = results.filter(({ status }) => status === 503);

    expect(listStatuses(await sendWrites(api, failedWrites))).toEqual([200]);
  });
});

describe('a connection terminated between storing a reading and its score', () => {
  let member;
  let response;

  beforeEach(async () => {
    member = await api.createMember();
    response = await runWithWritesBlocked(api.database, 'scores', async () => {
      const pendingResponse = postReadings(member, { weight_kg: 80 });
      const [pid] = await waitForBlockedConnections(api.database);
      await api.database.queryRows('SELECT pg_terminate_backend($1)', [pid]);
      return pendingResponse;
    });
  });

  test('gives 503', () => {
    expect(response.status).toBe(503);
  });

  test('stores no reading', async () => {
    expect(await listReadingValues(member, 'weight_kg')).toEqual([]);
  });
});

test('the health check reports an outage', async () => {
  proxy.startOutage();

  const { status, body } = await api.signedOut.get('/healthz');

  expect({ status, body }).toEqual({
    status: 503,
    body: { code: 'service_unavailable', message: 'PostgreSQL is unavailable' },
  });
});

test('an instance that started during an outage searches medications after it', async () => {
  proxy.startOutage();
  const instance = await deployment.startInstance({ DATABASE_URL: proxy.databaseUrl });
  proxy.endOutage();
  const member = await instance.createMember();

  const { body } = await member.get('/meds/search?q=metformin');

  expect(body[0]).toEqual({ rxcui: '6809', name: 'metformin' });
});
