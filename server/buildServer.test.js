import { buildTestServer } from '../dev/fakeApi/buildTestServer.js';
import { createApiCaller } from '../dev/testing/createApiCaller.js';
import { setUpTestApi } from '../dev/testing/setUpTestApi.js';

const api = setUpTestApi();

test('a route without an access policy fails at start-up', async () => {
  const { server } = await buildTestServer(api.repositories);

  expect(() => server.get('/open', () => ({}))).toThrow(
    'Route GET /open has invalid config.accessPolicy undefined',
  );
});

test('a coach read without a data kind fails at start-up', async () => {
  const { server } = await buildTestServer(api.repositories);
  const options = { config: { accessPolicy: 'assignedCoach' } };

  expect(() => server.get('/unrecorded', options, () => ({}))).toThrow(
    'invalid config.dataKind undefined',
  );
});

test('an unknown route gets not_found', async () => {
  expect(await api.signedOut.get('/missing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('malformed JSON gets validation_failed', async () => {
  const member = await api.createMember();

  const response = await member.post('/biometrics', '{', {
    headers: { 'content-type': 'application/json' },
  });

  expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
});

test.each([
  ['POST', '/auth/sign-out', 204],
  ['POST', '/messages/read', 204],
  ['DELETE', '/me', 204],
  ['POST', '/biometrics', 400],
])('%s %s with a JSON content type and no body gets %d', async (method, url, expectedStatus) => {
  const member = await api.createMember();

  const response = await member.sendRequest(method, url, undefined, {
    headers: { 'content-type': 'application/json' },
  });

  expect(response.status).toBe(expectedStatus);
});

test("a member's own memberId is accepted in upper case", async () => {
  const member = await api.createMember();

  expect((await member.get(`/scores?memberId=${member.id.toUpperCase()}`)).status).toBe(200);
});

test('responses forbid HTTP caching', async () => {
  const member = await api.createMember();

  expect((await member.get('/me')).headers['cache-control']).toBe('no-store');
});

test('a browser may not treat an error response as a page', async () => {
  expect((await api.signedOut.get('/unknown-route')).headers).toMatchObject({
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

test("concurrent requests each get their own account's response", async () => {
  const members = [await api.createMember(), await api.createMember(), await api.createMember()];

  const responses = await Promise.all(members.map((member) => member.get('/me')));

  expect(responses.map(({ body }) => body.id)).toEqual(members.map(({ id }) => id));
});

describe('with a rate limit of one request a minute', () => {
  async function sendRequests(tokens) {
    const { server } = await buildTestServer(api.repositories, { rateLimitPerMinute: 1 });
    await createApiCaller(server, tokens[0]).get('/home');
    return createApiCaller(server, tokens[1]).get('/me');
  }

  test("an account's second request gets rate_limited with Retry-After", async () => {
    const { token } = await api.createMember();

    expect(await sendRequests([token, token])).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  test('two accounts at one address have separate limits', async () => {
    const members = [await api.createMember(), await api.createMember()];

    expect((await sendRequests(members.map((member) => member.token))).status).toBe(200);
  });

  test('invalid tokens share the limit of their address', async () => {
    expect((await sendRequests(['first-invalid', 'second-invalid'])).status).toBe(429);
  });
});
