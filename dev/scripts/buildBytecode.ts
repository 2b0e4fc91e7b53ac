import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];

const OUTPUT_DIRECTORY = 'build/app';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function checkSources(sourceMapPath: string): void {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
  const forbiddenSources = sources.filter(source =>
    /^(dev|__tests__|functions)\//.test(path.relative('.', source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The release bundle contains ${forbiddenSources.join(', ')}.`);
  }
}

/** Builds the release bundle of `platform`, compiles it, and returns the bytecode's size in MB. */
export function buildBytecode(platform: string): number {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  execFileSync(
    'react-native',
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ],
    {stdio: 'inherit'},
  );
  checkSources(`${bundlePath}.map`);
  // As in the native builds, `-output-source-map` moves the debug information out of the bytecode.
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  return statSync(bytecodePath).size / 1e6;
}
