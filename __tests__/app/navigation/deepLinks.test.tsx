import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {LINK_PREFIX} from '../../../core/navigation/links';
import {createFakeBackend, flushUpdates, renderApp} from '../../support/renderApp';

async function receiveLink(path: string) {
  const listeners = jest.mocked(Linking.addEventListener).mock.calls.map(call => call[1]);
  act(() => listeners.forEach(listener => listener({url: LINK_PREFIX + path})));
  await flushUpdates();
}

async function changeAccount(change: () => Promise<void>) {
  await act(change);
  await flushUpdates();
  await flushUpdates();
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

test('a link opens its screen while the app runs', async () => {
  await renderApp();

  await receiveLink('settings');

  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

test('a link that arrives while signed out opens after sign-in', async () => {
  const {backend} = await renderApp({backend: createFakeBackend({}, null)});
  await receiveLink('settings');

  await changeAccount(backend.completeSignIn);

  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

test('the launch URL does not open again after the next sign-in', async () => {
  const {backend} = await renderApp({path: 'settings'});
  await changeAccount(backend.auth.signOut);

  await changeAccount(backend.completeSignIn);

  expect(screen.getByText('Contacts')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Settings'})).toBeNull();
});
