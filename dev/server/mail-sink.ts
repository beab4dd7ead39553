import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code in the subject, if there is one. */
  code: string | null;
  isEncrypted: boolean;
}

interface MailSink {
  /** The value for SMTP_URL. */
  url: string;
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that relays nothing. With `tls` it offers STARTTLS. */
export async function startMailSink(
  onMail: (mail: ReceivedMail) => void,
  tls?: { cert: Buffer; key: Buffer },
): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    ...tls,
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = subject.match(/\d{6}/)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          onMail({ to: address, subject, text, code, isEncrypted: session.secure });
        }
        callback();
      }, callback);
    },
  });
  // A client that drops its connection is reported here, and must not end the process.
  smtpServer.on('error', () => undefined);

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
