import {cp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import {zipSync} from 'fflate';
import {type Browser, buildManifest} from './manifest';

export interface ExtensionBuild {
  browser: Browser;
  /** The module that calls `startBackground`. */
  backgroundEntry: string;
  /** Expressions to replace with JSON values. */
  define?: Record<string, string>;
  outputDirectory: string;
}

async function zipDirectory(directory: string): Promise<Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const entry of await readdir(directory, {recursive: true, withFileTypes: true})) {
    const filePath = path.join(entry.parentPath, entry.name);
    if (entry.isFile()) {
      files[path.relative(directory, filePath).replaceAll(path.sep, '/')] =
        await readFile(filePath);
    }
  }
  return zipSync(files);
}

/** Writes the unpacked extension to `outputDirectory`, and its zip beside that directory. */
export async function buildExtension({
  browser,
  backgroundEntry,
  define,
  outputDirectory,
}: ExtensionBuild): Promise<void> {
  await rm(outputDirectory, {recursive: true, force: true});
  await build({
    entryPoints: {
      background: backgroundEntry,
      content: 'extension/src/content/index.ts',
      popup: 'extension/src/popup/index.ts',
      styles: 'extension/src/popup/styles.css',
    },
    outdir: outputDirectory,
    bundle: true,
    target: 'es2022',
    loader: {'.ttf': 'file'},
    define,
    logLevel: 'warning',
  });
  await cp('extension/static', outputDirectory, {recursive: true});
  await writeFile(
    path.join(outputDirectory, 'manifest.json'),
    JSON.stringify(buildManifest(browser), null, 2),
  );
  await writeFile(`${outputDirectory}.zip`, await zipDirectory(outputDirectory));
}
