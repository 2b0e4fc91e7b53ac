import type {Message, Update} from '@grammyjs/types';
import type {Response} from 'express';
import {type FakeInput, FakeProvider, type FakeProviderOptions} from './fakeProvider';
import {BOT_SETTINGS} from './settings';

const BOT_PATH = `bot${BOT_SETTINGS.TELEGRAM_BOT_TOKEN.replace(':', '\\:')}`;

function sendError(response: Response, status: number, description: string): void {
  response.status(status).json({ok: false, error_code: status, description});
}

export class FakeTelegram extends FakeProvider {
  constructor(options: FakeProviderOptions) {
    super(options);

    this.routes.post(`/${BOT_PATH}/getFile`, ({body}, response) => {
      const file = this.files.get(body.file_id);
      if (!file) {
        sendError(response, 400, 'Bad Request: invalid file_id');
      } else if (file.byteCount > 20 * 1024 * 1024) {
        sendError(response, 400, 'Bad Request: file is too big');
      } else {
        response.json({
          ok: true,
          result: {
            file_id: body.file_id,
            file_size: file.byteCount,
            file_path: `voice/${body.file_id}`,
          },
        });
      }
    });

    this.routes.get(`/file/${BOT_PATH}/voice/:fileId`, ({params}, response) => {
      response.send(this.files.get(params.fileId)?.bytes);
    });

    this.routes.post(`/${BOT_PATH}/sendMessage`, ({body: {chat_id: chatId, text}}, response) => {
      if (this.isRateLimited) {
        sendError(response, 429, 'Too Many Requests: retry after 5');
      } else if (this.blockedSenderIds.has(String(chatId))) {
        sendError(response, 403, 'Forbidden: bot was blocked by the user');
      } else if (!text || text.length > 4096) {
        sendError(response, 400, 'Bad Request: message is too long');
      } else {
        this.addLine(String(chatId), {author: 'bot', text});
        response.json({ok: true, result: {message_id: this.generateId()}});
      }
    });
  }

  override buildUpdate(senderId: string, input: FakeInput): Update {
    const person = {id: Number(senderId), first_name: 'Alex', username: 'alexrossi'};
    return {
      update_id: this.generateId(),
      message: {
        ...this.buildContent(input),
        message_id: this.generateId(),
        date: Math.floor(this.options.getNow() / 1000),
        chat: {...person, type: 'private'},
        from: {...person, is_bot: false},
      },
    };
  }

  protected override buildWebhookHeaders(): Record<string, string> {
    return {'X-Telegram-Bot-Api-Secret-Token': BOT_SETTINGS.TELEGRAM_WEBHOOK_SECRET};
  }

  private buildContent(input: FakeInput): Partial<Message> {
    if (input.type === 'text') {
      return {text: input.text};
    }
    if (input.type === 'contact') {
      return {
        contact: {first_name: input.name, phone_number: input.phone.replace(/\D/g, ''), user_id: 7},
      };
    }
    const fileId = this.storeFile(input.file);
    const file = {file_id: fileId, file_unique_id: fileId, mime_type: input.file.mimeType};
    return input.type === 'voice'
      ? {voice: {...file, duration: 1}}
      : {document: {...file, file_name: input.file.name}};
  }
}
