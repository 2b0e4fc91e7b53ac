import cors from 'cors';
import express from 'express';
import {BOT_CHANNELS, type BotChannel} from '../../../core/integrations/types';
import {EMULATOR_CONFIG, PORTS} from '../../addresses';
import {type LoopbackServer, startLoopbackServer} from '../loopbackServer';
import type {FakeProvider} from './fakeProvider';
import {FakeTelegram} from './fakeTelegram';
import {FakeWhatsApp} from './fakeWhatsApp';

interface FakeBotServerOptions {
  /** The address of the API that receives the webhooks. */
  getApiUrl: () => string;
  getNow: () => number;
  port?: number;
}

/** Serves both providers' APIs, and `/chats/{channel}/{senderId}` to act as a sender. */
export async function startFakeBotServer({
  getApiUrl,
  getNow,
  port,
}: FakeBotServerOptions): Promise<LoopbackServer & {providers: Record<BotChannel, FakeProvider>}> {
  const providers = {
    telegram: new FakeTelegram({getNow, getWebhookUrl: () => `${getApiUrl()}/webhooks/telegram`}),
    whatsapp: new FakeWhatsApp({getNow, getWebhookUrl: () => `${getApiUrl()}/webhooks/whatsapp`}),
  };
  const server = express().use(cors(), express.json({limit: '50mb'}));
  for (const channel of BOT_CHANNELS) {
    const provider = providers[channel];
    server.use(`/${channel}`, provider.routes);
    server.get(`/chats/${channel}/:senderId`, ({params}, response) => {
      response.json(provider.listLines(params.senderId));
    });
    server.post(`/chats/${channel}/:senderId`, async ({params, body}, response) => {
      response.sendStatus(await provider.sendInput(params.senderId, body));
    });
  }
  return {...(await startLoopbackServer(server, port)), providers};
}

export async function startIntegrationServers(): Promise<LoopbackServer[]> {
  return [
    await startFakeBotServer({
      getApiUrl: () => EMULATOR_CONFIG.apiUrl,
      getNow: Date.now,
      port: PORTS.bots,
    }),
  ];
}
