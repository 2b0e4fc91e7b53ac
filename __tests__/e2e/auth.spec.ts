import {generateId} from '../../core/records/ids';
import {expect, getButton, getText, goOffline, openTab, signIn, test} from '../support/browser';
import {buildTask} from '../support/factories';

async function skipOnboarding(page) {
  for (const stepLabel of ['Step 1 of 3', 'Step 2 of 3', 'Step 3 of 3']) {
    await expect(page.getByLabel(stepLabel)).toBeVisible();
    await getButton(page, 'Skip').click();
  }
}

test('sign-up stores the name in the user record', async ({page}) => {
  await page.goto('/');
  await getButton(page, 'Get started').click();
  await page.getByLabel('Name').fill('Zoë Martin');
  await page.getByLabel('Email').fill(`${generateId()}@example.com`);
  await page.getByLabel('Password', {exact: true}).fill('correct horse');
  await getButton(page, 'Create account').click();
  await skipOnboarding(page);

  await getButton(page, 'Settings').click();

  await expect(getText(page, 'Zoë Martin')).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`a credential from ${provider} signs in`, async ({page}) => {
    await page.goto('/');
    await getButton(page, 'I already have an account').click();

    await getButton(page, `Continue with ${provider}`).click();

    await expect(page.getByRole('heading', {name: /^(Feed|Which languages)/})).toBeVisible();
  });
}

test('an offline restart shows the cached records', async ({page, account}) => {
  await account.saveRecords({tasks: [buildTask({dueAt: Date.now()})]});
  await signIn(page, account);
  await expect(page.getByRole('checkbox', {name: 'Send the proposal'})).toBeVisible();
  await openTab(page, 'Tasks');
  await goOffline(page);

  await page.goto('/');

  await expect(page.getByRole('checkbox', {name: 'Send the proposal'})).toBeVisible();
});

test('sign-out lasts across a restart', async ({page, account}) => {
  await signIn(page, account);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: /sign out/i})
    .click();
  await expect(getButton(page, 'Get started')).toBeVisible();

  await page.goto('/');

  await expect(getButton(page, 'Get started')).toBeVisible();
});
