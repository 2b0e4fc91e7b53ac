import type {User} from '../../../../core/account/types';
import {createTranslator, type Translator} from '../../../../core/i18n/createTranslator';
import en from './locales/en.json';

export function createEmailTranslator(user: User | undefined): Translator<typeof en> {
  return createTranslator({en}, user);
}
