import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** Paths are absolute. */
export interface Spec extends TurboModule {
  readBase64(path: string, offset: number, byteCount: number): Promise<string>;
  computeSha256(path: string): Promise<string>;
  readAudioDurationMs(path: string): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileInspector');
