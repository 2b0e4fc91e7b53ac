import {screen} from '@testing-library/react-native';
import {buildContact} from '../../support/factories';
import {createFakeDevice} from '../../support/fakeDevice';
import {enterText, pressButton, pressElement, renderApp} from '../../support/renderApp';

const MAYA = buildContact({id: 'maya', emails: ['maya@example.com']});

async function openSources(device = createFakeDevice(), contacts = [MAYA]) {
  const app = await renderApp({device, records: {contacts}});
  await pressElement(screen.getByText('Contacts'));
  await pressButton(/^Import/);
  return app;
}

async function openDevicePreview({access = 'granted', contacts} = {}) {
  const device = createFakeDevice();
  device.addressBook.access = access;
  const app = await openSources(device, contacts);
  await pressButton(/Phone contacts/);
  return {
    ...app,
    findContact: name =>
      Object.values(app.getRecords().contacts).find(contact => contact.name === name),
  };
}

test('denied access shows an explanation and the settings button', async () => {
  await openDevicePreview({access: 'denied'});

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
});

test('limited access says that only some contacts are shared', async () => {
  await openDevicePreview({access: 'limited'});

  expect(screen.getByText('Only some contacts are shared')).toBeOnTheScreen();
});

test('a duplicate shows its reason and what a merge adds', async () => {
  await openDevicePreview();

  expect(screen.getByText('Same email · adds a phone')).toBeOnTheScreen();
});

test('a deselected row is not imported', async () => {
  const {getRecords} = await openDevicePreview();

  await pressElement(screen.getByRole('checkbox', {name: 'Import Aiko Tanaka'}));
  await pressButton('Import 2 contacts');

  expect(Object.values(getRecords().contacts).map(({name}) => name)).toEqual([
    'Maya Chen',
    'Bruno Costa',
  ]);
});

test('a corrected phone is imported', async () => {
  const {findContact} = await openDevicePreview();

  await pressButton(/Dentist/);
  await enterText('Phone', '020 7946 0018');
  await pressButton('Save');
  await pressButton('Import 4 contacts');

  expect(findContact('Dentist').phones).toEqual(['+442079460018']);
});

test('a corrected phone can reveal a duplicate', async () => {
  await openDevicePreview({
    contacts: [buildContact({name: 'Dentist Patel', phones: ['+442079460018']})],
  });

  await pressButton(/Dentist/);
  await enterText('Phone', '020 7946 0018');
  await pressButton('Save');

  expect(screen.getByText('Same phone as Dentist Patel · nothing new')).toBeOnTheScreen();
});

test('an invalid phone can be moved to the notes', async () => {
  const {findContact} = await openDevicePreview();

  await pressButton(/Dentist/);
  await pressButton('Move to notes');
  await pressButton('Import 4 contacts');

  expect(findContact('Dentist')).toMatchObject({phones: [], notes: 'Phone: 555-01'});
});

test('leaving a changed preview asks first', async () => {
  await openDevicePreview();

  await pressElement(screen.getByRole('tab', {name: 'Skip'}));
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a file above 30 MB is refused before it is copied', async () => {
  const file = {name: 'all.vcf', mimeType: null, byteCount: 40_000_000, copyTo: jest.fn()};
  await openSources({...createFakeDevice(), pickFile: async () => file});

  await pressButton(/vCard/);

  expect(screen.getByText(/up to 30 MB/)).toBeOnTheScreen();
  expect(file.copyTo).not.toHaveBeenCalled();
});
