import {createAccountServices} from '../../../app/device/native/accountServices';
import NativeCrashReporter from '../../../app/device/native/specs/NativeCrashReporter';

jest.mock('../../../app/device/native/specs/NativeCrashReporter', () => ({recordError: jest.fn()}));

async function throwUncaughtError(error) {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  createAccountServices();
  await ErrorUtils.getGlobalHandler()(error, true);
  return defaultHandler;
}

afterEach(() => {
  global.__DEV__ = true;
});

test('an uncaught error is recorded by the native module', async () => {
  await throwUncaughtError(new RangeError('Maya Chen'));

  expect(NativeCrashReporter.recordError).toHaveBeenCalledWith('RangeError', expect.any(Array));
});

test('in a release build the default handler gets the error without its message', async () => {
  global.__DEV__ = false;

  const defaultHandler = await throwUncaughtError(new RangeError('Maya Chen'));

  expect(defaultHandler).toHaveBeenCalledWith(
    expect.objectContaining({name: 'RangeError', message: ''}),
    true,
  );
});
