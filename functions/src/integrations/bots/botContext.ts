import type {User} from '../../../../core/account/types';
import {createTranslator, type Translator} from '../../../../core/i18n/createTranslator';
import {BOT_STRINGS} from '../locales';
import type {BotMessage, BotServices} from './types';

export type BotTranslator = Translator<typeof BOT_STRINGS.en>;

/** A message from a paired sender, and what is needed to handle it. */
export interface BotContext {
  services: BotServices;
  message: BotMessage;
  user: User;
  t: BotTranslator;
}

export function createBotTranslator(recipient?: {language?: string}): BotTranslator {
  return createTranslator(BOT_STRINGS, recipient);
}
