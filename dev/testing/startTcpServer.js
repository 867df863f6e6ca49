import { once } from 'node:events';
import { createServer } from 'node:net';

/** Listens on a free loopback port. options go to net.createServer. */
export async function startTcpServer(onConnection, options = {}) {
  const sockets = [];
  const server = createServer(options, (socket) => {
    sockets.push(socket);
    socket.on('error', () => socket.destroy());
    onConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    sockets.splice(0).forEach((socket) => socket.destroy());
  }

  async function close() {
    dropConnections();
    await once(server.close(), 'close');
  }

  return { port: server.address().port, dropConnections, close };
}
