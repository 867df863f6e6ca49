import { RefusedCodeError } from './lockout.js';

function assertUsable({ code, status, expiresAt }, now) {
  if (status === 'used') {
    throw new RefusedCodeError('code_used', `code ${code} is already used`);
  }
  if (status === 'expired' || new Date(expiresAt) <= now) {
    throw new RefusedCodeError('code_expired', `code ${code} has expired`);
  }
}

export async function findUsableActivationCode(transaction, code, now) {
  const activationCode = await transaction.auth.findActivationCode(code);
  if (!activationCode) {
    throw new RefusedCodeError('code_unknown', `code ${code} does not exist`);
  }
  assertUsable(activationCode, now);
  return activationCode;
}

/** Of two transactions that race for one code, the second waits here and then finds it used. */
export async function lockUsableActivationCode(transaction, activationCodeId, now) {
  const activationCode = await transaction.auth.lockActivationCode(activationCodeId);
  assertUsable(activationCode, now);
  return activationCode;
}
