import {execFileSync} from 'node:child_process';
import {randomInt} from 'node:crypto';
import {createChatClient} from '../../dev/services/integrations/chatClient';
import {buildCardPage, EXPECTED_DIMENSIONS, PROFILE_URL} from '../extension/profilePages';
import {expect, getButton, getText, signIn, SPOKEN_SAMPLE_PATH, test} from '../support/browser';
import {enterPairingCode, launchExtension} from '../support/extension';
import {buildContact} from '../support/factories';
import {openPairingCode, passFileToPhone} from '../support/integrations';

const PIPELINE_TIMEOUT = {timeout: 90_000};

function encodeVoiceNote() {
  const opus = execFileSync('ffmpeg', ['-v', 'error', '-i', SPOKEN_SAMPLE_PATH, '-f', 'opus', '-']);
  return {name: 'voice.ogg', mimeType: 'audio/ogg; codecs=opus', base64: opus.toString('base64')};
}

for (const name of ['Telegram', 'WhatsApp']) {
  test(`a voice note to the paired ${name} bot becomes ready in the app`, async ({
    page,
    account,
  }) => {
    const chat = createChatClient(name.toLowerCase(), String(randomInt(1e12)));
    await signIn(page, account);
    await page.goto('/integrations');
    await chat.sendInput({type: 'text', text: await openPairingCode(page, new RegExp(`^${name}`))});
    await expect(getText(page, `${name} is linked`)).toBeVisible();

    await chat.sendInput({type: 'voice', file: encodeVoiceNote()});

    await expect.poll(() => account.listRecords('interactions')).toHaveLength(1);
    const [{id}] = await account.listRecords('interactions');
    await page.goto(`/interactions/${id}`);
    await expect(getText(page, 'Ready')).toBeVisible(PIPELINE_TIMEOUT);
    await expect
      .poll(async () => (await chat.listLines()).map(({text}) => text).join())
      .toMatch(/Suggested tasks\n• Send the proposal/);
  });
}

test('the extension captures all 13 dimensions until it is unlinked', async ({page, account}) => {
  const extension = await launchExtension();
  await extension.openPage(buildCardPage());
  await signIn(page, account);
  await page.goto('/integrations');
  const code = await openPairingCode(page, /^Pair a browser/);

  const popup = await extension.clickIcon();
  await enterPairingCode(popup, code);

  await expect(popup.getByText('13 of 13')).toBeVisible();
  const [contact] = await account.listRecords('contacts');
  expect(contact).toMatchObject({
    profileUrl: PROFILE_URL,
    photoUrl: expect.stringMatching(/^photos\//),
  });
  expect((await account.readRecord('enrichments', contact.id)).dimensions).toEqual(
    EXPECTED_DIMENSIONS,
  );

  await getButton(page, 'Done').click();
  await getButton(page, 'Unlink Chrome').click();
  await getButton(page, 'Unlink').click();
  await expect(getText(page, 'Chrome unlinked')).toBeVisible();
  await expect((await extension.clickIcon()).getByText('This browser was unlinked')).toBeVisible();
  await extension.context.close();
});

test('a recorded call is transcribed and suggests the contact with its number', async ({
  page,
  account,
}) => {
  await account.saveRecords({
    contacts: [buildContact({name: 'Hiro Sato', phones: ['+442079460123']})],
  });
  await signIn(page, account);
  await page.goto('/integrations');
  await page.getByRole('switch', {name: 'Call recordings'}).click();
  await getButton(page, 'Agree and choose folder').click();
  await expect(getText(page, 'Recordings/Call')).toBeVisible();
  await getButton(page, 'Back').click();

  await passFileToPhone(page, 'dialler', 'Call recording 02079460123_270112_093015.wav');

  await getText(page, 'Call with 02079460123').click();
  await expect(getText(page, /Hiro Sato/)).toBeVisible(PIPELINE_TIMEOUT);
});
