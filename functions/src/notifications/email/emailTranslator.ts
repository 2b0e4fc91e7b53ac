import type {User} from '../../../../core/account/types';
import {createTranslator, type Translator} from '../../../../core/i18n/createTranslator';
import {EMAIL_STRINGS} from './locales';

export function createEmailTranslator(user: User | undefined): Translator<typeof EMAIL_STRINGS.en> {
  return createTranslator(EMAIL_STRINGS, user);
}
