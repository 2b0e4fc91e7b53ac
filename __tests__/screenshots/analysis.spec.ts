import type {Page} from '@playwright/test';
import {
  chooseFile,
  expect,
  getButton,
  getText,
  goOffline,
  openCreateAction,
  openTab,
  test,
} from '../support/browser';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

const PIPELINE_TIMEOUT_MS = 60_000;
const CALL_TRANSCRIPT = `WEBVTT

00:00:04.000 --> 00:00:09.000
<v Maya Chen>We decided to start the pilot with two teams in February.

00:00:10.000 --> 00:00:15.000
<v Maya Chen>The budget still needs a security review from David.

00:00:16.000 --> 00:00:20.000
<v Alex Rossi>I'll share the security review tomorrow.`;

function chooseTranscript(page: Page, name: string, content: string) {
  const file = {name, mimeType: 'text/plain', buffer: Buffer.from(content)};
  return chooseFile(page, /^Or choose a transcript/, file);
}

async function saveAndWaitForStatus(page: Page, status: string) {
  await getButton(page, 'Save and summarize').click();
  await expect(getText(page, status)).toBeVisible({timeout: PIPELINE_TIMEOUT_MS});
}

test.beforeEach(({page, account}) => signInForScreenshots(page, account));

test('Vocabulary', async ({page}) => {
  await page.goto('/vocabulary');
  await expect(getText(page, 'Teach Afterword your words')).toBeVisible();
  await captureScreen(page, 'vocabulary-empty');

  await page
    .getByLabel('New terms')
    .fill(
      'Kubernetes, ARR, Tomás Ferreira, SOC 2, Markets in Financial Instruments Directive (MiFID II)',
    );
  await getButton(page, 'Add terms').click();
  await captureScreen(page, 'vocabulary');

  await page
    .getByLabel('New terms')
    .fill('The International Convention for the Prevention of Pollution from Ships');
  await getButton(page, 'Add terms').click();
  await captureScreen(page, 'vocabulary-error');
});

test('a transcript file', async ({page}) => {
  await openCreateAction(page, 'Add notes');
  await captureScreen(page, 'notes-empty');
  await getButton(page, 'Save and summarize').click();
  await chooseTranscript(page, 'minutes.pdf', '%PDF');
  await captureScreen(page, 'notes-errors');
  await chooseTranscript(page, 'Pilot scope call with Northwind 2027-01-08.vtt', CALL_TRANSCRIPT);
  await captureScreen(page, 'notes-file');

  await saveAndWaitForStatus(page, 'Ready');
  await captureScreen(page, 'notes-summary');
  await getButton(page, 'Edit summary').click();
  await page.getByLabel('Point 1').fill('The pilot starts in February with two teams.');
  await captureScreen(page, 'notes-summary-edit');
  await getButton(page, 'Save').click();
  await openTab(page, 'Transcript');
  await captureScreen(page, 'notes-transcript');
  await getButton(page, 'Options for this turn').first().click();
  await getButton(page, 'Correct the text').click();
  await expect(page.getByLabel('What was said')).toBeVisible();
  await captureScreen(page, 'notes-segment-edit');

  await page.goto('/');
  await openCreateAction(page, 'Add notes');
  await chooseTranscript(page, 'Copy.vtt', CALL_TRANSCRIPT);
  await expect(getButton(page, 'Open the conversation')).toBeVisible();
  await captureScreen(page, 'notes-duplicate');
});

test('notes in a language without task rules', async ({page}) => {
  await openCreateAction(page, 'Add notes');
  await page
    .getByLabel('What did you talk about?')
    .fill('W marcu przeprowadzamy się do Krakowa, bo Ania dostała nową pracę w szpitalu.');
  await saveAndWaitForStatus(page, 'Ready');
  await captureScreen(page, 'notes-other-language');
});

test('a transcript without words', async ({page}) => {
  await openCreateAction(page, 'Add notes');
  await chooseTranscript(page, 'call.vtt', 'WEBVTT\n');
  await saveAndWaitForStatus(page, 'No text found');
  await captureScreen(page, 'notes-failed');
});

test('typed notes offline', async ({page}) => {
  await openCreateAction(page, 'Add notes');
  await page
    .getByLabel('What did you talk about?')
    .fill('Aisha now runs partnerships.\n- Send her my talk outline by Thursday');
  await captureScreen(page, 'notes-typed');
  await goOffline(page);
  await saveAndWaitForStatus(page, 'Waiting for a connection');
  await captureScreen(page, 'notes-offline');
});
