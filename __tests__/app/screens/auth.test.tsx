import {act, screen} from '@testing-library/react-native';
import noop from 'lodash/noop';
import {BackHandler, Platform} from 'react-native';
import {buildUser} from '../../support/factories';
import {
  createFakeBackend,
  enterText,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

async function openSignIn() {
  const app = await renderApp({backend: createFakeBackend({}, null)});
  await pressButton('I already have an account');
  await enterText('Email', ' alex@example.com ');
  await enterText('Password', 'correct horse');
  return app;
}

test('sign-in sends the trimmed email', async () => {
  const {backend} = await openSignIn();

  await pressButton('Sign in');

  expect(backend.auth.signIn).toHaveBeenCalledWith({
    email: 'alex@example.com',
    password: 'correct horse',
  });
});

test('a pending sign-in marks its button as busy', async () => {
  const {backend} = await openSignIn();
  backend.auth.signIn.mockReturnValue(new Promise(noop));

  await pressButton('Sign in');

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();
});

test.each([
  ['auth/invalid-credential', /email and password don’t match/],
  ['auth/network-request-failed', /couldn’t reach Afterword/],
])('the error %s is explained on the sign-in screen', async (code, expectedText) => {
  const {backend} = await openSignIn();
  backend.auth.signIn.mockRejectedValue({code});

  await pressButton('Sign in');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a cancelled Google prompt does not sign in', async () => {
  const {backend} = await openSignIn();

  await pressButton('Continue with Google');

  expect(backend.auth.signInWithProvider).not.toHaveBeenCalled();
});

test('the password reset uses the email from the sign-in form', async () => {
  const {backend} = await openSignIn();
  await pressButton('Forgot password?');

  await pressButton('Send reset link');

  expect(backend.auth.sendPasswordReset).toHaveBeenCalledWith('alex@example.com', 'en-GB');
});

test('sign-up shows the error of a short password', async () => {
  await renderApp({backend: createFakeBackend({}, null)});
  await pressButton('Get started');
  await enterText('Password', 'short');

  await pressButton('Create account');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test("onboarding adds a chosen language to the phone's language", async () => {
  const {getRecords} = await renderApp({records: {users: []}});

  await pressElement(screen.getByText('Português'));

  expect(getRecords().users.owner.locales).toEqual(['en', 'pt']);
});

test('onboarding requests the microphone permission', async () => {
  const {device} = await renderApp({records: {users: []}});
  const request = jest.spyOn(device.permissions, 'request');
  await pressButton('Continue');

  await pressButton('Allow microphone');

  expect(request).toHaveBeenCalledWith('microphone');
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous onboarding step', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({records: {users: []}});
    await pressButton('Continue');
    const [, pressBackButton] = addEventListener.mock.lastCall;

    await act(async () => pressBackButton());

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });
}

test("the stored time zone follows the phone's", async () => {
  const {getRecords} = await renderApp({records: {users: [buildUser({timezone: 'Asia/Tokyo'})]}});

  expect(getRecords().users.owner.timezone).toBe('Europe/London');
});
