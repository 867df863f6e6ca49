import { ServiceUnavailableError } from '../errors.js';

// Exceeds the phone's 15 s timeout, so only a file transfer can be cut short.
const DRAIN_TIMEOUT_MS = 20_000;

/**
 * Makes server.close() refuse new requests, finish those in flight, and then close every
 * connection. Node alone would also wait for each client to close its keep-alive connection.
 */
export function registerGracefulShutdown(server) {
  let isClosing = false;
  let inFlightRequestCount = 0;
  let drainTimer;

  function closeConnectionsIfDrained() {
    if (isClosing && inFlightRequestCount === 0) {
      server.server.closeAllConnections();
    }
  }

  function abortRequests() {
    server.log.warn(`drain timed out with ${inFlightRequestCount} requests in flight`);
    server.server.closeAllConnections();
  }

  function endRequest() {
    inFlightRequestCount -= 1;
    closeConnectionsIfDrained();
  }

  server.server.on('request', (request, response) => {
    inFlightRequestCount += 1;
    response.on('close', endRequest);
  });

  server.addHook('onRequest', async () => {
    if (isClosing) {
      throw new ServiceUnavailableError('The server is shutting down');
    }
  });

  server.addHook('preClose', async () => {
    isClosing = true;
    drainTimer = setTimeout(abortRequests, DRAIN_TIMEOUT_MS);
    closeConnectionsIfDrained();
  });

  server.addHook('onClose', async () => clearTimeout(drainTimer));
}
