import {ACCOUNT_DELETED_CODE} from '../../../core/account/deletion';
import type {ApiError} from '../../services/apiClient';
import {preferencesChanged} from '../slices/preferencesSlice';
import type {AppThunk, RootState} from '../store';
import {signOut} from './accountThunks';
import {savePreference} from './preferenceThunks';

const DELETION_STATUS_KEY = 'accountDeletionStatus';

/** Whether this phone has asked for the deletion and not yet seen the outcome. */
export function selectIsDeletionRequested(state: RootState): boolean {
  return state.preferences[DELETION_STATUS_KEY] === 'requested';
}

/** Both the server's response and the marker's listener dispatch this; only the first has an effect. */
export function finishAccountDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {messages}) => {
    if (getState().preferences[DELETION_STATUS_KEY] !== 'confirmed') {
      dispatch(preferencesChanged({[DELETION_STATUS_KEY]: 'confirmed'}));
      await dispatch(signOut());
      messages.showToast({text: messages.t('settings.deletion.done')});
    }
  };
}

/** Requires a reauthentication within the last five minutes. */
export function deleteAccount(appleAuthorizationCode?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {api}) => {
    dispatch(savePreference(DELETION_STATUS_KEY, 'requested'));
    try {
      await api.request('POST', '/account/deletion', {appleAuthorizationCode});
    } catch (error) {
      if ((error as ApiError).code !== ACCOUNT_DELETED_CODE) {
        dispatch(savePreference(DELETION_STATUS_KEY, 'failed'));
        throw error;
      }
    }
    await dispatch(finishAccountDeletion());
  };
}
