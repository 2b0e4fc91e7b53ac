import {
  chooseFile,
  expect,
  getButton,
  getText,
  goOffline,
  openCreateAction,
  openTab,
  SPOKEN_SAMPLE_PATH,
  test,
} from '../support/browser';
import {buildInteraction, buildTask} from '../support/factories';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

test('Feed and a ready interaction', async ({page, demoAccount}) => {
  await signInForScreenshots(page, demoAccount);
  await expect(getText(page, 'Due soon')).toBeVisible();
  await captureScreen(page, 'feed');
  await getButton(page, 'Create').click();
  await captureScreen(page, 'feed-actions');

  await page.goto('/interactions/coffee-with-priya');
  await expect(getText(page, 'Ready')).toBeVisible();
  await captureScreen(page, 'interaction-summary');
  await getButton(page, 'Edit summary').click();
  await captureScreen(page, 'interaction-summary-edit');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await captureScreen(page, 'interaction-menu');
  await getButton(page, /^Edit title/).click();
  await captureScreen(page, 'interaction-edit');
  await getButton(page, 'Close').click();

  await openTab(page, 'Transcript');
  await getButton(page, /The hardest part is the design lead/).click();
  await captureScreen(page, 'transcript');
  await getButton(page, 'Find in transcript').click();
  await page.getByRole('textbox').fill('lisbon');
  await captureScreen(page, 'transcript-find');
  await getButton(page, 'Options for this turn').nth(1).click();
  await captureScreen(page, 'transcript-menu');
  await getButton(page, 'Correct the text').click();
  await captureScreen(page, 'transcript-edit');
});

test('recording', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await expect(getText(page, 'Record your first conversation')).toBeVisible();
  await captureScreen(page, 'feed-empty');
  await openCreateAction(page, 'Record');
  await captureScreen(page, 'record-consent');
  await getButton(page, 'Start recording').click();
  await captureScreen(page, 'record');
  await getButton(page, /Spoken language/).click();
  await captureScreen(page, 'record-language');
  await getButton(page, 'Close').click();
  await goOffline(page);
  await getButton(page, 'Minimize').click();
  await captureScreen(page, 'feed-offline-recording');
  await getButton(page, /^Recording · /).click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'record-paused');
  await getButton(page, 'Stop').click();
  await expect(getText(page, 'Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'interaction-offline');
});

test.describe('without the microphone permission', () => {
  test.use({permissions: ['local-network-access']});

  test('permission denied', async ({page, account}) => {
    await signInForScreenshots(page, account);
    await openCreateAction(page, 'Record');
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await captureScreen(page, 'record-permission');
  });
});

test('upload and failures', async ({page, account}) => {
  await account.saveRecords({
    tasks: [buildTask({dueAt: Date.now(), origin: 'invalid'})],
    interactions: [
      buildInteraction({
        id: 'failed',
        title: 'Call with Hiro',
        occurredAt: Date.now(),
        durationSec: 1080,
        language: 'ja',
        status: 'failed',
        failedStep: 'transcribing',
        error: 'transcriber_unavailable',
      }),
    ],
  });
  await signInForScreenshots(page, account);
  await openCreateAction(page, 'Upload');
  await chooseFile(page, 'Choose a file', 'package.json');
  await captureScreen(page, 'upload-unsupported');
  await chooseFile(page, 'Choose a file', SPOKEN_SAMPLE_PATH);
  await captureScreen(page, 'upload');

  await page.goto('/interactions/failed');
  await expect(getText(page, 'Failed')).toBeVisible();
  await captureScreen(page, 'interaction-failed');
  await page.goto('/interactions/deleted');
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'interaction-missing');

  await getButton(page, 'Go back').click();
  await page.getByRole('checkbox').click();
  await getButton(page, '1 change couldn’t sync').click();
  await captureScreen(page, 'sync-rejected');
});
