import { createCoachedMember } from '../../dev/testing/coaching.js';
import { createMemberWithAllRecords } from '../../dev/testing/createMemberWithAllRecords.js';
import { listTableNames } from '../../dev/testing/databaseTables.js';
import { EXAMPLE_REQUEST_BUILDERS } from '../../dev/testing/exampleRequests.js';
import { postReadings } from '../../dev/testing/readings.js';
import {
  getAuthorizedCaller,
  getRegisteredRoutes,
  sendRouteRequest,
} from '../../dev/testing/routes.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';
import { startFaultySmtpServer } from '../../dev/testing/startFaultySmtpServer.js';

const SENSITIVE_PATTERNS = {
  'e-mail address': /example\.com/,
  'session token': /[\w-]{43}/,
  'activation code': /K[2-9]{9}/,
  'e-mail code': /\b\d{6}\b/,
  'member or record id': /[\da-f]{8}(-[\da-f]{4}){3}/,
  'search text or free text': /confidential/i,
  'health value': /\d\.\d{3}\b|prediabetes|glucose_mmol/,
};

const deployment = setUpDeployment();

afterEach(() => deployment.database.queryRows('DROP FUNCTION IF EXISTS fail_write CASCADE'));

/** Returns a function for each route that sends its example request. */
async function prepareExampleRequests(api, getRecords) {
  const routesByName = await getRegisteredRoutes(api.repositories);
  return Promise.all(
    Object.entries(routesByName).map(async ([routeName, route]) => {
      const records = await getRecords(route);
      const request = await EXAMPLE_REQUEST_BUILDERS[routeName](records, api);
      return () => sendRouteRequest(getAuthorizedCaller(route, records), routeName, request);
    }),
  );
}

/** Returns the distinct statuses of the responses. */
async function sendRequests(senders) {
  const statuses = new Set();
  for (const sendRequest of senders) {
    statuses.add((await sendRequest()).status);
  }
  return [...statuses].sort();
}

/** Makes every write fail with sqlState, and with the whole row as its message and detail. */
async function failAllWrites(database, sqlState) {
  await database.queryRows(
    `CREATE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql AS $$
     BEGIN
       RAISE '% %', OLD, NEW USING ERRCODE = '${sqlState}', DETAIL = concat(OLD, NEW);
     END $$`,
  );
  for (const tableName of await listTableNames(database)) {
    await database.queryRows(
      `CREATE TRIGGER fail_write BEFORE INSERT OR UPDATE OR DELETE ON ${tableName}
       FOR EACH ROW EXECUTE FUNCTION fail_write()`,
    );
  }
}

/** Stops the server, and returns its output without the time, pid, hostname and directory. */
async function readLogs(api) {
  const { output } = await api.server.stop('SIGTERM');
  return output
    .replace(/"time":\d+,"pid":\d+,"hostname":"[^"]*"/g, '')
    .replaceAll(process.cwd(), '');
}

function listSensitiveLines(logs) {
  return Object.entries(SENSITIVE_PATTERNS).flatMap(([kind, pattern]) =>
    logs
      .split('\n')
      .filter((line) => pattern.test(line))
      .map((line) => `${kind}: ${line}`),
  );
}

test('successful requests log nothing sensitive', async () => {
  const api = await deployment.startInstance({ LOG_LEVEL: 'trace' });
  const readOnlyRecords = await createMemberWithAllRecords(api);
  const senders = await prepareExampleRequests(api, ({ method }) =>
    method === 'GET' ? readOnlyRecords : createMemberWithAllRecords(api),
  );

  expect(await sendRequests(senders)).toEqual([200, 204]);

  const logs = await readLogs(api);
  expect(logs).toContain('"route":"/meds/search","statusCode":200');
  expect(listSensitiveLines(logs)).toEqual([]);
});

test.each([
  [500, 'internal_error'],
  [503, 'disk_full'],
])('a %i caused by the database logs nothing sensitive', async (status, sqlState) => {
  const api = await deployment.startInstance({ LOG_LEVEL: 'trace' });
  const records = await createMemberWithAllRecords(api);
  const senders = await prepareExampleRequests(api, () => records);
  await failAllWrites(api.database, sqlState);

  await sendRequests(senders);

  const logs = await readLogs(api);
  expect(logs).toContain(`"route":"/biometrics","statusCode":${status}`);
  expect(listSensitiveLines(logs)).toEqual([]);
});

test('refused requests log nothing sensitive', async () => {
  const api = await deployment.startInstance({ LOG_LEVEL: 'trace' });
  const member = await api.createMember();

  await postReadings(member, { weight_kg: 999.125 });
  await member.post('/messages', '{"body": Confidential}');
  await member.post('/auth/activate', { code: 'K222222222', email: member.email });
  await member.post('/auth/verify', { email: member.email, otp: '482913' });
  await member.get('/articles/Confidential%');
  await member.get('/missing?q=Confidential');

  const logs = await readLogs(api);
  expect(logs).toContain('"route":"/auth/verify","statusCode":400');
  expect(listSensitiveLines(logs)).toEqual([]);
});

test('an SMTP reply that quotes the recipient logs nothing sensitive', async () => {
  const smtpServer = await startFaultySmtpServer({ RCPT: '452 <member@example.com> is full' });
  const api = await deployment.startInstance({ LOG_LEVEL: 'trace', SMTP_URL: smtpServer.smtpUrl });
  const { member } = await createCoachedMember(api);

  await member.post('/auth/sign-in', { email: member.email });
  await postReadings(member, { glucose_mmol: 2.625 });

  const logs = await readLogs(api).finally(smtpServer.close);
  expect(logs).toContain('notice not sent');
  expect(listSensitiveLines(logs)).toEqual([]);
});
