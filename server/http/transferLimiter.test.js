import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { setImmediate as flushCallbacks } from 'node:timers/promises';

import Fastify from 'fastify';

import { createTransferLimiter } from './transferLimiter.js';

const DEFAULT_LIMITS = {
  slotCount: 1,
  slotCountPerAccount: 1,
  inactivityTimeoutMs: 120_000,
  maxDurationMs: 120_000,
};

let server;

afterEach(() => server.close());

/** Its one route takes a slot and never responds. The returned array lists who got a slot. */
async function startServer(limits) {
  const waitForSlot = createTransferLimiter({ ...DEFAULT_LIMITS, ...limits });
  const startedAccountIds = [];
  server = Fastify({ forceCloseConnections: true });
  server.get('/:id', async ({ params }, reply) => {
    await waitForSlot({ account: { id: params.id } }, reply);
    startedAccountIds.push(params.id);
    return reply;
  });
  await server.listen({ host: '127.0.0.1', port: 0 });
  return startedAccountIds;
}

async function requestTransfer(accountId) {
  const clientRequest = createHttpRequest(`${server.listeningOrigin}/${accountId}`).end();
  const clientError = once(clientRequest, 'error');
  const [, response] = await once(server.server, 'request');
  const closed = Promise.all([clientError, once(response, 'close')]).then(flushCallbacks);
  await flushCallbacks();
  return { closed, disconnect: () => clientRequest.destroy() };
}

test('queues transfers beyond slotCount', async () => {
  const startedAccountIds = await startServer({ slotCount: 2 });

  await requestTransfer('first');
  await requestTransfer('second');
  await requestTransfer('third');

  expect(startedAccountIds).toEqual(['first', 'second']);
});

test("one account's queued transfer does not block another account", async () => {
  const startedAccountIds = await startServer({ slotCount: 2 });

  await requestTransfer('first');
  await requestTransfer('first');
  await requestTransfer('second');

  expect(startedAccountIds).toEqual(['first', 'second']);
});

test('a client that disconnects while queued takes no slot', async () => {
  const startedAccountIds = await startServer();
  const activeTransfer = await requestTransfer('first');
  const queuedTransfer = await requestTransfer('second');
  await requestTransfer('third');

  queuedTransfer.disconnect();
  await queuedTransfer.closed;
  activeTransfer.disconnect();
  await activeTransfer.closed;

  expect(startedAccountIds).toEqual(['first', 'third']);
});

test.each(['inactivityTimeoutMs', 'maxDurationMs'])(
  '%s passes the slot of a stalled transfer to the next',
  async (limitName) => {
    const startedAccountIds = await startServer({ [limitName]: 100 });
    const stalledTransfer = await requestTransfer('first');
    await requestTransfer('second');

    await stalledTransfer.closed;

    expect(startedAccountIds).toEqual(['first', 'second']);
  },
);
