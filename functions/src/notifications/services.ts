import type {Settings} from '../platform/settings';
import {createSmtpMailer, type Mailer} from './email/mailer';
import {createHttpPushGateway, type PushGateway} from './push/pushGateway';

export interface NotificationServices {
  /** Null without `PUSH_GATEWAY_URL`. */
  pushGateway: PushGateway | null;
  /** Null without `SMTP_URL` or `MAIL_FROM`. */
  mailer: Mailer | null;
}

export function createNotificationServices(settings: Settings): NotificationServices {
  const {PUSH_GATEWAY_URL: gatewayUrl, SMTP_URL: smtpUrl, MAIL_FROM: from} = settings;
  return {
    pushGateway: gatewayUrl
      ? createHttpPushGateway(gatewayUrl, settings.PUSH_GATEWAY_API_KEY)
      : null,
    mailer: smtpUrl && from ? createSmtpMailer(smtpUrl, from) : null,
  };
}
