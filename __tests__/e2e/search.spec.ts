import times from 'lodash/times';
import {buildUpdateWrite} from '../../core/records/writes';
import {formatOffset} from '../../core/time/durations';
import audioManifest from '../../dev/seed/audio/manifest.json';
import {expect, getButton, getText, goOffline, signIn, test} from '../support/browser';
import {buildTask} from '../support/factories';

const SCORECARD_START_MS = audioManifest['coffee-with-priya'].lineStartsMs[7];

async function searchFor(page, query) {
  await getButton(page, 'Search').click();
  await page.getByLabel('Search everything').fill(query);
}

test('a query leads to the playing moment, whose transcript is then searchable offline', async ({
  page,
  demoAccount,
}) => {
  await signIn(page, demoAccount);
  await searchFor(page, '"hiring scorecard" mess');

  await getButton(page, /Coffee with Priya.*hiring scorecard/)
    .getByText(formatOffset(SCORECARD_START_MS))
    .click();

  await expect(getButton(page, 'Pause')).toBeVisible();
  const positionMs = Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
  expect(positionMs).toBeGreaterThanOrEqual(SCORECARD_START_MS);
  await expect(getText(page, /^That would be wonderful/)).toBeInViewport();

  await goOffline(page);
  await getButton(page, 'Back').click();
  await page.getByLabel('Search everything').fill('congratul');

  await expect(getText(page, /^You’re offline. Searching/)).toBeVisible();
  await expect(getButton(page, /Coffee with Priya.*Congratulations/)).toBeVisible();
});

test('an edit on another device appears in an open search', async ({page, account}) => {
  await account.saveRecords({tasks: [buildTask({id: 'guide'})]});
  await signIn(page, account);
  await searchFor(page, 'porto');
  await expect(getText(page, 'No results for “porto”')).toBeVisible();

  await account.commit([buildUpdateWrite('tasks', 'guide', {title: 'Send the Porto guide'})]);

  await expect(getText(page, 'Send the Porto guide')).toBeVisible();
});

test('scrolling loads every page of a group', async ({page, account}) => {
  await account.saveRecords({tasks: times(25, index => buildTask({title: `Invoice ${index}`}))});
  await signIn(page, account);
  await searchFor(page, 'invoice');
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, 'Tasks · 25')).toBeVisible({timeout: 500});
  }).toPass();
});
