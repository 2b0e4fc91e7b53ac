import {fromByteArray} from 'base64-js';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {BOT_CHANNELS, type BotChannel} from '../../../core/integrations/types';
import sampleUrl from '../../seed/audio/spoken-sample.wav';
import {createChatClient} from '../../services/integrations/chatClient';
import type {ChatLine, FakeInput} from '../../services/integrations/fakeProvider';
import {chooseBrowserFile} from '../device/fileServices';
import type {ExternalFileMessage} from '../device/integrationServices';
import './botsPanel.css';

const SENDER_ID = '1001';
const POLL_INTERVAL_MS = 1000;
const CHANNEL_NAMES = {telegram: 'Telegram', whatsapp: 'WhatsApp'};
const SAMPLE_CONTACT: FakeInput = {type: 'contact', name: 'Noor Haddad', phone: '+12025550143'};

async function loadSample(): Promise<File> {
  return new File([await (await fetch(sampleUrl)).blob()], 'spoken-sample.wav', {
    type: 'audio/wav',
  });
}

async function passFileToPhone(destination: ExternalFileMessage['destination']): Promise<void> {
  const file = await chooseBrowserFile();
  if (file) {
    window.frames[0].postMessage({destination, file} satisfies ExternalFileMessage);
  }
}

function ChatPanel(): ReactElement {
  const [channel, setChannel] = useState<BotChannel>('telegram');
  const [lines, setLines] = useState<ChatLine[]>([]);
  const [errorText, setErrorText] = useState('');
  const chat = useMemo(() => createChatClient(channel, SENDER_ID), [channel]);

  useEffect(() => {
    const timer = setInterval(
      () => chat.listLines().then(setLines, () => setLines([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [chat]);

  function sendInput(input: FakeInput): void {
    setErrorText('');
    chat.sendInput(input).catch(error => setErrorText(error.message));
  }

  async function sendFile(type: 'voice' | 'file', file: File | null): Promise<void> {
    if (file) {
      const base64 = fromByteArray(new Uint8Array(await file.arrayBuffer()));
      sendInput({type, file: {name: file.name, mimeType: file.type, base64}});
    }
  }

  return (
    <section>
      <h2>Bots</h2>
      <div className="controls">
        {BOT_CHANNELS.map(name => (
          <button key={name} aria-pressed={name === channel} onClick={() => setChannel(name)}>
            {CHANNEL_NAMES[name]}
          </button>
        ))}
      </div>
      <div className="chat" role="log">
        {lines.length === 0 && <p>Copy a code from Settings › Integrations and send it here.</p>}
        {lines
          .map(({author, text, isTemplate}, index) => (
            <p key={index} className={author}>
              {isTemplate ? `Template: ${text}` : text}
            </p>
          ))
          .reverse()}
      </div>
      <form
        className="controls"
        action={form => sendInput({type: 'text', text: String(form.get('text'))})}>
        <input required name="text" aria-label="Message" placeholder="Message" autoComplete="off" />
        <button>Send</button>
      </form>
      <div className="controls">
        <button onClick={async () => sendFile('voice', await loadSample())}>Voice note</button>
        <button onClick={() => sendInput(SAMPLE_CONTACT)}>Contact</button>
        <button onClick={async () => sendFile('file', await chooseBrowserFile())}>File…</button>
      </div>
      {errorText && <p role="alert">{errorText}</p>}
    </section>
  );
}

export function BotsPanel(): ReactElement {
  return (
    <>
      <ChatPanel />
      <section>
        <h2>Other apps on the phone</h2>
        <div className="controls">
          <button onClick={() => passFileToPhone('shareSheet')}>Share audio or a vCard…</button>
          <button onClick={() => passFileToPhone('dialler')}>Add a call recording…</button>
        </div>
      </section>
    </>
  );
}
