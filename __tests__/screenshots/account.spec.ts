import {expect, getButton, getText, goOffline, goOnline, openTab, test} from '../support/browser';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

test('the card and its public page', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await openTab(page, 'Card');
  await expect(getButton(page, 'Make it public')).toBeVisible();
  await captureScreen(page, 'card-private');

  await getButton(page, 'Edit card').click();
  for (const [label, text] of Object.entries({
    Link: 'brightline.example.com',
    Phone: '555-01',
    Email: 'alex@example.com',
    'Short bio': 'I help small teams make sense of their product data. Always up for a coffee.',
    Company: 'Brightline',
    'Job title': 'Founder',
  })) {
    await page.getByLabel(label, {exact: true}).fill(text);
  }
  await getText(page, 'AR').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'card-edit');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'card-edit-invalid');
  await page.getByLabel('Phone', {exact: true}).fill('020 7946 0958');
  await getButton(page, 'Save').click();

  await goOffline(page);
  await getButton(page, 'Make it public').click();
  await captureScreen(page, 'card-publishing-offline');
  await goOnline(page);
  await getButton(page, 'Show QR code full screen').click();
  await captureScreen(page, 'card-qr-code');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'card-public');
  await getButton(page, /^Preview/).click();
  await captureScreen(page, 'card-preview');

  const {url} = await account.readRecord('cards', 'card');
  await page.goto(`${url}0`);
  await captureScreen(page, 'public-card-private');
  await page.goto(url);
  await captureScreen(page, 'public-card');
  await page.setViewportSize({width: 1280, height: 720});
  await page.screenshot({path: 'screenshots/dark-1280/public-card.png'});
});

test('settings', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings');

  for (const [name, rowName] of Object.entries({
    profile: /^Alex Rossi/,
    export: /^Export everything/,
    'app-language': /^App language/,
    timezone: /^Time zone/,
    'phone-region': /^Phone region/,
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    about: 'About Afterword',
    password: 'Change password',
    deletion: 'Delete account',
  })) {
    await getButton(page, rowName).click();
    await captureScreen(page, `settings-${name}`);
    await getButton(page, /^(Back|Close)$/).click();
  }
  await captureScreen(page, 'settings-end');

  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByLabel('Password', {exact: true}).fill('wrong password');
  await getButton(page, 'Delete my account').click();
  await expect(getText(page, /isn’t your current password/)).toBeVisible();
  await captureScreen(page, 'settings-deletion-refused');

  await getButton(page, /^Export your data first/).click();
  await page.route('**/account/export', () => undefined);
  await getButton(page, /^Everything/).click();
  await captureScreen(page, 'settings-export-running');
  await getButton(page, 'Cancel').click();
  await goOffline(page);
  await captureScreen(page, 'settings-export-offline');
});
