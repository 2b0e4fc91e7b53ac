import {screen} from '@testing-library/react-native';
import {buildEnrichment, buildImportantDate, ROLE_CHANGE} from '../../support/contactFactories';
import {PHOTO_DATA_URI} from '../../support/device/contactServices';
import {buildContact, buildInteraction, buildPing, buildTask, NOW} from '../../support/factories';
import {
  createFakeBackend,
  enterText,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const MAYA = buildContact({id: 'maya', phones: ['+442079460500'], emails: ['a?bcc=b@example.com']});

function openContact(records = {}) {
  return renderApp({path: 'contacts/maya', records: {contacts: [MAYA], ...records}});
}

async function openEditor(records = {}) {
  const app = await openContact(records);
  await pressButton('Edit contact');
  return app;
}

function pressRole(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, {name}));
}

test('the timeline lists every kind of record, newest first', async () => {
  await openContact({
    interactions: [buildInteraction({contactIds: ['maya'], title: 'Coffee', occurredAt: NOW - 2})],
    pings: [buildPing({note: 'Said hello', at: NOW - 3})],
    tasks: [buildTask({contactId: 'maya', status: 'done', completedAt: NOW - 1})],
    enrichments: [buildEnrichment({roleChanges: [ROLE_CHANGE]})],
  });

  const rows = screen.getAllByText(/^(Coffee|Said hello|Task completed|New role)/);

  expect(rows.map(row => row.props.children)).toEqual([
    'New role: VP Product, Northwind',
    'Task completed',
    'Coffee',
    'Said hello',
  ]);
});

test('an upcoming birthday shows with the age', async () => {
  await openContact({importantDates: [buildImportantDate({year: 1987})]});

  expect(screen.getByText('Birthday tomorrow')).toBeOnTheScreen();
  expect(screen.getByText(/turns 40/)).toBeOnTheScreen();
});

test('after a call, the offered ping has the call channel', async () => {
  const {getRecords} = await openContact();

  await pressButton('Call');
  await pressButton('Log a ping');
  await pressButton('Log ping');

  expect(Object.values(getRecords().pings)).toMatchObject([{contactId: 'maya', channel: 'call'}]);
});

test('an e-mail address adds no parameter to the mailto URL', async () => {
  const {device} = await openContact();
  const openUrl = jest.spyOn(device, 'openUrl');

  await pressButton('Email');

  expect(openUrl).toHaveBeenCalledWith('mailto:a%3Fbcc%3Db@example.com');
});

test('undoing a ping recomputes lastTouchAt', async () => {
  const {getRecords} = await openContact();
  await pressButton('Ping');
  await pressButton('Log ping');

  await pressButton('Undo');

  expect(getRecords().contacts.maya.lastTouchAt).toBeNull();
});

test('Brief me says No prior context without history', async () => {
  await openContact();

  await pressButton('Brief me');

  expect(screen.getByText('No prior context')).toBeOnTheScreen();
});

test('a briefing line opens its source', async () => {
  await openContact({pings: [buildPing({note: 'Sent the guide'})]});
  await pressButton('Brief me');

  await pressRole('link', /Sent the guide/);

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Sent the guide');
});

test('clearing the profile shows how to fill it', async () => {
  await openContact({enrichments: [buildEnrichment({dimensions: {skills: ['Pricing']}})]});
  await pressRole('tab', 'Profile');

  await pressButton('Clear profile');

  expect(screen.getByRole('button', {name: 'Set up the extension'})).toBeOnTheScreen();
});

test('a shared vCard leaves out the notes', async () => {
  const {device} = await openContact({contacts: [{...MAYA, notes: 'Private'}]});
  const appendText = jest.spyOn(device.files, 'appendText');
  await pressButton('More');

  await pressButton(/^Share as vCard/);

  expect(appendText.mock.calls[0][1]).toContain('FN:Maya Chen');
  expect(appendText.mock.calls[0][1]).not.toContain('Private');
});

test('a downloaded photo shows after an offline restart', async () => {
  const records = {contacts: [{...MAYA, photoUrl: 'photos/portrait'}]};
  const backend = createFakeBackend(records);
  backend.database.readDocument.mockResolvedValue({id: 'portrait', dataUri: PHOTO_DATA_URI});
  const {device} = await renderApp({path: 'contacts/maya', backend});
  screen.unmount();

  await renderApp({path: 'contacts/maya', records, device});

  expect(screen.UNSAFE_queryAllByProps({imageUri: PHOTO_DATA_URI})).toHaveLength(1);
});

describe('the editor', () => {
  test('shows an invalid phone on its field and saves nothing', async () => {
    const {getRecords} = await openEditor();

    await enterText('Phone', '123');
    await pressButton('Save');

    expect(screen.getByText(/^Enter a valid phone number/)).toBeOnTheScreen();
    expect(getRecords().contacts.maya).toEqual(MAYA);
  });

  test('saves a second phone as E.164 in the region of the owner', async () => {
    const {getRecords} = await openEditor();

    await pressButton('Add another phone');
    await enterText('Phone 2', '020 7946 0999');
    await pressButton('Save');

    expect(getRecords().contacts.maya.phones).toEqual(['+442079460500', '+442079460999']);
  });

  test('warns when another contact has the typed e-mail address', async () => {
    await openEditor({contacts: [MAYA, buildContact({name: 'Zoë', emails: ['zoe@example.com']})]});

    await enterText('Email', 'Zoe@example.com');

    expect(screen.getByText(/^Zoë already has this email address/)).toBeOnTheScreen();
  });

  test('saves 29 February without a year', async () => {
    const {getRecords} = await openEditor();

    await pressButton('Add a date');
    await pressRole('radio', 'Feb');
    await pressRole('radio', '29');
    await pressButton('Done');
    await pressButton('Save');

    expect(Object.values(getRecords().importantDates)).toMatchObject([
      {contactId: 'maya', kind: 'birthday', month: 2, day: 29, year: null},
    ]);
  });

  test('offers the settings when the camera is denied', async () => {
    const {device} = await openEditor();
    jest.spyOn(device, 'pickPhoto').mockResolvedValue({status: 'denied'});

    await pressButton('Add photo');
    await pressButton('Take a photo');

    expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  });

  test('asks before discarding an edit', async () => {
    await openEditor();
    await enterText('Company', 'Northwind');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
