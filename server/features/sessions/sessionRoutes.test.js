import { createSession } from './sessionService.js';
import { createApiCaller } from '../../../dev/testing/createApiCaller.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('sessions on %s', (backend) => {
  const api = setUpTestApi(backend);

  test('signing out revokes the token', async () => {
    const member = await api.createMember();
    await member.post('/auth/sign-out');

    expect(await member.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test.each(['member', 'coach'])(
    "signing out of all devices revokes a %s's other token",
    async (role) => {
      const account = await api.createMember({ role });
      const otherToken = await createSession(api.repositories, account, api.clock.now());

      await account.post('/auth/sign-out-all');

      expect((await createApiCaller(api.server, otherToken).get('/me')).status).toBe(401);
    },
  );

  test('signing out of all devices leaves other accounts signed in', async () => {
    const member = await api.createMember();
    const otherMember = await api.createMember();

    await member.post('/auth/sign-out-all');

    expect((await otherMember.get('/me')).status).toBe(200);
  });

  test.each([
    ['member', 89, 200],
    ['member', 90, 401],
    ['coach', 13, 200],
    ['coach', 14, 401],
  ])("a %s's token unused for %d days gets %d", async (role, dayCount, expectedStatus) => {
    const account = await api.createMember({ role });
    api.clock.advanceTime(dayCount * DAY_MS);

    expect((await account.get('/me')).status).toBe(expectedStatus);
  });

  test('using a token extends it', async () => {
    const member = await api.createMember();
    api.clock.advanceTime(60 * DAY_MS);
    await member.get('/me');
    api.clock.advanceTime(60 * DAY_MS);

    expect((await member.get('/me')).status).toBe(200);
  });
});
