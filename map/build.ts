import {mkdirSync, writeFileSync} from 'node:fs';
import {buildSync} from 'esbuild';
import {MAP_FILE_NAME} from '../core/eventMode/mapState';
import {buildTiles} from './buildTiles';
import {readLayers} from './readLayers';

const OUTPUT_DIRECTORY = 'build/map';
const MAX_BYTE_COUNT = 5_000_000;
/** The page can load nothing, so it cannot make a network request. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

function bundleEntry(entryPath: string): string {
  return buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    loader: {'.png': 'empty'},
  }).outputFiles[0].text;
}

const page = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${bundleEntry('map/page/styles.css')}</style>
<div id="map"></div>
<script id="tiles" type="application/json">${JSON.stringify(buildTiles(readLayers()))}</script>
<script>${bundleEntry('map/page/index.ts')}</script>
`;

const byteCount = Buffer.byteLength(page);
if (byteCount > MAX_BYTE_COUNT) {
  throw new Error(`${MAP_FILE_NAME} has ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}.`);
}
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
writeFileSync(`${OUTPUT_DIRECTORY}/${MAP_FILE_NAME}`, page);
console.log(`${OUTPUT_DIRECTORY}/${MAP_FILE_NAME}: ${(byteCount / 1e6).toFixed(2)} MB`);
