import {createTransport} from 'nodemailer';
import {SECOND_MS} from '../../../../core/time/durations';
import {type EmailContent, renderEmailHtml, renderEmailText} from './renderEmail';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export interface Mailer {
  send(address: string, content: EmailContent): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(address, content) {
      await transport.sendMail({
        from,
        to: {name: '', address},
        subject: content.subject,
        text: renderEmailText(content),
        html: renderEmailHtml(content),
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(content.unsubscribe && {
            'List-Unsubscribe': {prepared: true, value: `<${content.unsubscribe.url}>`},
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }),
        },
      });
    },
  };
}
