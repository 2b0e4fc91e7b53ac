import {readFile} from 'node:fs/promises';
import {getAuth} from 'firebase-admin/auth';
import {connectAdminApp} from '../../dev/functions/adminApp';
import {expect, getButton, getText, signIn, test} from '../support/browser';
import {buildContact} from '../support/factories';

async function openSetting(page, account, rowName) {
  await signIn(page, account);
  await getButton(page, 'Settings').click();
  await getButton(page, rowName).click();
}

test('the shared export is a JSON file with the contacts', async ({page, account}) => {
  await account.saveRecords({contacts: [buildContact({name: 'Zoë Martin'})]});
  await openSetting(page, account, /^Export everything/);
  const download = page.waitForEvent('download');

  await getButton(page, /^Everything/).click();

  const {contacts} = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(contacts).toMatchObject([{name: 'Zoë Martin'}]);
});

test('a changed password confirms the deletion of the account', async ({page, account}) => {
  await openSetting(page, account, 'Change password');
  await page.getByLabel('Current password').fill(account.password);
  await page.getByLabel('New password', {exact: true}).fill('battery staple');
  await page.getByLabel('Repeat new password').fill('battery staple');
  await getButton(page, 'Update password').click();
  await expect(getText(page, 'Password changed')).toBeVisible();

  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByLabel('Password', {exact: true}).fill('battery staple');
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Get started')).toBeVisible();
  await expect
    .poll(() => getAuth(connectAdminApp()).getUsers([{uid: account.ownerId}]))
    .toMatchObject({users: []});
});
