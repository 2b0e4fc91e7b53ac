import {buildUpdateWrite} from '../../../core/records/writes';
import {DAY_MS} from '../../../core/time/durations';
import {createMessagingSender} from '../../../functions/src/integrations/bots/outgoingMessages';
import {buildWav} from '../../support/audio';
import {buildContact} from '../../support/factories';
import {startIntegrations, startPairedChat} from './integrationsFixture';

const NOOR = {type: 'contact', name: 'Noor Haddad', phone: '+1 202 555 0143'};
const REMINDER = {id: 'reminder', title: 'Call Maya', body: 'Due today'};

function buildVoiceNote({audio = buildWav({toneMs: 1500}), byteCount = undefined} = {}) {
  return {
    type: 'voice',
    file: {name: 'note', mimeType: 'audio/ogg', base64: audio.toString('base64'), byteCount},
  };
}

function buildDocument(name, content) {
  return {
    type: 'file',
    file: {
      name,
      mimeType: 'application/octet-stream',
      base64: Buffer.from(content).toString('base64'),
    },
  };
}

describe.each(['telegram', 'whatsapp'])('%s', channel => {
  test('a voice note becomes an interaction whose tasks the bot sends back', async () => {
    const {account, chat} = await startPairedChat(channel);

    const reply = await chat.sendInput(buildVoiceNote());

    expect(await account.listRecords('interactions')).toMatchObject([
      {kind: 'voice_note', channel: `${channel}_bot`, status: 'ready'},
    ]);
    expect(reply).toMatch(/Suggested tasks\n• Send the proposal.* \(due Fri 15 Jan\)/);
  });

  test('audio above the provider’s limit gets instructions', async () => {
    const {chat} = await startPairedChat(channel);

    expect(await chat.sendInput(buildVoiceNote({byteCount: 150_000_000}))).toMatch(
      /up to (20|100) MB.*share the file to Afterword/,
    );
  });

  test('a shared contact is added with an E.164 number', async () => {
    const {account, chat} = await startPairedChat(channel);

    await chat.sendInput(NOOR);

    expect(await account.listRecords('contacts')).toMatchObject([
      {name: 'Noor Haddad', phones: ['+12025550143'], source: 'bot'},
    ]);
  });

  test('a webhook call without the secret or signature is refused', async () => {
    const {backend, openChat} = await startIntegrations();
    const update = openChat(channel).provider.buildUpdate('1001', NOOR);

    expect((await backend.sendRequest(null, 'POST', `/webhooks/${channel}`, update)).status).toBe(
      401,
    );
    expect(backend.services.jobQueue.pendingJobs).toEqual([]);
  });
});

test.each([
  ['development-verify-token', 200],
  ['wrong', 403],
])('the WhatsApp handshake with token %s gets status %i', async (token, expectedStatus) => {
  const {backend} = await startIntegrations();

  const {status} = await backend.sendRequest(
    null,
    'GET',
    `/webhooks/whatsapp?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=42`,
  );

  expect(status).toBe(expectedStatus);
});

test('an unpaired sender learns how to pair', async () => {
  const {openChat} = await startIntegrations();

  expect(await openChat('telegram').sendInput(buildVoiceNote())).toContain(
    'Settings › Integrations',
  );
});

test('any other message gets help', async () => {
  const {chat} = await startPairedChat();

  expect(await chat.sendInput(buildDocument('slides.pdf', '%PDF'))).toMatch(
    /^Send me a voice note/,
  );
});

test('a message that the queue delivers again is not handled again', async () => {
  const {backend, account, chat} = await startPairedChat();
  const {pendingJobs} = backend.services.jobQueue;
  await chat.provider.sendInput(chat.senderId, NOOR);
  const [job] = pendingJobs;
  await backend.runJobs();
  const [{id}] = await account.listRecords('contacts');
  await account.commit([{type: 'delete', collection: 'contacts', id}]);

  pendingJobs.push(job);
  await backend.runJobs();

  expect(await account.listRecords('contacts')).toEqual([]);
});

test('the same audio in a second message is reported as a duplicate', async () => {
  const {chat} = await startPairedChat();
  await chat.sendInput(buildVoiceNote());

  expect(await chat.sendInput(buildVoiceNote())).toBe('That recording is already in Afterword.');
});

test('reprocessing sends no second summary', async () => {
  const {backend, account, chat} = await startPairedChat();
  await chat.sendInput(buildVoiceNote());
  const [{id}] = await account.listRecords('interactions');

  await account.request('POST', `/interactions/${id}/reprocess`);
  await backend.runJobs();

  expect(chat.listReplies().filter(text => text.includes('Suggested tasks'))).toHaveLength(1);
});

test('a silent audio file gets an explanation', async () => {
  const {chat} = await startPairedChat();

  expect(await chat.sendInput(buildDocument('call.wav', buildWav({silenceMs: 1500})))).toContain(
    'couldn’t hear anyone',
  );
});

