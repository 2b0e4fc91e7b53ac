import {buildExtension} from '../../extension/buildExtension';
import type {Browser} from '../../extension/manifest';

/** Builds the extension against the emulators, and returns the directory to load unpacked. */
export async function buildDevExtension(browser: Browser): Promise<string> {
  const outputDirectory = `build/extension-dev/${browser}`;
  await buildExtension({browser, backgroundEntry: 'dev/extension/background.ts', outputDirectory});
  return outputDirectory;
}
