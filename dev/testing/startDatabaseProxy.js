import { connect } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

import { startTcpServer } from './startTcpServer.js';

function getSocketAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Forwards a loopback port to databaseUrl. During an outage it drops every connection. */
export async function startDatabaseProxy(databaseUrl) {
  let isAvailable = true;
  const { port, dropConnections, close } = await startTcpServer((socket) => {
    if (isAvailable) {
      pipeline(socket, connect(getSocketAddress(databaseUrl)), socket, () => socket.destroy());
    } else {
      socket.destroy();
    }
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', port);

  return {
    databaseUrl: proxyUrl.href,
    close,
    startOutage() {
      isAvailable = false;
      dropConnections();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
