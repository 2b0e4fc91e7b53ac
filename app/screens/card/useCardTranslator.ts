import memoize from 'lodash/memoize';
import {useTranslation} from 'react-i18next';
import {type CardTranslator, createCardTranslator} from '../../../core/card/presentation';

const getCardTranslator = memoize(createCardTranslator);

/** Translates the strings that the app shares with the public page. */
export function useCardTranslator(): CardTranslator {
  return getCardTranslator(useTranslation().i18n.language);
}
