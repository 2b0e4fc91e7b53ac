import {Router} from 'express';

export interface FakeFile {
  name: string;
  mimeType: string;
  base64: string;
  /** Replaces the reported size, to simulate a large file. */
  byteCount?: number;
}

/** What a person sends to the bot. */
export type FakeInput =
  | {type: 'text'; text: string}
  | {type: 'voice' | 'file'; file: FakeFile}
  | {type: 'contact'; name: string; phone: string};

export interface ChatLine {
  author: 'sender' | 'bot';
  text: string;
  isTemplate?: boolean;
}

export interface FakeProviderOptions {
  getWebhookUrl: () => string;
  getNow: () => number;
}

function describeInput(input: FakeInput): string {
  switch (input.type) {
    case 'text':
      return input.text;
    case 'contact':
      return `Contact: ${input.name}, ${input.phone}`;
    default:
      return `Attachment: ${input.file.name}`;
  }
}

/** The chats, files and webhook calls that both messaging providers have in common. */
export abstract class FakeProvider {
  /** The provider's HTTP API. */
  readonly routes = Router();
  readonly blockedSenderIds = new Set<string>();
  isRateLimited = false;
  protected readonly files = new Map<string, {bytes: Buffer; byteCount: number}>();
  private readonly chats = new Map<string, ChatLine[]>();
  /** Starts at the current time, so that ids stay unique across restarts. */
  private lastId = Date.now();

  constructor(protected readonly options: FakeProviderOptions) {}

  /** Returns the webhook body of a new message. */
  abstract buildUpdate(senderId: string, input: FakeInput): object;

  protected abstract buildWebhookHeaders(body: string): Record<string, string>;

  listLines(senderId: string): ChatLine[] {
    return this.chats.get(senderId) ?? [];
  }

  /** Calls the webhook, and resolves to its HTTP status. */
  async postUpdate(update: object): Promise<number> {
    // Like a real body, this differs from what serializing the parsed JSON would give.
    const body = JSON.stringify(update, null, 1);
    const headers = {'Content-Type': 'application/json', ...this.buildWebhookHeaders(body)};
    return (await fetch(this.options.getWebhookUrl(), {method: 'POST', headers, body})).status;
  }

  sendInput(senderId: string, input: FakeInput): Promise<number> {
    this.addLine(senderId, {author: 'sender', text: describeInput(input)});
    return this.postUpdate(this.buildUpdate(senderId, input));
  }

  protected addLine(senderId: string, line: ChatLine): void {
    this.chats.set(senderId, [...this.listLines(senderId), line]);
  }

  protected generateId(): number {
    return ++this.lastId;
  }

  protected storeFile({base64, byteCount}: FakeFile): string {
    const fileId = String(this.generateId());
    const bytes = Buffer.from(base64, 'base64');
    this.files.set(fileId, {bytes, byteCount: byteCount ?? bytes.length});
    return fileId;
  }
}
