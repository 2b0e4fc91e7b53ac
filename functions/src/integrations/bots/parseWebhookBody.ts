import Joi from 'joi';
import {HttpError} from '../../platform/http';
import type {BotAdapter, BotMessage} from './types';

const textSchema = Joi.string().allow('');

const messagesSchema = Joi.array<BotMessage[]>().items(
  Joi.object({
    id: Joi.string().required(),
    senderId: Joi.string().required(),
    senderName: textSchema.required(),
    language: textSchema,
    sentAt: Joi.number().integer().required(),
    originallySentAt: Joi.number().integer(),
    content: Joi.object({
      text: textSchema.when('type', {is: 'text', then: Joi.required()}),
      caption: textSchema.empty(null),
      vCards: textSchema,
      previousSenderId: Joi.string(),
      attachment: Joi.object({
        id: Joi.string().required(),
        name: textSchema,
        mimeType: textSchema.allow(null),
      }),
    }),
  }),
);

/** Refuses a `body` of the wrong shape, whose job would otherwise fail at every attempt. */
export function parseWebhookBody(bot: BotAdapter, body: unknown): BotMessage[] {
  try {
    return Joi.attempt(bot.parseMessages(body), messagesSchema, {allowUnknown: true});
  } catch {
    throw new HttpError(400, 'invalid_request', "The body does not have the provider's format.");
  }
}
