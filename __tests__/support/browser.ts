import {test as base, expect, type Page} from '@playwright/test';
import {getFirestore} from 'firebase-admin/firestore';
import {getFunctionUrl} from '../../dev/addresses';
import {connectAdminApp} from '../../dev/functions/adminApp';
import {seedDemoRecords} from '../../dev/seed/seedAccounts';
import {buildUser} from './factories';
import {createTestAccount, type TestAccount} from './testAccount';

export {expect};

export const SPOKEN_SAMPLE_PATH = 'dev/seed/audio/spoken-sample.wav';

interface Fixtures {
  /** Has no user record, so the app opens with onboarding. */
  newAccount: TestAccount;
  /** Onboarded and otherwise empty. */
  account: TestAccount;
  demoAccount: TestAccount;
}

export const test = base.extend<Fixtures>({
  page: async ({page}, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  newAccount: async ({}, provide) =>
    provide(await createTestAccount(getFirestore(connectAdminApp()))),
  account: async ({newAccount}, provide) => {
    await newAccount.saveRecords({
      users: [buildUser({id: newAccount.ownerId, email: newAccount.email, createdAt: Date.now()})],
    });
    await provide(newAccount);
  },
  demoAccount: async ({newAccount}, provide) => {
    await seedDemoRecords(newAccount.ownerId, 'Europe/London');
    await provide(newAccount);
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Screens below the current one stay mounted, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true}).click();
}

export async function signIn(page: Page, {email, password}: {email: string; password: string}) {
  await page.goto('/');
  await getButton(page, 'I already have an account').click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', {name: /^(Feed|Which languages)/})).toBeVisible();
}

/** Opens one of the actions behind the Feed's floating button. */
export async function openCreateAction(page: Page, title: string) {
  await getButton(page, 'Create').click();
  await page.getByRole('dialog').getByText(title, {exact: true}).click();
}

export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<Page['setInputFiles']>[1],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

/** Cuts the network. The app's own files stay available, as on a phone, so it can restart. */
export async function goOffline(page: Page) {
  await page.route(`${new URL(page.url()).origin}/**`, async route =>
    route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}

/** Runs the scheduled dispatcher once, for every account of the emulator. */
export async function dispatchDueJobs(now: number) {
  expect((await fetch(`${getFunctionUrl('runDispatcher')}?now=${now}`)).ok).toBe(true);
}
