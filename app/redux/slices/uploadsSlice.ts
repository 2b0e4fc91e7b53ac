import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import type {FilePath} from '../../device/fileServices';

/** Audio that exists only on this phone so far. */
export interface UploadProgress {
  /** The interaction's id. */
  id: string;
  path: FilePath;
  /** From 0 to 1. */
  fraction: number;
}

const adapter = createEntityAdapter<UploadProgress>();
const {selectById, selectTotal} = adapter.getSelectors();

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: adapter.getInitialState(),
  reducers: {
    uploadAdded: adapter.addOne,
    uploadProgressed: adapter.updateOne,
    uploadRemoved: adapter.removeOne,
  },
  selectors: {
    selectUpload: (state, id: string): UploadProgress | undefined => selectById(state, id),
    selectUploadCount: state => selectTotal(state),
  },
});

export const {uploadAdded, uploadProgressed, uploadRemoved} = uploadsSlice.actions;
export const {selectUpload, selectUploadCount} = uploadsSlice.selectors;
