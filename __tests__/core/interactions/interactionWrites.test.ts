import {
  buildContactLinkWrites,
  buildInteractionDateWrites,
  buildInteractionDeletionWrites,
} from '../../../core/interactions/interactionWrites';
import {
  applyToRecords,
  buildContact,
  buildInteraction,
  buildPing,
  buildRecords,
  buildTask,
} from '../../support/factories';

function applyChange(recordLists, buildWrites) {
  const records = buildRecords(recordLists);
  return applyToRecords(records, buildWrites(records, records.interactions.coffee));
}

const unlinkedInteraction = buildInteraction({id: 'coffee', occurredAt: 500});
const linkedInteraction = {...unlinkedInteraction, contactIds: ['maya']};

test('linking a contact assigns it to extracted tasks without a contact', () => {
  const tasks = [buildTask({id: 'task', sourceInteractionId: 'coffee'})];

  const result = applyChange({interactions: [unlinkedInteraction], tasks}, (records, interaction) =>
    buildContactLinkWrites(records, interaction, ['maya']),
  );

  expect(result.tasks.task.contactId).toBe('maya');
});

test('linking a contact keeps the contact that the owner chose for a task', () => {
  const tasks = [buildTask({id: 'task', sourceInteractionId: 'coffee', contactId: 'hiro'})];

  const result = applyChange({interactions: [unlinkedInteraction], tasks}, (records, interaction) =>
    buildContactLinkWrites(records, interaction, ['maya']),
  );

  expect(result.tasks.task.contactId).toBe('hiro');
});

test('linking a contact advances its lastTouchAt to occurredAt', () => {
  const contacts = [buildContact({id: 'maya', lastTouchAt: 100})];

  const result = applyChange(
    {interactions: [unlinkedInteraction], contacts},
    (records, interaction) => buildContactLinkWrites(records, interaction, ['maya']),
  );

  expect(result.contacts.maya.lastTouchAt).toBe(500);
});

test('unlinking a contact resets its lastTouchAt to the previous touch', () => {
  const recordLists = {
    interactions: [linkedInteraction],
    contacts: [buildContact({id: 'maya', lastTouchAt: 500})],
    pings: [buildPing({contactId: 'maya', at: 100})],
  };

  const result = applyChange(recordLists, (records, interaction) =>
    buildContactLinkWrites(records, interaction, []),
  );

  expect(result.contacts.maya.lastTouchAt).toBe(100);
});

test('an earlier occurredAt moves lastTouchAt back with it', () => {
  const contacts = [buildContact({id: 'maya', lastTouchAt: 500})];

  const result = applyChange(
    {interactions: [linkedInteraction], contacts},
    (records, interaction) => buildInteractionDateWrites(records, interaction, 300),
  );

  expect(result.contacts.maya.lastTouchAt).toBe(300);
});

test('deleting an interaction keeps only its accepted tasks', () => {
  const tasks = [
    buildTask({id: 'accepted', sourceInteractionId: 'coffee'}),
    buildTask({id: 'proposed', sourceInteractionId: 'coffee', proposed: true}),
  ];

  const result = applyChange(
    {interactions: [linkedInteraction], tasks},
    buildInteractionDeletionWrites,
  );

  expect(Object.keys(result.tasks)).toEqual(['accepted']);
});
