import {createTranslator} from '../../../core/i18n/createTranslator';
import {EXTENSION_STRINGS} from './locales';

// The views insert text nodes, never markup.
export const t = createTranslator(EXTENSION_STRINGS, {language: navigator.language});
