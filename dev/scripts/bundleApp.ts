import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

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

function bundlePlatform(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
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
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['ios', 'android'].forEach(bundlePlatform);
