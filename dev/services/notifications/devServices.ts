import {
  createNotificationServices,
  type NotificationServices,
} from '../../../functions/src/notifications/services';
import {getLoopbackUrl, HOST, PORTS} from '../../addresses';

export function createDevNotificationServices(): NotificationServices {
  return createNotificationServices({
    PUSH_GATEWAY_URL: getLoopbackUrl(PORTS.notifications),
    SMTP_URL: `smtp://${HOST}:${PORTS.smtp}`,
    MAIL_FROM: 'Afterword <hello@afterword.test>',
  });
}
