import {MINUTE_MS} from '../../core/time/durations';
import {
  dispatchDueJobs,
  expect,
  getButton,
  getText,
  openTab,
  signIn,
  test,
} from '../support/browser';
import {buildFakeEvent} from '../support/calendar';
import {chooseCalendarSource, publishFeed} from '../support/calendarBrowser';
import {buildContact, buildTask} from '../support/factories';

const MAYA = buildContact({id: 'maya', emails: ['maya@example.com']});

test('acceptance check 7: the briefing of a synced event appears at 60 minutes, not at 61', async ({
  page,
  account,
}) => {
  // Far enough ahead that neither the real clock nor another test's dispatch makes it due first.
  const startAt = Math.ceil(Date.now() / MINUTE_MS + 64) * MINUTE_MS;
  const readBriefing = async () => (await account.listRecords('events'))[0].briefing;
  await account.saveRecords({contacts: [MAYA], tasks: [buildTask({contactId: 'maya'})]});
  await page.clock.setSystemTime(startAt - 62 * MINUTE_MS);
  await signIn(page, account);
  await chooseCalendarSource(page, 'Calendar link');
  await page.getByLabel('Calendar address').fill(await publishFeed([buildFakeEvent({startAt})]));
  await getButton(page, 'Connect').click();
  await getButton(page, /Pilot review/).click();

  await dispatchDueJobs(startAt - 61 * MINUTE_MS);
  await expect(getButton(page, 'Brief me now')).toBeVisible();
  expect(await account.listRecords('events')).toMatchObject([
    {briefing: null, briefingDueAt: startAt - 60 * MINUTE_MS},
  ]);

  await dispatchDueJobs(startAt - 60 * MINUTE_MS);
  await expect(getText(page, 'Send the proposal')).toBeVisible();
  await expect.poll(readBriefing).toBe('Maya Chen · You promised: Send the proposal');
  await expect.poll(() => account.listRecords('notifications')).toMatchObject([{kind: 'briefing'}]);
});

test('a Google account is connected, synced with another calendar and disconnected', async ({
  page,
  account,
}) => {
  const listTitles = async () => (await account.listRecords('events')).map(({title}) => title);
  await signIn(page, account);
  const consentPage = page.waitForEvent('popup');
  await chooseCalendarSource(page, 'Google Calendar');
  await (await consentPage).getByRole('link', {name: 'Allow'}).click();

  await page.getByRole('checkbox', {name: 'Family'}).click();
  await getButton(page, 'Save and sync').click();
  await expect
    .poll(listTitles)
    .toEqual(expect.arrayContaining(['Weekly check-in', 'Family dinner']));

  await getButton(page, 'Disconnect').click();
  await page.getByRole('alertdialog').getByRole('button', {name: 'Disconnect'}).click();
  await expect(getText(page, 'Walk in prepared')).toBeVisible();
});

test('a local event is created with an attendee, edited and deleted', async ({page, account}) => {
  const listEvents = () => account.listRecords('events');
  await account.saveRecords({contacts: [MAYA]});
  await signIn(page, account);
  await openTab(page, 'Calendar');

  await getButton(page, 'New event').click();
  await page.getByLabel('Title').fill('Lunch');
  await getButton(page, 'Add attendees').click();
  await page.getByRole('checkbox', {name: 'Maya Chen'}).click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Remove Maya Chen')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect.poll(listEvents).toMatchObject([{title: 'Lunch', attendees: [{contactId: 'maya'}]}]);

  await getButton(page, /Lunch/).click();
  await getButton(page, 'Edit event').click();
  await page.getByRole('switch', {name: 'All day'}).click();
  await getButton(page, 'Save').click();
  await expect.poll(listEvents).toMatchObject([{allDay: true}]);

  await getButton(page, 'Delete event').click();
  await getButton(page, 'Delete').click();
  await expect.poll(listEvents).toEqual([]);
});
