import {screen} from '@testing-library/react-native';
import {buildInteraction} from '../../support/factories';
import {createFakeDevice} from '../../support/fakeDevice';
import {
  createFakeBackend,
  enterText,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';
import {buildTerm} from '../../support/vocabulary';

describe('Vocabulary', () => {
  async function openVocabulary(terms: string[] = []) {
    const records = {vocabularyTerms: terms.map(term => buildTerm(term))};
    const {getRecords} = await renderApp({path: 'vocabulary', records});
    return {listTerms: () => Object.values(getRecords().vocabularyTerms).map(({term}) => term)};
  }

  async function addTerms(text: string) {
    await enterText('New terms', text);
    await pressButton('Add terms');
  }

  test('a pasted list adds each term', async () => {
    const {listTerms} = await openVocabulary();

    await addTerms('ARR, churn\nNPS');

    expect(listTerms()).toEqual(['ARR', 'churn', 'NPS']);
  });

  test('an oversized term stays in the field with an error', async () => {
    await openVocabulary();

    await addTerms(`ARR, ${'x'.repeat(61)}`);

    expect(screen.getByLabelText('New terms')).toHaveDisplayValue('x'.repeat(61));
    expect(screen.getByText(/up to 60 characters/)).toBeOnTheScreen();
  });

  test('Remove deletes a term', async () => {
    const {listTerms} = await openVocabulary(['ARR', 'NPS']);

    await pressButton('Remove ARR');

    expect(listTerms()).toEqual(['NPS']);
  });
});

describe('Add notes', () => {
  async function openAddNotes({name = 'call.vtt', content = 'Call Tom.', byteCount = null} = {}) {
    const device = createFakeDevice();
    const file = {name, byteCount, copyTo: path => device.files.appendText(path, content)};
    const {getRecords} = await renderApp({device: {...device, pickFile: async () => file}});
    await pressButton('Create');
    await pressButton(/^Add notes/);
    return {device, listInteractions: () => Object.values(getRecords().interactions)};
  }

  test('typed notes are queued as a note while the server is unreachable', async () => {
    const {listInteractions} = await openAddNotes();
    await enterText('What did you talk about?', 'Call Tom.');

    await pressButton('Save and summarize');

    expect(listInteractions()).toMatchObject([{kind: 'note', status: 'uploading'}]);
  });

  test('saving without text shows an error', async () => {
    await openAddNotes();

    await pressButton('Save and summarize');

    expect(screen.getByText('Write a few words, or choose a transcript.')).toBeOnTheScreen();
  });

  test('a failed save keeps the text', async () => {
    const {device} = await openAddNotes();
    jest.spyOn(device.files, 'appendText').mockRejectedValue(new Error('ENOSPC'));
    await enterText('What did you talk about?', 'Call Tom.');

    await pressButton('Save and summarize');

    expect(screen.getByText(/We couldn’t save your notes/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Call Tom.')).toBeOnTheScreen();
  });

  test.each([
    [{name: 'call.pdf'}, /We can read .vtt, .srt and .txt files/],
    [{byteCount: 3_000_000}, /larger than 2 MB/],
    [{content: ''}, /This file is empty/],
  ])('the file %j is refused with %s', async (file, message) => {
    await openAddNotes(file);

    await pressButton(/Or choose a transcript/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a transcript that is chosen a second time is recognized', async () => {
    await openAddNotes();
    await pressButton(/Or choose a transcript/);
    await pressButton('Save and summarize');
    await pressButton('Back');
    await pressButton('Create');
    await pressButton(/^Add notes/);

    await pressButton(/Or choose a transcript/);

    expect(screen.getByText('You’ve already added this transcript.')).toBeOnTheScreen();
  });
});

describe('an analyzed interaction', () => {
  const POINTS = [
    {text: 'Moving to Lisbon.', startMs: 0},
    {text: 'The studio opens in March.', startMs: 9000},
  ];

  async function openInteraction(fields = {}) {
    const interaction = buildInteraction({
      id: 'coffee',
      status: 'ready',
      transcriptVersion: 1,
      summary: 'Moving to Lisbon.',
      summaryPoints: POINTS,
      keyPhrases: ['new studio'],
      ...fields,
    });
    const backend = createFakeBackend({interactions: [interaction]});
    const segments = [{speaker: 'A', startMs: 4000, text: 'The lease needs a signature.'}];
    backend.database.readCollection.mockResolvedValue([{index: 0, segments}]);
    return renderApp({path: 'interactions/coffee', backend});
  }

  async function openSegmentMenu() {
    await pressElement(screen.getByRole('tab', {name: 'Transcript'}));
    await pressButton('Options for this turn');
  }

  test('a key phrase opens its search', async () => {
    await openInteraction();

    await pressButton('Search for “new studio”');

    expect(screen.getByDisplayValue('new studio')).toBeOnTheScreen();
  });

  test('a language without task rules is named in a notice', async () => {
    await openInteraction({language: 'pl'});

    expect(screen.getByText(/Tasks aren’t suggested in Polish/)).toBeOnTheScreen();
  });

  test.each([
    ['Moving to Porto.', [{text: 'Moving to Porto.', startMs: 0}, POINTS[1]]],
    ['', [POINTS[1]]],
  ])('changing a summary point to %j stores the corrected points', async (text, expectedPoints) => {
    const {getRecords} = await openInteraction();
    await pressButton('Edit summary');

    await enterText('Point 1', text);
    await pressButton('Save');

    expect(getRecords().interactions.coffee.correctedSummaryPoints).toEqual(expectedPoints);
  });

  test('restoring the summary clears its correction', async () => {
    const {getRecords} = await openInteraction({correctedSummaryPoints: []});
    await pressButton('Edit summary');

    await pressButton(/^Restore/);
    await pressButton('Save');

    expect(getRecords().interactions.coffee.correctedSummaryPoints).toBeNull();
  });

  test('an emptied segment correction restores the recognized text', async () => {
    await openInteraction({segmentCorrections: {4000: 'The lease is signed.'}});
    await openSegmentMenu();
    await pressButton('Correct the text');

    await enterText('What was said', '');
    await pressButton('Save');

    expect(screen.getByText('The lease needs a signature.')).toBeOnTheScreen();
  });

  test('a task made from a segment keeps its source', async () => {
    const {getRecords} = await openInteraction();
    await openSegmentMenu();

    await pressButton(/^Make a task/);
    await pressButton(/^(Save|Add task)$/);

    expect(Object.values(getRecords().tasks)).toMatchObject([
      {
        sourceInteractionId: 'coffee',
        sourceStartMs: 4000,
        sourceQuote: 'The lease needs a signature.',
      },
    ]);
  });
});
