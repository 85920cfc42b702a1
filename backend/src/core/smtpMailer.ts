import { createTransport } from 'nodemailer';
import type { Mailer } from './parts';
import type { Settings } from './settings';

/** Under the app's 15 s, so that a stuck mail server is reported as such. */
const TIMEOUT_MS = 10_000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
