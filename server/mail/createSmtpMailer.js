import nodemailer from 'nodemailer';

import { ServiceUnavailableError } from '../errors.js';

// Short enough that a phone receives the 503 before its own 15 s timeout.
const SMTP_TIMEOUT_MS = 5_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      try {
        // An address object is not parsed as a list, so `to` always names one recipient.
        await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
      } catch (error) {
        throw new ServiceUnavailableError('The SMTP server did not accept the e-mail', error);
      }
    },
  };
}
