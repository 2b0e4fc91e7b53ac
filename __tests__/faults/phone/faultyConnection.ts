import axios, {AxiosError} from 'axios';
import noop from 'lodash/noop';
import {createApiClient} from '../../../app/services/apiClient';
import type {CollectionObserver} from '../../../app/services/backend';
import type {AppProcess} from './appProcess';
import type {FakeServer} from './fakeServer';

const REQUEST_LATENCY_MS = 20;
const SNAPSHOT_LATENCY_MS = 50;

function createResponseError(status: number, code: string) {
  return new AxiosError(code, undefined, undefined, undefined, {status, data: {code}});
}

async function sendRequest(appProcess: AppProcess, handleRequest: () => Promise<unknown>) {
  const {faults} = appProcess;
  await appProcess.startCall(REQUEST_LATENCY_MS);
  if (faults.isActive('offline')) {
    throw new Error('The server is unreachable.');
  }
  if (faults.isActive('rateLimit')) {
    throw createResponseError(429, 'rate_limited');
  }
  if (faults.isActive('expiredToken')) {
    throw createResponseError(401, 'unauthenticated');
  }
  const result = await handleRequest();
  await appProcess.startCall(REQUEST_LATENCY_MS);
  if (faults.isActive('lostReply') || faults.isActive('offline')) {
    throw new Error('The reply was lost.');
  }
  return result;
}

function createListeners(server: FakeServer, appProcess: AppProcess) {
  const subscriptions = new Set<Omit<CollectionObserver, 'onCurrent'> & {sendSnapshot(): void}>();
  let timer: unknown;

  function notifySubscriptions() {
    timer = undefined;
    for (const subscription of appProcess.isAlive ? subscriptions : []) {
      if (appProcess.faults.isActive('offline')) {
        subscription.onDisconnect();
      } else if (appProcess.faults.isActive('expiredToken')) {
        subscriptions.delete(subscription);
        subscription.onError(new Error('The token has expired.'));
      } else {
        subscription.sendSnapshot();
      }
    }
  }

  function scheduleNotification() {
    timer ??= setTimeout(notifySubscriptions, SNAPSHOT_LATENCY_MS);
  }

  function addSubscription(subscription) {
    subscriptions.add(subscription);
    scheduleNotification();
    return () => subscriptions.delete(subscription);
  }

  server.changeListeners.add(scheduleNotification);
  appProcess.subscribeToFaults(scheduleNotification);
  return {
    listen(collection: string, afterVersion: number | undefined, observer: CollectionObserver) {
      let sentVersion = afterVersion;
      return addSubscription({
        ...observer,
        sendSnapshot() {
          if (sentVersion === undefined) {
            observer.onPage(server.listDocuments(collection));
            sentVersion = server.version;
            scheduleNotification();
            return;
          }
          observer.onCurrent(
            server.listDocuments(collection).filter(({version}) => version > sentVersion),
          );
          sentVersion = server.version;
        },
      });
    },
    watchReceipt: (operationId: string, onDelivered: () => void, onError: () => void = noop) =>
      addSubscription({
        onError,
        onDisconnect: noop,
        sendSnapshot: () => server.receipts.has(operationId) && onDelivered(),
      }),
  };
}

/** The production client. An expired token stays invalid until the client forces a refresh. */
function createApi(
  server: FakeServer,
  appProcess: AppProcess,
  requireUser: () => Promise<unknown>,
) {
  let token = 'valid';
  appProcess.subscribeToFaults(() => {
    token = appProcess.faults.isActive('expiredToken') ? 'expired' : token;
  });
  axios.defaults.adapter = ({url, data, headers}) =>
    sendRequest(appProcess, async () => {
      if (headers.Authorization !== 'Bearer valid') {
        throw createResponseError(401, 'unauthenticated');
      }
      try {
        return {status: 200, data: await server.handleRequest(url, JSON.parse(data))};
      } catch ({status, code}) {
        throw createResponseError(status, code);
      }
    });
  return createApiClient('', async forceRefresh => {
    await requireUser();
    token = forceRefresh ? 'valid' : token;
    return token;
  });
}

export function createFaultyConnection(
  server: FakeServer,
  appProcess: AppProcess,
  requireUser: () => Promise<unknown>,
) {
  return {
    api: createApi(server, appProcess, requireUser),
    database: {
      ...createListeners(server, appProcess),
      async commit(operationId, writes) {
        await requireUser();
        await sendRequest(appProcess, () => server.commit(operationId, writes));
      },
    },
  };
}
