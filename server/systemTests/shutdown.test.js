import { createCoachedMember } from '../../dev/testing/coaching.js';
import {
  runWithWritesBlocked,
  waitForBlockedConnections,
} from '../../dev/testing/databaseTables.js';
import { openRawConnection } from '../../dev/testing/openRawConnection.js';
import { postReadings } from '../../dev/testing/readings.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';
import { startFaultySmtpServer } from '../../dev/testing/startFaultySmtpServer.js';
import { waitUntil } from '../../dev/testing/waitUntil.js';

const deployment = setUpDeployment();
let api;
let member;
let smtpServer;

beforeEach(async () => {
  smtpServer = await startFaultySmtpServer();
  api = await deployment.startInstance({ SMTP_URL: smtpServer.smtpUrl });
  ({ member } = await createCoachedMember(api));
});

afterEach(() => smtpServer.close());

/** Sends SIGTERM and waits until the port is closed. exit resolves when the process has ended. */
async function startShutdown() {
  const exit = api.server.stop('SIGTERM');
  await waitUntil(() =>
    openRawConnection(api.server).then(
      () => false,
      (error) => error.code === 'ECONNREFUSED',
    ),
  );
  return { exit };
}

/** Shuts down while a write is in flight. The write continues after whileDraining has resolved. */
async function shutDownDuringWrite(whileDraining) {
  const { write, exit } = await runWithWritesBlocked(api.database, 'biometrics', async () => {
    const pendingWrite = postReadings(member, { weight_kg: 80 });
    await waitForBlockedConnections(api.database);
    const shutdown = await startShutdown();
    await whileDraining?.();
    return { write: pendingWrite, exit: shutdown.exit };
  });
  return { writeResponse: await write, ...(await exit) };
}

test('SIGTERM lets a request in flight finish', async () => {
  const { writeResponse } = await shutDownDuringWrite();

  expect(writeResponse.status).toBe(200);
});

test('SIGTERM closes kept-alive and unused connections without the drain timeout', async () => {
  await openRawConnection(api.server);

  const { exitCode, output } = await shutDownDuringWrite();

  expect(exitCode).toBe(0);
  expect(output).not.toContain('drain timed out');
});

test('a request that arrives while draining gets 503 with { code, message }', async () => {
  const connection = await openRawConnection(api.server);
  connection.sendText('GET /healthz HTTP/1.1\r\n');
  let response;

  await shutDownDuringWrite(async () => {
    connection.sendText('Host: localhost\r\n\r\n');
    response = await connection.readResponse();
  });

  expect(response).toEqual({
    status: 503,
    body: { code: 'service_unavailable', message: 'The server is shutting down' },
  });
});

test('SIGTERM lets a pending notice be delivered', async () => {
  smtpServer.hangAtStage('greeting');
  await postReadings(member, { glucose_mmol: 2.5 });
  const { exit } = await startShutdown();

  smtpServer.resumeReplies();
  await exit;

  expect(smtpServer.getAcceptedMailCount()).toBe(1);
});
