import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {SessionServices} from '../session/sessionServices';
import {environmentSlice} from './slices/environmentSlice';
import {preferencesSlice} from './slices/preferencesSlice';
import {recordingSlice} from './slices/recordingSlice';
import {syncSlice} from './slices/syncSlice';
import {uploadsSlice} from './slices/uploadsSlice';

const rootReducer = combineSlices(
  environmentSlice,
  preferencesSlice,
  recordingSlice,
  syncSlice,
  uploadsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, SessionServices, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  SessionServices,
  UnknownAction
>;

/** Each signed-in account gets its own store, so no state can pass from one account to another. */
export function createStore(services: SessionServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Both development checks traverse every record after each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
