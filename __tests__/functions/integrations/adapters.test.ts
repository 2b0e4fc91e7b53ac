import {DAY_MS} from '../../../core/time/durations';
import {startFakeBotServer} from '../../../dev/services/integrations/servers';
import {getBotSettings} from '../../../dev/services/integrations/settings';
import {createBots} from '../../../functions/src/integrations/services';
import {registerCleanup} from '../../support/cleanup';
import {NOW} from '../../support/factories';

const GREETING = {type: 'text', text: 'Hello'};

async function startAdapters() {
  const server = await startFakeBotServer({getApiUrl: () => '', getNow: () => NOW});
  registerCleanup(server.close);
  return {providers: server.providers, bots: createBots(getBotSettings(server.url))};
}

test('a bot with a missing setting is disabled', () => {
  expect(Object.keys(createBots({...getBotSettings(''), WHATSAPP_APP_SECRET: ''}))).toEqual([
    'telegram',
  ]);
});

describe.each([
  ['telegram', '1'],
  ['whatsapp', 'GB.1'],
])('%s', (channel, senderId) => {
  test('a long text is cut to 4,096 characters', async () => {
    const {bots, providers} = await startAdapters();
    providers[channel].buildUpdate('1', GREETING);

    await bots[channel].sendText(senderId, 'a'.repeat(5000), 0);

    expect(providers[channel].listLines('1')[0].text).toBe(`${'a'.repeat(4095)}…`);
  });

  test('a rate limit is not a permanent error', async () => {
    const {bots, providers} = await startAdapters();
    providers[channel].isRateLimited = true;

    await expect(bots[channel].sendText(senderId, 'Hi', 0)).rejects.toHaveProperty(
      'isPermanent',
      false,
    );
  });

  test('an error holds no token', async () => {
    const {bots} = await startAdapters();

    const error = await bots[channel].downloadAttachment('missing').catch(cause => cause);

    expect(JSON.stringify({...error, stack: error.stack})).not.toContain('development');
  });
});

test('a Telegram group message is ignored', async () => {
  const {bots, providers} = await startAdapters();
  const update = providers.telegram.buildUpdate('1', GREETING);
  update.message.chat.type = 'group';

  expect(bots.telegram.parseMessages(update)).toEqual([]);
});

test('a forwarded Telegram message keeps its original time', async () => {
  const {bots, providers} = await startAdapters();
  const update = providers.telegram.buildUpdate('1', GREETING);
  update.message.forward_origin = {type: 'hidden_user', date: 1_700_000_000};

  expect(bots.telegram.parseMessages(update)[0].originallySentAt).toBe(1_700_000_000_000);
});

test.each([
  ['a group message', value => Object.assign(value.messages[0], {group_id: 'group'})],
  ['a reaction', value => Object.assign(value.messages[0], {type: 'reaction'})],
  ['a delivery status', value => Object.assign(value, {messages: undefined, statuses: [{}]})],
  ['a message to another number', value => Object.assign(value.metadata, {phone_number_id: '9'})],
])('WhatsApp ignores %s', async (_kind, changeValue) => {
  const {bots, providers} = await startAdapters();
  const update = providers.whatsapp.buildUpdate('1', GREETING);
  changeValue(update.entry[0].changes[0].value);

  expect(bots.whatsapp.parseMessages(update)).toEqual([]);
});

test.each([
  ['after 24 idle hours', DAY_MS],
  ['when the provider reports a closed window', 0],
])('WhatsApp sends a one-line template %s', async (_condition, idleMs) => {
  const {bots, providers} = await startAdapters();

  await bots.whatsapp.sendText('GB.1', 'Call Maya\n\nDue\ttoday', idleMs);

  expect(providers.whatsapp.listLines('1')).toEqual([
    {author: 'bot', text: 'Call Maya · Due today', isTemplate: true},
  ]);
});

test('a Telegram message has the language of its sender', async () => {
  const {bots, providers} = await startAdapters();
  const update = providers.telegram.buildUpdate('1', GREETING);
  update.message.from.language_code = 'pt-br';

  expect(bots.telegram.parseMessages(update)).toMatchObject([{language: 'pt-br'}]);
});
