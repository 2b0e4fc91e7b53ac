import {buildTask, buildUser, NOW, OWNER_ID} from '../support/factories';
import {
  connectAs,
  describeCollectionRules,
  describeServerOnlyPath,
  storeAsServer,
} from '../support/rules';

describeCollectionRules('tasks', {
  record: buildTask(),
  validUpdate: {title: 'a'.repeat(200), remindAt: NOW, reminderDueAt: NOW},
  refusedFields: {
    ownerId: 'other',
    title: 'a'.repeat(201),
    priority: 'critical',
    status: 'archived',
    reminderDueAt: 'soon',
  },
});

describeCollectionRules('notifications', {
  record: {
    id: 'reminder',
    kind: 'taskReminder',
    title: 'Call Maya',
    body: '',
    link: 'afterword://tasks/1',
    createdAt: NOW,
    readAt: null,
  },
  ownerOperations: ['get', 'list', 'update'],
  validUpdate: {readAt: NOW},
  refusedFields: {title: 'Changed', link: 'afterword://feed', readAt: 'today'},
});

test.each([
  ['allowed', {notificationSubscriptions: ['cadence:email'], language: 'de-AT'}],
  ['denied', {notificationSubscriptions: 'all'}],
  ['denied', {lastCadenceCheck: {at: NOW, contactIds: []}}],
])('a user update is %s with %j', async (expectedOutcome, fields) => {
  await storeAsServer('users/owner', buildUser());

  expect(await connectAs(OWNER_ID).update('users/owner', fields)).toBe(expectedOutcome);
});

describeServerOnlyPath('users/owner/deliveries/delivery');
describeServerOnlyPath('pushTokens/token');
describeServerOnlyPath('unsubscribeTokens/token');
