import { createAuthClient, generateEmailAddress } from '../../dev/testing/auth.js';
import { createCoachedMember } from '../../dev/testing/coaching.js';
import { countOutcomes } from '../../dev/testing/countOutcomes.js';
import { postReadings } from '../../dev/testing/readings.js';
import { repeatConcurrently } from '../../dev/testing/repeatCalls.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';
import { SMTP_STAGES, startFaultySmtpServer } from '../../dev/testing/startFaultySmtpServer.js';
import { waitUntil } from '../../dev/testing/waitUntil.js';

const deployment = setUpDeployment();
let api;
let smtpServer;

beforeAll(async () => {
  smtpServer = await startFaultySmtpServer();
});

afterEach(() => smtpServer.resumeReplies());

afterAll(() => smtpServer.close());

function requestSignIn() {
  return createAuthClient(api).requestSignIn(generateEmailAddress());
}

describe('once SMTP_TIMEOUT_MS has passed', () => {
  const startInstance = () =>
    deployment.startInstance({ SMTP_URL: smtpServer.smtpUrl, SMTP_TIMEOUT_MS: '200' });

  beforeAll(async () => {
    api = await startInstance();
  });

  test.each(SMTP_STAGES)('a sign-in that hangs at %s gets 503', async (stage) => {
    smtpServer.hangAtStage(stage);

    expect(await requestSignIn()).toMatchObject({
      status: 503,
      body: { code: 'service_unavailable' },
    });
  });

  test('the hanging connection does not keep the process from exiting', async () => {
    const stoppedApi = await startInstance();
    smtpServer.hangAtStage('RCPT');
    await createAuthClient(stoppedApi).requestSignIn(generateEmailAddress());

    expect((await stoppedApi.server.stop('SIGTERM')).exitCode).toBe(0);
  });
});

// The timeout exceeds the test's own, so a request that waited for SMTP would fail the test.
describe('while SMTP hangs', () => {
  beforeAll(async () => {
    api = await deployment.startInstance({
      SMTP_URL: smtpServer.smtpUrl,
      SMTP_TIMEOUT_MS: '600000',
      DATABASE_POOL_SIZE: '2',
    });
  });

  beforeEach(() => smtpServer.hangAtStage('greeting'));

  test('more waiting sign-ins than database connections do not block Home', async () => {
    const member = await api.createMember();
    const signIns = repeatConcurrently(10, requestSignIn);
    await waitUntil(() => smtpServer.getHangingConnectionCount() === 10);

    const homeResponse = await member.get('/home');

    smtpServer.resumeReplies();
    expect(countOutcomes([homeResponse, ...(await signIns)])).toEqual({ 200: 1, 204: 10 });
  });

  test("an urgent reading is saved without waiting for the coach's notice", async () => {
    const { member } = await createCoachedMember(api);

    const response = await postReadings(member, { glucose_mmol: 2.5 });

    await waitUntil(() => smtpServer.getHangingConnectionCount() === 1);
    expect(response.status).toBe(200);
  });
});
