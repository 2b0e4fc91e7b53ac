import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Small values of one account that stay on this phone. Screens use `usePreference`. */
export type Preferences = Record<string, unknown>;

export const PREFERENCES_TABLE = 'preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {} as Preferences,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Preferences>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
