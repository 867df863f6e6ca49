import { once } from 'node:events';
import { createServer } from 'node:net';

/** Binds port and releases it. Returns the bound port, which the system chooses when port is 0. */
async function probePort(port, host) {
  const server = createServer();
  await once(server.listen(port, host), 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort() {
  return probePort(0, '127.0.0.1');
}

export async function assertPortIsFree(settingName, port) {
  try {
    await probePort(port);
  } catch (error) {
    const problem = error.code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${error.code})`;
    throw new Error(`Port ${port} ${problem}. Set ${settingName} in .env to a free port.`);
  }
}
