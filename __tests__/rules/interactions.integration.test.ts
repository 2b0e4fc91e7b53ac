import {buildInteraction, OWNER_ID} from '../support/factories';
import {connectAs, describeCollectionRules, describeServerOnlyPath} from '../support/rules';

describeCollectionRules('interactions', {
  record: buildInteraction(),
  validUpdate: {title: 'Coffee', contactIds: ['maya'], segmentCorrections: {0: 'Hello'}},
  refusedFields: {
    ownerId: 'other',
    channel: 'telegram_bot',
    title: 'x'.repeat(201),
    status: 'ready',
    failedStep: 'summarizing',
    error: 'stalled',
    audioKey: 'other.aac',
    waveformPeaks: [1],
    transcriptVersion: 1,
    generatedTitle: 'Title',
    summary: 'Summary',
    summaryPoints: [{text: 'Point', startMs: 0}],
    keyPhrases: ['phrase'],
    suggestedContactIds: ['maya'],
    suggestionReasons: {maya: 'mentioned'},
  },
});

const TRANSCRIPT_PATH = 'users/owner/interactions/coffee/transcriptParts';

test.each([
  ['allowed', OWNER_ID],
  ['denied', 'other'],
  ['denied', null],
])('reading a transcript is %s for uid %s', async (expectedOutcome, uid) => {
  expect(await connectAs(uid).list(TRANSCRIPT_PATH)).toBe(expectedOutcome);
});

test('writing a transcript is denied for the owner', async () => {
  expect(await connectAs(OWNER_ID).set(`${TRANSCRIPT_PATH}/0`, {segments: []})).toBe('denied');
});

describeServerOnlyPath('users/owner/files/coffee');
describeServerOnlyPath('users/owner/files/coffee/chunks/0');
describeServerOnlyPath('users/owner/pipelineRuns/coffee');
describeServerOnlyPath('users/owner/interactions/coffee/segmentResults/0');
describeServerOnlyPath('users/owner/interactions/coffee/analysis/proposals');
