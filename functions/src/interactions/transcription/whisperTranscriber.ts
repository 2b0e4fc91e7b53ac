import Joi from 'joi';
import {findSpokenLanguage} from '../../../../core/interactions/languages';
import {MINUTE_MS, SECOND_MS} from '../../../../core/time/durations';
import {PipelineError} from '../pipeline/pipelineError';
import type {Transcriber, Transcription, TranscriptionRequest} from './transcriber';

// Whisper's own thresholds for text that it invented during silence.
const NO_SPEECH_THRESHOLD = 0.6;
const LOG_PROBABILITY_THRESHOLD = -1;
/** Annotations such as `[BLANK_AUDIO]` or `(music)`. */
const NON_SPEECH_TEXT = /^(\[[^\]]*\]|\([^)]*\))?$/;

export interface WhisperOptions {
  baseUrl: string | undefined;
  apiKey?: string;
  model: string;
  timeoutMs?: number;
}

interface WhisperSegment {
  start: number;
  end: number;
  text: string;
  speaker?: string | number | null;
  no_speech_prob?: number | null;
  avg_logprob?: number | null;
}

const responseSchema = Joi.object<{language?: string; segments: WhisperSegment[]}>({
  language: Joi.string().empty(['', null]),
  segments: Joi.array()
    .items(
      Joi.object({
        start: Joi.number().required(),
        end: Joi.number().required(),
        text: Joi.string().trim().allow('').required(),
      }),
    )
    .required(),
}).required();

function isSpeech(segment: WhisperSegment): boolean {
  const isInvented =
    (segment.no_speech_prob ?? 0) > NO_SPEECH_THRESHOLD &&
    (segment.avg_logprob ?? 0) < LOG_PROBABILITY_THRESHOLD;
  return !isInvented && !NON_SPEECH_TEXT.test(segment.text);
}

function parseTranscription(body: unknown, requestedLanguage: string): Transcription {
  // This also rejects `{"error": …}`, which whisper.cpp sends with status 200.
  const {value, error} = responseSchema.validate(body, {allowUnknown: true});
  if (error) {
    throw new PipelineError(
      'transcriber_rejected',
      `Invalid transcription response: ${error.message}`,
    );
  }
  return {
    language: findSpokenLanguage(value.language ?? '')?.code ?? requestedLanguage,
    utterances: value.segments.filter(isSpeech).map(segment => ({
      startMs: Math.round(segment.start * SECOND_MS),
      endMs: Math.round(segment.end * SECOND_MS),
      text: segment.text,
      speaker: String(segment.speaker ?? ''),
    })),
  };
}

function buildForm({wavBytes, language, prompt}: TranscriptionRequest, model: string): FormData {
  // Every field is sent, because whisper.cpp reuses omitted fields from an earlier failed request.
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(wavBytes)], {type: 'audio/wav'}), 'audio.wav');
  form.set('model', model);
  form.set('language', language);
  form.set('prompt', prompt);
  form.set('carry_initial_prompt', 'true');
  form.set('response_format', 'verbose_json');
  return form;
}

function throwUnavailable(error: Error): never {
  throw new PipelineError(
    'transcriber_unavailable',
    `The transcription request failed with ${error.name}.`,
  );
}

/** Creates a client for `POST /v1/audio/transcriptions`. */
export function createWhisperTranscriber({
  baseUrl,
  apiKey,
  model,
  timeoutMs = 5 * MINUTE_MS,
}: WhisperOptions): Transcriber {
  return {
    async transcribe(request) {
      if (!baseUrl) {
        throw new PipelineError('transcriber_missing', 'TRANSCRIPTION_URL is not set.');
      }
      const response = await fetch(`${baseUrl.replace(/\/$/, '')}/v1/audio/transcriptions`, {
        method: 'POST',
        headers: apiKey ? {Authorization: `Bearer ${apiKey}`} : {},
        body: buildForm(request, model),
        signal: AbortSignal.timeout(timeoutMs),
      }).catch(throwUnavailable);
      if (!response.ok) {
        const isTransient = response.status >= 500 || [408, 429].includes(response.status);
        throw new PipelineError(
          isTransient ? 'transcriber_unavailable' : 'transcriber_rejected',
          `The transcription server returned status ${response.status}.`,
        );
      }
      return parseTranscription(await response.json().catch(throwUnavailable), request.language);
    },
  };
}