test('a vCard file is merged into its duplicate', async () => {
  const {account, chat} = await startPairedChat();
  await account.saveRecords({contacts: [buildContact({name: 'Noor', phones: ['+12025550143']})]});

  await chat.sendInput(
    buildDocument(
      'noor.vcf',
      'BEGIN:VCARD\nVERSION:3.0\nFN:Noor Haddad\nTEL:+1 202 555 0143\nEMAIL:Noor@Example.com\nEND:VCARD',
    ),
  );

  expect(await account.listRecords('contacts')).toMatchObject([
    {name: 'Noor', emails: ['noor@example.com']},
  ]);
});

test('a Telegram contact takes further fields from its vCard', async () => {
  const {backend, account, chat} = await startPairedChat();
  const update = chat.provider.buildUpdate(chat.senderId, NOOR);
  update.message.contact.vcard = 'BEGIN:VCARD\nVERSION:3.0\nORG:Keel\nEND:VCARD';

  await chat.provider.postUpdate(update);
  await backend.runJobs();

  expect(await account.listRecords('contacts')).toMatchObject([
    {name: 'Noor Haddad', phones: ['+12025550143'], company: 'Keel'},
  ]);
});

test('an invalid number of a shared contact is kept in its notes', async () => {
  const {account, chat} = await startPairedChat('whatsapp');

  await chat.sendInput({...NOOR, phone: '555-01'});

  expect(await account.listRecords('contacts')).toMatchObject([
    {phones: [], notes: 'Phone: 555-01'},
  ]);
});

test('STOP unlinks the chat', async () => {
  const {account, chat} = await startPairedChat();

  await chat.sendText('Stop');

  expect(await account.listRecords('channelLinks')).toEqual([]);
});

test('after Unlink the sender is unpaired', async () => {
  const {account, chat} = await startPairedChat();

  await account.request('DELETE', '/channel-links/telegram');

  expect(await chat.sendInput(NOOR)).toContain('To link this chat');
});

test('pairing a second chat unpairs the first', async () => {
  const {chat, openChat, requestCode} = await startPairedChat();

  await openChat('telegram', '2002').sendText(`/start ${await requestCode('telegram')}`);

  expect(await chat.sendInput(NOOR)).toContain('To link this chat');
});

test('a linked chat does not accept the code of another account', async () => {
  const {backend, chat, requestCode} = await startPairedChat();
  const otherAccount = await backend.createAccount();

  await chat.sendText(await requestCode('telegram', otherAccount));

  expect(await otherAccount.listRecords('channelLinks')).toEqual([]);
});

test('a WhatsApp link follows a changed user id', async () => {
  const {backend, account, chat} = await startPairedChat('whatsapp');
  const update = chat.provider.buildUpdate('2002', {type: 'text', text: ''});
  Object.assign(update.entry[0].changes[0].value.messages[0], {
    type: 'system',
    system: {user_id: 'GB.2002', previous_user_id: 'GB.1001'},
  });

  await chat.provider.postUpdate(update);
  await backend.runJobs();

  expect(await account.listRecords('channelLinks')).toMatchObject([{externalId: 'GB.2002'}]);
});

describe('notifications', () => {
  test('WhatsApp gets a template outside the 24-hour window', async () => {
    const {backend, account, chat} = await startPairedChat('whatsapp');
    backend.clock.now += DAY_MS;

    await createMessagingSender(backend.services).send(account.ownerId, REMINDER);

    expect(chat.provider.listLines(chat.senderId).at(-1)).toEqual({
      author: 'bot',
      text: 'Call Maya · Due today',
      isTemplate: true,
    });
  });

  test('a retry after one chat failed does not repeat the other', async () => {
    const {backend, account, chat, openChat, requestCode} = await startPairedChat();
    const whatsAppChat = openChat('whatsapp');
    await whatsAppChat.sendText(await requestCode('whatsapp'));
    const sender = createMessagingSender(backend.services);
    whatsAppChat.provider.isRateLimited = true;
    await expect(sender.send(account.ownerId, REMINDER)).rejects.toThrow();

    whatsAppChat.provider.isRateLimited = false;
    await sender.send(account.ownerId, REMINDER);

    expect([chat.listReplies().slice(1), whatsAppChat.listReplies().slice(1)]).toEqual([
      ['Call Maya\nDue today'],
      ['Call Maya\nDue today'],
    ]);
  });

  test('a blocked bot causes no retry', async () => {
    const {backend, account, chat} = await startPairedChat();
    chat.provider.blockedSenderIds.add(chat.senderId);

    await expect(
      createMessagingSender(backend.services).send(account.ownerId, REMINDER),
    ).resolves.toBeUndefined();
  });
});

test('a reply is written in user.language', async () => {
  const {account, chat} = await startPairedChat();
  await account.commit([buildUpdateWrite('users', account.ownerId, {language: 'pt-BR'})]);

  expect(await chat.sendInput(NOOR)).toBe('Adicionei Noor Haddad aos seus contatos.');
});
