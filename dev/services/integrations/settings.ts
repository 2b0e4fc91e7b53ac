export const BOT_SETTINGS = {
  TELEGRAM_BOT_TOKEN: '100200300:development-token',
  TELEGRAM_BOT_USERNAME: 'AfterwordDevelopmentBot',
  TELEGRAM_WEBHOOK_SECRET: 'development-webhook-secret',
  WHATSAPP_ACCESS_TOKEN: 'development-access-token',
  WHATSAPP_APP_SECRET: 'development-app-secret',
  WHATSAPP_VERIFY_TOKEN: 'development-verify-token',
  WHATSAPP_PHONE_NUMBER: '+1 202 555 0100',
  WHATSAPP_PHONE_NUMBER_ID: '400500600',
  WHATSAPP_TEMPLATE_NAME: 'afterword_update',
};

/** The settings that point both adapters at the fake server at `serverUrl`. */
export function getBotSettings(serverUrl: string): Record<string, string> {
  return {
    ...BOT_SETTINGS,
    TELEGRAM_API_URL: `${serverUrl}/telegram`,
    WHATSAPP_API_URL: `${serverUrl}/whatsapp`,
  };
}
