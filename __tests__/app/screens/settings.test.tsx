import {act, screen} from '@testing-library/react-native';
import noop from 'lodash/noop';
import {buildUser} from '../../support/factories';
import {
  createFakeBackend,
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
} from '../../support/renderApp';

const RECORDING_PATH = 'documents/accounts/owner/recording.aac';

async function openSetting(rowName: RegExp, signInMethod = 'password', records = {}) {
  const backend = createFakeBackend(records);
  backend.auth.listSignInMethods.mockResolvedValue([signInMethod]);
  backend.database.commit.mockResolvedValue();
  const app = await renderApp({path: 'settings', backend});
  await pressButton(rowName);
  return app;
}

test('the profile form changes the name', async () => {
  const {getRecords} = await openSetting(/^Alex Rossi/);
  await enterText('Name', ' Alexandra Rossi ');

  await pressButton('Save');

  expect(getRecords().users.owner.name).toBe('Alexandra Rossi');
});

test('a time zone found by one of its cities replaces the automatic one', async () => {
  const {getRecords} = await openSetting(/^Time zone/);
  await enterText('Search cities or countries', 'mumbai');

  await pressButton(/^Kolkata/);

  expect(getRecords().users.owner).toMatchObject({
    timezone: 'Asia/Kolkata',
    isTimezoneAutomatic: false,
    dailyReminderAt: Date.parse('2027-01-13T09:00+05:30'),
  });
});

test("Automatic restores the phone's time zone", async () => {
  const users = [buildUser({timezone: 'Asia/Tokyo', isTimezoneAutomatic: false})];
  const {getRecords} = await openSetting(/^Time zone/, 'password', {users});

  await pressButton(/^Automatic/);

  expect(getRecords().users.owner.timezone).toBe('Europe/London');
});

test('a phone region is found by its calling code', async () => {
  const {getRecords} = await openSetting(/^Phone region/);
  await enterText('Search regions', '+351');

  await pressButton(/^Portugal/);

  expect(getRecords().users.owner.phoneRegion).toBe('PT');
});

test('the privacy policy opens from sign-up', async () => {
  await renderApp({backend: createFakeBackend({}, null)});
  await pressButton('Get started');

  await pressButton('Privacy policy');

  expect(screen.getByText(/Where your audio goes/)).toBeOnTheScreen();
});

test('a rendering error is sent to the crash reporter', async () => {
  const {device} = await renderApp({path: 'settings'});
  const sendReport = jest.spyOn(device.crashReporter, 'sendReport');
  jest.spyOn(console, 'error').mockImplementationOnce(noop);
  jest.spyOn(device, 'getRegionalSettings').mockReturnValue(undefined);

  await pressButton(/^Time zone/);

  expect(sendReport).toHaveBeenCalledWith({name: 'TypeError', frames: expect.any(Array)});
});

describe('password change', () => {
  async function submitPasswords(newPassword: string, repeatedPassword: string) {
    await enterText('Current password', 'correct horse');
    await enterText('New password', newPassword);
    await enterText('Repeat new password', repeatedPassword);
    await pressButton('Update password');
  }

  test.each([
    ['short', 'short', /at least 8 characters/],
    ['correct horse', 'correct horse', /differs from your current one/],
    ['battery staple', 'battery stable', /doesn’t match the new password/],
  ])('rejects %j repeated as %j', async (newPassword, repeatedPassword, expectedText) => {
    await openSetting(/^Change password/);

    await submitPasswords(newPassword, repeatedPassword);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('explains a wrong current password', async () => {
    const {backend} = await openSetting(/^Change password/);
    backend.auth.reauthenticateWithPassword.mockRejectedValue({code: 'auth/invalid-credential'});

    await submitPasswords('battery staple', 'battery staple');

    expect(screen.getByText(/isn’t your current password/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares the concatenated pages', async () => {
    const {backend, device} = await openSetting(/^Export everything/);
    const shareFile = jest.spyOn(device, 'shareFile');
    backend.api.request
      .mockResolvedValueOnce({
        base64: btoa('[1,'),
        recordCount: 1,
        nextCursor: {sectionIndex: 0, afterId: '1'},
      })
      .mockResolvedValueOnce({base64: btoa('2]'), recordCount: 1, nextCursor: null});

    await pressButton(/^Everything/);

    const file = await device.files.readFile(shareFile.mock.calls[0][0]);
    expect(await file.text()).toBe('[1,2]');
  });

  test('shares nothing when a later page fails', async () => {
    const {backend, device} = await openSetting(/^Export everything/);
    const shareFile = jest.spyOn(device, 'shareFile');
    backend.api.request.mockResolvedValueOnce({
      base64: btoa('[1,'),
      recordCount: 1,
      nextCursor: {sectionIndex: 0, afterId: '1'},
    });

    await pressButton(/^Everything/);

    expect(screen.getByText(/couldn’t reach Afterword/)).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });
});

describe('account deletion', () => {
  async function fillDeletionForm(word = 'delete ', signInMethod = 'password') {
    const app = await openSetting(/^Delete account/, signInMethod);
    await app.device.files.appendText(RECORDING_PATH, 'audio');
    await enterText('Type DELETE to confirm', word);
    if (signInMethod === 'password') {
      await enterText('Password', 'correct horse');
    }
    app.backend.api.request.mockClear();
    return app;
  }

  test.each(['', 'remove'])('is not requested after typing %j', async word => {
    const {backend} = await fillDeletionForm(word);

    await pressButton('Delete my account');

    expect(backend.api.request).not.toHaveBeenCalled();
  });

  test('is not requested after a cancelled Google prompt', async () => {
    const {backend} = await fillDeletionForm('DELETE', 'google');

    await pressButton('Delete my account');

    expect(backend.api.request).not.toHaveBeenCalled();
  });

  test("sends Apple's authorization code", async () => {
    const {backend, device} = await fillDeletionForm('DELETE', 'apple');
    jest
      .spyOn(device.socialSignIn, 'authorize')
      .mockResolvedValue({idToken: 'token', authorizationCode: 'code'});

    await pressButton('Delete my account');

    expect(backend.api.request).toHaveBeenCalledWith('POST', '/account/deletion', {
      appleAuthorizationCode: 'code',
    });
  });

  test("erases the phone's recordings", async () => {
    const {backend, device} = await fillDeletionForm();
    backend.api.request.mockResolvedValue({});

    await pressButton('Delete my account');

    expect(await device.files.exists(RECORDING_PATH)).toBe(false);
  });

  test("cancels the phone's reminders", async () => {
    const {backend, device} = await fillDeletionForm();
    const cancelAll = jest.spyOn(device.reminderScheduler, 'cancelAll');
    backend.api.request.mockResolvedValue({});

    await pressButton('Delete my account');

    expect(cancelAll).toHaveBeenCalled();
  });

  test("keeps the phone's recordings when the request fails", async () => {
    const {device} = await fillDeletionForm();

    await pressButton('Delete my account');

    expect(await device.files.exists(RECORDING_PATH)).toBe(true);
  });

  test("erases the phone's recordings when Auth signs out before the response", async () => {
    const {backend, device} = await fillDeletionForm();
    backend.api.request.mockReturnValueOnce(new Promise(noop));
    await pressButton('Delete my account');

    await act(backend.auth.signOut);
    await flushUpdates();

    expect(await device.files.exists(RECORDING_PATH)).toBe(false);
  });

  test('signs out a second phone that receives the deletion marker', async () => {
    await renderApp({records: {deletionMarkers: [{}]}});

    expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
  });
});
