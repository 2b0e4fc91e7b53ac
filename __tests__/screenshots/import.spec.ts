import times from 'lodash/times';
import {expect, getButton, getText, goOffline, goOnline, openTab, test} from '../support/browser';
import {buildContact} from '../support/factories';
import {chooseCsv, openImport} from '../support/importPages';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

const GIVEN_NAMES = ['Noor', 'Ondřej', 'Chloé', 'Kwame', 'Ingrid', 'Luca', 'Maximiliane Alexandra'];
const FAMILY_NAMES = ['Haddad', 'Novák', 'Martin', 'Mensah', 'Solberg-Featherstonehaugh'];
const CONNECTIONS = [
  'First Name,Last Name,Email Address,Phone,Company,Position,Connected On',
  'Maya,Chen,maya@example.com,,,VP Product',
  'Hiro,Sato,,+81 90 1234 5678',
  'Jonas,Weber,,,Kumo',
  'Sam,Moreau,,555-01',
  ',,,,,Head of Design',
  ...times(
    203,
    index => `${GIVEN_NAMES[index % 7]},${FAMILY_NAMES[index % 5]},,,Studio ${index + 1},Designer`,
  ),
].join('\n');

test('a file import', async ({page, account}) => {
  await account.saveRecords({
    contacts: [
      buildContact({id: 'maya', emails: ['maya@example.com']}),
      buildContact({id: 'hiro', name: 'Hiro Sato', phones: ['+819012345678']}),
      buildContact({id: 'jonas', name: 'Jonas Weber', company: 'Kumo'}),
    ],
  });
  await signInForScreenshots(page, account);
  await openImport(page);
  await expect(getButton(page, /^Google/)).toBeVisible();
  await captureScreen(page, 'import-sources');

  const heldRoute = new Promise(resolve =>
    page.route('**/import-previews/file', resolve, {times: 1}),
  );
  await chooseCsv(page, CONNECTIONS);
  await heldRoute;
  await captureScreen(page, 'import-loading');
  await (await heldRoute).continue();
  await page.getByRole('tab', {name: 'Skip'}).nth(2).click();
  await captureScreen(page, 'import-preview');
  await getButton(page, /^Hiro Sato/).click();
  await captureScreen(page, 'import-duplicate');
  await getButton(page, /^Keep separate/).click();
  await getButton(page, /^Sam Moreau/).click();
  await captureScreen(page, 'import-correction');
  await getButton(page, 'Move to notes').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('heading', {name: 'Need a fix'})
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'import-preview-rows');

  await goOffline(page);
  await getButton(page, /^Import \d+ contacts/).click();
  await expect(getText(page, '100 of 206')).toBeVisible();
  await captureScreen(page, 'import-progress');
  await getButton(page, 'Show contacts').click();
  await openTab(page, 'Feed');
  await captureScreen(page, 'import-feed');
  await goOnline(page);
  await getButton(page, /^Imported/).click({timeout: 60_000});
  await captureScreen(page, 'import-done');
  await getButton(page, 'Undo import').click();
  await captureScreen(page, 'import-undo');
  await getButton(page, 'Remove contacts').click();
  await expect(getText(page, 'Import undone')).toBeVisible({timeout: 60_000});
  await captureScreen(page, 'import-undone');
});

test('questions and errors', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await openImport(page);
  await chooseCsv(
    page,
    'Who;Mail;Born;Met at\nZoë Müller;zoe@example.com;03/04/1990;Lisbon\nSam Moreau;sam@example.com;;Paris',
  );
  await expect(getText(page, 'Match columns')).toBeVisible();
  await captureScreen(page, 'import-columns');
  await getButton(page, /^Met at/).click();
  await captureScreen(page, 'import-column-fields');
  await getButton(page, 'Tags').click();
  await getButton(page, 'Back').click();

  await chooseCsv(page, 'sku,price\nA-1,12.50');
  await expect(getText(page, 'No contacts in this file')).toBeVisible();
  await captureScreen(page, 'import-refused');
  await getButton(page, 'Choose another source').click();

  await goOffline(page);
  await chooseCsv(page, CONNECTIONS);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'import-offline');
});

for (const [access, buttonName] of [
  ['denied', 'Open settings'],
  ['limited', 'Import 2 contacts'],
]) {
  test(`${access} access to the address book`, async ({page, account}) => {
    await page.addInitScript(value => localStorage.setItem('addressBookAccess', value), access);
    await signInForScreenshots(page, account);
    await openImport(page);
    await getButton(page, /^Phone contacts/).click();
    await expect(getButton(page, buttonName)).toBeVisible();
    await captureScreen(page, `import-access-${access}`);
  });
}
