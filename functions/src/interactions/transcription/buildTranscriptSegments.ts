import uniq from 'lodash/uniq';
import type {TranscriptSegment} from '../../../../core/interactions/types';
import type {AudioSegment} from '../audio/audioSegments';
import type {Transcription} from './transcriber';

const MIN_PAUSE_MS = 600;
const MAX_TEXT_LENGTH = 240;
const LANGUAGES_WITHOUT_SPACES = ['ja', 'th', 'zh'];

/**
 * Returns `A`, `B`, … in the first audio segment and `A2`, `B2`, … in the second, because the
 * recognizer's labels do not identify a speaker across requests.
 */
function formatSpeakerLabel(speakerIndex: number, audioSegmentIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + speakerIndex);
  return audioSegmentIndex === 0 ? letter : `${letter}${audioSegmentIndex + 1}`;
}

/** Joins utterances into transcript segments, which end at a pause or a change of speaker. */
export function buildTranscriptSegments(
  {language, utterances}: Transcription,
  audioSegment: AudioSegment,
): TranscriptSegment[] {
  const speakers = uniq(utterances.map(({speaker}) => speaker).filter(Boolean));
  const separator = LANGUAGES_WITHOUT_SPACES.includes(language) ? '' : ' ';
  const segments: TranscriptSegment[] = [];

  utterances.forEach((utterance, index) => {
    const speaker =
      utterance.speaker &&
      formatSpeakerLabel(speakers.indexOf(utterance.speaker), audioSegment.index);
    const lastSegment = segments.at(-1);
    const isContinuation =
      lastSegment?.speaker === speaker &&
      utterance.startMs - utterances[index - 1].endMs < MIN_PAUSE_MS &&
      lastSegment.text.length < MAX_TEXT_LENGTH;
    if (isContinuation) {
      lastSegment.text += separator + utterance.text;
    } else {
      const startMs = Math.max(
        audioSegment.startMs + utterance.startMs,
        (lastSegment?.startMs ?? -1) + 1,
      );
      segments.push({speaker, startMs, text: utterance.text, language});
    }
  });
  return segments;
}
