import express from 'express';
import {createDevAccountServices} from '../../../dev/services/account/devServices';
import {startFakeAppleServer} from '../../../dev/services/account/servers';
import {createDevCalendarServices} from '../../../dev/services/calendar/devServices';
import {startFakeCalendarServer} from '../../../dev/services/calendar/servers';
import {startFakeBotServer} from '../../../dev/services/integrations/servers';
import {getBotSettings} from '../../../dev/services/integrations/settings';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {FakePushGateway} from '../../../dev/services/notifications/fakePushGateway';
import {startFakeSmtpServer} from '../../../dev/services/notifications/fakeSmtpServer';
import {createDevProviderServices} from '../../../dev/services/providers/devServices';
import {createModules} from '../../../functions/src/createModules';
import {createMessagingSender} from '../../../functions/src/integrations/bots/outgoingMessages';
import {createBots} from '../../../functions/src/integrations/services';
import {createInteractionServices} from '../../../functions/src/interactions/services';
import {createNotificationServices} from '../../../functions/src/notifications/services';
import {registerCleanup} from '../../support/cleanup';
import {startTestProviders} from '../../support/providers';
import {startTestBackend} from '../../support/testBackend';
import {controlTimeouts, startFaultProxy} from './faultProxy';

export const SPOKEN_TEXT = 'I will send the proposal by Friday.';

/** Runs every feature module with its production clients, and a fault proxy before each HTTP service. */
export async function startProxiedBackend() {
  const pushGateway = new FakePushGateway();
  const smtp = await startFakeSmtpServer();
  const servers = {
    apple: await startFakeAppleServer(),
    calendars: await startFakeCalendarServer(),
    push: await startLoopbackServer(express().use(pushGateway.createRoutes())),
    bots: await startFakeBotServer({getApiUrl: () => backend.url, getNow: () => backend.clock.now}),
    transcription: await startLoopbackServer((_request, response) =>
      response.end(
        JSON.stringify({language: 'english', segments: [{start: 0, end: 1, text: SPOKEN_TEXT}]}),
      ),
    ),
  };
  [smtp, ...Object.values(servers)].forEach(server => registerCleanup(server.close));
  const providers = await startTestProviders();
  const expireTimeouts = controlTimeouts();
  const proxies = {};
  for (const [name, {url}] of Object.entries({...servers, providers})) {
    proxies[name] = await startFaultProxy(url, expireTimeouts);
  }

  const bots = createBots(getBotSettings(proxies.bots.url));
  const backend = await startTestBackend([createModules], platform => ({
    bots,
    messagingSender: createMessagingSender({...platform, bots}),
    ...createInteractionServices({TRANSCRIPTION_URL: proxies.transcription.url}),
    ...createNotificationServices({
      PUSH_GATEWAY_URL: proxies.push.url,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'hello@afterword.test',
    }),
    ...createDevProviderServices(proxies.providers.url),
    ...createDevCalendarServices(proxies.calendars.url),
    ...createDevAccountServices(proxies.apple.url),
  }));
  return {...servers, backend, proxies, providers, pushGateway, smtp};
}
