import {generateId} from '../../core/records/ids';
import {expect, getButton, getText, test} from '../support/browser';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

test('signed-out screens and onboarding', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'auth-sign-out');
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: /sign out/i})
    .click();
  await expect(getButton(page, 'Get started')).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await getButton(page, 'I already have an account').click();
  await page.getByLabel('Email').fill('alex@example.com');
  await page.getByLabel('Password', {exact: true}).fill('wrong password');
  await captureScreen(page, 'auth-sign-in');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');

  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'auth-reset');
  await getButton(page, 'Send reset link').click();
  await expect(getText(page, 'Check your inbox')).toBeVisible();
  await captureScreen(page, 'auth-reset-sent');
  await getButton(page, 'Back to sign in').click();

  await getButton(page, 'Create an account').click();
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth-sign-up-invalid');
  await page.getByLabel('Name').fill('Alex Rossi');
  await page.getByLabel('Email').fill(`${generateId()}@example.com`);
  await page.getByLabel('Password', {exact: true}).fill('correct horse');
  await getButton(page, 'Create account').click();

  for (const [index, step] of ['languages', 'microphone', 'notifications'].entries()) {
    await expect(page.getByLabel(`Step ${index + 1} of 3`)).toBeVisible();
    await captureScreen(page, `onboarding-${step}`);
    await getButton(page, 'Skip').click();
  }
});
