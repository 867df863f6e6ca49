import { HOUR_MS, MINUTE_MS, toIsoInstant } from '../../../domain/dates.js';
import { ApiError, TooManyRequestsError } from '../../errors.js';

const FAILURE_WINDOW_MS = HOUR_MS;
const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;
const MAX_INSTALLATION_FAILURE_COUNT = 5;
// An office shares one client address, which one person's mistakes must not lock.
const MAX_CLIENT_ADDRESS_FAILURE_COUNT = 100;

/** A refused activation code or e-mail code. It counts towards the client's lockout. */
export class RefusedCodeError extends ApiError {
  constructor(code, message) {
    super(400, code, message);
  }
}

function listFailureCounters({ installationId, clientAddress }) {
  return [
    {
      kind: 'client_address_failure',
      subject: clientAddress,
      maxCount: MAX_CLIENT_ADDRESS_FAILURE_COUNT,
    },
    {
      kind: 'installation_failure',
      // The prefix keeps an installationId from naming another client's address.
      subject: installationId ? `installation:${installationId}` : clientAddress,
      maxCount: MAX_INSTALLATION_FAILURE_COUNT,
    },
  ];
}

/** Returns 0 when no counter is locked. */
async function getLockoutSeconds(transaction, counters, now) {
  let remainingMs = 0;
  for (const counter of counters) {
    const instants = await transaction.auth.listAttemptInstants(counter);
    const newestMs = Date.parse(instants[0]);
    const oldestMs = Date.parse(instants.at(-1));
    if (instants.length === counter.maxCount && newestMs - oldestMs < FAILURE_WINDOW_MS) {
      remainingMs = Math.max(remainingMs, newestMs + LOCKOUT_DURATION_MS - now);
    }
  }
  return Math.ceil(remainingMs / 1000);
}

async function assertNotLockedOut(transaction, counters, now) {
  for (const counter of counters) {
    await transaction.auth.lockCounter(counter);
  }
  const lockoutSeconds = await getLockoutSeconds(transaction, counters, now);
  if (lockoutSeconds > 0) {
    throw new TooManyRequestsError(
      'auth_locked',
      `Too many refused codes: this client is locked for ${lockoutSeconds} more seconds`,
      lockoutSeconds,
    );
  }
}

/** Returns the seconds of the lockout that this failure starts, or 0. */
async function recordFailure(transaction, counters, now) {
  for (const counter of counters) {
    await transaction.auth.insertAttempt(counter, toIsoInstant(now));
  }
  return getLockoutSeconds(transaction, counters, now);
}

/**
 * Runs callback(transaction) unless the client is locked out. One client's attempts run one at a
 * time on all instances, so concurrent guesses cannot exceed a limit.
 *
 * A RefusedCodeError from callback is rethrown only after the transaction commits, because a
 * rollback would erase the counts. The refusal that starts a lockout carries Retry-After.
 */
export async function runAuthAttempt(repositories, { client, now }, callback) {
  const counters = listFailureCounters(client);
  const { result, refusal } = await repositories.runInTransaction(async (transaction) => {
    await assertNotLockedOut(transaction, counters, now);
    try {
      return { result: await callback(transaction) };
    } catch (error) {
      if (!(error instanceof RefusedCodeError)) {
        throw error;
      }
      error.retryAfterSeconds = await recordFailure(transaction, counters, now);
      return { refusal: error };
    }
  });
  if (refusal) {
    throw refusal;
  }
  return result;
}
