import {getFirestore} from 'firebase-admin/firestore';
import type {MessagingSender} from '../notifications/messagingSender';
import type {Settings} from '../platform/settings';
import {createMessagingSender} from './bots/outgoingMessages';
import {createTelegramAdapter} from './bots/telegramAdapter';
import type {Bots} from './bots/types';
import {createWhatsAppAdapter} from './bots/whatsAppAdapter';

export interface IntegrationServices {
  bots: Bots;
  messagingSender: MessagingSender;
}

function isComplete<Key extends string>(
  values: Record<Key, string | undefined>,
): values is Record<Key, string> {
  return Object.values(values).every(Boolean);
}

export function createBots(settings: Settings): Bots {
  const telegram = {
    apiUrl: settings.TELEGRAM_API_URL || 'https://api.telegram.org',
    botToken: settings.TELEGRAM_BOT_TOKEN,
    botUsername: settings.TELEGRAM_BOT_USERNAME,
    webhookSecret: settings.TELEGRAM_WEBHOOK_SECRET,
  };
  const whatsApp = {
    apiUrl: settings.WHATSAPP_API_URL || 'https://graph.facebook.com/v24.0',
    accessToken: settings.WHATSAPP_ACCESS_TOKEN,
    appSecret: settings.WHATSAPP_APP_SECRET,
    verifyToken: settings.WHATSAPP_VERIFY_TOKEN,
    phoneNumber: settings.WHATSAPP_PHONE_NUMBER,
    phoneNumberId: settings.WHATSAPP_PHONE_NUMBER_ID,
    templateName: settings.WHATSAPP_TEMPLATE_NAME,
    templateLanguage: settings.WHATSAPP_TEMPLATE_LANGUAGE || 'en',
  };
  return {
    ...(isComplete(telegram) && {telegram: createTelegramAdapter(telegram)}),
    ...(isComplete(whatsApp) && {whatsapp: createWhatsAppAdapter(whatsApp)}),
  };
}

export function createIntegrationServices(settings: Settings): IntegrationServices {
  const bots = createBots(settings);
  return {
    bots,
    messagingSender: createMessagingSender({bots, firestore: getFirestore(), getNow: Date.now}),
  };
}
