import {
  createActivationCode,
  createAuthClient,
  generateEmailAddress,
  readEmailCode,
} from '../../../dev/testing/auth.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { MINUTE_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('authentication on %s', (backend) => {
  const api = setUpTestApi(backend);
  let client;
  let code;
  let email;

  beforeEach(async () => {
    client = createAuthClient(api);
    code = await createActivationCode(api);
    email = generateEmailAddress();
  });

  async function activateAndVerify(activationCode, address) {
    await client.requestActivation(activationCode, address);
    return client.verifyEmailCode(address);
  }

  async function getCodeStatus() {
    return (await api.repositories.auth.findActivationCode(code)).status;
  }

  describe('activation', () => {
    test('returns a session for a new member', async () => {
      const { token } = (await activateAndVerify(code, email)).body;

      const response = await api.signedOut.get('/me', {
        headers: { authorization: `Bearer ${token}` },
      });

      expect(response.body).toMatchObject({ email, role: 'member', profileStep: 0 });
    });

    test('leaves the code issued until the address is verified', async () => {
      await client.requestActivation(code, email);

      expect(await getCodeStatus()).toBe('issued');
    });

    test("assigns the code's coach", async () => {
      const coach = await api.createCoach();
      const coachCode = await createActivationCode(api, { coachId: coach.id });

      const { member } = (await activateAndVerify(coachCode, email)).body;

      expect(member).toMatchObject({ coachId: coach.id, coachName: 'Casey Coach' });
    });

    test('reads a code in lower case with spaces and hyphens', async () => {
      const typedCode = ` ${code.slice(0, 5)}-${code.slice(5)} `.toLowerCase();

      expect((await client.requestActivation(typedCode, email)).status).toBe(204);
    });

    test('refuses an unknown code', async () => {
      expect(await client.requestActivation('ZZZZZZZZZZ', email)).toMatchObject({
        status: 400,
        body: { code: 'code_unknown' },
      });
    });

    test.each([
      [{ status: 'used' }, 'code_used'],
      [{ status: 'expired' }, 'code_expired'],
      [{ expiresAt: '2027-01-08T09:00:00.000Z' }, 'code_expired'],
    ])('refuses a code with %j as %s', async (fields, expectedCode) => {
      const refusedCode = await createActivationCode(api, fields);

      expect((await client.requestActivation(refusedCode, email)).body.code).toBe(expectedCode);
    });

    test('checks expiry again at verification', async () => {
      const expiringCode = await createActivationCode(api, {
        expiresAt: '2027-01-08T09:01:00.000Z',
      });
      await client.requestActivation(expiringCode, email);
      api.clock.advanceTime(MINUTE_MS);

      expect((await client.verifyEmailCode(email)).body.code).toBe('code_expired');
    });

    test('signs an existing member in to their account', async () => {
      const member = await api.createMember({ email });

      expect((await activateAndVerify(code, email)).body.member.id).toBe(member.id);
    });

    test("consumes an existing member's fresh code", async () => {
      await api.createMember({ email });

      await activateAndVerify(code, email);

      expect(await getCodeStatus()).toBe('used');
    });

    test.each(['member', 'a@example.com, b@example.com', 'a\0@example.com', ' ', 7])(
      'refuses email %j',
      async (invalidEmail) => {
        const response = await client.requestActivation(code, invalidEmail);

        expect(response.body.code).toBe('validation_failed');
      },
    );
  });

  describe('sign-in', () => {
    test.each(['member', 'coach'])('signs a %s in by e-mail address', async (role) => {
      const account = await api.createMember({ email, role });
      await client.requestSignIn(email);

      expect((await client.verifyEmailCode(email)).body.member.id).toBe(account.id);
    });

    test('trims the address and ignores its letter case', async () => {
      await api.createMember({ email });
      const typedEmail = ` ${email.toUpperCase()} `;
      await client.requestSignIn(typedEmail);
      const otp = readEmailCode(api.mailer.sentMails, email);

      expect((await client.verifyEmailCode(typedEmail, otp)).status).toBe(200);
    });

    test('returns 204 for an address without an account', async () => {
      expect((await client.requestSignIn(email)).status).toBe(204);
    });

    test('tells an address without an account that it needs an activation code', async () => {
      await client.requestSignIn(email);

      expect(api.mailer.sentMails).toMatchObject([
        { to: email, text: expect.stringContaining('you need an activation code') },
      ]);
    });
  });

  describe('an e-mail code', () => {
    beforeEach(() => client.requestActivation(code, email));

    test('is the only six-digit number in its e-mail', () => {
      const [{ subject, text }] = api.mailer.sentMails;

      expect(`${subject} ${text}`.match(/\d{6}/g)).toHaveLength(1);
    });

    test('is not stored as plain text', async () => {
      const storedCode = await api.repositories.auth.lockEmailCode(email);

      expect(storedCode.codeHash).not.toContain(readEmailCode(api.mailer.sentMails, email));
    });

    test('works once', async () => {
      await client.verifyEmailCode(email);

      expect((await client.verifyEmailCode(email)).body.code).toBe('otp_invalid');
    });

    test.each([
      [599, 200],
      [600, 400],
    ])('after %d seconds gets %d', async (secondCount, expectedStatus) => {
      api.clock.advanceTime(secondCount * 1000);

      expect((await client.verifyEmailCode(email)).status).toBe(expectedStatus);
    });

    test('does not verify another address', async () => {
      const otherMember = await api.createMember();
      const otp = readEmailCode(api.mailer.sentMails, email);

      expect((await client.verifyEmailCode(otherMember.email, otp)).body.code).toBe('otp_invalid');
    });

    test('is replaced by a resent one', async () => {
      const firstOtp = readEmailCode(api.mailer.sentMails, email);
      await client.requestActivation(code, email);

      expect((await client.verifyEmailCode(email, firstOtp)).body.code).toBe('otp_invalid');
    });
  });
});
