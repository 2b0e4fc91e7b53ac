import express from 'express';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {FakePushGateway} from '../../../dev/services/notifications/fakePushGateway';
import {startFakeSmtpServer} from '../../../dev/services/notifications/fakeSmtpServer';
import {createNotificationsModule} from '../../../functions/src/notifications/module';
import {createNotificationServices} from '../../../functions/src/notifications/services';
import {registerCleanup} from '../../support/cleanup';
import {startTestBackend} from '../../support/testBackend';

/** The production module and clients, with loopback servers and one account that has a push token. */
export async function startNotificationFixture(userFields = {}) {
  const gateway = new FakePushGateway();
  const gatewayServer = await startLoopbackServer(express().use(gateway.createRoutes()));
  const smtpServer = await startFakeSmtpServer();
  registerCleanup(() => Promise.all([gatewayServer.close(), smtpServer.close()]));
  const messagingSender = {send: jest.fn()};
  const backend = await startTestBackend([createNotificationsModule], () => ({
    ...createNotificationServices({
      PUSH_GATEWAY_URL: gatewayServer.url,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'hello@afterword.test',
    }),
    messagingSender,
    publicUrl: '',
  }));
  backend.services.publicUrl = backend.url;
  const account = await backend.createAccount(userFields);
  const {token} = (await account.request('POST', '/push-tokens')).body;
  await backend.runJobs();
  return {
    backend,
    account,
    token,
    gateway,
    smtpServer,
    messagingSender,
    listPushTitles: () => gateway.pushes.map(({payload}) => payload.title),
  };
}
