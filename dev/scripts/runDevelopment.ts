import {spawn} from 'node:child_process';
import {mkdir, rm} from 'node:fs/promises';
import {createServer} from 'vite';
import {BROWSERS} from '../../extension/manifest';
import {getFunctionUrl, getLoopbackUrl, HOST, PORTS} from '../addresses';
import {buildDevExtension} from '../extension/buildDevExtension';
import {seedTestAccounts} from '../seed/seedAccounts';
import {TEST_LOGINS} from '../seed/testLogins';
import {describeRecognizer} from '../services/transcription/recognizer';
import {EMULATOR_LOG_PATH, startBackend} from './backend';
import {exitWithError, stopProcess, waitForTermination} from './processes';

const DATA_DIRECTORY = '.emulator-data';
const DISPATCH_INTERVAL_MS = 15_000;

function printAddresses(extensionDirectories: string[]): void {
  const logins = TEST_LOGINS.map(
    ({label, email, password}) => `  ${label.padEnd(15)}${email} / ${password}`,
  );
  console.log(`
Afterword is running. Ctrl-C stops it.

  Preview        ${getLoopbackUrl(PORTS.preview)}
  Metro          ${getLoopbackUrl(PORTS.metro)} (for npm run ios and npm run android)
${logins.join('\n')}
  Extension      ${extensionDirectories.join(' and ')} (load unpacked)
  Function logs  ${EMULATOR_LOG_PATH}
  Recognizer     ${describeRecognizer()}
`);
}

async function serveApp(termination: Promise<void>): Promise<void> {
  const preview = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    server: {host: HOST, port: PORTS.preview, strictPort: true},
  });
  await preview.listen();
  const metro = spawn(
    'react-native',
    ['start', '--no-interactive', '--port', String(PORTS.metro)],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  const dispatchTimer = setInterval(
    () => fetch(getFunctionUrl('runDispatcher')).catch(console.error),
    DISPATCH_INTERVAL_MS,
  );
  printAddresses(await Promise.all(BROWSERS.map(buildDevExtension)));

  await termination;
  console.log('Saving the emulator data…');
  clearInterval(dispatchTimer);
  await Promise.all([preview.close(), stopProcess(metro)]);
}

async function main(): Promise<void> {
  if (process.argv.includes('--reset')) {
    await rm(DATA_DIRECTORY, {recursive: true, force: true});
  }
  await mkdir(DATA_DIRECTORY, {recursive: true});
  const termination = waitForTermination();
  console.log('Starting the emulators…');
  const stopBackend = await startBackend({
    emulatorArguments: ['--import', DATA_DIRECTORY, '--export-on-exit'],
    isWatching: true,
  });
  try {
    await seedTestAccounts();
    await serveApp(termination);
  } finally {
    await stopBackend();
  }
  process.exit(0);
}

main().catch(exitWithError);
