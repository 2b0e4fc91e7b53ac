import {readFile} from 'node:fs/promises';
import ICAL from 'ical.js';
import {DAY_MS} from '../../core/time/durations';
import {getLoopbackUrl, PORTS} from '../../dev/addresses';
import {
  dispatchDueJobs,
  expect,
  getButton,
  getText,
  goOffline,
  goOnline,
  openTab,
  signIn,
  test,
} from '../support/browser';
import {buildTask} from '../support/factories';
import {dragTaskCard} from '../support/taskBoard';

async function listPushTitles(ownerId) {
  const {pushes} = await (await fetch(`${getLoopbackUrl(PORTS.notifications)}/messages`)).json();
  return pushes.filter(({userId}) => userId === ownerId).map(({payload}) => payload.title);
}

test('acceptance 9: the Feed checkbox sets status and completedAt', async ({page, account}) => {
  await account.saveRecords({tasks: [buildTask({id: 'task', dueAt: Date.now() + DAY_MS})]});
  await signIn(page, account);

  await page.getByRole('checkbox', {name: 'Send the proposal'}).click();

  await expect
    .poll(() => account.readRecord('tasks', 'task'))
    .toMatchObject({status: 'done', completedAt: expect.any(Number)});
});

test.describe('in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('acceptance 10: the export has a VTODO for each task with a deadline', async ({
    page,
    account,
  }) => {
    const dueAt = Date.parse('2027-01-15T23:59-08:00');
    await account.saveRecords({
      tasks: [
        buildTask({id: 'day', dueAt}),
        buildTask({id: 'time', dueAt, hasDueTime: true}),
        buildTask(),
      ],
    });
    await signIn(page, account);
    await openTab(page, 'Tasks');
    await expect(page.getByRole('checkbox')).toHaveCount(3);

    const download = page.waitForEvent('download');
    await getButton(page, 'Export .ics').click();

    const calendar = new ICAL.Component(
      ICAL.parse(await readFile(await (await download).path(), 'utf8')),
    );
    const todos = calendar
      .getAllSubcomponents('vtodo')
      .map(todo => `${todo.getFirstPropertyValue('uid')} ${todo.getFirstPropertyValue('due')}`);
    expect(todos.sort()).toEqual(['day 2027-01-15', 'time 2027-01-16T07:59:00Z']);
  });
});

test('a card held at the edge scrolls the board and drops into Done', async ({page, account}) => {
  await account.saveRecords({tasks: [buildTask({id: 'task'})]});
  await signIn(page, account);
  await openTab(page, 'Tasks');
  await openTab(page, 'Board');

  await dragTaskCard(page, 'Send the proposal', 380);
  await expect(page.getByRole('heading', {name: 'Done'})).toBeInViewport();
  expect((await page.getByTestId('dragged-card').boundingBox()).x).toBeGreaterThan(200);
  await page.mouse.up();

  await expect.poll(() => account.readRecord('tasks', 'task')).toMatchObject({status: 'done'});
  await expect(page.getByRole('heading', {name: 'Tasks'})).toBeVisible();
});

test('an offline task and the chosen view survive a restart', async ({page, account}) => {
  await signIn(page, account);
  await openTab(page, 'Tasks');
  await goOffline(page);
  await page.getByRole('tab', {name: 'Calendar'}).first().click();
  await getButton(page, 'New task').click();
  await page.getByLabel('Title').fill('Call the florist');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', {name: 'Call the florist'})).toBeVisible();

  await page.goto('/tasks');
  await expect(getButton(page, 'Next month')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => account.listRecords('tasks'))
    .toMatchObject([{title: 'Call the florist', dueAt: expect.any(Number)}]);
});

test('a due reminder is pushed, and its inbox entry opens the task', async ({page, account}) => {
  const registration = page.waitForResponse('**/push-tokens');
  await signIn(page, account);
  await registration;
  await account.saveRecords({tasks: [buildTask({remindAt: Date.now()})]});

  await dispatchDueJobs(Date.now());
  await getButton(page, 'Notifications, 1 unread').click();
  await getText(page, 'Send the proposal').click();

  await expect(page.getByLabel('Title')).toHaveValue('Send the proposal');
  await expect.poll(() => listPushTitles(account.ownerId)).toEqual(['Send the proposal']);
  await expect
    .poll(() => account.listRecords('notifications'))
    .toMatchObject([{readAt: expect.any(Number)}]);
});
