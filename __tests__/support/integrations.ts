import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {getButton, getText, SPOKEN_SAMPLE_PATH} from './browser';

/** Opens a channel from the Integrations screen, and returns its pairing code. */
export async function openPairingCode(page: Page, rowName: RegExp) {
  await getButton(page, rowName).click();
  return getText(page, /^\w{5}-\w{5}$/).innerText();
}

/** Hands the preview a file, as another app on the phone would. */
export function passFileToPhone(
  page: Page,
  destination: 'shareSheet' | 'dialler',
  name: string,
  content = readFileSync(SPOKEN_SAMPLE_PATH),
) {
  return page.evaluate(
    message =>
      window.postMessage({
        ...message,
        file: new File([Uint8Array.fromBase64(message.base64)], message.name),
      }),
    {destination, name, base64: content.toString('base64')},
  );
}
