import { randomBytes } from 'node:crypto';

import { hashSecret } from './hashSecret.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../../domain/dates.js';

const IDLE_TIMEOUT_MS_BY_ROLE = { member: 90 * DAY_MS, coach: 14 * DAY_MS };
// Extending on every request would add a write to each read.
const MIN_EXTENSION_MS = HOUR_MS;

function calculateExpiry(account, now) {
  return addMilliseconds(now, IDLE_TIMEOUT_MS_BY_ROLE[account.role]);
}

/** Returns the token of a new session. Only its hash is stored. */
export async function createSession(repositories, account, now) {
  const token = randomBytes(32).toString('base64url');
  await repositories.sessions.insertSession({
    tokenHash: hashSecret(token),
    memberId: account.id,
    expiresAt: calculateExpiry(account, now),
  });
  return token;
}

/** Returns the account that token belongs to, or null when it is unknown or expired. */
export async function authenticateToken(repositories, token, now) {
  const tokenHash = hashSecret(token);
  const session = await repositories.sessions.findSession(tokenHash);
  const remainingMs = session ? Date.parse(session.expiresAt) - now.getTime() : 0;
  if (remainingMs <= 0) {
    return null;
  }
  const { account } = session;
  if (IDLE_TIMEOUT_MS_BY_ROLE[account.role] - remainingMs >= MIN_EXTENSION_MS) {
    await repositories.sessions.extendSession(tokenHash, calculateExpiry(account, now));
  }
  return account;
}

export async function revokeSession(repositories, token) {
  await repositories.sessions.deleteSession(hashSecret(token));
}
