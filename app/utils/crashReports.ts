import type {CrashReport, CrashReporter, StackFrame} from '../device/accountServices';

/** Matches Hermes's `at save (address at index.android.bundle:1:5210)`. */
const FRAME_PATTERN = /^\s+at (.+) \((?:address at )?(?:.*\/)?([^/]+):(\d+):(\d+)\)$/;

/** Returns a copy of `error` with only its class name and its stack frames. */
export function redactError(error: unknown): Error {
  const {name, message, stack = ''} = error instanceof Error ? error : new Error();
  const frameLines = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter(line => FRAME_PATTERN.test(line));
  return Object.assign(new Error(), {name, stack: [name, ...frameLines].join('\n')});
}

function parseFrames(stack: string): StackFrame[] {
  return stack.split('\n').flatMap(text => {
    const [, functionName, fileName, line, column] = FRAME_PATTERN.exec(text) ?? [];
    return functionName ? {functionName, fileName, line: Number(line), column: Number(column)} : [];
  });
}

export function buildCrashReport(error: unknown): CrashReport {
  const {name, stack = ''} = redactError(error);
  return {name, frames: parseFrames(stack)};
}

export async function reportError(crashReporter: CrashReporter, error: unknown): Promise<void> {
  try {
    await crashReporter.sendReport(buildCrashReport(error));
  } catch {
    // A failure to report must not become another error to report.
  }
}
