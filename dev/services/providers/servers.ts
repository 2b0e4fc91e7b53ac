import express from 'express';
import type {Provider} from '../../../core/providers/types';
import {PORTS} from '../../addresses';
import {type LoopbackServer, startLoopbackServer} from '../loopbackServer';
import {FakeContactsApi} from './fakeContactsApi';
import {FakeOAuthServer} from './fakeOAuthServer';

export interface FakeProviderServer extends LoopbackServer {
  oauth: Record<Provider, FakeOAuthServer>;
  contactsApi: FakeContactsApi;
}

export async function startFakeProviderServer(port?: number): Promise<FakeProviderServer> {
  const oauth = {
    google: new FakeOAuthServer('google'),
    microsoft: new FakeOAuthServer('microsoft'),
  };
  const contactsApi = new FakeContactsApi();
  const app = express()
    .use('/:provider/api', contactsApi.router)
    .use('/google', oauth.google.router)
    .use('/microsoft', oauth.microsoft.router);
  return {...(await startLoopbackServer(app, port)), oauth, contactsApi};
}

export async function startProviderServers(): Promise<LoopbackServer[]> {
  return [await startFakeProviderServer(PORTS.providers)];
}
