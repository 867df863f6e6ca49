import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** Accepts e-mail on a free loopback port and passes each { to, subject, text } to onMail. */
export async function startSmtpReceiver(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, acceptMail) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      onMail({ to: session.envelope.rcptTo[0].address, subject, text });
      acceptMail();
    },
  });
  // A client that disconnects mid-message must not stop the receiver.
  smtpServer.on('error', () => {});
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
