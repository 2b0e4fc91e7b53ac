import {Timestamp} from 'firebase-admin/firestore';
import times from 'lodash/times';
import {buildDeleteWrite, buildUpdateWrite} from '../../../core/records/writes';
import {MINUTE_MS} from '../../../core/time/durations';
import {listReadPaths} from '../../../dev/bench/listReadPaths';
import {getTranscriptRef} from '../../../functions/src/interactions/interactionRefs';
import {pipelineFinishedJob} from '../../../functions/src/interactions/pipeline/pipelineRuns';
import {getEntriesRef} from '../../../functions/src/search/indexEntries';
import {createSearchModule} from '../../../functions/src/search/module';
import {buildContact, buildInteraction, buildPing, buildTask, NOW} from '../../support/factories';
import {startTestBackend} from '../../support/testBackend';

async function setUpSearch(records = {}) {
  const backend = await startTestBackend([createSearchModule]);
  const account = await backend.createAccount();
  const {firestore} = backend.services;
  const {ownerId} = account;
  await account.saveRecords(records);

  async function searchHits(query) {
    const {status, body} = await account.request('POST', '/search', {query});
    expect(status).toBe(200);
    return Object.values(body).flatMap(({hits}) => hits);
  }

  return {
    backend,
    account,
    searchHits,
    searchIds: async query => (await searchHits(query)).map(({id}) => id),
    async saveTranscript(texts) {
      const segments = texts.map((text, index) => ({speaker: '', startMs: index * 1000, text}));
      await getTranscriptRef(firestore, {ownerId, interactionId: 'coffee'})
        .doc('0')
        .set({index: 0, segments});
      await account.saveRecords({
        interactions: [buildInteraction({id: 'coffee', transcriptVersion: 1})],
      });
    },
    async listTermCounts(group) {
      const {docs} = await getEntriesRef(firestore, ownerId, group).get();
      return docs.map(entry => Object.keys(entry.get('terms')).length);
    },
  };
}

test('a search returns each kind of record in its group', async () => {
  const {searchHits} = await setUpSearch({
    contacts: [buildContact({id: 'maya'}), buildContact({id: 'tomas', notes: 'Grew up in Lisbon'})],
    enrichments: [
      {id: 'maya', dimensions: {education: [{title: 'MSc', organization: 'Lisbon University'}]}},
    ],
    interactions: [buildInteraction({id: 'coffee', summaryPoints: [{text: 'Lisbon', startMs: 0}]})],
    pings: [buildPing({id: 'ping', note: 'Back from Lisbon', at: 1})],
    tasks: [buildTask({id: 'guide', title: 'Send the Lisbon guide'}), buildTask()],
    events: [{id: 'summit', title: 'Summit', startAt: NOW, location: 'Lisbon', attendees: []}],
  });

  expect(await searchHits('lisb')).toMatchObject([
    {group: 'contacts', id: 'maya'},
    {group: 'interactions', id: 'coffee'},
    {group: 'notes', id: 'tomas'},
    {group: 'notes', id: 'ping'},
    {group: 'tasks', id: 'guide'},
    {group: 'events', id: 'summit'},
  ]);
});

test('a transcript hit has the startMs and the highlighted snippet of its segment', async () => {
  const {saveTranscript, searchHits} = await setUpSearch();
  await saveTranscript(['こんにちは。', '来月東京に引っ越します。']);

  expect(await searchHits('東京')).toMatchObject([
    {startMs: 1000, snippet: {text: '来月東京に引っ越します。', ranges: [[2, 4]]}},
  ]);
});

test('a corrected segment replaces the recognized text in the next search', async () => {
  const {account, saveTranscript, searchIds} = await setUpSearch();
  await saveTranscript(['We move to listen.']);
  expect(await searchIds('listen')).toEqual(['coffee']);

  await account.commit([
    buildUpdateWrite('interactions', 'coffee', {segmentCorrections: {0: 'We move to Lisbon.'}}),
  ]);

  expect(await searchIds('lisbon')).toEqual(['coffee']);
  expect(await searchIds('listen')).toEqual([]);
});

test('a deleted task is missing from the next search', async () => {
  const {account, searchIds} = await setUpSearch({tasks: [buildTask({id: 'task'})]});
  expect(await searchIds('proposal')).toEqual(['task']);

  await account.commit([buildDeleteWrite('tasks', 'task')]);

  expect(await searchIds('proposal')).toEqual([]);
});

test('a contact, its notes and its pings are hidden while it is soft-deleted', async () => {
  const {account, searchIds} = await setUpSearch({
    contacts: [buildContact({id: 'maya', notes: 'Maya climbs'})],
    pings: [buildPing({id: 'ping', note: 'Called Maya', at: 1})],
  });
  await searchIds('maya');

  await account.commit([buildUpdateWrite('contacts', 'maya', {deletedAt: NOW})]);
  expect(await searchIds('maya')).toEqual([]);

  await account.commit([buildUpdateWrite('contacts', 'maya', {deletedAt: null})]);
  expect(await searchIds('maya')).toEqual(['maya', 'maya', 'ping']);
});

