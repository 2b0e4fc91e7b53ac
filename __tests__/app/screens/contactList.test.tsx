import {fireEvent, screen} from '@testing-library/react-native';
import * as contactSearch from '../../../core/contacts/contactSearch';
import * as avatars from '../../../core/design/avatars';
import {DAY_MS} from '../../../core/time/durations';
import {buildContact, NOW} from '../../support/factories';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const CONTACTS = [
  buildContact({id: 'maya', tags: ['client'], cadenceDays: 7, lastTouchAt: NOW - 8 * DAY_MS}),
  buildContact({id: 'zoe', name: 'Zoë Martin', tags: ['client', 'press'], circle: 3}),
  buildContact({id: 'lena', name: 'Lena Fischer', deletedAt: NOW - DAY_MS}),
];

function openContacts(contacts = CONTACTS) {
  return renderApp({path: 'contacts', records: {contacts}});
}

async function chooseMenuAction(title: string) {
  await pressButton('Sort and more');
  await pressButton(title);
}

async function selectAllContacts() {
  await chooseMenuAction('Select contacts');
  await pressButton('Select all');
}

test('typing filters the list, ignoring accents', async () => {
  await openContacts();

  await enterText('Name, company or tag', 'zoe');

  expect(screen.getByText('Zoë Martin')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Chen')).toBeNull();
});

test('a ping renders no other row and does not sort the contacts again', async () => {
  await openContacts();
  await pressButton('Ping Maya Chen');
  const getInitials = jest.spyOn(avatars, 'getInitials');
  const compareEntries = jest.spyOn(contactSearch, 'compareEntries');

  await pressButton('Log ping');

  expect(new Set(getInitials.mock.calls.flat())).toEqual(new Set(['Maya Chen']));
  expect(compareEntries).not.toHaveBeenCalled();
});

test('the link of a cadence reminder opens the overdue list', async () => {
  await renderApp({path: 'contacts?filter=overdue', records: {contacts: CONTACTS}});

  expect(screen.getByRole('button', {name: 'Overdue · 1', selected: true})).toBeOnTheScreen();
});

test('a long press starts a selection', async () => {
  await openContacts();

  fireEvent(screen.getByText('Maya Chen'), 'longPress');
  await flushUpdates();

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('Undo gives each selected contact its own circle back', async () => {
  const {getRecords} = await openContacts();
  await selectAllContacts();
  await pressElement(screen.getAllByRole('button', {name: 'Circle'}).at(-1));
  await pressButton(/^Circle 1/);
  expect(getRecords().contacts).toMatchObject({maya: {circle: 1}, zoe: {circle: 1}});

  await pressButton('Undo');

  expect(getRecords().contacts).toMatchObject({maya: {circle: null}, zoe: {circle: 3}});
});

test('a typed tag is added to every selected contact', async () => {
  const {getRecords} = await openContacts();
  await selectAllContacts();
  await pressButton('Tags');

  await enterText('Find or create a tag', ' summit ');
  await pressElement(screen.getAllByRole('button', {name: 'Done'}).at(-1));

  expect(getRecords().contacts).toMatchObject({
    maya: {tags: ['client', 'summit']},
    zoe: {tags: ['client', 'press', 'summit']},
  });
});

test('after deleting every contact, Recently deleted stays reachable', async () => {
  await openContacts();
  await selectAllContacts();

  await pressButton('Delete');
  await pressButton('Recently deleted');

  expect(screen.getAllByText('30 days left')).toHaveLength(2);
});

test('Restore returns a deleted contact', async () => {
  const {getRecords} = await openContacts();
  await chooseMenuAction('Recently deleted');

  await pressButton('Restore Lena Fischer');

  expect(getRecords().contacts.lena.deletedAt).toBeNull();
});

test('renaming a tag to an existing one combines them', async () => {
  const {getRecords} = await openContacts();
  await chooseMenuAction('Manage tags');
  await pressButton(/^client/);

  await enterText('Name', 'Press');
  await pressButton('Save');

  expect(getRecords().contacts).toMatchObject({maya: {tags: ['press']}, zoe: {tags: ['press']}});
});

test('the overflow button of a crowded ring opens the list of that circle', async () => {
  await openContacts([...'ABCDEFGH'].map(name => buildContact({name, circle: 1})));
  await pressElement(screen.getByRole('tab', {name: 'Circles'}));

  await pressElement(screen.getByText('+4'));

  expect(screen.getByRole('button', {name: 'Circle 1 · Inner', selected: true})).toBeOnTheScreen();
});

test('Snooze removes an overdue contact from the Feed', async () => {
  await renderApp({records: {contacts: CONTACTS}});

  await pressButton('Snooze Maya Chen');

  expect(screen.queryByText('Time to get in touch')).toBeNull();
});

describe('the contact picker', () => {
  async function searchPicker(query: string) {
    const app = await openContacts();
    await pressButton('Ping Maya Chen');
    await pressButton(/Who you were in touch with/);
    await enterText('Search or add a name', query);
    return app;
  }

  test('finds Zoë for zoe', async () => {
    await searchPicker('zoe');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Zoë Martin/);
  });

  test('creates and checks a contact in place', async () => {
    await searchPicker('Ben Kaplan');

    await pressButton('Add “Ben Kaplan”');

    expect(screen.getByRole('checkbox', {name: /Ben Kaplan/})).toBeChecked();
  });
});
