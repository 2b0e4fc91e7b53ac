import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface EnvironmentState {
  isOnline: boolean;
  /** The current time, updated each minute, for selectors and relative dates. */
  now: number;
}

export const environmentSlice = createSlice({
  name: 'environment',
  initialState: (): EnvironmentState => ({isOnline: true, now: Date.now()}),
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    clockTicked(state, action: PayloadAction<number>) {
      state.now = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectNow: state => state.now,
  },
});

export const {connectivityChanged, clockTicked} = environmentSlice.actions;
export const {selectIsOnline, selectNow} = environmentSlice.selectors;
