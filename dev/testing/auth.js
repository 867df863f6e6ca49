import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import { createApiCaller } from './createApiCaller.js';
import { ACTIVATION_CODE_LENGTH } from '../../domain/auth.js';

/** Stores an activation code in api's PostgreSQL or in-memory database, and returns its text. */
export async function createActivationCode({ database }, fields) {
  const {
    status = 'issued',
    expiresAt = '2999-01-01T00:00:00.000Z',
    coachId = null,
  } = fields ?? {};
  const id = randomUUID();
  const digits = Array.from({ length: ACTIVATION_CODE_LENGTH - 1 }, () => randomInt(2, 10));
  const code = `K${digits.join('')}`;
  if (database.getTable) {
    database.getTable('activation_codes').insertRow({ id, code, status, expiresAt, coachId });
  } else {
    await database.queryRows(
      `INSERT INTO activation_codes (id, code, status, expires_at, coach_id)
       VALUES ($1, $2, $3, $4, $5)`,
      [id, code, status, expiresAt, coachId],
    );
  }
  return code;
}

export function generateEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Returns the code in the latest of mails that was sent to email. */
export function readEmailCode(mails, email) {
  return /\b\d{6}\b/.exec(mails.findLast((mail) => mail.to === email).text)[0];
}

export function getWrongEmailCode(otp) {
  return otp === '000000' ? '111111' : '000000';
}

/**
 * Calls the public auth routes as one phone. By default it has an installation id and a client
 * address of its own, so that one test's failures do not lock out the next.
 */
export function createAuthClient(api, options = {}) {
  const { installationId = randomUUID(), remoteAddress = `127.${randomBytes(3).join('.')}` } =
    options;
  const headers = installationId ? { 'x-installation-id': installationId } : {};
  const postRequest = (url, body) =>
    createApiCaller(api.server).post(url, body, { headers, remoteAddress });

  return {
    requestActivation: (code, email) => postRequest('/auth/activate', { code, email }),
    requestSignIn: (email) => postRequest('/auth/sign-in', { email }),
    /** otp defaults to the latest code that was sent to email. */
    verifyEmailCode: (email, otp = readEmailCode(api.mailer.sentMails, email)) =>
      postRequest('/auth/verify', { email, otp }),
  };
}
