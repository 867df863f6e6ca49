import {
  createActivationCode,
  createAuthClient,
  generateEmailAddress,
  getWrongEmailCode,
  readEmailCode,
} from '../../../dev/testing/auth.js';
import { countOutcomes } from '../../../dev/testing/countOutcomes.js';
import { repeatConcurrently, repeatInSequence } from '../../../dev/testing/repeatCalls.js';
import { setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

const api = setUpTestApi();

/** Returns a new address that has been sent an e-mail code for activationCode. */
async function startActivation(activationCode) {
  const email = generateEmailAddress();
  await createAuthClient(api).requestActivation(activationCode, email);
  return email;
}

test('of four people racing for an activation code, one wins', async () => {
  const code = await createActivationCode(api);
  const emails = await repeatConcurrently(4, () => startActivation(code));

  const responses = await Promise.all(
    emails.map((email) => createAuthClient(api).verifyEmailCode(email)),
  );

  expect(countOutcomes(responses)).toEqual({ 200: 1, code_used: 3 });
});

test('of four concurrent uses of an e-mail code, one succeeds', async () => {
  const email = await startActivation(await createActivationCode(api));

  const responses = await repeatConcurrently(4, () => createAuthClient(api).verifyEmailCode(email));

  expect(countOutcomes(responses)).toEqual({ 200: 1, otp_invalid: 3 });
});

test('concurrent guesses from one installation stop at five', async () => {
  const responses = await repeatConcurrently(20, () =>
    createAuthClient(api, { installationId: 'one-phone' }).requestActivation(
      'ZZZZZZZZZZ',
      generateEmailAddress(),
    ),
  );

  expect(countOutcomes(responses)).toEqual({ code_unknown: 5, auth_locked: 15 });
});

test('five concurrent wrong guesses void an e-mail code', async () => {
  const email = await startActivation(await createActivationCode(api));
  const wrongOtp = getWrongEmailCode(readEmailCode(api.mailer.sentMails, email));

  await repeatConcurrently(5, () => createAuthClient(api).verifyEmailCode(email, wrongOtp));

  expect((await createAuthClient(api).verifyEmailCode(email)).body.code).toBe('otp_invalid');
});

test('concurrent guesses at one e-mail address stop at twenty', async () => {
  const email = generateEmailAddress();

  const responses = await repeatConcurrently(30, () =>
    createAuthClient(api).verifyEmailCode(email, '000000'),
  );

  expect(countOutcomes(responses)).toEqual({ otp_invalid: 20, rate_limited: 10 });
});

test("of concurrent requests for an address's fifth e-mail, one succeeds", async () => {
  const { email } = await api.createMember();
  const requestCode = () => createAuthClient(api).requestSignIn(email);
  await repeatInSequence(4, requestCode);

  const responses = await repeatConcurrently(4, requestCode);

  expect(countOutcomes(responses)).toEqual({ 204: 1, rate_limited: 3 });
});
