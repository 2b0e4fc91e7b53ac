import path from 'node:path';
import {defineConfig} from '@playwright/test';
import which from 'which';
import {getLoopbackUrl, HOST} from './dev/addresses';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const viteOptions = `--config dev/preview/vite.config.mts --outDir ../../build/preview-${port}`;

export default defineConfig({
  outputDir: `test-results/${port}`,
  timeout: 120_000,
  expect: {timeout: 30_000},
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  projects: [
    {name: 'e2e', testDir: '__tests__/e2e'},
    {name: 'screenshots', testDir: '__tests__/screenshots', timeout: 300_000},
  ],
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --host ${HOST} --port ${port}`,
    url: getLoopbackUrl(port),
    timeout: 300_000,
  },
  use: {
    baseURL: getLoopbackUrl(port),
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['microphone', 'local-network-access', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${path.resolve('dev/seed/audio/spoken-sample.wav')}%noloop`,
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
});
