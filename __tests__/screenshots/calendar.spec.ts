import times from 'lodash/times';
import {DAY_MS, HOUR_MS} from '../../core/time/durations';
import {CALDAV_LOGIN} from '../../dev/services/calendar/calDavRoutes';
import {expect, getButton, getText, openTab, test} from '../support/browser';
import {buildCalendarAccount, buildEvent, MAYA_ATTENDEE} from '../support/calendar';
import {CALENDAR_SERVER_URL} from '../support/calendarBrowser';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

test('Calendar, briefing and follow-up', async ({page, demoAccount}) => {
  await demoAccount.saveRecords({
    calendarAccounts: [
      buildCalendarAccount({
        id: 'outlook',
        provider: 'microsoft',
        state: 'expired',
        error: 'calendar_unauthorized',
        lastSyncAt: Date.now() - 3 * DAY_MS,
      }),
    ],
    events: [
      buildEvent({
        id: 'planning',
        calendarAccountId: 'outlook',
        title: 'Quarterly planning with the product, design and customer success teams',
        startAt: Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + 5 * DAY_MS,
        location: 'https://meet.example.com/quarterly-planning',
        description: 'Please read the roadmap before we meet.',
        attendees: [
          MAYA_ATTENDEE,
          {name: 'David Okafor', email: 'd.okafor@northwind.example', contactId: null},
          ...times(10, index => ({name: '', email: `guest${index}@example.com`, contactId: null})),
        ],
      }),
    ],
  });
  await signInForScreenshots(page, demoAccount);
  await expect(getButton(page, 'Read briefing')).toBeVisible();
  await captureScreen(page, 'calendar-feed');
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar');
  await getButton(page, 'Show month').click();
  await captureScreen(page, 'calendar-month');

  await page.goto('/events/pilot-review');
  await expect(getText(page, 'Lena Fischer')).toBeVisible();
  await captureScreen(page, 'event-briefing');
  await getButton(page, 'Delete event').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-details');
  await getButton(page, 'Edit event').click();
  await captureScreen(page, 'event-edit');

  await page.goto('/events/planning');
  await expect(getButton(page, 'Brief me now')).toBeVisible();
  await captureScreen(page, 'event-synced');
  await getButton(page, 'Edit notes').click();
  await captureScreen(page, 'event-notes');

  await page.goto('/events/design-review/follow-up');
  await expect(getText(page, 'How did it go?')).toBeVisible();
  await captureScreen(page, 'event-follow-up');
});

test('Connecting a calendar', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await openTab(page, 'Calendar');
  await expect(getButton(page, 'Connect a calendar')).toBeVisible();
  await captureScreen(page, 'calendar-empty');
  await getButton(page, 'Connect a calendar').click();
  await captureScreen(page, 'calendar-sources');

  await getText(page, 'CalDAV server').click();
  await page.getByLabel('Server address').fill(CALENDAR_SERVER_URL);
  await page.getByLabel('User name').fill(CALDAV_LOGIN.username);
  await page.getByLabel('Password', {exact: true}).fill('incorrect');
  await getButton(page, 'Connect').click();
  await expect(getText(page, /didn’t accept/)).toBeVisible();
  await captureScreen(page, 'calendar-connect');

  await page.getByLabel('Password', {exact: true}).fill(CALDAV_LOGIN.password);
  await getButton(page, 'Connect').click();
  await expect(getText(page, 'Dentist')).toBeVisible();
  await captureScreen(page, 'calendar-empty-day');
  await page.goto('/integrations');
  await expect(getText(page, 'CalDAV server')).toBeVisible();
  await captureScreen(page, 'calendar-accounts');
  await getText(page, 'CalDAV server').click();
  await captureScreen(page, 'calendar-account');
});
