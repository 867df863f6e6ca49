import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

/** Polls readValue until it resolves to a truthy value, and returns that value. */
export async function waitUntil(readValue) {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  while (!timeoutSignal.aborted) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${readValue} was not truthy within ${TIMEOUT_MS} ms`);
}
