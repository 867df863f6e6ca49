import { randomInt } from 'node:crypto';

import { assertWithinQuota, buildWrongCodeCounter } from './emailQuotas.js';
import { RefusedCodeError } from './lockout.js';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '../../../domain/auth.js';
import { addMilliseconds, MINUTE_MS, toIsoInstant } from '../../../domain/dates.js';
import { hashSecret } from '../sessions/hashSecret.js';

const MAX_WRONG_TRY_COUNT = 5;

function hashEmailCode({ email, otp }) {
  return hashSecret(`${email}:${otp}`);
}

function isUsable({ wrongTryCount, expiresAt }, now) {
  return wrongTryCount < MAX_WRONG_TRY_COUNT && now < new Date(expiresAt);
}

export function generateEmailCode() {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

/** Replaces the address's earlier code. activationCodeId is null for a sign-in. */
export async function storeEmailCode(repositories, { email, otp, activationCodeId }, now) {
  await repositories.auth.saveEmailCode({
    email,
    codeHash: hashEmailCode({ email, otp }),
    activationCodeId,
    expiresAt: addMilliseconds(now, EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

/** Deletes and returns the stored code that otp matches, or counts a wrong try and throws. */
export async function consumeEmailCode(transaction, { email, otp }, now) {
  const counter = buildWrongCodeCounter(email);
  await assertWithinQuota(transaction, counter, now);
  const emailCode = await transaction.auth.lockEmailCode(email);
  if (emailCode?.codeHash !== hashEmailCode({ email, otp }) || !isUsable(emailCode, now)) {
    await transaction.auth.incrementWrongTryCount(email);
    await transaction.auth.insertAttempt(counter, toIsoInstant(now));
    throw new RefusedCodeError('otp_invalid', `otp ${otp} is wrong or expired for email ${email}`);
  }
  await transaction.auth.deleteEmailCode(email);
  return emailCode;
}

/** Deletes the address's code and attempts, after any verification in progress has committed. */
export async function deleteEmailRecords(transaction, email) {
  await transaction.auth.lockCounter(buildWrongCodeCounter(email));
  await transaction.auth.deleteEmailCode(email);
  await transaction.auth.deleteSubjectAttempts(email);
}
