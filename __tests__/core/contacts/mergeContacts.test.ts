import {buildContactMergeWrites, canMergeContacts} from '../../../core/contacts/mergeContacts';
import {buildEnrichment, buildImportantDate, buildPastEvent} from '../../support/contactFactories';
import {
  applyToRecords,
  buildContact,
  buildInteraction,
  buildPing,
  buildRecords,
  buildTask,
  NOW,
} from '../../support/factories';

const TARGET = buildContact({id: 'maya', company: 'Northwind', emails: ['maya@example.com']});
const SOURCE = buildContact({
  id: 'copy',
  name: 'M. Chen',
  company: 'Tessel',
  title: 'VP',
  emails: ['chen@example.com'],
  notes: 'Climbs.',
  photoUrl: 'photos/portrait',
  circle: 2,
  lastTouchAt: 5,
  createdAt: 1,
});

function mergeWithRecords({contacts = [], ...recordLists} = {}) {
  const records = buildRecords({contacts: [TARGET, SOURCE, ...contacts], ...recordLists});
  return applyToRecords(records, buildContactMergeWrites(records, TARGET, SOURCE, NOW));
}

test('the target gets every field, with conflicting values in its notes', () => {
  expect(mergeWithRecords().contacts.maya).toEqual({
    ...TARGET,
    title: 'VP',
    emails: ['maya@example.com', 'chen@example.com'],
    notes: 'Climbs.\n\nM. Chen · Tessel',
    photoUrl: 'photos/portrait',
    circle: 2,
    lastTouchAt: 5,
    createdAt: 1,
  });
});

test('the source becomes a redirect that no longer owns the moved photo', () => {
  expect(mergeWithRecords().contacts.copy).toMatchObject({
    mergedIntoId: 'maya',
    deletedAt: NOW,
    photoUrl: null,
  });
});

test('an earlier redirect to the source points at the target', () => {
  const contacts = [buildContact({id: 'oldest', mergedIntoId: 'copy', deletedAt: 1})];

  expect(mergeWithRecords({contacts}).contacts.oldest.mergedIntoId).toBe('maya');
});

test.each([
  ['pings', buildPing],
  ['tasks', buildTask],
  ['importantDates', buildImportantDate],
])('%s move to the target', (collection, buildRecord) => {
  const records = mergeWithRecords({[collection]: [buildRecord({contactId: 'copy'})]});

  expect(Object.values(records[collection])).toMatchObject([{contactId: 'maya'}]);
});

test('interaction links and speakers move to the target', () => {
  const interaction = buildInteraction({
    id: 'call',
    contactIds: ['maya', 'copy'],
    speakerAssignments: {'label:A': 'owner', 'label:B': 'copy'},
  });

  expect(mergeWithRecords({interactions: [interaction]}).interactions.call).toMatchObject({
    contactIds: ['maya'],
    speakerAssignments: {'label:A': 'owner', 'label:B': 'maya'},
  });
});

test('an event that both attended lists the target once', () => {
  const {events} = mergeWithRecords({events: [buildPastEvent(['maya', 'copy'])]});

  expect(events.review.attendees).toMatchObject([{contactId: 'maya'}]);
});

test('two profiles are joined, and the later capture wins for single values', () => {
  const {enrichments} = mergeWithRecords({
    enrichments: [
      buildEnrichment({
        capturedAt: 1,
        dimensions: {headline: 'Old', location: 'Leeds', skills: ['A']},
      }),
      buildEnrichment({id: 'copy', dimensions: {headline: 'New', skills: ['B']}}),
    ],
  });

  expect(enrichments).toEqual({
    maya: buildEnrichment({dimensions: {headline: 'New', location: 'Leeds', skills: ['B', 'A']}}),
  });
});

test('contacts whose joined notes exceed the limit cannot be merged', () => {
  expect(canMergeContacts({...TARGET, notes: 'x'.repeat(19_999)}, SOURCE)).toBe(false);
});
