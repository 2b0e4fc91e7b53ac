import {getLoopbackUrl, PORTS} from '../../dev/addresses';
import {createDevServices} from '../../dev/functions/devServices';
import {sendMessage} from '../../functions/src/notifications/channelSenders';
import {expect, getButton, getText, openTab, test} from '../support/browser';
import {captureScreen, signInForScreenshots} from '../support/screenshots';
import {dragTaskCard} from '../support/taskBoard';

test('tasks, the inbox and the weekly e-mail', async ({page, demoAccount}) => {
  await signInForScreenshots(page, demoAccount);
  await expect(getText(page, 'Due soon')).toBeVisible();
  await captureScreen(page, 'feed-top');
  await getButton(page, /^To review ·/).click();
  await captureScreen(page, 'feed-to-review');
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'notifications');
  await getButton(page, 'Back').click();

  await openTab(page, 'Tasks');
  await captureScreen(page, 'tasks-list');
  await getButton(page, /^Edit task/).click();
  await captureScreen(page, 'task-edit');
  await getText(page, 'Deadline').click();
  await captureScreen(page, 'task-deadline');
  await getText(page, 'In a week').click();
  await getText(page, 'Reminder').click();
  await captureScreen(page, 'task-reminder');
  await getText(page, /^The day before/).click();
  await getButton(page, 'Save').click();

  await page.getByRole('tab', {name: 'Calendar'}).first().click();
  await captureScreen(page, 'tasks-calendar');
  await openTab(page, 'Board');
  await captureScreen(page, 'tasks-board');
  await dragTaskCard(page, 'Book the venue for Elin’s 40th', 330);
  await page.screenshot({path: 'screenshots/dark-390/tasks-board-drag.png'});
  await page.mouse.up();
  await getButton(page, 'Waiting on').click();
  await getButton(page, 'Priority').click();
  await captureScreen(page, 'tasks-priority-filter');
  await getButton(page, 'Urgent').click();
  await captureScreen(page, 'tasks-no-matches');

  await sendMessage(createDevServices(), demoAccount.ownerId, {channel: 'weeklyEmail'});
  const {emails} = await (await fetch(`${getLoopbackUrl(PORTS.notifications)}/messages`)).json();
  const {html} = emails.find(({recipients}) => recipients.includes(demoAccount.email));
  await page.goto('about:blank');
  await page.setContent(html);
  await captureScreen(page, 'weekly-email');
  await page.goto(await page.getByRole('link', {name: 'Unsubscribe'}).getAttribute('href'));
  await captureScreen(page, 'unsubscribe');
  await getButton(page, 'Unsubscribe').click();
  await expect(getText(page, 'You’re unsubscribed')).toBeVisible();
});

test('empty states and notification settings', async ({page, account}) => {
  await createDevServices().auth.updateUser(account.ownerId, {emailVerified: false});
  await signInForScreenshots(page, account);
  await expect(getButton(page, 'Import contacts')).toBeVisible();
  await captureScreen(page, 'feed-empty');
  await getButton(page, 'Notifications').click();
  await captureScreen(page, 'notifications-empty');
  await getButton(page, 'Notification settings').click();
  await expect(getText(page, 'Confirm your address')).toBeVisible();
  await captureScreen(page, 'notification-settings');

  await page.goto('/tasks');
  await expect(getText(page, 'Nothing to do')).toBeVisible();
  await captureScreen(page, 'tasks-empty');
  await getButton(page, 'New task').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'task-new-error');
});

test('a task from a transcript segment', async ({page, demoAccount}) => {
  await signInForScreenshots(page, demoAccount);
  await page.goto('/interactions/coffee-with-priya');
  await openTab(page, 'Transcript');
  await getButton(page, 'Options for this turn').nth(1).click();
  await page.getByRole('dialog').getByRole('button', {name: /task/i}).click();
  await expect(getButton(page, /^Play from/)).toBeVisible();
  await captureScreen(page, 'task-from-segment');
});

test('the mail and push panel beside the preview', async ({page}) => {
  await page.setViewportSize({width: 1100, height: 900});
  await page.goto('/');
  await page
    .getByText(/^Your week ahead/)
    .first()
    .click();
  await page.screenshot({path: 'screenshots/dev-page-notifications.png'});
});
