export interface StackFrame {
  functionName: string;
  fileName: string;
  line: number;
  column: number;
}

/** Has no error message, because a message can quote the owner's data. */
export interface CrashReport {
  name: string;
  frames: StackFrame[];
}

export interface CrashReporter {
  /** Callers use it through `reportError`. */
  sendReport(report: CrashReport): Promise<void>;
}

export interface AccountDeviceServices {
  crashReporter: CrashReporter;
}
