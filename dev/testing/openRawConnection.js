import { once } from 'node:events';
import { connect } from 'node:net';

import { waitUntil } from './waitUntil.js';

const JSON_RESPONSE_PATTERN = /^HTTP\/1\.1 (\d{3}).*?\r\n\r\n(\{.*\})$/s;

/** Opens one TCP connection to a server process. This side never closes it. */
export async function openRawConnection({ origin }) {
  const { hostname, port } = new URL(origin);
  const socket = connect(port, hostname);
  await once(socket, 'connect');
  let receivedText = '';
  socket.on('data', (chunk) => {
    receivedText += chunk;
  });
  socket.on('error', () => socket.destroy());

  return {
    sendText: (text) => socket.write(text),
    /** Resolves to the { status, body } of the next JSON response. */
    async readResponse() {
      const [, status, body] = await waitUntil(() => JSON_RESPONSE_PATTERN.exec(receivedText));
      receivedText = '';
      return { status: Number(status), body: JSON.parse(body) };
    },
  };
}
