import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {DAY_MS, HOUR_MS} from '../../../core/time/durations';
import {buildTask, NOW, OWNER_ID} from '../../support/factories';
import {createFakeDevice} from '../../support/fakeDevice';
import {
  createFakeBackend,
  flushUpdates,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const TASK = buildTask({dueAt: NOW + 60 * DAY_MS, remindAt: NOW + HOUR_MS});

function setPhoneLocale(device: ReturnType<typeof createFakeDevice>, locale: string) {
  const settings = {...device.getRegionalSettings(), languageTags: [locale]};
  device.getRegionalSettings = () => settings;
}

async function selectGerman() {
  const app = await renderApp({path: 'settings/language', records: {tasks: [TASK]}});
  await pressElement(screen.getByRole('radio', {name: /Deutsch/}));
  return app;
}

test('the app starts in the language of the phone', async () => {
  const device = createFakeDevice();
  setPhoneLocale(device, 'es-MX');

  await renderApp({device, path: 'settings'});

  expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
});

test('the app follows a change of the language of the phone', async () => {
  AppState.addEventListener.mockClear();
  const {device} = await renderApp({path: 'settings'});

  setPhoneLocale(device, 'it-IT');
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();

  expect(screen.getByRole('heading', {name: 'Impostazioni'})).toBeOnTheScreen();
});

test('a selected language applies to the tab labels', async () => {
  await selectGerman();

  await pressButton('Zurück');

  expect(screen.getByText('Kalender')).toBeOnTheScreen();
});

test('a selected language applies to dates', async () => {
  await selectGerman();

  await pressButton('Zurück');

  expect(screen.getByText('Dienstag, 12. Januar')).toBeOnTheScreen();
});

test('a selected language is saved as user.language', async () => {
  const {getRecords} = await selectGerman();

  expect(getRecords().users[OWNER_ID].language).toBe('de-GB');
});

test('a selected language applies to pending reminders', async () => {
  const {device} = await selectGerman();

  expect(await device.reminderScheduler.listPending()).toMatchObject([
    {body: 'Fällig: Sa., 13. März'},
  ]);
});

test('a selected language applies to the names of notification channels', async () => {
  const {device} = await selectGerman();

  expect(device.reminderScheduler.channelNames).toMatchObject({
    importantDate: 'Wichtige Tage',
    recording: 'Aufnahme',
  });
});

test('Same as phone returns to the language of the phone', async () => {
  await selectGerman();

  await pressElement(screen.getByRole('radio', {name: /Wie auf dem Handy/}));

  expect(screen.getByRole('heading', {name: 'App language'})).toBeOnTheScreen();
});

test('a selected language is restored at a launch after sign-out', async () => {
  const {device} = await selectGerman();
  await pressButton('Zurück');
  await pressButton('Einstellungen');
  await pressButton('Abmelden');
  await pressElement(screen.getAllByRole('button', {name: 'Abmelden'}).at(-1));
  screen.unmount();

  await renderApp({device, backend: createFakeBackend({}, null)});

  expect(screen.getByRole('button', {name: 'Los geht’s'})).toBeOnTheScreen();
});

test('the splash screen stays until the stored language is read', async () => {
  const device = createFakeDevice();
  const {getItem} = device.storage;
  device.storage.getItem = key => (key === 'language' ? new Promise(() => {}) : getItem(key));

  await renderApp({device, backend: createFakeBackend({}, null)});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
