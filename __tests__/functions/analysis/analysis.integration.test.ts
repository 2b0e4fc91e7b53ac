import {HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {buildWav} from '../../support/audio';
import {buildEvent} from '../../support/calendar';
import {buildContact, buildUser, NOW} from '../../support/factories';
import {buildTerm} from '../../support/vocabulary';
import {buildTranscription, submitInteraction} from '../interactions/pipelineFixture';

const GERMAN_PROMISE = 'Ich schicke dir morgen die Rechnung.';

function submitNote(content: string | Buffer, fields = {}) {
  return submitInteraction({audio: Buffer.from(content), fields: {kind: 'note', ...fields}});
}

async function listTaskTitles(account) {
  return (await account.listRecords('tasks')).map(({title}) => title).sort();
}

test('a recording that switches language between audio segments gives tasks from both', async () => {
  const {backend, account, transcribe} = await submitInteraction({
    audio: buildWav({toneMs: 6 * MINUTE_MS}),
    fields: {language: 'auto'},
  });
  transcribe.mockResolvedValueOnce({...buildTranscription(GERMAN_PROMISE), language: 'de'});

  await backend.runJobs();

  expect(await listTaskTitles(account)).toEqual(['Die Rechnung schicken', 'Send the proposal']);
});

test("a note in two of the owner's languages gives tasks from both", async () => {
  const {backend, account} = await submitNote(
    `I will send the proposal by Friday.\n${GERMAN_PROMISE}`,
    {language: 'auto'},
  );
  await account.saveRecords({users: [buildUser({id: account.ownerId, locales: ['en', 'de']})]});

  await backend.runJobs();

  expect(await listTaskTitles(account)).toEqual(['Die Rechnung schicken', 'Send the proposal']);
});

test('reprocessing a note in a corrected language finds its task', async () => {
  const {backend, account} = await submitNote(GERMAN_PROMISE, {language: 'en'});
  await backend.runJobs();

  await account.request('POST', '/interactions/coffee/reprocess', {language: 'de'});
  await backend.runJobs();

  expect(await listTaskTitles(account)).toEqual(['Die Rechnung schicken']);
});

test.each([
  ['pasted notes', '- Good chat\n- Book the café by Friday', 1],
  ['a .vtt file', 'WEBVTT\n\n00:05.000 --> 00:08.000\n<v Zoë>I will book the café.', 5000],
  ['an .srt file', '1\r\n00:00:05,000 --> 00:00:08,000\r\nI will book\r\nthe café.\r\n', 5000],
  ['a UTF-16 .txt file', Buffer.from('\ufeff[0:05] I will book the café.', 'utf16le'), 5000],
])('the task in %s is proposed at its startMs', async (_source, content, sourceStartMs) => {
  const {backend, account} = await submitNote(content);

  await backend.runJobs();

  expect(await account.listRecords('tasks')).toMatchObject([
    {title: 'Book the café', proposed: true, sourceStartMs},
  ]);
});

test("a transcript's speaker with the owner's name is the owner", async () => {
  const {backend, account} = await submitNote(
    'Maya Chen: Hello.\nAlex Rossi: I will send the deck.\nMaya Chen: Thanks.',
  );
  await account.saveRecords({users: [buildUser({id: account.ownerId, name: 'Alex Rossi'})]});

  await backend.runJobs();

  expect(await account.listRecords('tasks')).toMatchObject([{assignee: 'owner'}]);
});

test('a transcript file without words fails with no_speech', async () => {
  const {backend, readInteraction} = await submitNote('WEBVTT\n\n');

  await backend.runJobs();

  expect(await readInteraction()).toMatchObject({status: 'failed', error: 'no_speech'});
});

test('attendees of a concurrent event and mentioned contacts are suggested with their reason', async () => {
  const {backend, account, readInteraction} = await submitNote('I will ask Hiro about it.');
  await account.saveRecords({
    contacts: [
      buildContact({id: 'maya', emails: ['maya@example.com']}),
      buildContact({id: 'hiro', name: 'Hiro Tanaka'}),
    ],
    events: [
      buildEvent({
        startAt: NOW - HOUR_MS / 2,
        attendees: [{name: 'Maya', email: 'maya@example.com', contactId: null}],
      }),
    ],
  });

  await backend.runJobs();

  expect((await readInteraction()).suggestionReasons).toEqual({
    maya: 'attendee',
    hiro: 'mentioned',
  });
});

test("the recognizer's prompt has the vocabulary and the linked contact's name", async () => {
  const {backend, account, transcribe} = await submitInteraction({fields: {contactIds: ['maya']}});
  await account.saveRecords({
    contacts: [buildContact({id: 'maya'})],
    vocabularyTerms: [buildTerm('Kubernetes')],
  });

  await backend.runJobs();

  expect(transcribe).toHaveBeenCalledWith(
    expect.objectContaining({prompt: 'Kubernetes, Maya Chen'}),
  );
});
