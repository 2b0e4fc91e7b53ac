import type {AccountDeviceServices} from '../../../app/device/accountServices';

export function createAccountServices(): AccountDeviceServices {
  return {crashReporter: {sendReport: async report => console.warn('Crash report', report)}};
}
