import {expect, getButton, getText, openTab, signIn, test} from '../support/browser';
import {buildContact} from '../support/factories';
import {chooseCsv, openImport} from '../support/importPages';

async function listContactNames(account) {
  return (await account.listRecords('contacts')).map(({name}) => name).sort();
}

test('the preview flags a duplicate e-mail, and Skip imports one fewer row', async ({
  page,
  account,
}) => {
  await account.saveRecords({contacts: [buildContact({id: 'maya', emails: ['maya@example.com']})]});
  await signIn(page, account);
  await openImport(page);

  await chooseCsv(
    page,
    'Name,Email,Job Title\nMaya Chen,maya@example.com,CTO\nZoë Müller,zoe@example.com,\nSam Moreau,sam@example.com,',
  );
  await expect(getText(page, 'Same email · adds a title')).toBeVisible();
  await expect(getButton(page, 'Import 3 contacts')).toBeVisible();
  await openTab(page, 'Skip');
  await getButton(page, 'Import 2 contacts').click();

  await expect(getText(page, 'Imported 2 contacts')).toBeVisible();
  await expect
    .poll(() => listContactNames(account))
    .toEqual(['Maya Chen', 'Sam Moreau', 'Zoë Müller']);
  expect((await account.readRecord('contacts', 'maya')).title).toBeNull();
});

test('the owner settles the date order and changes a column', async ({page, account}) => {
  await signIn(page, account);
  await openImport(page);

  await chooseCsv(page, 'Name;Birthday;Works at\nZoë Müller;03/04/1990;Kumo');
  await openTab(page, '4 March');
  await getButton(page, /^Works at/).click();
  await getButton(page, 'Company').click();
  await expect(getButton(page, /^Works at.*Company/)).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 1 contact').click();

  await expect
    .poll(() => account.listRecords('importantDates'))
    .toMatchObject([{month: 3, day: 4}]);
  expect(await account.listRecords('contacts')).toMatchObject([{company: 'Kumo'}]);
});

test('a Google import appears in the Feed and can be undone there', async ({page, account}) => {
  await signIn(page, account);
  await openImport(page);

  const popup = page.waitForEvent('popup');
  await getButton(page, /^Google/).click();
  await (await popup).getByRole('link', {name: 'Allow'}).click({noWaitAfter: true});
  await getButton(page, 'Import 4 contacts').click();
  await expect.poll(() => listContactNames(account)).toHaveLength(4);

  await getButton(page, 'Show contacts').click();
  await openTab(page, 'Feed');
  await getButton(page, /^Imported 4 contacts/).click();
  await getButton(page, 'Undo import').click();
  await getButton(page, 'Remove contacts').click();

  await expect(getText(page, '4 contacts were removed.')).toBeVisible();
  await expect.poll(() => listContactNames(account)).toEqual([]);
});
