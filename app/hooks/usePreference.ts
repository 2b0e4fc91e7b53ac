import {useCallback} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {savePreference} from '../redux/thunks/preferenceThunks';

/** Like `useState`, but the value is stored on this phone for the signed-in account. */
export function usePreference<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.preferences[key]) as Value | undefined;
  const setValue = useCallback(
    (nextValue: Value) => dispatch(savePreference(key, nextValue)),
    [dispatch, key],
  );
  return [value ?? defaultValue, setValue];
}
