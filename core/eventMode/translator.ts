import memoize from 'lodash/memoize';
import {createTranslator} from '../i18n/createTranslator';
import en from './locales/en.json';

export const getEventModeTranslator = memoize((language: string) =>
  createTranslator({en}, {language}),
);
