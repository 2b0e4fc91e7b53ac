import {act, fireEvent, render, screen} from '@testing-library/react-native';
import noop from 'lodash/noop';
import {Linking} from 'react-native';
import {App} from '../../App';
import {ApiError} from '../../app/services/apiClient';
import {startRuntime} from '../../app/session/runtime';
import {LINK_PREFIX} from '../../core/navigation/links';
import type {AccountRecords} from '../../core/records/collections';
import {buildUser, NOW, OWNER_ID, type RecordLists} from './factories';
import {createFakeDevice} from './fakeDevice';

const ACCOUNT = {id: OWNER_ID, email: 'alex@example.com', name: 'Alex Rossi'};

/** A backend that delivers `records` once and then stays unreachable, so writes remain queued. */
export function createFakeBackend(
  records: RecordLists = {},
  account: typeof ACCOUNT | null = ACCOUNT,
) {
  const documents = {users: [buildUser()], ...records};
  const offlineError = new ApiError('network', 'The backend is unreachable.');
  const api = {request: jest.fn().mockRejectedValue(offlineError)};
  const database = {
    listen(collection, _afterVersion, observer) {
      observer.onCurrent((documents[collection] ?? []).map(data => ({data, version: 1})));
      return noop;
    },
    commit: jest.fn(() => new Promise(noop)),
    watchReceipt: () => noop,
    readDocument: jest.fn().mockRejectedValue(offlineError),
    readCollection: jest.fn().mockRejectedValue(offlineError),
  };
  let notifyAccount = noop;
  const auth = {
    subscribe(listener) {
      notifyAccount = listener;
      listener(account);
      return noop;
    },
    signIn: jest.fn(),
    signUp: jest.fn(),
    signInWithProvider: jest.fn(),
    sendPasswordReset: jest.fn(),
    listSignInMethods: jest.fn().mockResolvedValue(['password']),
    reauthenticateWithPassword: jest.fn(),
    reauthenticateWithProvider: jest.fn(),
    changePassword: jest.fn(),
    signOut: async () => notifyAccount(null),
  };
  return {
    auth,
    api,
    database,
    connectAccount: () => ({api, database}),
    completeSignIn: async () => notifyAccount(ACCOUNT),
  };
}

/** Lets pending promises, animations and sheet transitions finish. */
export function flushUpdates(durationMs = 400) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

interface RenderOptions {
  /** The deep link that the app opens with, such as `interactions/coffee`. */
  path?: string;
  records?: RecordLists;
  device?: ReturnType<typeof createFakeDevice>;
  backend?: ReturnType<typeof createFakeBackend>;
}

/** Renders the whole app at `NOW`, with fake timers. */
export async function renderApp({
  path,
  records,
  device = createFakeDevice(),
  backend = createFakeBackend(records),
}: RenderOptions = {}) {
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick', 'queueMicrotask']});
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? LINK_PREFIX + path : null);
  const runtime = startRuntime(device, backend);
  render(<App runtime={runtime} />);
  await flushUpdates();
  await flushUpdates();
  return {
    device,
    backend,
    getRecords: (): AccountRecords =>
      runtime.sessions.getState().session.store.getState().sync.records,
  };
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', {name}));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
