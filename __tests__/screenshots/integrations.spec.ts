import {randomInt} from 'node:crypto';
import {MINUTE_MS} from '../../core/time/durations';
import {createChatClient} from '../../dev/services/integrations/chatClient';
import {buildCardPage, buildPage, buildPublicPage} from '../extension/profilePages';
import {expect, getButton, getText, test} from '../support/browser';
import {enterPairingCode, launchExtension} from '../support/extension';
import {openPairingCode, passFileToPhone} from '../support/integrations';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

async function capturePopup(popup, name, expectedText) {
  await expect(popup.getByText(expectedText)).toBeVisible();
  for (const colorScheme of ['light', 'dark']) {
    await popup.emulateMedia({colorScheme});
    await popup
      .locator('body')
      .screenshot({path: `screenshots/${colorScheme}-390/extension-${name}.png`});
  }
}

test('Integrations, pairing and sharing', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await page.goto('/integrations');
  await expect(getText(page, 'Telegram')).toBeVisible();
  await captureScreen(page, 'integrations');

  const code = await openPairingCode(page, /^Telegram/);
  await captureScreen(page, 'pairing-bot');
  await createChatClient('telegram', String(randomInt(1e12))).sendInput({type: 'text', text: code});
  await expect(getText(page, 'Telegram is linked')).toBeVisible();
  await captureScreen(page, 'pairing-linked');
  await getButton(page, 'Done').click();

  await page.getByRole('switch', {name: 'Call recordings'}).click();
  await captureScreen(page, 'integrations-call-consent');
  await getButton(page, 'Agree and choose folder').click();
  await expect(getText(page, /^Your next recorded call/)).toBeVisible();
  await expect(getText(page, /^Your next recorded call/)).toBeHidden();
  await getText(page, 'Share to Afterword').scrollIntoViewIfNeeded();
  await captureScreen(page, 'integrations-linked');

  const codeRequest = new Promise(resolve => page.route('**/pairing-codes', resolve, {times: 1}));
  await getButton(page, /^WhatsApp/).click();
  await captureScreen(page, 'pairing-loading');
  await (await codeRequest).abort();
  await captureScreen(page, 'pairing-offline');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Copy')).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 11 * MINUTE_MS);
  await expect(getText(page, 'This code has expired')).toBeVisible();
  await captureScreen(page, 'pairing-expired');

  await passFileToPhone(page, 'shareSheet', 'PTT-20270112-WA0004.wav');
  await expect(getText(page, 'Add voice note')).toBeVisible();
  await captureScreen(page, 'shared-audio');
});

test('the extension’s popup', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await page.goto('/integrations');
  const code = await openPairingCode(page, /^Pair a browser/);
  await captureScreen(page, 'pairing-extension');

  const extension = await launchExtension();
  await extension.openPage(buildPage(''), 'https://www.linkedin.com/feed/');
  const popup = await extension.clickIcon();
  await capturePopup(popup, 'pair', 'Pair with your phone');
  await enterPairingCode(popup, 'BCD');
  await capturePopup(popup, 'pair-error', 'Enter the 10 letters');
  await enterPairingCode(popup, code);
  await capturePopup(popup, 'not-profile', 'Open a LinkedIn profile');

  await extension.openPage(buildPage(''));
  await capturePopup(await extension.clickIcon(), 'unrecognized', 'couldn’t read');
  await extension.openPage(buildCardPage());
  const captureRequest = new Promise(resolve =>
    extension.context.route('**/extension/profiles', resolve, {times: 1}),
  );
  const savingPopup = await extension.clickIcon();
  await capturePopup(savingPopup, 'saving', 'Saving this profile');
  await (await captureRequest).abort();
  await capturePopup(savingPopup, 'offline', 'You’re offline');
  await getButton(savingPopup, 'Try again').click();
  await capturePopup(savingPopup, 'saved', 'Saved to your contacts');
  await extension.openPage(buildPublicPage({jobTitle: 'Founder', image: undefined}));
  await capturePopup(await extension.clickIcon(), 'updated', 'New job');

  const [{id}] = await account.listRecords('channelLinks');
  await account.commit([{type: 'delete', collection: 'channelLinks', id}]);
  await capturePopup(await extension.clickIcon(), 'unlinked', 'was unlinked');
  await extension.context.close();
});
