import {isBackendRunning, startBackend} from './backend';
import {exitWithError, runCommand, waitForTermination} from './processes';

/** Runs the command in the arguments against the emulators, starting them unless they are running. */
async function main(): Promise<void> {
  const [command, ...commandArguments] = process.argv.slice(2);
  const termination = waitForTermination().then(() => 1);
  const stopBackend = (await isBackendRunning()) ? undefined : await startBackend();
  try {
    process.exitCode = await Promise.race([termination, runCommand(command, commandArguments)]);
  } finally {
    await stopBackend?.();
  }
}

main().catch(exitWithError);
