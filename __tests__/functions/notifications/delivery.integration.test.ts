import {NOTIFICATION_CHANNELS} from '../../../core/notifications/types';
import {DAY_MS, MINUTE_MS} from '../../../core/time/durations';
import {listPushTokens} from '../../../functions/src/notifications/push/pushTokens';
import {sendNotification} from '../../../functions/src/notifications/sendNotification';
import {NOW} from '../../support/factories';
import {startNotificationFixture} from './notificationFixture';

jest.mock('firebase-functions/logger');

const NOTIFICATION = {
  id: 'reminder',
  kind: 'taskReminder',
  title: 'Call Maya',
  body: 'Due today',
  link: 'afterword://tasks/call',
};
const FIRST_RETRY_AT = NOW + 2 * MINUTE_MS;

async function startDelivery(channels = NOTIFICATION_CHANNELS) {
  const fixture = await startNotificationFixture({
    notificationSubscriptions: channels.map(channel => `taskReminder:${channel}`),
  });
  const {backend, account, gateway, smtpServer, messagingSender} = fixture;
  return {
    ...fixture,
    async deliverNotification(fields = {}) {
      await sendNotification(backend.services, account.ownerId, {...NOTIFICATION, ...fields});
      await backend.runJobs();
    },
    countDeliveries: async () => ({
      inApp: (await account.listRecords('notifications')).length,
      push: gateway.pushes.length,
      email: smtpServer.emails.length,
      messaging: messagingSender.send.mock.calls.length,
    }),
  };
}

test('a notification that is sent twice arrives once on each channel', async () => {
  const {deliverNotification, countDeliveries} = await startDelivery();

  await deliverNotification();
  await deliverNotification();

  expect(await countDeliveries()).toEqual({inApp: 1, push: 1, email: 1, messaging: 1});
});

test('a delivery job that starts again during the send does not send', async () => {
  const {backend, account, messagingSender} = await startDelivery(['messaging']);
  await sendNotification(backend.services, account.ownerId, NOTIFICATION);
  const {pendingJobs} = backend.services.jobQueue;
  pendingJobs.push(...pendingJobs);
  messagingSender.send.mockImplementationOnce(backend.runJobs);

  await backend.runJobs();

  expect(messagingSender.send).toHaveBeenCalledTimes(1);
});

test('only the chosen channels are used', async () => {
  const {deliverNotification, countDeliveries} = await startDelivery(['email']);

  await deliverNotification();

  expect(await countDeliveries()).toEqual({inApp: 0, push: 0, email: 1, messaging: 0});
});

test('a refused push goes to the inbox and blocks no other channel', async () => {
  const {gateway, deliverNotification, countDeliveries} = await startDelivery(['push', 'email']);
  gateway.isAvailable = false;

  await deliverNotification();

  expect(await countDeliveries()).toEqual({inApp: 1, push: 0, email: 1, messaging: 0});
});

test.each(['gateway', 'smtpServer'])(
  'a retry after an outage of the %s repeats no other channel',
  async serverName => {
    const fixture = await startDelivery();
    fixture[serverName].isAvailable = false;
    await fixture.deliverNotification();
    fixture[serverName].isAvailable = true;

    await fixture.backend.runDueJobs(FIRST_RETRY_AT);

    expect(await fixture.countDeliveries()).toEqual({inApp: 1, push: 1, email: 1, messaging: 1});
  },
);

test('a push carries the notification and the registered tokens', async () => {
  const {account, gateway, token, deliverNotification} = await startDelivery(['push']);

  await deliverNotification();

  expect(gateway).toMatchObject({
    tokens: new Set([token]),
    pushes: [{userId: account.ownerId, payload: {...NOTIFICATION, tokens: [token]}}],
  });
});

test.each(['/push-tokens', '/push-tokens/revoke'])(
  "POST %s by the phone's next account takes the token from its owner",
  async path => {
    const {backend, account, token} = await startDelivery();

    await (await backend.createAccount()).request('POST', path, {token});

    expect(await listPushTokens(backend.services.firestore, account.ownerId)).toEqual([]);
  },
);

test('a malformed push token is refused', async () => {
  const {account} = await startDelivery();

  expect((await account.request('POST', '/push-tokens', {token: 'a/b'})).status).toBe(400);
});

test('a line break in a title adds no e-mail header', async () => {
  const {account, smtpServer, deliverNotification} = await startDelivery(['email']);

  await deliverNotification({title: 'Call\r\nBcc: other@example.com'});

  expect(smtpServer.emails).toMatchObject([
    {recipients: [account.email], subject: 'Call Bcc: other@example.com'},
  ]);
});

test('an e-mail waits until the address is verified', async () => {
  const {backend, account, smtpServer, deliverNotification} = await startDelivery(['email']);
  await backend.services.auth.updateUser(account.ownerId, {emailVerified: false});
  await deliverNotification();

  await backend.services.auth.updateUser(account.ownerId, {emailVerified: true});
  await backend.runDueJobs(FIRST_RETRY_AT);

  expect(smtpServer.emails.map(({subject}) => subject)).toEqual([
    'Confirm your email address',
    'Call Maya',
  ]);
});

test('repeated verification requests send one e-mail an hour', async () => {
  const {backend, account, smtpServer} = await startDelivery();
  await backend.services.auth.updateUser(account.ownerId, {emailVerified: false});

  await account.request('POST', '/email-verification');
  await account.request('POST', '/email-verification');
  await backend.runJobs();

  expect(smtpServer.emails).toHaveLength(1);
});

test('an inbox entry is deleted after 90 days', async () => {
  const {backend, account, deliverNotification} = await startDelivery(['inApp']);
  await deliverNotification();

  await backend.runDueJobs(NOW + 90 * DAY_MS);

  expect(await account.listRecords('notifications')).toEqual([]);
});
