import {type TurboModule, TurboModuleRegistry} from 'react-native';

type StackFrame = {functionName: string; fileName: string; line: number; column: number};

export interface Spec extends TurboModule {
  /** Does nothing in a build without the Firebase configuration file. */
  recordError(name: string, frames: StackFrame[]): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('CrashReporter');
