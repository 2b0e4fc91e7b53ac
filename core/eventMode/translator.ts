import memoize from 'lodash/memoize';
import {createTranslator} from '../i18n/createTranslator';
import {EVENT_MODE_STRINGS} from './locales';

export const getEventModeTranslator = memoize((language: string) =>
  createTranslator(EVENT_MODE_STRINGS, {language}),
);
