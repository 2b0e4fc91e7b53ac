import {buildUpdateWrite} from '../../core/records/writes';
import {DAY_MS, HOUR_MS} from '../../core/time/durations';
import {chooseFile, expect, getButton, getText, goOffline, openTab, test} from '../support/browser';
import {waitUntilMapIsDrawn} from '../support/eventMap';
import {buildSummit} from '../support/eventMode';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

function scrollToTabs(page) {
  return page.getByRole('tab', {name: 'My agenda'}).evaluate(tab => {
    tab.style.scrollMarginTop = '115px';
    tab.scrollIntoView();
  });
}

test('Event mode before and during an event', async ({page, demoAccount}) => {
  await demoAccount.commit([
    buildUpdateWrite('events', 'product-summit', {startAt: Date.now() - HOUR_MS}),
  ]);
  await signInForScreenshots(page, demoAccount);
  await page.goto('/events/product-summit/mode');
  await waitUntilMapIsDrawn(page);
  await expect(page.getByLabel('Finding what fits you')).toBeHidden();
  await captureScreen(page, 'event-mode');
  await page.getByRole('checkbox', {name: 'Star Kumo Labs'}).click();
  await scrollToTabs(page);
  await captureScreen(page, 'event-exhibitors');
  await openTab(page, 'My agenda');
  await page.getByRole('checkbox', {name: /Raising a seed/}).click();
  await page.getByRole('checkbox', {name: /Analytics without/}).click();
  await scrollToTabs(page);
  await captureScreen(page, 'event-agenda');
  await getText(page, 'Analytics without a data team').click();
  await captureScreen(page, 'event-item-edit');
  await getButton(page, 'Close').click();
  await openTab(page, 'Matches');
  await scrollToTabs(page);
  await captureScreen(page, 'event-matches');
  await getButton(page, 'Add participants').click();
  await captureScreen(page, 'event-list-menu');
  await getText(page, 'Add by hand').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'event-participant-form');
  await getButton(page, 'Close').click();
  await openTab(page, 'Exhibitors');
  await getButton(page, 'Search this list').click();
  await page.getByPlaceholder('Search this list').fill('zeppelin');
  await captureScreen(page, 'event-no-results');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'I met someone').click();
  await page.getByLabel('Name', {exact: true}).fill('Ma');
  await captureScreen(page, 'event-encounter');
  await getText(page, 'Marta Nowak').click();
  await page.getByLabel('Note', {exact: true}).fill('Rebuilding their reporting this spring.');
  await captureScreen(page, 'event-encounter-chosen');
  await getButton(page, 'Save').click();

  await goOffline(page);
  await getButton(page, 'Open the map').click();
  await expect(getButton(page, 'Move the pin')).toBeVisible();
  await waitUntilMapIsDrawn(page);
  await expect(getText(page, 'Saved Marta Nowak')).toBeHidden();
  await captureScreen(page, 'event-map-offline');
});

test('Event mode after an event', async ({page, demoAccount}) => {
  await signInForScreenshots(page, demoAccount);
  await page.goto('/events/founders-night/mode');
  await waitUntilMapIsDrawn(page);
  await captureScreen(page, 'event-over');
  await getButton(page, 'Follow up').click();
  await captureScreen(page, 'event-people-met');
  await getButton(page, 'Start following up').click();
  await captureScreen(page, 'event-step-ping');
  await openTab(page, 'Remind me');
  await captureScreen(page, 'event-step-task');
  await getButton(page, 'Add task').click();
  await getButton(page, 'Log ping').click();
  await getButton(page, 'Skip').click();
  await expect(getButton(page, 'Undo')).toBeHidden();
  await captureScreen(page, 'event-summary');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'event-people-done');
});

test('Event mode without data, and its imports', async ({page, account}) => {
  const startAt = Math.ceil(Date.now() / DAY_MS) * DAY_MS + 9 * HOUR_MS;
  await account.saveRecords({
    events: [buildSummit({startAt, location: 'Messe Berlin, Messedamm 22, 14055 Berlin'})],
  });
  await signInForScreenshots(page, account);
  await page.goto('/events/summit/people-met');
  await expect(getText(page, 'Who did you meet?')).toBeVisible();
  await captureScreen(page, 'event-people-empty');
  await page.goto('/events/summit/mode');
  await expect(getText(page, 'Who’s exhibiting?')).toBeVisible();
  await captureScreen(page, 'event-empty');

  await getButton(page, 'Import a list').click();
  await captureScreen(page, 'event-import');
  await chooseFile(page, 'Choose a file', {
    name: 'list.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await expect(getText(page, 'We couldn’t read this list')).toBeVisible();
  await captureScreen(page, 'event-import-refused');
  await getButton(page, 'Choose another source').click();
  await page
    .getByLabel('One exhibitor on each line')
    .fill(
      'Kumo Labs – Product analytics\nThe International Federation of Industrial Measurement and Control Engineers – Standards',
    );
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 2 exhibitors').click();
  await expect(getText(page, 'What are you here for?')).toBeVisible();
  await expect(getText(page, 'Imported 2 exhibitors')).toBeHidden();
  await captureScreen(page, 'event-no-goals');
  await getButton(page, 'Add your goals').click();
  await captureScreen(page, 'event-goals');
  await getButton(page, 'Close').click();
  await getButton(page, 'Set the location on the map').click();
  await waitUntilMapIsDrawn(page);
  await captureScreen(page, 'event-map-edit');
  await page.getByLabel('Tap the map, or type coordinates').fill('-16.8, 179.99');
  await captureScreen(page, 'event-map-antimeridian');
  await getButton(page, 'Clear').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'My agenda');
  await getButton(page, 'Import a list').click();
  await page
    .getByLabel('One session on each line')
    .fill(
      '9:30–10:15 Opening keynote – Main stage\n11:00–10:00 Pricing workshop – Room 2\n12:00 Lunch',
    );
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Import 2 sessions')).toBeVisible();
  await captureScreen(page, 'event-import-review');
  await getText(page, 'Listed in London time').click();
  await captureScreen(page, 'event-import-zone');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await getButton(page, 'Match columns').click();
  await captureScreen(page, 'event-import-columns');
});
