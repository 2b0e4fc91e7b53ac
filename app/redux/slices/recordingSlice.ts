import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import clamp from 'lodash/clamp';
import type {RecordingDraft} from '../../recording/recordingDrafts';

const METER_BAR_COUNT = 44;
const METER_FLOOR_DB = -55;

export type RecordingStatus =
  'idle' | 'starting' | 'recording' | 'paused' | 'interrupted' | 'saving';

interface RecordingState {
  status: RecordingStatus;
  draft: RecordingDraft | null;
  elapsedMs: number;
  /** The most recent levels, from 0 to 1, oldest first. */
  levels: number[];
}

const initialState: RecordingState = {
  status: 'idle',
  draft: null,
  elapsedMs: 0,
  levels: Array(METER_BAR_COUNT).fill(0),
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingChanged: (
      state,
      {payload}: PayloadAction<Pick<RecordingState, 'status' | 'draft'>>,
    ) => (payload.status === 'idle' ? initialState : {...state, ...payload}),
    recordingProgressed(state, {payload}: PayloadAction<{elapsedMs: number; levelDb: number}>) {
      state.elapsedMs = payload.elapsedMs;
      state.levels = [...state.levels.slice(1), clamp(1 - payload.levelDb / METER_FLOOR_DB, 0, 1)];
    },
  },
  selectors: {
    selectRecordingStatus: state => state.status,
    selectRecordingDraft: state => state.draft,
    selectRecordingLevels: state => state.levels,
    selectRecordingElapsedMs: state => state.elapsedMs,
  },
});

export const {recordingChanged, recordingProgressed} = recordingSlice.actions;
export const {
  selectRecordingStatus,
  selectRecordingDraft,
  selectRecordingLevels,
  selectRecordingElapsedMs,
} = recordingSlice.selectors;
