import { createHash } from 'node:crypto';

/** Returns the stored form of a session token or an e-mail code. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('base64url');
}
