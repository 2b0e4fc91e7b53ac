import pMap from 'p-map';
import type {Interaction, TranscriptSegment} from '../../../../core/interactions/types';
import {MINUTE_MS, SECOND_MS} from '../../../../core/time/durations';
import {loadVocabularyPrompt} from '../../analysis/vocabularyPrompt';
import {type AudioSegment, isRangeSilent, planAudioSegments} from '../audio/audioSegments';
import {decodeAudio} from '../audio/ffmpeg';
import {withOriginalAudio} from '../audio/originalAudio';
import {BYTES_PER_MS, encodeWav, rechunkStream} from '../audio/pcm';
import type {PipelineServices} from '../services';
import {buildTranscriptSegments} from '../transcription/buildTranscriptSegments';
import type {Transcriber, TranscriptionRequest} from '../transcription/transcriber';
import {inspectAudio} from './inspectAudio';
import {createRun, enqueueRun, type RunKey, transactRun} from './pipelineRuns';
import {listSegmentResults, publishTranscript, saveSegmentResult} from './segmentResults';

/** After this time a job starts no further request, so that it ends within its timeout. */
const TIME_BUDGET_MS = 20 * MINUTE_MS;
const TIMESTAMP_TOLERANCE_MS = SECOND_MS;

async function transcribeAudioSegment(
  transcriber: Transcriber,
  request: TranscriptionRequest,
  audioSegment: AudioSegment,
  levels: number[],
): Promise<TranscriptSegment[]> {
  if (isRangeSilent(levels, audioSegment.startMs, audioSegment.endMs)) {
    return [];
  }
  const transcription = await transcriber.transcribe(request);
  // Recognizers invent text during silence.
  const utterances = transcription.utterances.filter(
    ({startMs, endMs}) =>
      !isRangeSilent(
        levels,
        audioSegment.startMs + startMs - TIMESTAMP_TOLERANCE_MS,
        audioSegment.startMs + endMs + TIMESTAMP_TOLERANCE_MS,
      ),
  );
  return buildTranscriptSegments({...transcription, utterances}, audioSegment);
}

/** Stores a result for each audio segment that has none, until an error or the time budget. */
async function transcribeMissingSegments(
  services: PipelineServices,
  key: RunKey,
  interaction: Interaction,
  audioPath: string,
  levels: number[],
): Promise<void> {
  const {firestore, transcriber, ffmpegPath, segmentConcurrency, getNow} = services;
  const {language} = interaction;
  const deadline = getNow() + TIME_BUDGET_MS;
  const prompt = await loadVocabularyPrompt(firestore, interaction);
  const storedResults = await listSegmentResults(firestore, key, language);
  const audioSegments = planAudioSegments(levels);
  const byteCounts = audioSegments.map(({startMs, endMs}) => (endMs - startMs) * BYTES_PER_MS);
  const errors: unknown[] = [];

  async function processSegment(pcm: Buffer, index: number): Promise<void> {
    if (
      errors.length > 0 ||
      getNow() > deadline ||
      storedResults.some(result => result.index === index)
    ) {
      return;
    }
    try {
      const request = {wavBytes: encodeWav(pcm), language, prompt};
      const segments = await transcribeAudioSegment(
        transcriber,
        request,
        audioSegments[index],
        levels,
      );
      await saveSegmentResult(services, key, {index, segments, requestedLanguage: language});
    } catch (error) {
      // Thrown later, so that the requests in flight still store their results.
      errors.push(error);
    }
  }

  const pcmSegments = rechunkStream(
    decodeAudio(ffmpegPath, audioPath),
    index => byteCounts[index] ?? Infinity,
  );
  await pMap(pcmSegments, processSegment, {concurrency: segmentConcurrency});
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function continueInNewJob(
  {firestore, jobQueue, getNow}: PipelineServices,
  key: RunKey,
): Promise<void> {
  const nextRun = createRun(key, 'transcribing', getNow());
  await transactRun(firestore, key, async ({transaction, runRef}) => {
    transaction.set(runRef, nextRun);
  });
  await enqueueRun(jobQueue, nextRun);
}

export function transcribeInteraction(
  services: PipelineServices,
  key: RunKey,
  interaction: Interaction,
): Promise<void> {
  return withOriginalAudio(services.fileStore, key, async audioPath => {
    const levels = await inspectAudio(services, key, audioPath);
    await transcribeMissingSegments(services, key, interaction, audioPath, levels);
    const results = await listSegmentResults(services.firestore, key, interaction.language);
    if (results.length < planAudioSegments(levels).length) {
      await continueInNewJob(services, key);
    } else {
      await publishTranscript(services, key, results);
    }
  });
}
