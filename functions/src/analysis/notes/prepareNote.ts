import {buffer} from 'node:stream/consumers';
import uniq from 'lodash/uniq';
import {MAX_NOTE_BYTE_COUNT} from '../../../../core/analysis/noteLimits';
import {AUTO_LANGUAGE} from '../../../../core/interactions/languages';
import type {Interaction, TranscriptSegment} from '../../../../core/interactions/types';
import {decodeText} from '../../files/decodeText';
import {streamFile} from '../../files/fileContent';
import type {FileStore} from '../../files/fileStore';
import {stageTranscript} from '../../interactions/createTextInteraction';
import {getOriginalFileKey, readTranscript} from '../../interactions/interactionRefs';
import {PipelineError} from '../../interactions/pipeline/pipelineError';
import {type RunKey, transactRun} from '../../interactions/pipeline/pipelineRuns';
import type {PlatformServices} from '../../platform/featureModule';
import {chooseLanguage, detectLanguage} from '../detectLanguage';
import {parseNoteText} from './parseNoteText';

/** A shorter segment is taken to be in the language of the whole note. */
const MIN_DETECTION_LENGTH = 25;
const MAX_SEGMENT_COUNT = 30_000;

async function readNoteFile(fileStore: FileStore, key: RunKey): Promise<TranscriptSegment[]> {
  const fileKey = getOriginalFileKey(key);
  const file = await fileStore.getFile(fileKey);
  if (!file || file.byteCount > MAX_NOTE_BYTE_COUNT) {
    throw new PipelineError(
      'no_speech',
      `The note's file is missing or exceeds ${MAX_NOTE_BYTE_COUNT} bytes.`,
    );
  }
  const segments = parseNoteText(decodeText(await buffer(streamFile(fileStore, fileKey))) ?? '');
  if (segments.length === 0 || segments.length > MAX_SEGMENT_COUNT) {
    throw new PipelineError('no_speech', `The note's file has ${segments.length} segments.`);
  }
  return segments;
}

function detectSegmentLanguages(
  segments: TranscriptSegment[],
  candidateCodes: string[],
): TranscriptSegment[] {
  return segments.map(segment =>
    candidateCodes.length > 1 && segment.text.length >= MIN_DETECTION_LENGTH
      ? {...segment, language: chooseLanguage(segment.text, candidateCodes)}
      : segment,
  );
}

/**
 * Does for a note what transcription does for audio: stores its transcript and its language.
 * Returns that language.
 */
export async function prepareNote(
  {firestore, fileStore}: Pick<PlatformServices, 'firestore' | 'fileStore'>,
  key: RunKey,
  note: Interaction,
  locales: string[],
): Promise<string> {
  const storedSegments =
    note.transcriptVersion === 0
      ? await readNoteFile(fileStore, key)
      : await readTranscript(firestore, key);
  const segments = storedSegments.map(({speaker, startMs, text}) => ({speaker, startMs, text}));
  const isAutomatic = note.language === AUTO_LANGUAGE;
  const language = isAutomatic
    ? detectLanguage(segments.map(({text}) => text).join(' '), locales)
    : note.language;
  await transactRun(firestore, key, async ({transaction, interaction, updateInteraction}) => {
    await updateInteraction({language, transcriptVersion: interaction.transcriptVersion + 1});
    stageTranscript(
      firestore,
      transaction,
      key,
      isAutomatic ? detectSegmentLanguages(segments, uniq([language, ...locales])) : segments,
    );
  });
  return language;
}
