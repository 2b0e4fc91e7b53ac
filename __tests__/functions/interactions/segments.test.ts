import {planAudioSegments} from '../../../functions/src/interactions/audio/audioSegments';
import {buildTranscriptSegments} from '../../../functions/src/interactions/transcription/buildTranscriptSegments';

function buildSegments(utterances, audioSegment = {index: 0, startMs: 0}) {
  const transcription = {
    language: 'en',
    utterances: utterances.map(([startMs, text, speaker = '']) => ({
      startMs,
      endMs: startMs + 1000,
      text,
      speaker,
    })),
  };
  return buildTranscriptSegments(transcription, audioSegment);
}

test('planAudioSegments cuts inside the last pause before five minutes', () => {
  const levels = Array(4000).fill(0.2).fill(0, 2850, 2856);

  expect(planAudioSegments(levels).map(({endMs}) => endMs)).toEqual([285_300, 400_000]);
});

test('unlabelled utterances are joined until a pause and claim no speaker', () => {
  expect(
    buildSegments([
      [0, 'One.'],
      [1100, 'Two.'],
      [3000, 'Three.'],
    ]),
  ).toMatchObject([
    {text: 'One. Two.', speaker: ''},
    {text: 'Three.', speaker: ''},
  ]);
});

test('a change of speaker starts a new segment', () => {
  expect(
    buildSegments([
      [0, 'One.', 'SPEAKER_01'],
      [1000, 'Two.', 'SPEAKER_00'],
    ]),
  ).toMatchObject([{speaker: 'A'}, {speaker: 'B'}]);
});

test('speaker labels of a later audio segment differ from those of the first', () => {
  expect(buildSegments([[0, 'One.', 'SPEAKER_00']], {index: 1, startMs: 300_000})).toMatchObject([
    {speaker: 'A2'},
  ]);
});
