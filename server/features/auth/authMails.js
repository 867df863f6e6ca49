import { EMAIL_CODE_LIFETIME_MINUTES } from '../../../domain/auth.js';

const CLOSING_PARAGRAPH = 'If you did not ask for this, you can ignore this e-mail.';

/** otp must stay the only six-digit number in the text, so that a phone's autofill picks it. */
export function buildEmailCodeMail(email, otp) {
  const paragraphs = [
    `Your Fourfold sign-in code is ${otp}`,
    `Enter it in the app within ${EMAIL_CODE_LIFETIME_MINUTES} minutes. It works once.`,
    'Keep it to yourself: your coach will never ask for it.',
    CLOSING_PARAGRAPH,
  ];
  return { to: email, subject: 'Your Fourfold sign-in code', text: paragraphs.join('\n\n') };
}

export function buildNoAccountMail(email) {
  const paragraphs = [
    'You asked to sign in to Fourfold, but this address has no account.',
    'To open one, you need an activation code from your provider. Enter it on the first screen of the app. If you deleted your account, you need a new code.',
    CLOSING_PARAGRAPH,
  ];
  return { to: email, subject: 'Signing in to Fourfold', text: paragraphs.join('\n\n') };
}
