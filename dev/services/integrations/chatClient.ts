import type {BotChannel} from '../../../core/integrations/types';
import {getLoopbackUrl, PORTS} from '../../addresses';
import type {ChatLine, FakeInput} from './fakeProvider';

export interface ChatClient {
  listLines(): Promise<ChatLine[]>;
  sendInput(input: FakeInput): Promise<void>;
}

/** Acts as one sender on the running fake server. `senderId` consists of digits. */
export function createChatClient(channel: BotChannel, senderId: string): ChatClient {
  const url = `${getLoopbackUrl(PORTS.bots)}/chats/${channel}/${senderId}`;
  return {
    listLines: async () => (await fetch(url)).json(),
    async sendInput(input) {
      const {status} = await fetch(url, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(input),
      });
      if (status !== 200) {
        throw new Error(`The webhook responded with status ${status}.`);
      }
    },
  };
}
