import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {User} from '../../core/account/types';
import {connectAdminApp} from '../../dev/functions/adminApp';
import {FakeJobQueue} from '../../dev/functions/fakeJobQueue';
import {createTestProjectId} from '../../dev/scripts/testProjects';
import {startLoopbackServer} from '../../dev/services/loopbackServer';
import {createFirestoreFileStore} from '../../functions/src/files/firestoreFileStore';
import {createApi} from '../../functions/src/platform/createApi';
import {dispatchDueJobs} from '../../functions/src/platform/dispatchDueJobs';
import type {FeatureModule, PlatformServices} from '../../functions/src/platform/featureModule';
import {registerCleanup} from './cleanup';
import {buildUser, NOW} from './factories';
import {createTestAccount} from './testAccount';

/**
 * Runs feature modules in the test's process, on an empty project of the Firestore emulator. The
 * test controls the clock and decides when jobs run.
 */
export async function startTestBackend<Services extends object>(
  moduleFactories: ((services: PlatformServices & Services) => FeatureModule | FeatureModule[])[],
  createFeatureServices: (platform: PlatformServices) => Services = () => ({}) as Services,
) {
  const auth = getAuth(connectAdminApp());
  const projectId = createTestProjectId();
  const app = initializeApp({projectId}, projectId);
  const firestore = getFirestore(app);
  const clock = {now: NOW};
  const jobQueue = new FakeJobQueue();
  const platform = {
    auth,
    firestore,
    jobQueue,
    fileStore: createFirestoreFileStore(firestore),
    getNow: () => clock.now,
  };
  const services = {...platform, ...createFeatureServices(platform)};
  const modules = moduleFactories.flatMap(createModule => createModule(services));
  const server = await startLoopbackServer(createApi(services, modules));
  registerCleanup(() => Promise.all([server.close(), firestore.terminate(), deleteApp(app)]));

  async function sendRequest(
    idToken: string | null,
    method: string,
    path: string,
    body: object = {},
  ) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && {Authorization: `Bearer ${idToken}`}),
      },
      body: method === 'GET' ? undefined : JSON.stringify(body),
    });
    return {status: response.status, body: await response.json()};
  }

  function runJobs() {
    return jobQueue.runJobs(modules.flatMap(module => module.jobHandlers ?? []));
  }

  return {
    url: server.url,
    clock,
    services,
    modules,
    sendRequest,
    runJobs,
    /** Moves the clock to `now`, then dispatches and runs the jobs that are due. */
    async runDueJobs(now: number) {
      clock.now = now;
      await dispatchDueJobs(
        services,
        modules.flatMap(module => module.dueJobSources ?? []),
        now,
      );
      await runJobs();
    },
    async createAccount(userFields: Partial<User> = {}) {
      const account = await createTestAccount(firestore);
      await account.saveRecords({
        users: [
          buildUser({
            id: account.ownerId,
            email: account.email,
            createdAt: clock.now,
            ...userFields,
          }),
        ],
      });
      return {
        ...account,
        request: (method: string, path: string, body?: object) =>
          sendRequest(account.idToken, method, path, body),
      };
    },
  };
}
