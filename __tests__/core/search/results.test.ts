import times from 'lodash/times';
import {
  buildContactDocuments,
  buildInteractionDocuments,
  buildPingDocuments,
  buildTaskDocuments,
} from '../../../core/search/documents';
import {tokenizeDocument} from '../../../core/search/ranking';
import {scanDocuments} from '../../../core/search/results';
import {buildContact, buildInteraction, buildPing, buildTask} from '../../support/factories';

const SEGMENTS = [
  {speaker: 'A', startMs: 0, text: 'Hello Priya, how was the summer'},
  {speaker: 'B', startMs: 4000, text: 'House prices in Lisbon are high.'},
  {speaker: 'B', startMs: 9000, text: 'We sign the Lisbon lease next week.'},
];

function searchDocuments(documents, request) {
  return scanDocuments(documents.map(tokenizeDocument), request);
}

function searchInteraction(query, fields = {}) {
  const documents = buildInteractionDocuments(buildInteraction(fields), SEGMENTS);
  return searchDocuments(documents, {query}).interactions.hits;
}

function searchTasks(taskFields, request) {
  return searchDocuments(taskFields.map(buildTask).flatMap(buildTaskDocuments), request).tasks;
}

function listIds({hits}) {
  return hits.map(({id}) => id);
}

test('an old exact match ranks above a recent prefix match', () => {
  const tasks = [
    {id: 'prefix', title: 'Market study', createdAt: 2},
    {id: 'exact', title: 'Call Mark', createdAt: 1},
  ];

  expect(listIds(searchTasks(tasks, {query: 'mark'}))).toEqual(['exact', 'prefix']);
});

test('equally good matches are ordered latest first', () => {
  const tasks = [
    {id: 'before1970', createdAt: -5},
    {id: 'recent', createdAt: 1000},
    {id: 'old', createdAt: 9},
  ];

  expect(listIds(searchTasks(tasks, {query: 'proposal'}))).toEqual(['recent', 'old', 'before1970']);
});

test('the cursor continues after the first ten hits', () => {
  const tasks = times(12, index => ({id: `task${index}`, createdAt: index}));
  const {nextCursor} = searchTasks(tasks, {query: 'send'});

  const page = searchTasks(tasks, {query: 'send', group: 'tasks', cursor: nextCursor});

  expect(page).toMatchObject({hits: [{id: 'task1'}, {id: 'task0'}], nextCursor: null});
});

test('a matching name ranks above a matching job title', () => {
  const documents = [
    buildContact({id: 'marketer', name: 'Ben Ito', title: 'Marketing lead', createdAt: 2}),
    buildContact({id: 'maria', name: 'Maria Silva', createdAt: 1}),
  ].flatMap(contact => buildContactDocuments(contact));

  expect(listIds(searchDocuments(documents, {query: 'mar'}).contacts)).toEqual([
    'maria',
    'marketer',
  ]);
});

test('a hit starts at the segment with the most query words', () => {
  expect(searchInteraction('lisbon lease')).toMatchObject([{startMs: 9000}]);
});

test('a hit starts at the words that the title lacks', () => {
  expect(searchInteraction('priya prices', {title: 'Coffee with Priya'})).toMatchObject([
    {startMs: 4000},
  ]);
});

test('a hit in the notes has no startMs', () => {
  expect(searchInteraction('gift', {notes: 'Bring a gift'})).toMatchObject([
    {startMs: null, snippet: {text: 'Bring a gift'}},
  ]);
});

test('a phrase does not span the turns of two speakers', () => {
  expect(searchInteraction('"summer house"')).toEqual([]);
});

test('a corrected summary replaces the generated one', () => {
  const fields = {
    summaryPoints: [{text: 'Moving to Porto', startMs: 0}],
    correctedSummaryPoints: [{text: 'Moving to Faro', startMs: 0}],
  };

  expect(searchInteraction('faro', fields)).toHaveLength(1);
  expect(searchInteraction('porto', fields)).toHaveLength(0);
});

test('a proposed task is not searchable', () => {
  expect(buildTaskDocuments(buildTask({proposed: true}))).toEqual([]);
});

test('the ping of a merged contact stays searchable', () => {
  const contacts = {
    duplicate: buildContact({deletedAt: 1, mergedIntoId: 'maya'}),
    maya: buildContact(),
  };

  expect(
    buildPingDocuments(buildPing({contactId: 'duplicate', note: 'Hi'}), contacts),
  ).toHaveLength(1);
});
