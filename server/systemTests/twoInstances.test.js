import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { putActivityDays } from '../../dev/testing/activity.js';
import {
  createActivationCode,
  createAuthClient,
  generateEmailAddress,
} from '../../dev/testing/auth.js';
import { countOutcomes } from '../../dev/testing/countOutcomes.js';
import { createApiCaller } from '../../dev/testing/createApiCaller.js';
import { createMemberWithAllRecords } from '../../dev/testing/createMemberWithAllRecords.js';
import { createTestDatabase } from '../../dev/testing/createTestDatabase.js';
import {
  listTablesContaining,
  waitForBlockedConnections,
} from '../../dev/testing/databaseTables.js';
import { EXAMPLE_REQUEST_BUILDERS } from '../../dev/testing/exampleRequests.js';
import { postReadings } from '../../dev/testing/readings.js';
import {
  getAuthorizedCaller,
  getRegisteredRoutes,
  sendRouteRequest,
} from '../../dev/testing/routes.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';

const deployment = setUpDeployment();
let firstApi;
let secondApi;

beforeAll(async () => {
  [firstApi, secondApi] = await Promise.all([
    deployment.startInstance(),
    deployment.startInstance(),
  ]);
});

/** Calls callback(api, item) for all items at once, alternating between the instances. */
function runOnBothInstances(items, callback) {
  return Promise.all(items.map((item, index) => callback([firstApi, secondApi][index % 2], item)));
}

test('of 20 people who verify one activation code, one gets an account', async () => {
  const code = await createActivationCode(firstApi);
  const emails = Array.from({ length: 20 }, generateEmailAddress);
  await runOnBothInstances(emails, (api, email) =>
    createAuthClient(api).requestActivation(code, email),
  );

  const responses = await runOnBothInstances(emails, (api, email) =>
    createAuthClient(api).verifyEmailCode(email),
  );

  expect(countOutcomes(responses)).toEqual({ 200: 1, code_used: 19 });
});

test('of 20 verifications of one e-mail code, one gets a session', async () => {
  const { email } = await firstApi.createMember();
  await createAuthClient(firstApi).requestSignIn(email);

  const responses = await runOnBothInstances(Array(20).fill(email), (api) =>
    createAuthClient(api).verifyEmailCode(email),
  );

  expect(countOutcomes(responses)).toEqual({ 200: 1, otp_invalid: 19 });
});

test('an installation gets five guesses in total, not five on each instance', async () => {
  const responses = await runOnBothInstances(Array(20).fill('ZZZZZZZZZZ'), (api, code) =>
    createAuthClient(api, { installationId: 'one-phone' }).requestActivation(
      code,
      generateEmailAddress(),
    ),
  );

  expect(countOutcomes(responses)).toEqual({ code_unknown: 5, auth_locked: 15 });
});

test('the stored score matches the final data after concurrent readings', async () => {
  const member = await firstApi.createMember();
  const readings = [
    { weight_kg: 80 },
    { systolic: 145 },
    { waist_cm: 110 },
    { hba1c_pct: 6 },
    { ldl_mmol: 5 },
  ];

  await runOnBothInstances(readings, (api, valuesByType) =>
    postReadings(createApiCaller(api.server, member.token), valuesByType),
  );

  const [storedScores] = (await member.get('/scores')).body.items;
  expect(storedScores.health).toBe(40);
});

describe('deleting an account during one write of every kind', () => {
  let member;
  let responses;

  beforeAll(async () => {
    const records = await createMemberWithAllRecords(firstApi);
    member = records.member;
    const writeRoutes = Object.entries(await getRegisteredRoutes(firstApi.repositories)).filter(
      ([, { method, url }]) => method !== 'GET' && !url.startsWith('/auth/'),
    );
    responses = await runOnBothInstances(writeRoutes, async (api, [routeName, route]) => {
      const caller = createApiCaller(api.server, getAuthorizedCaller(route, records).token);
      return sendRouteRequest(
        caller,
        routeName,
        await EXAMPLE_REQUEST_BUILDERS[routeName](records, api),
      );
    });
  });

  test('causes no 5xx', () => {
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });

  test('leaves no row of the member', async () => {
    expect(await listTablesContaining(deployment.database, member.id)).toEqual([]);
  });
});

test('a deletion and a sync that deadlock both finish without a 5xx', async () => {
  const member = await firstApi.createMember();
  const days = ['2025-03-01', '2025-03-02', '2025-03-03'].map((date) => ({ date, steps: 100 }));
  await putActivityDays(member, 'healthkit', days.slice(0, 2));

  // The sync stops at its second day. The deletion then holds the member's row, which the sync
  // needs for its third day, and waits for the first day's row, which the sync holds.
  const requests = await deployment.database.runInTransaction(async (transaction) => {
    await transaction.queryRows("SELECT 1 FROM activity_days WHERE date = '2025-03-02' FOR UPDATE");
    const sync = putActivityDays(member, 'healthkit', days);
    await waitForBlockedConnections(deployment.database, 1);
    const deletion = createApiCaller(secondApi.server, member.token).delete('/me');
    await waitForBlockedConnections(deployment.database, 2);
    return [sync, deletion];
  });

  const responses = await Promise.all(requests);
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
});

test('of two migration runs started together, one applies the migrations', async () => {
  const env = { ...process.env, DATABASE_URL: await createTestDatabase({ isEmpty: true }) };
  const runMigrations = () =>
    promisify(execFile)(process.execPath, ['server/scripts/migrate.js'], { env });

  const runs = await Promise.all([runMigrations(), runMigrations()]);

  expect(runs.map((run) => run.stdout).sort()).toEqual([
    expect.stringMatching(/^Migrations applied: 001_accounts, /),
    'Migrations applied: none pending\n',
  ]);
});
