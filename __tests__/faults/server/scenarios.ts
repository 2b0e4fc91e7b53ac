import uniqBy from 'lodash/uniqBy';
import {DAY_MS, HOUR_MS} from '../../../core/time/durations';
import {CALDAV_LOGIN} from '../../../dev/services/calendar/calDavRoutes';
import {saveFile} from '../../../functions/src/files/fileContent';
import {buildWav} from '../../support/audio';
import {buildEvent, buildFakeEvent} from '../../support/calendar';
import {buildContact, buildInteraction, buildPing, buildTask, NOW} from '../../support/factories';

// A scenario prepares an account, calls `startFaults`, and states the outcome with `runUntil`.

const AUDIO = buildWav({toneMs: 1000});
export const MAYA = buildContact({
  id: 'maya',
  emails: ['maya@example.com'],
  phones: ['+447700900123'],
});

async function listNotificationKinds(owner) {
  const notifications = await owner.listRecords('notifications');
  return notifications
    .map(({kind}) => kind)
    .filter(kind => kind !== 'processingFailed')
    .sort();
}

/** Presses Retry as the owner does, because a crashed step ends as `failed`. */
async function expectProcessedOnce({backend, owner}) {
  const interactions = await owner.listRecords('interactions');
  if (interactions[0]?.status === 'failed') {
    await owner.request('POST', `/interactions/${interactions[0].id}/retry`);
  }
  expect(interactions).toMatchObject([
    {status: 'ready', transcriptVersion: 1, audioKey: expect.any(String)},
  ]);
  const fileKey = {ownerId: owner.ownerId, fileId: interactions[0].id};
  expect(AUDIO.equals(await backend.services.fileStore.readChunk(fileKey, 0))).toBe(true);
  expect(await owner.listRecords('tasks')).toHaveLength(1);
  expect(await listNotificationKinds(owner)).toEqual(['summaryReady']);
}

async function processRecording({backend, owner, startFaults, runUntil}) {
  await owner.saveRecords({interactions: [buildInteraction({id: 'coffee'})]});
  await saveFile(backend.services, {ownerId: owner.ownerId, fileId: 'coffee'}, AUDIO);
  startFaults();

  await owner.request('POST', '/interactions/coffee/submit');

  await runUntil(() => expectProcessedOnce({backend, owner}));
}

async function receiveVoiceNote({backend, owner, bots, startFaults, runUntil}, channel: string) {
  const provider = bots.providers[channel];
  const {code} = (await owner.request('POST', '/pairing-codes', {channel})).body;
  await provider.sendInput('1001', {type: 'text', text: code});
  await backend.runJobs();
  startFaults();

  const file = {name: '', mimeType: 'audio/wav', base64: AUDIO.toString('base64')};
  await provider.sendInput('1001', {type: 'voice', file});

  await runUntil(async () => {
    await expectProcessedOnce({backend, owner});
    expect(
      provider
        .listLines('1001')
        .map(({text}) => text)
        .join(),
    ).toContain('proposal');
  });
}

async function sendReminders({owner, pushGateway, smtp, startFaults, runUntil}) {
  await owner.saveRecords({
    users: [
      {
        ...(await owner.readRecord('users', owner.ownerId)),
        dailyReminderAt: NOW,
        weeklyEmailAt: NOW,
      },
    ],
    contacts: [{...MAYA, cadenceDays: 7, lastTouchAt: NOW - 8 * DAY_MS}],
    tasks: [buildTask({dueAt: NOW + 5 * DAY_MS, remindAt: NOW, reminderDueAt: NOW})],
  });
  await owner.request('POST', '/push-tokens');

  startFaults();

  await runUntil(async () => {
    expect(await listNotificationKinds(owner)).toEqual(['cadence', 'taskReminder']);
    expect(pushGateway.tokens.size).toBe(1);
    // A crash between sending and recording repeats a push, with the same id, or an e-mail.
    expect(uniqBy(pushGateway.pushes, 'payload.id')).toHaveLength(2);
    expect(smtp.emails[0]?.text).toContain('Send the proposal');
  });
}

async function announceMeeting({backend, owner, startFaults, runUntil}) {
  const event = buildEvent({startAt: NOW + HOUR_MS, endAt: NOW + 8 * HOUR_MS});
  await owner.saveRecords({contacts: [MAYA], events: [event]});
  startFaults();

  await runUntil(async () => expect(await listNotificationKinds(owner)).toEqual(['briefing']));
  backend.clock.now = event.followUpDueAt;

  await runUntil(async () => {
    expect(await listNotificationKinds(owner)).toEqual(['briefing', 'followUp']);
    expect(await owner.listRecords('events')).toMatchObject([{followUpSent: true}]);
  });
}

async function syncMovedEvent(
  {backend, owner, calendars, providers, proxies, startFaults, runUntil},
  provider: string,
) {
  const [calendar] = calendars.accounts[provider].calendars;
  calendar.events = [buildFakeEvent({startAt: NOW + 10 * DAY_MS})];
  const {url} = proxies.calendars;
  const credentials = {caldav: {url, ...CALDAV_LOGIN}, ics: {url: `${url}/ics/climbing.ics`}}[
    provider
  ];
  const connection = credentials
    ? undefined
    : await providers.connectAccount(backend.services, owner.ownerId, provider, 'calendar');
  await owner.request('POST', '/calendar/accounts', {credentials, connectionId: connection?.id});
  const [{id}] = await owner.listRecords('events');
  const statuses = new Set();
  startFaults();

  calendar.events = [buildFakeEvent({startAt: NOW + 11 * DAY_MS})];

  await runUntil(async () => {
    const events = await owner.listRecords('events');
    statuses.add(events[0]?.status);
    expect(proxies.calendars.faults).toEqual([]);
    expect(events).toMatchObject([{id, startAt: NOW + 11 * DAY_MS}]);
  });
  expect([...statuses]).toEqual(['confirmed']);
}

