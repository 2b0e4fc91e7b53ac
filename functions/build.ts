import {existsSync} from 'node:fs';
import {copyFile} from 'node:fs/promises';
import {build} from 'esbuild';
import {prepareFunctionsBuild} from './buildOptions';

const OUTPUT_DIRECTORY = 'build/functions';
const SETTINGS_FILE = 'functions/.env';

async function main(): Promise<void> {
  await build(await prepareFunctionsBuild('functions/src/index.ts', OUTPUT_DIRECTORY));
  if (existsSync(SETTINGS_FILE)) {
    await copyFile(SETTINGS_FILE, `${OUTPUT_DIRECTORY}/.env`);
  }
}

main();
