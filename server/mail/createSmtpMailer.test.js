import { once } from 'node:events';
import { createServer } from 'node:net';

import { createSmtpMailer } from './createSmtpMailer.js';
import { startSmtpReceiver } from '../../dev/server/startSmtpReceiver.js';

const MAIL = { to: 'member@example.com', subject: 'Subject', text: 'Text\n' };

function sendMail(smtpUrl) {
  return createSmtpMailer({ smtpUrl, mailFrom: 'fourfold@example.com' }).sendMail(MAIL);
}

test('delivers over SMTP', async () => {
  const receivedMails = [];
  const receiver = await startSmtpReceiver((mail) => receivedMails.push(mail));

  await sendMail(receiver.smtpUrl).finally(receiver.close);

  expect(receivedMails).toEqual([MAIL]);
});

test('fails with 503 when the SMTP server never sends its greeting', async () => {
  const server = createServer((socket) => socket.resume());
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const delivery = sendMail(`smtp://127.0.0.1:${server.address().port}`).finally(() =>
    server.close(),
  );

  await expect(delivery).rejects.toMatchObject({ statusCode: 503 });
});
