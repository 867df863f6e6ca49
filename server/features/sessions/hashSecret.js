import { hash } from 'node:crypto';

/** Returns the stored form of a session token or an e-mail code. */
export function hashSecret(secret) {
  return hash('sha256', secret, 'base64url');
}
