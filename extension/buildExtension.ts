import {cp, mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import {zipSync} from 'fflate';
import {createTranslator} from '../core/i18n/createTranslator';
import {LANGUAGES} from '../core/i18n/languages';
import {type Browser, buildManifest} from './manifest';
import {EXTENSION_STRINGS} from './src/popup/locales';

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

/** Writes the files from which the browser fills the manifest's `__MSG_…__` placeholders. */
async function writeManifestMessages(outputDirectory: string): Promise<void> {
  for (const language of LANGUAGES) {
    const t = createTranslator(EXTENSION_STRINGS, {language});
    // Chrome knows Portuguese only with a region.
    const directory = path.join(
      outputDirectory,
      '_locales',
      language === 'pt' ? 'pt_BR' : language,
    );
    await mkdir(directory, {recursive: true});
    await writeFile(
      path.join(directory, 'messages.json'),
      JSON.stringify({description: {message: t('description')}}),
    );
  }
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
  await writeManifestMessages(outputDirectory);
  await cp('extension/static', outputDirectory, {recursive: true});
  await writeFile(
    path.join(outputDirectory, 'manifest.json'),
    JSON.stringify(buildManifest(browser), null, 2),
  );
  await writeFile(`${outputDirectory}.zip`, await zipDirectory(outputDirectory));
}
