import {PNG} from 'pngjs';
import {DAY_MS} from '../../core/time/durations';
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
import {dragOverRing, getCenter} from '../support/circles';
import {buildEnrichment, buildImportantDate, buildPastEvent} from '../support/contactFactories';
import {buildContact, buildInteraction, buildPing, buildTask} from '../support/factories';

async function openContacts(page, account, records) {
  await account.saveRecords(records);
  await signIn(page, account);
  await openTab(page, 'Contacts');
}

test('a ping removes a contact from the overdue filter', async ({page, account}) => {
  const lastTouchAt = Date.now() - 8 * DAY_MS;
  await openContacts(page, account, {
    contacts: [
      buildContact({cadenceDays: 7, lastTouchAt}),
      buildContact({name: 'David Okafor', cadenceDays: 30, lastTouchAt}),
    ],
  });
  await getButton(page, 'Overdue · 1').click();
  await expect(getButton(page, 'David Okafor')).toBeHidden();

  await getButton(page, 'Ping Maya Chen').click();
  await getButton(page, 'Log ping').click();

  await expect(getText(page, 'You’re all caught up')).toBeVisible();
  await expect.poll(() => account.listRecords('pings')).toHaveLength(1);
});

test('dragging a contact from circle 3 to 1 shows circle 1 on its detail', async ({
  page,
  account,
}) => {
  await openContacts(page, account, {contacts: [buildContact({id: 'maya', circle: 3})]});
  await openTab(page, 'Circles');
  const avatar = getButton(page, 'Maya Chen');

  const pointer = await dragOverRing(page, avatar, 'Inner');
  await expect(page.getByTestId('ring-highlight-1')).toHaveCSS('opacity', '1');
  const center = await getCenter(avatar);
  expect(Math.hypot(center.x - pointer.x, center.y - pointer.y)).toBeLessThan(3);
  await page.mouse.up();

  await expect.poll(() => account.readRecord('contacts', 'maya')).toMatchObject({circle: 1});
  await avatar.click();
  await expect(getText(page, 'Circle 1')).toBeVisible();
});

test('a contact found in the tray can be dragged onto a ring', async ({page, account}) => {
  const contacts = [...'ABCDEFGH', 'Zoë'].map(name => buildContact({name}));
  await openContacts(page, account, {contacts});
  await openTab(page, 'Circles');
  await getButton(page, 'Find someone to place').click();
  await page.getByRole('textbox').fill('zoe');

  await dragOverRing(page, getButton(page, 'Zoë'), 'Casual');
  await page.mouse.up();

  await expect(getText(page, 'Moved Zoë to circle 4')).toBeVisible();
});

test('the alphabet index scrolls to a letter', async ({page, account}) => {
  const names = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap(letter => [`${letter}a`, `${letter}o`]);
  await openContacts(page, account, {contacts: names.map(name => buildContact({name}))});

  const {x, y} = await getCenter(page.getByRole('slider').getByText('T'));
  await page.mouse.click(x, y);

  await expect(getButton(page, 'Ta')).toBeInViewport();
});

test('a contact added offline reaches the server with a resized photo', async ({page, account}) => {
  await openContacts(page, account, {});
  await goOffline(page);
  await getButton(page, 'Add contact').click();
  await page.getByLabel('Name', {exact: true}).fill('Zoë Martin');
  await page.getByLabel('Phone', {exact: true}).fill('020 7946 0500');
  await getButton(page, 'Add photo').click();
  const buffer = PNG.sync.write(new PNG({width: 1200, height: 900}));
  await chooseFile(page, 'Choose from library', {name: 'zoe.png', mimeType: 'image/png', buffer});
  await expect(getButton(page, 'Change photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Zoë Martin'})).toBeVisible();

  await goOnline(page);

  await expect.poll(() => account.listRecords('photos')).toHaveLength(1);
  expect(await account.listRecords('contacts')).toMatchObject([{phones: ['+442079460500']}]);
});

test('the server accepts a merge that moves every kind of history', async ({page, account}) => {
  await openContacts(page, account, {
    contacts: [buildContact({id: 'maya', name: 'M. Chen'}), buildContact({id: 'main'})],
    pings: [buildPing({note: 'Sent the guide'})],
    tasks: [buildTask({contactId: 'maya'})],
    interactions: [buildInteraction({contactIds: ['maya'], status: 'ready'})],
    events: [buildPastEvent(['maya'])],
    importantDates: [buildImportantDate()],
    enrichments: [buildEnrichment()],
  });
  await getButton(page, 'Maya Chen').click();
  await getButton(page, 'More').click();
  await getButton(page, 'Merge with another contact').click();
  await page.getByRole('checkbox', {name: 'M. Chen'}).click();

  await getButton(page, 'Merge contacts').click();
  await getButton(page, 'Merge').click();

  await expect(getText(page, 'Sent the guide')).toBeVisible();
  await expect.poll(() => account.listRecords('pings')).toMatchObject([{contactId: 'main'}]);
});
