import uniq from 'lodash/uniq';
import type {User} from '../../../core/account/types';
import {buildTimezoneWrites, createUser, MAX_NAME_LENGTH} from '../../../core/account/userWrites';
import {findSpokenLanguage} from '../../../core/interactions/languages';
import {buildCreateWrite, buildUpdateWrite} from '../../../core/records/writes';
import {selectIsLoaded, selectUser} from '../selectors/recordSelectors';
import {selectUploadCount} from '../slices/uploadsSlice';
import type {AppThunk} from '../store';
import {saveWrites} from './writeThunks';

export function listSpokenLanguageCodes(languageTags: string[]): string[] {
  return uniq(languageTags.flatMap(tag => findSpokenLanguage(tag.split('-')[0])?.code ?? []));
}

export function createUserIfMissing(): AppThunk {
  return (dispatch, getState, {account, device}) => {
    if (!selectIsLoaded(getState(), 'users') || selectUser(getState())) {
      return;
    }
    const {languageTags, region, timeZone} = device.getRegionalSettings();
    const fields = {
      id: account.id,
      email: account.email,
      name: (account.name || account.email.split('@')[0]).slice(0, MAX_NAME_LENGTH),
      locales: listSpokenLanguageCodes(languageTags),
      timezone: timeZone,
      phoneRegion: region,
    };
    dispatch(saveWrites([buildCreateWrite('users', createUser(fields, Date.now()))]));
  };
}

export function updateUser(fields: Partial<User>): AppThunk {
  return (dispatch, _getState, {account}) => {
    dispatch(saveWrites([buildUpdateWrite('users', account.id, fields)]));
  };
}

export function followDeviceTimezone(): AppThunk {
  return (dispatch, getState, {device}) => {
    const user = selectUser(getState());
    const {timeZone} = device.getRegionalSettings();
    if (user?.isTimezoneAutomatic && user.timezone !== timeZone) {
      dispatch(saveWrites(buildTimezoneWrites(user, timeZone, Date.now())));
    }
  };
}

/** Counts what exists only on this phone, and would be lost at sign-out. */
export function countUnsentWork(): AppThunk<
  Promise<{recordingCount: number; changeCount: number}>
> {
  return async (_dispatch, getState, {recordingDrafts, writeQueue}) => {
    const drafts = await recordingDrafts.list();
    return {
      recordingCount: selectUploadCount(getState()) + drafts.length,
      changeCount: writeQueue.getOperations().filter(({status}) => status !== 'committed').length,
    };
  };
}

/** Erases the account's data from this phone, unsent work included, and signs out. */
export function signOut(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {auth, eraseLocalData}) => {
    await eraseLocalData();
    await auth.signOut();
  };
}
