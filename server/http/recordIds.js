import { randomUUID } from 'node:crypto';

/** Returns the client's id for a new record in its stored spelling, or a new id without one. */
export function resolveRecordId(clientId) {
  return clientId?.toLowerCase() ?? randomUUID();
}
