import { createAuthClient, getWrongEmailCode, readEmailCode } from '../../../dev/testing/auth.js';
import { repeatInSequence } from '../../../dev/testing/repeatCalls.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS, HOUR_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('limits per e-mail address on %s', (backend) => {
  const api = setUpTestApi(backend);
  let email;

  beforeEach(async () => {
    ({ email } = await api.createMember());
  });

  // Each request comes from a new client, so that the lockout never applies.
  const requestCode = () => createAuthClient(api).requestSignIn(email);
  const sendCorrectCode = () => createAuthClient(api).verifyEmailCode(email);

  function sendWrongCode() {
    const otp = getWrongEmailCode(readEmailCode(api.mailer.sentMails, email));
    return createAuthClient(api).verifyEmailCode(email, otp);
  }

  test('refuses a sixth e-mail in an hour', async () => {
    await repeatInSequence(5, requestCode);

    expect(await requestCode()).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
      headers: { 'retry-after': '3600' },
    });
  });

  test('limits an address without an account in the same way', async () => {
    email = 'no-account@example.com';
    await repeatInSequence(5, requestCode);

    expect((await requestCode()).body.code).toBe('rate_limited');
  });

  test('sends again after an hour', async () => {
    await repeatInSequence(5, requestCode);
    api.clock.advanceTime(HOUR_MS);

    expect((await requestCode()).status).toBe(204);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %d wrong tries the correct code gets %d', async (tryCount, expectedStatus) => {
    await requestCode();
    await repeatInSequence(tryCount, sendWrongCode);

    expect((await sendCorrectCode()).status).toBe(expectedStatus);
  });

  test.each([
    [19, 200],
    [20, 429],
  ])('after %d wrong tries in a day a new code gets %d', async (tryCount, expectedStatus) => {
    await requestCode();
    await repeatInSequence(tryCount, sendWrongCode);
    await requestCode();

    expect((await sendCorrectCode()).status).toBe(expectedStatus);
  });

  test('ignores wrong tries that are a day old', async () => {
    await requestCode();
    await repeatInSequence(20, sendWrongCode);
    api.clock.advanceTime(DAY_MS);
    await requestCode();

    expect((await sendCorrectCode()).status).toBe(200);
  });
});
