import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

/** Serves the output of `npm run preview:build` on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(sirv(path.join(import.meta.dirname, '../dist'), { dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}
