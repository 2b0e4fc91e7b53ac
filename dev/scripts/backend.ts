import {type ChildProcess, spawn} from 'node:child_process';
import {openSync, readFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {context} from 'esbuild';
import {prepareFunctionsBuild} from '../../functions/buildOptions';
import {EMULATOR_CONFIG, PROJECT_ID} from '../addresses';
import {startFakeServers} from '../services/startFakeServers';
import {isInstalled} from '../services/transcription/recognizer';
import {stopProcess} from './processes';

export const EMULATOR_LOG_PATH = 'build/emulators.log';
const PREREQUISITES = {java: 'Java 17 or later', firebase: 'the Firebase CLI (firebase-tools 14)'};
const POLL_INTERVAL_MS = 250;

export async function isBackendRunning(): Promise<boolean> {
  const response = await fetch(EMULATOR_CONFIG.apiUrl).catch(() => null);
  return response?.status === 401;
}

function checkPrerequisites(): void {
  const missingNames = Object.entries(PREREQUISITES)
    .filter(([command]) => !isInstalled(command))
    .map(([, name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Install ${missingNames.join(' and ')} first; see README.md.`);
  }
}

async function startEmulators(extraArguments: string[]): Promise<ChildProcess> {
  const logDescriptor = openSync(EMULATOR_LOG_PATH, 'w');
  const emulators = spawn(
    'firebase',
    [
      'emulators:start',
      '--config',
      'firebase.dev.json',
      '--project',
      PROJECT_ID,
      ...extraArguments,
    ],
    {
      // Its own process group gets exactly one SIGINT; a second one would skip the data export.
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );
  while (!readFileSync(EMULATOR_LOG_PATH, 'utf8').includes('All emulators ready')) {
    if (emulators.exitCode !== null) {
      throw new Error(`The emulators did not start:\n${readFileSync(EMULATOR_LOG_PATH, 'utf8')}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return emulators;
}

/** Starts the loopback servers and the emulators, and returns a function that stops them. */
export async function startBackend({
  emulatorArguments = [],
  isWatching = false,
}: {emulatorArguments?: string[]; isWatching?: boolean} = {}): Promise<() => Promise<void>> {
  checkPrerequisites();
  const functionsBuild = await context(
    await prepareFunctionsBuild('dev/functions/index.ts', 'build/dev-functions'),
  );
  await functionsBuild.rebuild();
  if (isWatching) {
    await functionsBuild.watch();
  }
  const servers = await startFakeServers();
  const emulators = await startEmulators(emulatorArguments);
  return async () => {
    await stopProcess(emulators);
    await Promise.all([functionsBuild.dispose(), ...servers.map(server => server.close())]);
  };
}
