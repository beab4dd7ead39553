import { MINUTE_MS } from '@nearhand/domain/duration';
import type { Language } from '@nearhand/domain/languages';
import { SIGN_IN_CODE_TTL_MS } from '@nearhand/domain/limits';
import { createTransport } from 'nodemailer';

import { awaitWithTimeout } from '../lib/timers';
import translations from './mail-translations.json';
import type { SmtpOptions } from './smtp-url';

/** Shorter than the app's 10 s request timeout, so that the user learns the cause. */
const MAIL_TIMEOUT_MS = 8000;

export interface Mailer {
  sendCode(email: string, code: string, language: Language): Promise<void>;
}

export function createMailer(smtp: SmtpOptions, from: string): Mailer {
  // These timeouts close a stalled socket; each applies to one step of the SMTP dialogue.
  const transport = createTransport({
    ...smtp,
    dnsTimeout: MAIL_TIMEOUT_MS,
    connectionTimeout: MAIL_TIMEOUT_MS,
    greetingTimeout: MAIL_TIMEOUT_MS,
    socketTimeout: MAIL_TIMEOUT_MS,
  });

  return {
    async sendCode(email, code, language) {
      const { subject, instruction, validity, warning } = translations[language];
      const minutes = String(SIGN_IN_CODE_TTL_MS / MINUTE_MS);
      const delivery = transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: subject.replace('{{code}}', code),
        text: [instruction, code, validity.replace('{{minutes}}', minutes), warning].join('\n\n'),
        headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
      });
      await awaitWithTimeout(delivery, MAIL_TIMEOUT_MS);
    },
  };
}
