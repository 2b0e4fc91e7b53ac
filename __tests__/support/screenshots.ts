import type {Page} from '@playwright/test';
import {buildUpdateWrite} from '../../core/records/writes';
import {signIn} from './browser';
import type {TestAccount} from './testAccount';

const VARIANTS = [
  {colorScheme: 'light', width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {colorScheme: 'dark', width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {colorScheme: 'light', width: 390, height: 844, insets: {top: 47, bottom: 34}},
  {colorScheme: 'dark', width: 390, height: 844, insets: {top: 47, bottom: 34}},
] as const;

const SETTLING_FRAME_COUNT = 20;

function waitForAnimationFrames(page: Page) {
  return page.evaluate(async frameCount => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  }, SETTLING_FRAME_COUNT);
}

/** Signs in with the theme set to System, so that `captureScreen` can switch it. */
export async function signInForScreenshots(page: Page, account: TestAccount) {
  await account.commit([buildUpdateWrite('users', account.ownerId, {theme: 'system'})]);
  await signIn(page, account);
}

/** Saves the current screen as `screenshots/{theme}-{width}/{name}.png`. */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const {colorScheme, width, height, insets} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width, height});
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await waitForAnimationFrames(page);
    await page.screenshot({path: `screenshots/${colorScheme}-${width}/${name}.png`});
  }
}
