import { DAY_MS, HOUR_MS } from '../../../domain/dates.js';
import { TooManyRequestsError } from '../../errors.js';

export function buildSentEmailCounter(email) {
  return { kind: 'sent_email', subject: email, maxCount: 5, windowMs: HOUR_MS };
}

export function buildWrongCodeCounter(email) {
  return { kind: 'wrong_email_code', subject: email, maxCount: 20, windowMs: DAY_MS };
}

/** Also locks counter, so the answer holds until the transaction ends. */
export async function assertWithinQuota(transaction, counter, now) {
  const { kind, subject, maxCount, windowMs } = counter;
  await transaction.auth.lockCounter(counter);
  const instants = await transaction.auth.listAttemptInstants(counter);
  if (instants.length < maxCount) {
    return;
  }
  const remainingMs = Date.parse(instants.at(-1)) + windowMs - now;
  if (remainingMs > 0) {
    throw new TooManyRequestsError(
      'rate_limited',
      `email ${subject} reached the ${kind} limit of ${maxCount} in ${windowMs / HOUR_MS} h`,
      Math.ceil(remainingMs / 1000),
    );
  }
}
