import {act, fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS} from '../../../core/time/durations';
import {
  buildEncounter,
  buildExhibitor,
  buildMatch,
  buildParticipant,
  buildSummit,
  SUMMIT_START,
} from '../../support/eventMode';
import {buildContact, NOW} from '../../support/factories';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const MAYA = buildContact({id: 'maya'});

function renderEventMode(fields = {}, records = {}, path = 'mode') {
  return renderApp({
    path: `events/summit/${path}`,
    records: {events: [buildSummit(fields)], ...records},
  });
}

describe('overview', () => {
  test.each([
    ['Upcoming', NOW + HOUR_MS],
    ['Live now', NOW - HOUR_MS],
    ['Ended', NOW - DAY_MS],
  ])('shows the phase "%s"', async (label, startAt) => {
    await renderEventMode({startAt});

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('the map shows the calendar’s position', async () => {
    await renderEventMode({lat: 38.77, lng: -9.09});

    expect(screen.getByTestId('map', {includeHiddenElements: true}).props.state.position).toEqual({
      lat: 38.77,
      lng: -9.09,
    });
  });

  test('the address can be copied without a position', async () => {
    const {device} = await renderEventMode({location: 'FIL, Lisbon'});
    const copyText = jest.spyOn(device, 'copyText');

    await pressButton(/^Copy address/);

    expect(copyText).toHaveBeenCalledWith('FIL, Lisbon');
  });

  test('typed coordinates become the position', async () => {
    const {getRecords} = await renderEventMode();
    await pressButton('Set the location on the map');

    await enterText('Tap the map, or type coordinates', '38.77, -9.09');
    await pressButton('Save');

    expect(getRecords().events.summit.customPosition).toEqual({lat: 38.77, lng: -9.09});
  });

  test('invalid coordinates get an error on the field', async () => {
    await renderEventMode();
    await pressButton('Set the location on the map');

    await enterText('Tap the map, or type coordinates', 'Lisbon');
    await pressButton('Save');

    expect(screen.getByText(/^Enter a latitude and a longitude/)).toBeOnTheScreen();
  });
});

describe('lists', () => {
  test('unranked exhibitors show a request for goals and no score', async () => {
    await renderEventMode({}, {exhibitors: [buildExhibitor()]});

    expect(screen.getByText('What are you here for?')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  test('an exhibitor’s reason names the contact who works there', async () => {
    const exhibitor = buildExhibitor({
      score: 0.9,
      reason: 'Relevant',
      contactId: 'maya',
      contactCount: 1,
    });
    await renderEventMode({}, {contacts: [MAYA], exhibitors: [exhibitor]});

    expect(screen.getByText('Relevant · Maya Chen works here')).toBeOnTheScreen();
  });

  test('Retry clears the error of a failed ranking', async () => {
    const {backend} = await renderEventMode({}, {exhibitors: [buildExhibitor()]});
    backend.api.request.mockResolvedValue({});

    await pressButton('Retry');

    expect(screen.queryByText('We couldn’t refresh your suggestions.')).toBeNull();
  });

  test('the form adds an agenda item at the start of the event', async () => {
    const {getRecords} = await renderEventMode({}, {}, 'mode?list=agendaItems');
    await pressButton('Add by hand');

    await enterText('Title', 'Keynote');
    await pressButton('Save');

    expect(Object.values(getRecords().agendaItems)).toMatchObject([
      {title: 'Keynote', eventId: 'summit', startAt: SUMMIT_START},
    ]);
  });

  test('Undo restores a removed exhibitor with its star and without the server’s score', async () => {
    const {getRecords} = await renderEventMode(
      {},
      {exhibitors: [buildExhibitor({id: 'kumo', starred: true, score: 0.9})]},
    );
    await pressElement(screen.getByText('Kumo Labs'));
    await pressButton('Remove');

    await pressButton('Undo');

    expect(getRecords().exhibitors.kumo).toMatchObject({starred: true, score: null});
  });

  test('one tap adds a match as a tagged contact', async () => {
    const records = {
      participants: [buildParticipant({id: 'lena', company: 'Brisk'})],
      matches: [buildMatch({participantId: 'lena'})],
    };
    const {getRecords} = await renderEventMode({}, records, 'mode?list=participants');

    await pressButton('Add Lena Fischer as a contact');

    expect(Object.values(getRecords().contacts)).toMatchObject([
      {name: 'Lena Fischer', company: 'Brisk', tags: ['Product Summit'], source: 'event'},
    ]);
  });

  test('a file past the limit is refused before any upload', async () => {
    const {device} = await renderEventMode();
    jest.spyOn(device, 'pickFile').mockResolvedValue({name: 'list.csv', byteCount: 6_000_000});
    await pressButton('Import a list');

    await pressButton('Choose a file');

    expect(screen.getByText(/^A file can be up to 5 MB/)).toBeOnTheScreen();
  });
});

describe('I met someone', () => {
  async function renderEncounter(name: string, contacts = [MAYA]) {
    const app = await renderEventMode({startAt: NOW - HOUR_MS}, {contacts});
    await pressButton('I met someone');
    await enterText('Name', name);
    return app;
  }

  test('a suggested contact gets the note', async () => {
    const {getRecords} = await renderEncounter('may');
    await pressElement(screen.getByText('Maya Chen'));

    await enterText('Note', 'Wants a demo');
    await pressButton('Save');

    expect(Object.values(getRecords().pings)).toMatchObject([
      {contactId: 'maya', note: 'Wants a demo'},
    ]);
  });

  test.each([
    ['Maya Chen', 1],
    ['Maya', 2],
  ])('typing the existing name "%s" leaves %d contacts', async (name, expectedCount) => {
    const {getRecords} = await renderEncounter(name, [buildContact({name})]);

    await pressButton('Save');

    expect(Object.keys(getRecords().contacts)).toHaveLength(expectedCount);
  });

  test('a voice note is linked to the person and to the event', async () => {
    const {device, getRecords} = await renderEncounter('Maya Chen');
    await pressButton('Save with a voice note');
    await pressButton('Start recording');
    await act(() => device.audioRecorder.captureAudio('speech'));

    await pressButton(/^Stop/);

    expect(Object.values(getRecords().interactions)).toMatchObject([
      {kind: 'voice_note', contactIds: ['maya'], eventId: 'summit'},
    ]);
  });

  test('a name is required', async () => {
    await renderEncounter(' ');

    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});

describe('post-event flow', () => {
  async function startFlow() {
    const records = {
      contacts: [MAYA, buildContact({id: 'david', name: 'David Okafor'})],
      encounters: [buildEncounter({metAt: 1}), buildEncounter({contactId: 'david', metAt: 2})],
    };
    const app = await renderEventMode({startAt: NOW - DAY_MS}, records, 'people-met');
    await pressButton('Start following up');
    return app;
  }

  test('Undo deletes the ping and returns to its person', async () => {
    const {getRecords} = await startFlow();
    await pressButton('Log ping');

    await pressButton('Undo');

    expect(getRecords().pings).toEqual({});
    expect(screen.getByRole('heading', {name: 'Maya Chen'})).toBeOnTheScreen();
  });

  test('a double tap follows up with one person', async () => {
    const {getRecords} = await startFlow();

    fireEvent.press(screen.getByRole('button', {name: 'Log ping'}));
    await flushUpdates(100);
    await pressButton('Log ping');

    expect(Object.values(getRecords().pings)).toMatchObject([{contactId: 'maya'}]);
  });
});
