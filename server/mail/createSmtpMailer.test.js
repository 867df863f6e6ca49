import { createSmtpMailer } from './createSmtpMailer.js';
import { startSmtpReceiver } from '../../dev/server/startSmtpReceiver.js';
import { startFaultySmtpServer } from '../../dev/testing/startFaultySmtpServer.js';

const MAIL = { to: 'member@example.com', subject: 'Subject', text: 'Text\n' };

function sendMail(smtpUrl) {
  const settings = { smtpUrl, smtpTimeoutMs: 10_000, mailFrom: 'fourfold@example.com' };
  return createSmtpMailer(settings).sendMail(MAIL);
}

test('delivers over SMTP', async () => {
  const receivedMails = [];
  const receiver = await startSmtpReceiver((mail) => receivedMails.push(mail));

  await sendMail(receiver.smtpUrl).finally(receiver.close);

  expect(receivedMails).toEqual([MAIL]);
});

test.each([
  ['RCPT', '550 5.1.1 No such user', 400, 'email_rejected'],
  ['RCPT', '550 5.1.2 No such domain', 400, 'email_rejected'],
  ['RCPT', '556 5.1.10 Domain accepts no mail', 400, 'email_rejected'],
  ['RCPT', '550-5.1.1 No such user\r\n550 5.1.1 Check the address', 400, 'email_rejected'],
  ['RCPT', '450 4.1.1 Try again later', 503, 'service_unavailable'],
  ['RCPT', '550 5.1.8 Sender domain not found', 503, 'service_unavailable'],
  ['RCPT', '554 5.7.1 Relay access denied', 503, 'service_unavailable'],
  ['MAIL', '550 5.1.1 No such sender', 503, 'service_unavailable'],
])('%s answered with %j fails with %i %s', async (stage, reply, statusCode, code) => {
  const smtpServer = await startFaultySmtpServer({ [stage]: reply });

  const delivery = sendMail(smtpServer.smtpUrl).finally(smtpServer.close);

  await expect(delivery).rejects.toMatchObject({ statusCode, code });
});
