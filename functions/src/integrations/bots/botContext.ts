import type {User} from '../../../../core/account/types';
import {createTranslator, type Translator} from '../../../../core/i18n/createTranslator';
import en from '../locales/en.json';
import type {BotMessage, BotServices} from './types';

export type BotTranslator = Translator<typeof en>;

/** A message from a paired sender, and what is needed to handle it. */
export interface BotContext {
  services: BotServices;
  message: BotMessage;
  user: User;
  t: BotTranslator;
}

export function createBotTranslator(user?: User): BotTranslator {
  return createTranslator({en}, user);
}
