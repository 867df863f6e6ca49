import { randomUUID } from 'node:crypto';

import { createApiCaller } from './createApiCaller.js';
import { repeatConcurrently } from './repeatCalls.js';
import { addMilliseconds } from '../../domain/dates.js';

const CLIENT_COUNT = 10;

/** Builds writeCount blood pressures for new members. Each stores two readings and a score. */
export async function createWrites(api, writeCount) {
  const members = await repeatConcurrently(CLIENT_COUNT, api.createMember);
  const now = api.clock.now();
  return Array.from({ length: writeCount }, (unused, index) => {
    const measuredAt = addMilliseconds(now, index - writeCount);
    return {
      member: members[index % members.length],
      readings: [
        { id: randomUUID(), type: 'systolic', value: 110 + (index % 47), measuredAt },
        { id: randomUUID(), type: 'diastolic', value: 70, measuredAt },
      ],
    };
  });
}

/**
 * Sends writes concurrently, and calls onProgress(finishedCount) after each. Returns each write
 * with its response's status, which is null where the connection failed.
 */
export async function sendWrites(api, writes, onProgress) {
  const pendingWrites = [...writes];
  const results = [];
  await repeatConcurrently(CLIENT_COUNT, async () => {
    while (pendingWrites.length > 0) {
      const { member, readings } = pendingWrites.shift();
      const { status } = await createApiCaller(api.server, member.token)
        .post('/biometrics', { readings })
        .catch(() => ({ status: null }));
      results.push({ member, readings, status });
      onProgress?.(results.length);
    }
  });
  return results;
}

/** Returns the distinct counts of stored readings among writes: 2 is complete, and 1 partial. */
export async function listStoredReadingCounts(database, writes) {
  const rows = await database.queryRows('SELECT id FROM biometrics');
  const storedIds = new Set(rows.map((row) => row.id));
  const counts = writes.map(
    ({ readings }) => readings.filter(({ id }) => storedIds.has(id)).length,
  );
  return [...new Set(counts)].sort();
}
