import {
  buildEncounterWrites,
  buildOutcomeWrites,
  listPeopleMet,
} from '../../../core/eventMode/encounters';
import {buildEncounter, buildSummit} from '../../support/eventMode';
import {
  applyToRecords,
  buildContact,
  buildInteraction,
  buildRecords,
  NOW,
} from '../../support/factories';

const MAYA = buildContact({id: 'maya'});

test('an encounter tags and touches the contact', () => {
  const records = applyToRecords(
    buildRecords({contacts: [MAYA]}),
    buildEncounterWrites(buildSummit(), MAYA, '', NOW),
  );

  expect(records.contacts.maya).toMatchObject({tags: ['Product Summit'], lastTouchAt: NOW});
});

test('a contact who was met twice is listed once, with both notes', () => {
  const records = applyToRecords(buildRecords({contacts: [MAYA]}), [
    ...buildEncounterWrites(buildSummit(), MAYA, 'Wants a demo', NOW),
    ...buildEncounterWrites(buildSummit(), MAYA, 'Free on Friday', NOW + 1),
  ]);

  expect(listPeopleMet(Object.values(records.encounters), [], records)).toMatchObject([
    {notes: ['Wants a demo', 'Free on Friday']},
  ]);
});

test('listPeopleMet follows a merge', () => {
  const records = buildRecords({
    contacts: [MAYA, buildContact({id: 'old', deletedAt: NOW, mergedIntoId: 'maya'})],
  });

  expect(listPeopleMet([buildEncounter({contactId: 'old'})], [], records)).toMatchObject([
    {contact: {id: 'maya'}},
  ]);
});

test('listPeopleMet leaves out deleted and erased contacts', () => {
  const records = buildRecords({contacts: [{...MAYA, deletedAt: NOW}]});

  expect(listPeopleMet([buildEncounter(), buildEncounter({contactId: null})], [], records)).toEqual(
    [],
  );
});

test('a contact who is only linked to an interaction can be given an outcome', () => {
  const interactions = [buildInteraction({contactIds: ['maya'], eventId: 'summit'})];
  const initialRecords = buildRecords({contacts: [MAYA]});
  const [person] = listPeopleMet([], interactions, initialRecords);

  const records = applyToRecords(initialRecords, buildOutcomeWrites('summit', person, 'task'));

  expect(listPeopleMet(Object.values(records.encounters), interactions, records)).toMatchObject([
    {outcome: 'task'},
  ]);
});
