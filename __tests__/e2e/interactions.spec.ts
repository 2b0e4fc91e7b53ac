import {generateId} from '../../core/records/ids';
import {DAY_MS} from '../../core/time/durations';
import {getLoopbackUrl, PORTS} from '../../dev/addresses';
import {
  chooseFile,
  expect,
  getButton,
  getText,
  goOffline,
  goOnline,
  openCreateAction,
  openTab,
  signIn,
  SPOKEN_SAMPLE_PATH,
  test,
} from '../support/browser';
import {buildTask} from '../support/factories';

const PIPELINE_TIMEOUT = {timeout: 90_000};

async function startRecording(page) {
  await openCreateAction(page, 'Record');
  await expect(getText(page, 'Ask before you record')).toBeVisible();
  await getButton(page, 'Start recording').click();
}

function waitForTimer(page, seconds) {
  return expect
    .poll(async () => Number((await page.getByRole('timer').innerText()).split(':')[1]), {
      timeout: 60_000,
      intervals: [200],
    })
    .toBeGreaterThanOrEqual(seconds);
}

async function uploadSpokenSample(page) {
  await openCreateAction(page, 'Upload');
  await chooseFile(page, 'Choose a file', SPOKEN_SAMPLE_PATH);
  await getButton(page, 'Upload').click();
}

test('acceptance 1: a new account reaches an empty Feed', async ({page, newAccount}) => {
  await signIn(page, newAccount);
  for (const stepTitle of [/^Which languages/, /^Let Afterword listen/, /^Get a nudge/]) {
    await expect(getText(page, stepTitle)).toBeVisible();
    await getButton(page, 'Skip').click();
  }

  await expect(getText(page, 'Record your first conversation')).toBeVisible();
  expect(await newAccount.listRecords('activityItems')).toEqual([]);
});

test.describe('without the microphone permission', () => {
  test.use({permissions: ['local-network-access']});

  test('acceptance 2: Record shows the explanation and the settings button', async ({
    page,
    account,
  }) => {
    await signIn(page, account);
    await openCreateAction(page, 'Record');

    await expect(getText(page, 'Afterword needs the microphone')).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeVisible();
  });
});

test('acceptance 3: an offline recording gets its transcript after reconnecting', async ({
  page,
  account,
}) => {
  test.slow();
  await signIn(page, account);
  await goOffline(page);
  await startRecording(page);
  await waitForTimer(page, 30);
  await getButton(page, 'Stop').click();
  await expect(getText(page, 'Uploading')).toBeVisible();
  await expect(getText(page, 'Waiting for a connection')).toBeVisible();

  await goOnline(page);

  await expect(getText(page, 'Ready')).toBeVisible(PIPELINE_TIMEOUT);
  await openTab(page, 'Transcript');
  await expect(getButton(page, /send the proposal by friday/i)).toBeVisible();
});

test('acceptance 4: an accepted action item appears in the task list', async ({page, account}) => {
  await signIn(page, account);
  await uploadSpokenSample(page);
  await expect(getText(page, 'Suggested tasks')).toBeVisible(PIPELINE_TIMEOUT);

  await getButton(page, 'Accept').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Tasks');

  await expect(page.getByRole('checkbox', {name: 'Send the proposal'})).toBeVisible();
});

test('acceptance 9: the Feed checkbox sets status and completedAt', async ({page, account}) => {
  await account.saveRecords({tasks: [buildTask({id: 'proposal', dueAt: Date.now() + DAY_MS})]});
  await signIn(page, account);

  await page.getByRole('checkbox', {name: 'Send the proposal'}).click();

  await expect
    .poll(() => account.readRecord('tasks', 'proposal'))
    .toMatchObject({status: 'done', completedAt: expect.any(Number)});
});

test('acceptance 12: Retry reprocesses an interaction after a transcription error', async ({
  page,
  account,
}) => {
  const term = generateId();
  const outageUrl = `${getLoopbackUrl(PORTS.transcription)}/outages/${term}`;
  await account.saveRecords({
    vocabularyTerms: [{id: term, ownerId: account.ownerId, term, createdAt: Date.now()}],
  });
  await fetch(outageUrl, {method: 'PUT'});
  await signIn(page, account);
  await uploadSpokenSample(page);
  await expect(getText(page, 'Failed')).toBeVisible(PIPELINE_TIMEOUT);

  await fetch(outageUrl, {method: 'DELETE'});
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Ready')).toBeVisible(PIPELINE_TIMEOUT);
});

test('an offline recording and its edit arrive after a restart', async ({page, account}) => {
  await signIn(page, account);
  await goOffline(page);
  await startRecording(page);
  await waitForTimer(page, 4);
  await getButton(page, 'Stop').click();
  await getButton(page, 'Add a note').click();
  await page.getByLabel('Title').fill('Walk with Maya');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Walk with Maya'})).toBeVisible();

  await page.goto('/');
  await expect(getButton(page, /Walk with Maya.*Uploading/)).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => account.listRecords('interactions'), PIPELINE_TIMEOUT)
    .toMatchObject([{title: 'Walk with Maya', status: 'ready'}]);
});

test('a recording is recovered after the app is killed', async ({page, account}) => {
  await signIn(page, account);
  await startRecording(page);
  await waitForTimer(page, 4);

  await page.goto('/');

  await expect(getText(page, '1 task to review')).toBeVisible(PIPELINE_TIMEOUT);
});

test('a tap on a transcript segment plays the audio from its startMs', async ({
  page,
  demoAccount,
}) => {
  await signIn(page, demoAccount);
  await page.goto('/interactions/coffee-with-priya');
  await openTab(page, 'Transcript');

  await getButton(page, /Does the design lead have to be someone senior/).click();

  await expect(getButton(page, /Senior enough to hire/)).toHaveAttribute('aria-selected', 'true', {
    timeout: 15_000,
  });
});
