import nodemailer from 'nodemailer';

import { ApiError, ServiceUnavailableError } from '../errors.js';

// The enhanced status codes for a bad destination address. A server can also answer RCPT with
// 5.1.0, 5.1.7 or 5.1.8, to refuse the sender's address.
const BAD_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.([1-6]|10)\b/;

function translateError(error, recipient) {
  if (error.command === 'RCPT TO' && BAD_RECIPIENT_PATTERN.test(error.response)) {
    return new ApiError(400, 'email_rejected', `The SMTP server rejected email ${recipient}`);
  }
  return new ServiceUnavailableError('The SMTP server did not accept the e-mail', error);
}

/** smtpTimeoutMs limits a whole delivery, from the DNS lookup to the server's last reply. */
export function createSmtpMailer({ smtpUrl, smtpTimeoutMs, mailFrom }) {
  // Without socketCloseTimeout, the socket of an SMTP server that hangs would delay a shutdown.
  const transport = nodemailer.createTransport({ url: smtpUrl, socketCloseTimeout: 0 });

  return {
    async sendMail({ to, subject, text }) {
      const signal = AbortSignal.timeout(smtpTimeoutMs);
      try {
        // An address object is not parsed as a list, so `to` always names one recipient.
        await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text, signal });
      } catch (error) {
        throw translateError(error, to);
      }
    },
  };
}
