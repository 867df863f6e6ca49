import { findUsableActivationCode, lockUsableActivationCode } from './activationCodes.js';
import { buildEmailCodeMail, buildNoAccountMail } from './authMails.js';
import { consumeEmailCode, generateEmailCode, storeEmailCode } from './emailCodes.js';
import { assertWithinQuota, buildSentEmailCounter } from './emailQuotas.js';
import { RefusedCodeError, runAuthAttempt } from './lockout.js';
import { toIsoInstant } from '../../../domain/dates.js';
import { createSession } from '../sessions/sessionService.js';

/** Counts an e-mail before it is sent, so that concurrent requests cannot exceed the quota. */
async function reserveEmail(transaction, email, now) {
  const counter = buildSentEmailCounter(email);
  await assertWithinQuota(transaction, counter, now);
  return transaction.auth.insertAttempt(counter, toIsoInstant(now));
}

/** Call outside any transaction: a slow SMTP server must not hold a database connection. */
async function sendReservedEmail({ repositories, mailer }, reservationId, mail) {
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    await repositories.auth.deleteAttempt(reservationId);
    throw error;
  }
}

async function sendEmailCode(dependencies, { email, activationCodeId, reservationId }, now) {
  const otp = generateEmailCode();
  await sendReservedEmail(dependencies, reservationId, buildEmailCodeMail(email, otp));
  // Stored after sending, so that a failed resend leaves the earlier code valid.
  await storeEmailCode(dependencies.repositories, { email, otp, activationCodeId }, now);
}

export async function requestActivation(dependencies, attempt, { code, email }) {
  const { repositories } = dependencies;
  const { now } = attempt;
  const delivery = await runAuthAttempt(repositories, attempt, async (transaction) => {
    const activationCode = await findUsableActivationCode(transaction, code, now);
    const reservationId = await reserveEmail(transaction, email, now);
    return { email, activationCodeId: activationCode.id, reservationId };
  });
  await sendEmailCode(dependencies, delivery, now);
}

/** Sends one e-mail to any address, so that the response does not reveal who has an account. */
export async function requestSignIn(dependencies, attempt, email) {
  const { repositories } = dependencies;
  const { now } = attempt;
  const reservationId = await runAuthAttempt(repositories, attempt, (transaction) =>
    reserveEmail(transaction, email, now),
  );
  if (await repositories.account.findAccountByEmail(email)) {
    await sendEmailCode(dependencies, { email, activationCodeId: null, reservationId }, now);
  } else {
    await sendReservedEmail(dependencies, reservationId, buildNoAccountMail(email));
  }
}

/** Binds the activation code to the address's account, which it creates if there is none. */
async function activateAccount(transaction, { email, activationCodeId }, now) {
  const { coachId } = await lockUsableActivationCode(transaction, activationCodeId, now);
  const account =
    (await transaction.account.findAccountByEmail(email)) ??
    (await transaction.members.insertMember({
      email,
      role: 'member',
      activationCodeId,
      coachId,
      createdAt: toIsoInstant(now),
    }));
  await transaction.auth.markActivationCodeUsed(activationCodeId, account.id);
  return account;
}

export function verifyEmailCode(repositories, attempt, { email, otp }) {
  const { now } = attempt;
  return runAuthAttempt(repositories, attempt, async (transaction) => {
    const { activationCodeId } = await consumeEmailCode(transaction, { email, otp }, now);
    const member = activationCodeId
      ? await activateAccount(transaction, { email, activationCodeId }, now)
      : await transaction.account.findAccountByEmail(email);
    if (!member) {
      throw new RefusedCodeError('otp_invalid', `email ${email} no longer has an account`);
    }
    return { token: await createSession(transaction, member, now), member };
  });
}
