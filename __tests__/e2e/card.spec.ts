import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {expect, getButton, getText, goOffline, openTab, signIn, test} from '../support/browser';

/** Returns the address that the server assigned. */
async function publishCard(page, account) {
  await signIn(page, account);
  await openTab(page, 'Card');
  await getButton(page, 'Make it public').click();
  await expect(getText(page, 'Anyone with the link can see it')).toBeVisible();
  return (await account.readRecord('cards', 'card')).url;
}

async function decodeScreenshot(page) {
  const {data, width, height} = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test('acceptance check 8: the link of a card switched to private shows "This card is private"', async ({
  page,
  account,
}) => {
  const url = await publishCard(page, account);
  const viewerPage = await page.context().newPage();
  await viewerPage.goto(url);
  await expect(viewerPage.getByRole('heading')).toHaveText('Alex Rossi');

  await page.getByRole('switch', {name: 'Public'}).click();
  await expect(getText(page, 'Only you can see your card')).toBeVisible();
  await viewerPage.goto(url);

  await expect(viewerPage.getByRole('heading')).toHaveText('This card is private');
});

test("after an offline restart, a screenshot of the QR code decodes to the card's address", async ({
  page,
  account,
}) => {
  const url = await publishCard(page, account);
  await expect.poll(() => decodeScreenshot(page)).toBe(url);
  await goOffline(page);

  await page.goto('/');
  await openTab(page, 'Card');
  await getButton(page, 'Show QR code full screen').click();

  await expect(getButton(page, 'Close')).toBeVisible();
  await expect.poll(() => decodeScreenshot(page)).toBe(url);
});
