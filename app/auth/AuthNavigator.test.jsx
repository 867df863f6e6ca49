import { act, screen } from '@testing-library/react-native';

import {
  createActivationCode,
  createAuthClient,
  generateEmailAddress,
} from '../../dev/testing/auth';
import {
  enterSentEmailCode,
  submitActivationForm,
  submitSignInForm,
} from '../../dev/testing/authActions';
import { createPhone, launchApp, setUpFakeApi } from '../../dev/testing/phone';
import { repeatInSequence } from '../../dev/testing/repeatCalls';
import { enterText, pressButton } from '../../dev/testing/userActions';
import { MINUTE_MS } from '../../domain/dates';
import { ApiError } from '../../server/errors';
import { storeEmailCode } from '../../server/features/auth/emailCodes';

const UNKNOWN_CODE = 'ZZZZZZZZZZ';

const api = setUpFakeApi();
let email;
let phone;

beforeEach(async () => {
  email = generateEmailAddress();
  phone = createPhone(api);
  await launchApp(phone);
});

async function recordFourFailures() {
  const installationId = await phone.storage.getItem('installationId');
  const client = createAuthClient(api, { installationId });
  await repeatInSequence(4, () => client.requestActivation(UNKNOWN_CODE, email));
}

test('acceptance check 1: an issued code leads to step 1 and becomes used', async () => {
  const code = await createActivationCode(api);

  await submitActivationForm(code, email);
  await enterSentEmailCode(api, email);

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
  expect((await api.repositories.auth.findActivationCode(code)).status).toBe('used');
});

describe('Welcome', () => {
  test('acceptance check 2: a used code shows "code already used"', async () => {
    await submitActivationForm(await createActivationCode(api, { status: 'used' }), email);

    expect(await screen.findByText(/code already used/)).toBeOnTheScreen();
  });

  test('an unknown code shows "code unknown"', async () => {
    await submitActivationForm(UNKNOWN_CODE, email);

    expect(await screen.findByText(/code unknown/)).toBeOnTheScreen();
  });

  test('an expired code shows "code expired"', async () => {
    await submitActivationForm(await createActivationCode(api, { status: 'expired' }), email);

    expect(await screen.findByText(/code expired/)).toBeOnTheScreen();
  });

  test('an address that the SMTP server rejects asks to check its spelling', async () => {
    const rejection = new ApiError(400, 'email_rejected', 'The SMTP server rejected the address');
    jest.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(rejection);

    await submitSignInForm(email);

    expect(await screen.findByText(/to that address. Check the spelling/)).toBeOnTheScreen();
  });

  test('shows the no-internet message while offline', async () => {
    act(() => phone.network.setIsOnline(false));

    expect(await screen.findByText(/No internet connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('opens the privacy notice', async () => {
    await pressButton('How we use your data');

    expect(await screen.findByText('Health Connect and Apple Health')).toBeOnTheScreen();
  });
});

describe('the lockout countdown', () => {
  beforeEach(async () => {
    await recordFourFailures();
    await submitActivationForm(UNKNOWN_CODE, email);
    await screen.findByText(/try again in 15:00/);
  });

  test('survives a restart', async () => {
    screen.unmount();
    api.clock.advanceTime(5 * MINUTE_MS);

    await launchApp(phone);

    expect(await screen.findByText(/try again in 10:00/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('enables Continue when it ends', async () => {
    api.clock.advanceTime(15 * MINUTE_MS);

    expect(await screen.findByRole('button', { name: 'Continue', disabled: false })).toBeEnabled();
  });
});

describe('Verify', () => {
  beforeEach(async () => {
    await api.createMember({ email });
    await submitSignInForm(email);
    await screen.findByLabelText('E-mail code');
    const knownCode = { email, otp: '012345', activationCodeId: null };
    await storeEmailCode(api.repositories, knownCode, api.clock.now());
  });

  test.each(['012345', '012 345'])(
    'a pasted "%s" keeps its zero and sends one request',
    async (pastedText) => {
      await enterText('E-mail code', pastedText);

      expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
      expect(phone.transport.listRequests('POST /auth/verify')).toHaveLength(1);
    },
  );

  test('empties the field after a wrong code', async () => {
    await enterText('E-mail code', '999999');

    await screen.findByText(/That code is not right/);
    expect(screen.getByLabelText('E-mail code')).toHaveDisplayValue('');
  });

  test('keeps the code for another try after a server error', async () => {
    phone.transport.stubNextResponse('POST /auth/verify', 503);
    await enterText('E-mail code', '012345');
    await screen.findByText(/No internet connection/);

    await pressButton('Verify');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('signs in with a resent code', async () => {
    await pressButton('Resend code');
    await screen.findByText('Resend code in 0:30');

    await enterSentEmailCode(api, email);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('links back to the activation form', async () => {
    await pressButton('Enter an activation code');

    expect(await screen.findByLabelText('Activation code')).toBeOnTheScreen();
  });

  test("returns to Welcome's countdown on the fifth failure", async () => {
    await recordFourFailures();

    await enterText('E-mail code', '999999');

    expect(await screen.findByText(/try again in 15:00/)).toBeOnTheScreen();
  });
});