async function previewAccountContacts({backend, owner, providers, startFaults}, provider: string) {
  async function connectAccount() {
    const {id} = await providers.connectAccount(
      backend.services,
      owner.ownerId,
      provider,
      'contacts',
    );
    return () =>
      owner.request('POST', '/import-previews/account', {connectionId: id, defaultCountry: 'GB'});
  }
  const listNames = ({body}) => body.contacts?.map(({name}) => name) ?? body;
  const expectedNames = listNames(await (await connectAccount())());
  const requestPreview = await connectAccount();
  startFaults();

  let response = await requestPreview();
  for (let count = 0; count < 10 && response.body.code === 'provider_unavailable'; count++) {
    response = await requestPreview();
  }

  expect(listNames(response)).toEqual([...expectedNames]);
}

async function deleteExpiredData({backend, owner, startFaults, runUntil}) {
  const fileKey = {ownerId: owner.ownerId, fileId: 'abandoned'};
  await saveFile(backend.services, fileKey, AUDIO);
  await owner.saveRecords({
    contacts: [
      MAYA,
      buildContact({id: 'mergedFirst', mergedIntoId: 'mergedSecond', deletedAt: NOW, purgeAt: NOW}),
      buildContact({id: 'mergedSecond', mergedIntoId: 'maya', deletedAt: NOW, purgeAt: NOW}),
      buildContact({id: 'expired', deletedAt: 0, purgeAt: NOW}),
    ],
    pings: [buildPing({contactId: 'mergedFirst'}), buildPing({contactId: 'expired'})],
    notifications: [{id: 'old', kind: 'cadence', expiresAt: NOW}],
  });
  await owner.request('POST', '/search', {query: 'maya'});
  startFaults();

  backend.clock.now += 8 * DAY_MS;

  await runUntil(async () => {
    expect(await owner.readRecord('contacts', 'expired')).toBeUndefined();
    expect(await owner.listRecords('pings')).toMatchObject([{contactId: 'maya'}]);
    expect(await owner.listRecords('notifications')).toEqual([]);
    expect(await backend.services.fileStore.getFile(fileKey)).toBeUndefined();
  });
}

async function deleteAccount({backend, owner, apple, proxies, startFaults, runUntil}) {
  await owner.saveRecords({contacts: [MAYA]});
  // The Auth emulator sets `auth_time` from the real clock.
  backend.clock.now = Date.now();
  startFaults();

  await owner.request('POST', '/account/deletion', {appleAuthorizationCode: 'apple-code'});

  await runUntil(async () =>
    expect(
      await backend.services.firestore.doc(`users/${owner.ownerId}`).listCollections(),
    ).toHaveLength(0),
  );
  // Apple's code works once, so a damaged reply to it leaves no token to revoke.
  if (!proxies.apple.damagedPaths.includes('/auth/token')) {
    expect(apple.revokedTokens).toContain('refresh-apple-code');
  }
}

/** `jobNames` are the jobs that get faults. `variants` are passed to `run`, each in its own test. */
export const SCENARIOS = [
  {
    title: 'a recording yields one transcript, task and notification',
    jobNames: [
      'transcribeInteraction',
      'summarizeInteraction',
      'encodePlaybackCopy',
      'pipelineFinished',
      'expirePipelineLease',
    ],
    run: processRecording,
  },
  {
    title: 'a voice note is stored whole and answered',
    jobNames: ['handleBotMessage', 'sendBotReply', 'pipelineFinished'],
    variants: ['telegram', 'whatsapp'],
    run: receiveVoiceNote,
  },
  {
    title: 'reminders and the weekly e-mail are delivered',
    jobNames: [
      'sendTaskReminder',
      'sendDailyReminders',
      'sendWeeklyEmail',
      'attemptDelivery',
      'registerPushToken',
    ],
    run: sendReminders,
  },
  {
    title: 'a meeting gets one briefing and one follow-up',
    jobNames: ['sendBriefing', 'sendFollowUp'],
    run: announceMeeting,
  },
  {
    title: 'a moved event is synced and never looks cancelled',
    jobNames: ['syncCalendarAccount'],
    variants: ['google', 'microsoft', 'caldav', 'ics'],
    run: syncMovedEvent,
  },
  {
    title: 'an import preview is complete or asks for a retry',
    jobNames: [],
    variants: ['google', 'microsoft'],
    run: previewAccountContacts,
  },
  {
    title: 'expired data is deleted and merged contacts are resolved',
    jobNames: [
      'requestContactPurge',
      'purgeContacts',
      'expireFile',
      'expireNotification',
      'verifySearchIndex',
    ],
    run: deleteExpiredData,
  },
  {
    title: 'a deleted account is erased',
    jobNames: ['eraseAccount', 'exchangeAppleCode', 'revokeAppleToken'],
    run: deleteAccount,
  },
];
