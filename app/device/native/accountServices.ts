import {redactError, reportError} from '../../utils/crashReports';
import type {AccountDeviceServices, CrashReporter} from '../accountServices';
import NativeCrashReporter from './specs/NativeCrashReporter';

const crashReporter: CrashReporter = {
  sendReport: async ({name, frames}) => NativeCrashReporter?.recordError(name, frames),
};

function installGlobalErrorHandler(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await reportError(crashReporter, error);
    // In a release build the default handler raises a native exception with the error's message,
    // which Crashlytics would upload.
    defaultHandler(__DEV__ ? error : redactError(error), isFatal);
  });
}

export function createAccountServices(): AccountDeviceServices {
  installGlobalErrorHandler();
  return {crashReporter};
}
