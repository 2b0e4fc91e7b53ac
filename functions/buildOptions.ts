import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import pick from 'lodash/pick';
import manifest from '../package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

/**
 * Writes the `package.json` of a standalone functions directory and returns the esbuild options
 * that bundle `entryPoint` into it.
 */
export async function prepareFunctionsBuild(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const functionsManifest = {
    name: 'afterword-functions',
    private: true,
    main: 'index.js',
    engines: {node: '22'},
    dependencies: pick(manifest.dependencies, EXTERNAL_PACKAGES),
  };
  await mkdir(outputDirectory, {recursive: true});
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(functionsManifest, null, 2),
  );
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    logLevel: 'warning',
  };
}
