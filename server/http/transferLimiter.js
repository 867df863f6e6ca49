import { finished } from 'node:stream';

import { MINUTE_MS } from '../../domain/dates.js';

/**
 * Returns a Fastify hook that queues a request until a slot is free. A queued request's body stays
 * unread, so it takes no memory. The slot is released when the response ends or the connection
 * closes, and inactivityTimeoutMs and maxDurationMs close the connection of a client that stalls.
 */
export function createTransferLimiter({
  slotCount,
  slotCountPerAccount,
  inactivityTimeoutMs = 15_000,
  maxDurationMs = 10 * MINUTE_MS,
}) {
  const activeTransfers = new Set();
  const queuedTransfers = new Set();

  function hasFreeSlot(accountId) {
    const accountTransfers = [...activeTransfers].filter((other) => other.accountId === accountId);
    return activeTransfers.size < slotCount && accountTransfers.length < slotCountPerAccount;
  }

  function startTransfer(transfer) {
    const closeConnection = () => transfer.response.destroy();
    queuedTransfers.delete(transfer);
    activeTransfers.add(transfer);
    transfer.response.setTimeout(inactivityTimeoutMs, closeConnection);
    transfer.durationTimer = setTimeout(closeConnection, maxDurationMs);
    transfer.resolve();
  }

  function startQueuedTransfers() {
    for (const transfer of queuedTransfers) {
      if (hasFreeSlot(transfer.accountId)) {
        startTransfer(transfer);
      }
    }
  }

  function endTransfer(transfer) {
    clearTimeout(transfer.durationTimer);
    queuedTransfers.delete(transfer);
    activeTransfers.delete(transfer);
    startQueuedTransfers();
  }

  return function waitForSlot(request, reply) {
    return new Promise((resolve) => {
      const transfer = { accountId: request.account.id, response: reply.raw, resolve };
      finished(reply.raw, () => endTransfer(transfer));
      queuedTransfers.add(transfer);
      startQueuedTransfers();
    });
  };
}
