import type {AppConfig} from '../app/config';
import {emulators} from '../firebase.dev.json';

export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-afterword';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  metro: 8081,
  preview: 5173,
  transcription: 9301,
  notifications: 9310,
  smtp: 9311,
  providers: 9320,
  calendars: 9330,
  bots: 9340,
  apple: 9350,
};

export function getLoopbackUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

export function getFunctionUrl(functionName: string): string {
  return `${getLoopbackUrl(PORTS.functions)}/${PROJECT_ID}/us-central1/${functionName}`;
}

export const EMULATOR_CONFIG: AppConfig = {
  firebase: {apiKey: 'emulator', projectId: PROJECT_ID},
  apiUrl: getFunctionUrl('afterword-api'),
  serviceHosts: {
    authUrl: getLoopbackUrl(PORTS.auth),
    firestoreHost: HOST,
    firestorePort: PORTS.firestore,
  },
};

/** Points the Admin SDK of a process at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  CLOUD_TASKS_EMULATOR_HOST: `${HOST}:${emulators.tasks.port}`,
  METADATA_SERVER_DETECTION: 'none',
};
