import type {FakeDevice} from '../../support/fakeDevice';
import type {AppProcess} from './appProcess';

const STORAGE_LATENCY_MS = 1;
const FILE_LATENCY_MS = 2;

function interceptCalls(
  service: object,
  beforeCall: (method: string, values: unknown[]) => Promise<void>,
) {
  return new Proxy(service, {
    get:
      (_target, method: string) =>
      async (...values: unknown[]) => {
        await beforeCall(method, values);
        return service[method](...values);
      },
  });
}

/** Returns `device` as `appProcess` sees it. */
export function createFaultyDevice(device: FakeDevice, appProcess: AppProcess) {
  const {faults} = appProcess;
  return {
    ...device,
    storage: interceptCalls(device.storage, async method => {
      await appProcess.startCall(STORAGE_LATENCY_MS);
      if (faults.isActive('fullStorage') && method.startsWith('set')) {
        throw new Error('The database is full.');
      }
    }),
    files: interceptCalls(device.files, async (method, [path, content]) => {
      await appProcess.startCall(FILE_LATENCY_MS);
      if (faults.isActive('fullStorage') && method.startsWith('append')) {
        await device.files[method](path, content.slice(0, 4));
        throw new Error('The disk became full during the write.');
      }
    }),
    network: {
      subscribe(listener: (isOnline: boolean) => void) {
        let wasOffline = faults.isActive('offline');
        listener(!wasOffline);
        return appProcess.subscribeToFaults(() => {
          if (faults.isActive('offline') !== wasOffline) {
            wasOffline = !wasOffline;
            listener(!wasOffline);
          }
        });
      },
    },
  };
}
