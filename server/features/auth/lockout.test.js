import {
  createActivationCode,
  createAuthClient,
  generateEmailAddress,
} from '../../../dev/testing/auth.js';
import { repeatInSequence } from '../../../dev/testing/repeatCalls.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/dates.js';

function sendUnknownCode(client) {
  return client.requestActivation('ZZZZZZZZZZ', generateEmailAddress());
}

describe.each(API_BACKENDS)('the lockout on %s', (backend) => {
  const api = setUpTestApi(backend);
  let client;

  beforeEach(() => {
    client = createAuthClient(api);
  });

  async function sendValidCode(sender) {
    return sender.requestActivation(await createActivationCode(api), generateEmailAddress());
  }

  test('does not start after four failures', async () => {
    await repeatInSequence(4, () => sendUnknownCode(client));

    expect((await sendValidCode(client)).status).toBe(204);
  });

  test('is announced by Retry-After on the fifth failure', async () => {
    await repeatInSequence(4, () => sendUnknownCode(client));

    expect(await sendUnknownCode(client)).toMatchObject({
      body: { code: 'code_unknown' },
      headers: { 'retry-after': '900' },
    });
  });

  test('refuses a valid code and gives the remaining time', async () => {
    await repeatInSequence(5, () => sendUnknownCode(client));
    api.clock.advanceTime(14 * MINUTE_MS);

    expect(await sendValidCode(client)).toMatchObject({
      status: 429,
      body: { code: 'auth_locked' },
      headers: { 'retry-after': '60' },
    });
  });

  test('ends after 15 minutes', async () => {
    await repeatInSequence(5, () => sendUnknownCode(client));
    api.clock.advanceTime(15 * MINUTE_MS);

    expect((await sendValidCode(client)).status).toBe(204);
  });

  test('lasts its full time when the first failure becomes an hour old', async () => {
    await repeatInSequence(4, () => sendUnknownCode(client));
    api.clock.advanceTime(59 * MINUTE_MS);
    await sendUnknownCode(client);
    api.clock.advanceTime(14 * MINUTE_MS);

    expect((await sendValidCode(client)).status).toBe(429);
  });

  test('ignores failures that are an hour old', async () => {
    await repeatInSequence(4, () => sendUnknownCode(client));
    api.clock.advanceTime(HOUR_MS);
    await sendUnknownCode(client);

    expect((await sendValidCode(client)).status).toBe(204);
  });

  test('counts wrong e-mail codes together with refused activation codes', async () => {
    await repeatInSequence(3, () => sendUnknownCode(client));
    await repeatInSequence(2, () => client.verifyEmailCode(generateEmailAddress(), '000000'));

    expect((await client.requestSignIn(generateEmailAddress())).body.code).toBe('auth_locked');
  });

  test('does not affect another installation at the same client address', async () => {
    const lockedClient = createAuthClient(api, { remoteAddress: '127.0.0.2' });
    const otherClient = createAuthClient(api, { remoteAddress: '127.0.0.2' });
    await repeatInSequence(5, () => sendUnknownCode(lockedClient));

    expect((await sendValidCode(otherClient)).status).toBe(204);
  });

  test('counts by client address without an installation id', async () => {
    const anonymousClient = createAuthClient(api, { installationId: null });
    await repeatInSequence(5, () => sendUnknownCode(anonymousClient));

    expect((await sendValidCode(anonymousClient)).body.code).toBe('auth_locked');
  });

  test.each([
    [99, '127.0.0.3', 204],
    [100, '127.0.0.4', 429],
  ])(
    'after %d failures at %s answers a new installation with %d',
    async (failureCount, remoteAddress, expectedStatus) => {
      const createInstallation = () => createAuthClient(api, { remoteAddress });
      await repeatInSequence(failureCount, () => sendUnknownCode(createInstallation()));

      expect((await sendValidCode(createInstallation())).status).toBe(expectedStatus);
    },
  );
});
