import {fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {buildCalendarAccount, buildEvent} from '../../support/calendar';
import {buildContact, buildTask, NOW} from '../../support/factories';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const MAYA = buildContact({id: 'maya', emails: ['maya@example.com']});
const MAYA_HISTORY = {contacts: [MAYA], tasks: [buildTask({contactId: 'maya'})]};

function renderEvent(fields = {}, records = {}, path = 'events/pilot') {
  return renderApp({path, records: {events: [buildEvent({id: 'pilot', ...fields})], ...records}});
}

describe('Calendar tab', () => {
  test('an expired account shows the reconnect banner', async () => {
    await renderApp({
      path: 'calendar',
      records: {
        calendarAccounts: [
          buildCalendarAccount({state: 'expired', error: 'calendar_unauthorized'}),
        ],
      },
    });

    expect(screen.getByText('Google Calendar stopped syncing')).toBeOnTheScreen();
  });

  test('swiping the week strip selects the next week', async () => {
    await renderApp({
      path: 'calendar',
      records: {events: [buildEvent({startAt: NOW + 7 * DAY_MS})]},
    });
    const strip = screen.getByTestId('week-strip');

    fireEvent(strip, 'momentumScrollEnd', {
      nativeEvent: {contentOffset: {x: 2 * strip.props.contentOffset.x}},
    });
    await flushUpdates();

    expect(screen.getByRole('button', {name: /1 event$/, selected: true})).toBeOnTheScreen();
  });

  test('an event without a title is not saved', async () => {
    const {getRecords} = await renderApp({path: 'calendar'});

    await pressButton('New event');
    await pressButton('Save');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(getRecords().events).toEqual({});
  });
});

describe('Event detail', () => {
  test('the briefing appears offline when the start is 60 minutes away', async () => {
    await renderEvent({startAt: NOW + 61 * MINUTE_MS}, MAYA_HISTORY);
    expect(screen.queryByText('You promised')).toBeNull();

    await flushUpdates(MINUTE_MS);

    expect(screen.getByText('You promised')).toBeOnTheScreen();
  });

  test('the owner can ask for the briefing earlier', async () => {
    await renderEvent({}, MAYA_HISTORY);

    await pressButton('Brief me now');

    expect(screen.getByText('Send the proposal')).toBeOnTheScreen();
  });

  test('a contact without history has "No prior context"', async () => {
    await renderEvent({startAt: NOW}, {contacts: [MAYA]});

    expect(screen.getByText('No prior context')).toBeOnTheScreen();
  });

  test('one tap adds an attendee as a contact', async () => {
    const {getRecords} = await renderEvent();

    await pressButton('Add as contact');

    expect(Object.values(getRecords().contacts)).toMatchObject([
      {name: 'Maya Chen', emails: ['maya@example.com'], source: 'event'},
    ]);
  });

  test('confirming a contact of the same name adds the address to that contact', async () => {
    const {getRecords} = await renderEvent({}, {contacts: [buildContact({name: 'Maya Chén'})]});

    await pressButton('Is this Maya?');
    await pressButton(/^Yes, this is/);

    expect(Object.values(getRecords().contacts)).toMatchObject([
      {name: 'Maya Chén', emails: ['maya@example.com']},
    ]);
  });

  test('a synced event says that it is read-only and has no edit button', async () => {
    await renderEvent({calendarAccountId: 'google'}, {calendarAccounts: [buildCalendarAccount()]});

    expect(screen.getByText(/Google Calendar · read-only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Edit event'})).toBeNull();
  });

  test('notes are saved on a synced event', async () => {
    const {getRecords} = await renderEvent({calendarAccountId: 'google'});

    await pressButton('Edit notes');
    await enterText('Notes', 'Bring the numbers');
    await pressButton('Save');

    expect(getRecords().events.pilot.notes).toBe('Bring the numbers');
  });

  test('the switch marks an event as professional', async () => {
    const {getRecords} = await renderEvent({calendarAccountId: 'google'});

    await pressElement(screen.getByRole('switch', {name: 'Professional event'}));

    expect(getRecords().events.pilot.professional).toBe(true);
  });

  test('"Record this meeting" preselects the attendees', async () => {
    await renderEvent({}, {contacts: [MAYA]});

    await pressButton('Record this meeting');
    await pressButton('Start recording');

    expect(screen.getByRole('button', {name: /From “Pilot review”/})).toHaveTextContent(
      /Maya Chen/,
    );
  });

  test('the follow-up link opens the sheet', async () => {
    await renderEvent({startAt: NOW - 2 * HOUR_MS}, {}, 'events/pilot/follow-up');

    expect(screen.getByText('Record a voice note')).toBeOnTheScreen();
  });
});
