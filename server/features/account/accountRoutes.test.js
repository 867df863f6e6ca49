import {
  createActivationCode,
  createAuthClient,
  generateEmailAddress,
} from '../../../dev/testing/auth.js';
import { createApiCaller } from '../../../dev/testing/createApiCaller.js';
import { addReading, listReadingValues } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { buildSentEmailCounter } from '../auth/emailQuotas.js';

describe.each(API_BACKENDS)('account deletion on %s', (backend) => {
  const api = setUpTestApi(backend);
  let code;
  let member;

  async function activateMember(activationCode, email) {
    const client = createAuthClient(api);
    await client.requestActivation(activationCode, email);
    const { body } = await client.verifyEmailCode(email);
    return { ...body.member, ...createApiCaller(api.server, body.token) };
  }

  beforeEach(async () => {
    code = await createActivationCode(api);
    member = await activateMember(code, generateEmailAddress());
  });

  test('revokes the token', async () => {
    await member.delete('/me');

    expect((await member.get('/me')).status).toBe(401);
  });

  test('keeps the activation code used', async () => {
    await member.delete('/me');

    const response = await createAuthClient(api).requestActivation(code, member.email);

    expect(response.body.code).toBe('code_used');
  });

  test("deletes the address's pending e-mail code", async () => {
    await createAuthClient(api).requestSignIn(member.email);

    await member.delete('/me');

    expect(await api.repositories.auth.lockEmailCode(member.email)).toBeNull();
  });

  test("deletes the address's attempts", async () => {
    await member.delete('/me');

    const counter = buildSentEmailCounter(member.email);
    expect(await api.repositories.auth.listAttemptInstants(counter)).toEqual([]);
  });

  test('lets the address start an empty profile with a new code', async () => {
    await member.patch('/me', { heightCm: 175 });
    await member.delete('/me');

    const newMember = await activateMember(await createActivationCode(api), member.email);

    expect(newMember).toMatchObject({ heightCm: null, profileStep: 0 });
  });

  test("keeps another member's records", async () => {
    const otherMember = await api.createMember();
    await addReading(otherMember, 'weight_kg', 70);

    await member.delete('/me');

    expect(await listReadingValues(otherMember, 'weight_kg')).toEqual([70]);
  });

  test('is forbidden to a coach', async () => {
    const coach = await api.createCoach();

    expect((await coach.delete('/me')).status).toBe(403);
  });
});
