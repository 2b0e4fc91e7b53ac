import {type App, getApps, initializeApp} from 'firebase-admin/app';
import {EMULATOR_ENVIRONMENT, PROJECT_ID} from '../addresses';

/** Returns the default Admin app, connected to the emulators. */
export function connectAdminApp(): App {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  // Without `serviceAccountId`, enqueueing a task asks Google's metadata server for one.
  const options = {projectId: PROJECT_ID, serviceAccountId: `functions@${PROJECT_ID}.test`};
  return getApps().find(({name}) => name === '[DEFAULT]') ?? initializeApp(options);
}
