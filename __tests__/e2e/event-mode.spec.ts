import {buildFollowUpReminder} from '../../core/calendar/reminders';
import {DAY_MS, HOUR_MS} from '../../core/time/durations';
import {
  chooseFile,
  expect,
  getButton,
  getText,
  goOffline,
  goOnline,
  openTab,
  signIn,
  test,
} from '../support/browser';
import {getMapFrame, waitUntilMapIsDrawn} from '../support/eventMap';
import {buildEncounter, buildExhibitor, buildSummit} from '../support/eventMode';
import {buildContact, buildUser} from '../support/factories';

const EXHIBITOR_FILE = {
  name: 'exhibitors.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Company;Description\nDeskbird;Office furniture\nFieldstone;Seed fund\n;Orphan\nKumo Labs;Product analytics',
  ),
};

test('an event is marked professional, and its imported exhibitors are ranked by the goals', async ({
  page,
  account,
}) => {
  await account.saveRecords({
    events: [buildSummit({professional: false, startAt: Date.now() + DAY_MS})],
  });
  await signIn(page, account);
  await page.goto('/events/summit');
  await page.getByRole('switch', {name: 'Professional event'}).click();
  await getButton(page, 'Open event mode').click();

  await getButton(page, 'Import a list').click();
  await chooseFile(page, 'Choose a file', EXHIBITOR_FILE);
  await expect(getText(page, 'Row 4 · No name')).toBeVisible();
  await getButton(page, 'Import 3 exhibitors').click();
  await getButton(page, /What are you here for/).click();
  await page.getByLabel('Goals for this event').fill('Find an analytics partner');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Kumo Labs \d\d%.*Matches your goal “analytics”/)).toBeVisible();

  await getButton(page, /^Edit your goals/).click();
  await page.getByLabel('Goals for this event').fill('Talk to a seed fund');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Fieldstone \d\d%/)).toBeVisible();
  await expect(getButton(page, /^Kumo Labs 0%/)).toBeVisible();

  await page.getByRole('checkbox', {name: 'Star Fieldstone'}).click();
  await expect
    .poll(async () => (await account.listRecords('exhibitors')).filter(({starred}) => starred))
    .toMatchObject([{name: 'Fieldstone'}]);
});

test('agenda items are pasted, recommended and selected with an overlap warning', async ({
  page,
  account,
}) => {
  await account.saveRecords({
    events: [buildSummit({goals: 'pricing', startAt: Date.now() + 2 * DAY_MS})],
  });
  await signIn(page, account);
  await page.goto('/events/summit/mode?list=agendaItems');

  await getButton(page, 'Import a list').click();
  await page
    .getByLabel('One session on each line')
    .fill('9:30–10:15 Keynote – Main stage\n10:00–11:00 Pricing workshop');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 2 sessions').click();
  await expect(getButton(page, /Pricing workshop Recommended/)).toBeVisible();
  await page.getByRole('checkbox', {name: 'Go to Keynote'}).click();
  await page.getByRole('checkbox', {name: 'Go to Pricing workshop'}).click();

  await expect(getText(page, 'Overlaps with “Keynote”')).toBeVisible();
  await expect
    .poll(() => account.listRecords('agendaItems'))
    .toMatchObject([{selected: true}, {selected: true}]);
});

test('offline, the map is drawn without a request, and a dropped pin and a person met are saved', async ({
  page,
  account,
}) => {
  await account.saveRecords({
    events: [
      buildSummit({startAt: Date.now() - HOUR_MS, customPosition: {lat: 38.77, lng: -9.09}}),
    ],
  });
  await signIn(page, account);
  await openTab(page, 'Calendar');
  const eventRow = getButton(page, /Product Summit.*Event mode/).first();
  await expect(eventRow).toBeVisible();
  await goOffline(page);
  const mapRequests = [];
  page.on('request', request => {
    if (request.frame() !== page.mainFrame() && !request.isNavigationRequest()) {
      mapRequests.push(request.url());
    }
  });

  await eventRow.click();
  await getButton(page, 'Open the map').click();
  await getButton(page, 'Move the pin').click();
  await waitUntilMapIsDrawn(page);
  await getMapFrame(page)
    .locator('#map')
    .click({position: {x: 195, y: 20}});
  await getButton(page, 'Save').click();
  await getButton(page, 'I met someone').click();
  await page.getByLabel('Name', {exact: true}).fill('Noor Haddad');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'You’ve met 1 person so far')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => account.listRecords('contacts'))
    .toMatchObject([{name: 'Noor Haddad', tags: ['Product Summit']}]);
  expect((await account.readRecord('events', 'summit')).customPosition.lat).toBeGreaterThan(39);
  expect(mapRequests).toEqual([]);
});

test('the follow-up notification opens the post-event flow, which ends with a summary', async ({
  page,
  account,
}) => {
  const event = buildSummit({
    startAt: Date.now() - DAY_MS,
    briefingDueAt: null,
    followUpDueAt: null,
  });
  await account.saveRecords({
    events: [event],
    contacts: [
      buildContact({id: 'maya'}),
      buildContact({id: 'david', name: 'David Okafor'}),
      buildContact({id: 'hiro', name: 'Hiro Sato'}),
    ],
    encounters: ['maya', 'david', 'hiro'].map((contactId, metAt) =>
      buildEncounter({contactId, metAt}),
    ),
    notifications: [
      {
        ...buildFollowUpReminder(event, buildUser()),
        createdAt: Date.now(),
        readAt: null,
        expiresAt: null,
      },
    ],
  });
  await signIn(page, account);

  await getButton(page, /^Notifications/).click();
  await getText(page, 'How did “Product Summit” go?').click();
  await getButton(page, 'Start following up').click();
  await getButton(page, 'Log ping').click();
  await expect(page.getByRole('heading', {name: '2 of 3'})).toBeVisible();
  await openTab(page, 'Remind me');
  await getButton(page, 'Add task').click();
  await getButton(page, 'Skip').click();

  await expect(getText(page, 'You met 3 people at Product Summit.')).toBeVisible();
  await expect
    .poll(() => account.listRecords('tasks'))
    .toMatchObject([{title: 'Follow up with David Okafor', contactId: 'david'}]);
  expect(await account.listRecords('pings')).toMatchObject([
    {contactId: 'maya', channel: 'message'},
  ]);
});

test('deleting an event deletes its exhibitors', async ({page, account}) => {
  await account.saveRecords({events: [buildSummit()], exhibitors: [buildExhibitor()]});
  await signIn(page, account);
  await page.goto('/events/summit/mode');

  await getButton(page, 'Briefing and details').click();
  await getButton(page, 'Delete event').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Delete/})
    .click();

  await expect(page.getByRole('heading', {name: 'Feed'})).toBeVisible();
  await expect.poll(() => account.listRecords('exhibitors')).toEqual([]);
});
