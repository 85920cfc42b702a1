import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string | false;
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;

/** A real SMTP listener on loopback that keeps what it is sent. */
export async function openMailbox() {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html = false }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, html })));
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`mailbox: ${error.message}`));
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    /** The newest sign-in code sent to this address. */
    codeFor: (email: string) =>
      mails.flatMap((mail) => (mail.to === email && /^\d{6}/.exec(mail.subject)) || []).at(-1),
    close: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}
