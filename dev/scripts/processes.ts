import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs `command` with this process's terminal, and resolves to its exit code. */
export async function runCommand(command: string, commandArguments: string[]): Promise<number> {
  const [exitCode] = await once(spawn(command, commandArguments, {stdio: 'inherit'}), 'exit');
  return exitCode ?? 1;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill('SIGINT');
    await once(child, 'exit');
  }
}

/** Replaces the default exit on Ctrl-C, so that the caller can stop what it has started. */
export function waitForTermination(): Promise<void> {
  return new Promise(resolve =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, () => resolve())),
  );
}

export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
