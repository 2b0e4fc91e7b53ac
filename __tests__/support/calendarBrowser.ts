import type {Page} from '@playwright/test';
import {generateId} from '../../core/records/ids';
import {getLoopbackUrl, PORTS} from '../../dev/addresses';
import type {FakeEvent} from '../../dev/services/calendar/fakeCalendarAccount';
import {getButton, openTab} from './browser';

export const CALENDAR_SERVER_URL = getLoopbackUrl(PORTS.calendars);

/** Returns the address of a new feed on the fake calendar server. */
export async function publishFeed(events: FakeEvent[]) {
  const id = generateId();
  await fetch(`${CALENDAR_SERVER_URL}/feeds`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({id, name: 'alex@climbing.example', events}),
  });
  return `${CALENDAR_SERVER_URL}/ics/${id}.ics`;
}

/** Chooses a source from the empty Calendar tab. */
export async function chooseCalendarSource(page: Page, title: string) {
  await openTab(page, 'Calendar');
  await getButton(page, 'Connect a calendar').click();
  await page.getByRole('dialog').getByText(title, {exact: true}).click();
}
