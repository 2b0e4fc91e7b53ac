import uniq from 'lodash/uniq';
import type {User} from '../../../core/account/types';
import {buildTimezoneWrites, createUser, MAX_NAME_LENGTH} from '../../../core/account/userWrites';
import {findSpokenLanguage} from '../../../core/interactions/languages';
import {buildCreateWrite, buildUpdateWrite} from '../../../core/records/writes';
import {selectIsLoaded, selectUser} from '../selectors/recordSelectors';
import {selectUploadCount} from '../slices/uploadsSlice';
import type {AppThunk} from '../store';
import {getImportJobTable} from './importThunks';
import {stopNotifications} from './notificationThunks';
import {moveDeadlinesToTimezone} from './taskThunks';
import {saveWrites} from './writeThunks';

function listSpokenLanguageCodes(languageTags: string[]): string[] {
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

function changeTimezone(timezone: string): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (user && user.timezone !== timezone) {
      dispatch(saveWrites(buildTimezoneWrites(user, timezone, Date.now())));
      dispatch(moveDeadlinesToTimezone(user.timezone, timezone));
    }
  };
}

/** Fixes the account's time zone. With null, it follows the phone's again. */
export function chooseTimezone(timezone: string | null): AppThunk {
  return (dispatch, _getState, {device}) => {
    dispatch(updateUser({isTimezoneAutomatic: timezone === null}));
    dispatch(changeTimezone(timezone ?? device.getRegionalSettings().timeZone));
  };
}

export function followDeviceTimezone(): AppThunk {
  return (dispatch, getState, {device}) => {
    if (selectUser(getState())?.isTimezoneAutomatic) {
      dispatch(changeTimezone(device.getRegionalSettings().timeZone));
    }
  };
}

/** Counts what exists only on this phone, and would be lost at sign-out. */
export function countUnsentWork(): AppThunk<
  Promise<{recordingCount: number; changeCount: number}>
> {
  return async (_dispatch, getState, {cache, recordingDrafts, writeQueue}) => {
    const drafts = await recordingDrafts.list();
    const importJobs = await getImportJobTable(cache).readAll();
    const operations = writeQueue.getOperations().filter(({status}) => status !== 'committed');
    return {
      recordingCount: selectUploadCount(getState()) + drafts.length,
      changeCount: operations.length + Object.keys(importJobs.rows).length,
    };
  };
}

/** Erases the account's records, recordings and reminders from this phone, unsent work included. */
export function eraseAccountFromPhone(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {eraseLocalData}) => {
    await dispatch(stopNotifications());
    await eraseLocalData();
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {auth}) => {
    await dispatch(eraseAccountFromPhone());
    await auth.signOut();
  };
}