test('paging returns every match once: exact matches first, each tier latest first', async () => {
  const exactTasks = times(13, index => buildTask({title: 'Call Mark', createdAt: 100 - index}));
  const prefixTasks = times(19, index => buildTask({title: 'Market', createdAt: 110 - index}));
  const {account} = await setUpSearch({tasks: [...exactTasks, ...prefixTasks]});

  const ids = [];
  let cursor;
  do {
    const {body} = await account.request('POST', '/search', {
      query: 'mark',
      group: 'tasks',
      cursor,
    });
    ids.push(...body.tasks.hits.map(({id}) => id));
    cursor = body.tasks.nextCursor;
  } while (cursor);

  expect(ids).toEqual([...exactTasks, ...prefixTasks].map(({id}) => id));
});

test('an old phrase is found behind many recent records with the same words', async () => {
  const {searchIds} = await setUpSearch({
    tasks: [
      ...times(40, () => buildTask({title: 'Review the security'})),
      buildTask({id: 'old', title: 'Security review', createdAt: 1}),
    ],
  });

  expect(await searchIds('"security review"')).toEqual(['old']);
});

test('every record of a commit that is larger than a page of changes is indexed', async () => {
  const {searchIds} = await setUpSearch({
    interactions: times(60, index =>
      buildInteraction({id: `id${100 + index}`, title: `Call ${100 + index}`}),
    ),
  });

  expect(await searchIds('call 159')).toEqual(['id159']);
});

test('a search with one hit among 100 records costs fewer than 20 reads', async () => {
  const {searchIds} = await setUpSearch({
    tasks: [...times(99, () => buildTask()), buildTask({title: 'Lisbon'})],
  });
  await searchIds('');

  expect((await listReadPaths(() => searchIds('lisbon'))).length).toBeLessThan(20);
});

describe('a transcript with more than 15,000 terms', () => {
  const texts = [
    'Lisbon.',
    times(9000, index => String.fromCodePoint(0x4e00 + index)).join(''),
    'Next week.',
  ];

  test('is split into entries below that limit', async () => {
    const {saveTranscript, searchIds, listTermCounts} = await setUpSearch();
    await saveTranscript(texts);
    await searchIds('');

    expect(await listTermCounts('interactions')).toEqual([14_000, expect.any(Number)]);
  });

  test('is found once by words from its start and its end', async () => {
    const {saveTranscript, searchIds} = await setUpSearch();
    await saveTranscript(texts);

    expect(await searchIds('lisbon "next week"')).toEqual(['coffee']);
  });
});

test('overlapping searches index a change once', async () => {
  const {searchIds} = await setUpSearch({tasks: [buildTask({id: 'task'})]});

  expect(await Promise.all(['s', 'se', 'sen'].map(searchIds))).toEqual([
    ['task'],
    ['task'],
    ['task'],
  ]);
});

test('the verification job indexes a commit that landed behind the cursor', async () => {
  const {backend, account, searchIds} = await setUpSearch({tasks: [buildTask({title: 'Other'})]});
  await searchIds('');
  await backend.services.firestore
    .doc(`users/${account.ownerId}/tasks/late`)
    .set({...buildTask({id: 'late'}), updatedAt: Timestamp.fromMillis(Date.now() - MINUTE_MS)});

  await backend.runDueJobs(NOW + MINUTE_MS);

  expect(await searchIds('proposal')).toEqual(['late']);
});

test('a finished pipeline indexes its transcript before any search', async () => {
  const {backend, account, saveTranscript, listTermCounts} = await setUpSearch();
  await saveTranscript(['Lisbon.']);

  await backend.services.jobQueue.enqueue(pipelineFinishedJob, account.ownerId, {});
  await backend.runJobs();

  expect(await listTermCounts('interactions')).toEqual([7]);
});

test('the deletion handler deletes the entries of an interaction', async () => {
  const {backend, account, saveTranscript, searchIds, listTermCounts} = await setUpSearch();
  await saveTranscript(['Lisbon.']);
  await searchIds('');
  await account.commit([buildDeleteWrite('interactions', 'coffee')]);

  await backend.modules[0].deletionHandlers[0].handle(account.ownerId, 'coffee');

  expect(await listTermCounts('interactions')).toEqual([]);
});

test('a search never returns the text of another owner', async () => {
  const {backend, searchIds} = await setUpSearch({tasks: [buildTask({id: 'own'})]});
  const otherAccount = await backend.createAccount();
  await otherAccount.saveRecords({tasks: [buildTask({id: 'foreign'})]});
  await otherAccount.request('POST', '/search', {query: 'proposal'});

  expect(await searchIds('proposal')).toEqual(['own']);
});

test('a search without an ID token is refused', async () => {
  const {backend} = await setUpSearch();

  expect((await backend.sendRequest(null, 'POST', '/search', {query: 'a'})).status).toBe(401);
});

test.each([
  ['a query above 200 characters', {query: 'a'.repeat(201)}],
  ['an ownerId', {query: 'a', ownerId: 'other'}],
  ['a malformed cursor', {query: 'a', group: 'tasks', cursor: 'a/b'}],
])('a request with %s is refused', async (_title, body) => {
  const {account} = await setUpSearch();

  expect((await account.request('POST', '/search', body)).status).toBe(400);
});

test('text that looks like a field path is searched as text', async () => {
  const title = '__name__ `a.b` ⒈ ℀ valueOf';
  const {searchIds} = await setUpSearch({tasks: [buildTask({id: 'task', title})]});

  expect(await searchIds(title)).toEqual(['task']);
});
