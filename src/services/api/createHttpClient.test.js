import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpClient } from './createHttpClient';
import { getErrorMessage } from './errorMessages';
import { createSessionStore } from '../../stores/createSessionStore';

const NO_INTERNET_MESSAGE = 'No internet connection. Check your connection and try again.';

let server;

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

async function sendFailingWrite(handleRequest) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createHttpClient({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    httpAdapter: 'http',
    sessionStore: createSessionStore(),
  });
  return client.post('/biometrics').catch((error) => error);
}

test.each([
  ['a lost connection', (request) => request.socket.destroy()],
  ['a 5xx', (request, response) => response.writeHead(502).end()],
  [
    "a captive portal's page",
    (request, response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end('<p>Wi-Fi</p>'),
  ],
  ['no response for 15 s', () => {}],
])('%s gives the no-internet message after one attempt', async (description, respond) => {
  const handleRequest = jest.fn(respond);

  const error = await sendFailingWrite(handleRequest);

  expect(getErrorMessage(error)).toBe(NO_INTERNET_MESSAGE);
  expect(handleRequest).toHaveBeenCalledTimes(1);
});
