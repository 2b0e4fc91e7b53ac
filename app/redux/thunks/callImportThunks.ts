import intersection from 'lodash/intersection';
import max from 'lodash/max';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import type {User} from '../../../core/account/types';
import {parseCallerLabel} from '../../../core/integrations/callRecordings';
import {isSupportedAudioFile} from '../../../core/interactions/audioLimits';
import {MAX_INTERACTION_TITLE_LENGTH} from '../../../core/interactions/interactionWrites';
import {getDefaultLanguage} from '../../../core/interactions/languages';
import {SECOND_MS} from '../../../core/time/durations';
import type {
  CallRecordingFile,
  CallRecordings,
  ExternalDirectory,
} from '../../device/integrationServices';
import {selectRecord, selectUser} from '../selectors/recordSelectors';
import type {AppThunk, RootState} from '../store';
import {stageAudioFile, uploadStagedAudio} from './audioThunks';
import {savePreference} from './preferenceThunks';

const CALL_IMPORT_KEY = 'callImport';

/** A file that changed more recently can belong to a call in progress. */
export const MIN_RECORDING_AGE_MS = 20 * SECOND_MS;

interface CallImport {
  directory: ExternalDirectory;
  /** The `modifiedAt` of the newest recording that existed when the owner turned the import on. */
  baselineAt: number;
  /** The later recordings that have been imported or refused. */
  handledNames: string[];
  error: 'directory' | 'file' | null;
}

/** Null while the import is off. */
export function selectCallImport(state: RootState): CallImport | null {
  return (state.preferences[CALL_IMPORT_KEY] as CallImport | undefined) ?? null;
}

function updateCallImport(fields: Partial<CallImport>): AppThunk {
  return (dispatch, getState) => {
    const callImport = selectCallImport(getState());
    if (callImport) {
      dispatch(savePreference(CALL_IMPORT_KEY, {...callImport, ...fields}));
    }
  };
}

function isFinished({modifiedAt}: CallRecordingFile): boolean {
  return Date.now() - modifiedAt >= MIN_RECORDING_AGE_MS;
}

/** Lets the owner pick the directory. Resolves to false when they cancel. */
export function enableCallImport(callRecordings: CallRecordings): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const directory = await callRecordings.pickDirectory();
    if (!directory) {
      return false;
    }
    const files = await callRecordings.listFiles(directory.uri);
    // Renewed access keeps the baseline, so the calls in between are still imported.
    if (selectCallImport(getState())?.directory.uri === directory.uri) {
      dispatch(updateCallImport({directory, error: null}));
      return true;
    }
    dispatch(disableCallImport(callRecordings));
    const baselineAt = max(files.filter(isFinished).map(({modifiedAt}) => modifiedAt)) ?? 0;
    const callImport: CallImport = {directory, baselineAt, handledNames: [], error: null};
    dispatch(savePreference(CALL_IMPORT_KEY, callImport));
    return true;
  };
}

export function disableCallImport(callRecordings: CallRecordings): AppThunk {
  return (dispatch, getState) => {
    const callImport = selectCallImport(getState());
    if (callImport) {
      dispatch(savePreference(CALL_IMPORT_KEY, null));
      // This fails when the access is already gone.
      callRecordings.releaseDirectory(callImport.directory.uri).catch(noop);
    }
  };
}

/** Resolves to whether an interaction was created. */
function importRecording(file: CallRecordingFile): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {device, messages: {t, showToast}}) => {
    const audio = await dispatch(stageAudioFile(file));
    if (!audio) {
      showToast({text: t('integrations.calls.skipped', {name: file.name}), tone: 'error'});
      return false;
    }
    if (selectRecord(getState(), 'interactions', audio.interactionId)) {
      await device.files.deletePath(audio.path);
      return false;
    }
    const caller = parseCallerLabel(file.name);
    const title = t('integrations.calls.interactionTitle', {caller});
    await dispatch(
      uploadStagedAudio(audio, {
        kind: 'call',
        channel: 'call',
        title: caller ? title.slice(0, MAX_INTERACTION_TITLE_LENGTH) : null,
        language: getDefaultLanguage((selectUser(getState()) as User).locales),
        occurredAt: file.modifiedAt - audio.durationSec * SECOND_MS,
      }),
    );
    return true;
  };
}

/** Imports each new recording once. Two calls must not overlap. */
export function importCallRecordings(
  callRecordings: CallRecordings,
): AppThunk<Promise<{hasUnfinishedRecording: boolean}>> {
  return async (dispatch, getState, {messages: {t, showToast}}) => {
    const callImport = selectCallImport(getState());
    const files =
      callImport && (await callRecordings.listFiles(callImport.directory.uri).catch(() => null));
    dispatch(updateCallImport({error: files ? null : 'directory'}));
    if (!files) {
      return {hasUnfinishedRecording: false};
    }

    // The size is checked later, so that the owner learns of a recording that is too large.
    const recordings = files.filter(
      file =>
        file.modifiedAt > callImport.baselineAt &&
        isSupportedAudioFile({...file, byteCount: Math.min(file.byteCount, 1)}),
    );
    const handledNames = new Set(
      intersection(
        callImport.handledNames,
        recordings.map(({name}) => name),
      ),
    );
    const [finishedFiles, unfinishedFiles] = partition(
      recordings.filter(({name}) => !handledNames.has(name)),
      isFinished,
    );
    let importedCount = 0;
    for (const file of finishedFiles) {
      try {
        importedCount += Number(await dispatch(importRecording(file)));
        dispatch(updateCallImport({handledNames: [...handledNames.add(file.name)]}));
      } catch {
        dispatch(updateCallImport({error: 'file'}));
      }
    }
    if (importedCount > 0) {
      showToast({text: t('integrations.calls.imported', {count: importedCount})});
    }
    return {hasUnfinishedRecording: unfinishedFiles.length > 0};
  };
}
