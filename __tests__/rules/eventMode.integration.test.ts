import {
  buildAgendaItem,
  buildEncounter,
  buildExhibitor,
  buildMatch,
  buildParticipant,
} from '../support/eventMode';
import {OWNER_ID} from '../support/factories';
import {connectAs, describeCollectionRules, storeAsServer} from '../support/rules';

describeCollectionRules('exhibitors', {
  record: buildExhibitor(),
  validUpdate: {starred: true},
  refusedFields: {
    score: 1,
    reason: 'Best',
    contactId: 'maya',
    contactCount: 2,
    eventId: 'a/b',
    name: 'a'.repeat(201),
  },
});

describeCollectionRules('agendaItems', {
  record: buildAgendaItem(),
  validUpdate: {selected: true},
  refusedFields: {score: 1, reason: 'Best', endAt: 0},
});

describeCollectionRules('participants', {
  record: buildParticipant(),
  validUpdate: {contactId: 'maya'},
  refusedFields: {interests: 'a'.repeat(2001)},
});

describeCollectionRules('matches', {record: buildMatch(), ownerOperations: ['get', 'list']});

describeCollectionRules('encounters', {
  record: buildEncounter(),
  validUpdate: {outcome: 'task'},
  refusedFields: {outcome: 'married'},
});

test('the owner can star an exhibitor that has a score', async () => {
  const path = 'users/owner/exhibitors/kumo';
  await storeAsServer(path, buildExhibitor({id: 'kumo', score: 0.9, reason: 'Relevant'}));

  expect(await connectAs(OWNER_ID).update(path, {starred: true})).toBe('allowed');
});
