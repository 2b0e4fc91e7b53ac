import {existsSync} from 'node:fs';
import {buildExtension} from './buildExtension';
import {BROWSERS} from './manifest';

const SETTINGS_FILE = '.env';

async function main(): Promise<void> {
  if (existsSync(SETTINGS_FILE)) {
    process.loadEnvFile(SETTINGS_FILE);
  }
  const {FIREBASE_API_KEY: apiKey = '', API_URL: apiUrl = ''} = process.env;
  if (!apiKey || !apiUrl) {
    console.warn(
      'FIREBASE_API_KEY or API_URL is not set in .env, so this extension build cannot pair.',
    );
  }
  for (const browser of BROWSERS) {
    await buildExtension({
      browser,
      backgroundEntry: 'extension/src/background/index.ts',
      define: {RELEASE_CONFIG: JSON.stringify({apiKey, apiUrl})},
      outputDirectory: `build/extension/${browser}`,
    });
  }
}

main();
