import {startFakeBotServer} from '../../../dev/services/integrations/servers';
import {getBotSettings} from '../../../dev/services/integrations/settings';
import {createIntegrationsModule} from '../../../functions/src/integrations/module';
import {createBots} from '../../../functions/src/integrations/services';
import {createInteractionsModule} from '../../../functions/src/interactions/module';
import {registerCleanup} from '../../support/cleanup';
import {startTestBackend} from '../../support/testBackend';
import {buildTranscription} from '../interactions/pipelineFixture';

export async function startIntegrations() {
  const server = await startFakeBotServer({
    getApiUrl: () => backend.url,
    getNow: () => backend.clock.now,
  });
  registerCleanup(server.close);
  const backend = await startTestBackend(
    [createIntegrationsModule, createInteractionsModule],
    () => ({
      bots: createBots(getBotSettings(server.url)),
      transcriber: {transcribe: async () => buildTranscription()},
      segmentConcurrency: 1,
      ffmpegPath: 'ffmpeg',
    }),
  );
  const account = await backend.createAccount();

  async function requestCode(channel, requester = account) {
    return (await requester.request('POST', '/pairing-codes', {channel})).body.code;
  }

  function openChat(channel, senderId = '1001') {
    const provider = server.providers[channel];
    const listReplies = () =>
      provider
        .listLines(senderId)
        .filter(({author}) => author === 'bot')
        .map(({text}) => text);
    /** Runs the resulting jobs, and returns the bot's last reply. */
    async function sendInput(input) {
      await provider.sendInput(senderId, input);
      await backend.runJobs();
      return listReplies().at(-1);
    }
    return {
      provider,
      senderId,
      listReplies,
      sendInput,
      sendText: text => sendInput({type: 'text', text}),
    };
  }

  return {backend, account, requestCode, openChat};
}

export async function startPairedChat(channel = 'telegram') {
  const fixture = await startIntegrations();
  const chat = fixture.openChat(channel);
  await chat.sendText(await fixture.requestCode(channel));
  return {...fixture, chat};
}
