import {buildInteractionDeletionWrites} from '../../../core/interactions/interactionWrites';
import {getTranscriptPath, joinTranscriptParts} from '../../../core/interactions/transcript';
import type {
  Interaction,
  TranscriptPart,
  TranscriptSegment,
} from '../../../core/interactions/types';
import {buildUpdateWrite} from '../../../core/records/writes';
import {deleteCachedAudio} from '../../recording/audioCache';
import {getApiErrorText} from '../../utils/apiErrorText';
import type {AppThunk} from '../store';
import {saveWrites} from './writeThunks';

export const TRANSCRIPTS_TABLE = 'transcripts';
const WRITE_TIMEOUT_MS = 5000;

export interface CachedTranscript {
  transcriptVersion: number;
  segments: TranscriptSegment[];
}

export function updateInteraction(interactionId: string, fields: Partial<Interaction>): AppThunk {
  return saveWrites([buildUpdateWrite('interactions', interactionId, fields)]);
}

/** Returns the transcript from the persisted cache, or downloads and caches it. */
export function loadTranscript(
  interactionId: string,
  transcriptVersion: number,
): AppThunk<Promise<TranscriptSegment[]>> {
  return async (_dispatch, _getState, {account, cache, database}) => {
    const table = cache.getTable<CachedTranscript>(TRANSCRIPTS_TABLE);
    const cachedTranscript = await table.read(interactionId);
    if (cachedTranscript?.transcriptVersion === transcriptVersion) {
      return cachedTranscript.segments;
    }
    const segments = joinTranscriptParts(
      await database.readCollection<TranscriptPart>(getTranscriptPath(account.id, interactionId)),
    );
    // A full disk must not hide a transcript that has already been downloaded.
    await table.write({[interactionId]: {transcriptVersion, segments}}).catch(() => undefined);
    return segments;
  };
}

/** Deletes the audio and the transcript of a deleted interaction from this phone. */
export function deleteLocalContent(interactionId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {account, cache, device, uploadQueue}) => {
    await uploadQueue.cancel(interactionId);
    await deleteCachedAudio(device.files, account.id, interactionId);
    await cache.getTable(TRANSCRIPTS_TABLE).remove(interactionId);
  };
}

export function deleteInteraction(interaction: Interaction): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(saveWrites(records => buildInteractionDeletionWrites(records, interaction)));
    return dispatch(deleteLocalContent(interaction.id));
  };
}

function requestProcessing(path: string, body?: object): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {api, messages, writeQueue}) => {
    try {
      // The analysis has to see the owner's latest corrections.
      await Promise.race([
        writeQueue.waitUntilSent(),
        new Promise<void>(resolve => setTimeout(resolve, WRITE_TIMEOUT_MS)),
      ]);
      await api.request('POST', path, body);
    } catch (error) {
      messages.showToast({text: getApiErrorText(error, messages.t), tone: 'error'});
    }
  };
}

export function retryInteraction(interactionId: string): AppThunk<Promise<void>> {
  return requestProcessing(`/interactions/${interactionId}/retry`);
}

/** Analyzes the interaction again. With `language`, its audio is first transcribed again. */
export function reprocessInteraction(
  interactionId: string,
  language?: string,
): AppThunk<Promise<void>> {
  return requestProcessing(`/interactions/${interactionId}/reprocess`, {language});
}
