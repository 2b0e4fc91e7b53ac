import noop from 'lodash/noop';
import {PREFERENCES_TABLE, preferencesChanged} from '../slices/preferencesSlice';
import type {AppThunk} from '../store';

export function savePreference(key: string, value: unknown): AppThunk {
  return (dispatch, _getState, {cache}) => {
    dispatch(preferencesChanged({[key]: value}));
    // A preference that cannot be stored still holds until the app closes.
    cache
      .getTable(PREFERENCES_TABLE)
      .write({[key]: value})
      .catch(noop);
  };
}
