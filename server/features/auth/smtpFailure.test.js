import { startSmtpReceiver } from '../../../dev/server/startSmtpReceiver.js';
import {
  createActivationCode,
  createAuthClient,
  generateEmailAddress,
} from '../../../dev/testing/auth.js';
import { repeatInSequence } from '../../../dev/testing/repeatCalls.js';
import { setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { createSmtpMailer } from '../../mail/createSmtpMailer.js';

const api = setUpTestApi();
let unreachableMailer;
let client;
let code;
let email;

beforeAll(async () => {
  const { smtpUrl, close } = await startSmtpReceiver(() => {});
  await close();
  unreachableMailer = createSmtpMailer({
    smtpUrl,
    smtpTimeoutMs: 10_000,
    mailFrom: 'fourfold@example.com',
  });
});

beforeEach(async () => {
  client = createAuthClient(api);
  code = await createActivationCode(api);
  email = generateEmailAddress();
});

function activateWithSmtpDown() {
  jest.spyOn(api.mailer, 'sendMail').mockImplementationOnce(unreachableMailer.sendMail);
  return client.requestActivation(code, email);
}

test('activation returns 503 while SMTP is down', async () => {
  expect((await activateWithSmtpDown()).status).toBe(503);
});

test('the activation code stays usable after SMTP was down', async () => {
  await activateWithSmtpDown();

  await client.requestActivation(code, email);

  expect((await client.verifyEmailCode(email)).status).toBe(200);
});

test("unsent e-mails do not use up the address's quota", async () => {
  await repeatInSequence(5, activateWithSmtpDown);

  expect((await client.requestActivation(code, email)).status).toBe(204);
});

test('a failed resend leaves the earlier e-mail code valid', async () => {
  await client.requestActivation(code, email);

  await activateWithSmtpDown();

  expect((await client.verifyEmailCode(email)).status).toBe(200);
});

test('no transaction is open while the server waits for SMTP', async () => {
  let openTransactions;
  jest.spyOn(api.mailer, 'sendMail').mockImplementationOnce(async () => {
    openTransactions = await api.database.queryRows(
      `SELECT query FROM pg_stat_activity
       WHERE datname = current_database() AND state = 'idle in transaction'`,
    );
  });

  await client.requestActivation(code, email);

  expect(openTransactions).toEqual([]);
});
