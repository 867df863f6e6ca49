import { screen } from '@testing-library/react-native';

import { readEmailCode } from './auth';
import { enterText, pressButton } from './userActions';

export async function submitActivationForm(code, email) {
  await enterText('Activation code', code);
  await enterText('E-mail address', email);
  await pressButton('Continue');
}

export async function submitSignInForm(email) {
  await pressButton('Sign in');
  await screen.findByText('Welcome back');
  await enterText('E-mail address', email);
  await pressButton('Continue');
}

/** Waits for Verify, then enters the latest code that api sent to email. */
export async function enterSentEmailCode(api, email) {
  await screen.findByLabelText('E-mail code');
  await enterText('E-mail code', readEmailCode(api.mailer.sentMails, email));
}
