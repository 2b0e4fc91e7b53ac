import {expect, type Page} from '@playwright/test';
import {buildUpdateWrite} from '../../core/records/writes';
import {listAccessibilityViolations} from './accessibility';
import {signIn} from './browser';
import type {TestAccount} from './testAccount';

const VARIANTS = [
  {colorScheme: 'light', width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {colorScheme: 'dark', width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {colorScheme: 'light', width: 390, height: 844, insets: {top: 47, bottom: 34}},
  {colorScheme: 'dark', width: 390, height: 844, insets: {top: 47, bottom: 34}},
] as const;

const SETTLING_FRAME_COUNT = 20;

/** The specs navigate in English, and the app switches to this BCP 47 tag for each capture. */
const {SCREENSHOT_LOCALE} = process.env;

/** Changes the phone's language and returns to the app, which then follows it. */
function setPhoneLocale(page: Page, locale?: string) {
  return page.evaluate(languageTag => {
    Object.defineProperty(navigator, 'languages', {
      value: [languageTag ?? navigator.language],
      configurable: true,
    });
    window.dispatchEvent(new Event('languagechange'));
    document.dispatchEvent(new Event('visibilitychange'));
  }, locale);
}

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

async function captureVariants(page: Page, name: string, directoryPrefix: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const {colorScheme, width, height, insets} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width, height});
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await waitForAnimationFrames(page);
    await page.screenshot({
      path: `screenshots/${directoryPrefix}${colorScheme}-${width}/${name}.png`,
    });
    if (width === 390) {
      expect.soft(await listAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}

/** Checks the current screen's labels and contrast, and saves it as `screenshots/[{locale}-]{theme}-{width}/{name}.png`. */
export async function captureScreen(page: Page, name: string) {
  if (!SCREENSHOT_LOCALE) {
    return captureVariants(page, name, '');
  }
  await setPhoneLocale(page, SCREENSHOT_LOCALE);
  await captureVariants(page, name, `${SCREENSHOT_LOCALE}-`);
  await setPhoneLocale(page);
}
