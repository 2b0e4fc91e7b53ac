import {createDefaultCard} from '../../core/card/cardWrites';
import type {Card, CardFields} from '../../core/card/types';
import {buildUser} from './factories';

export const PNG_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export function buildCard(
  changes: Partial<Omit<Card, 'fields'>> & {fields?: Partial<CardFields>} = {},
): Card {
  const card = createDefaultCard(buildUser());
  return {...card, ...changes, fields: {...card.fields, ...changes.fields}};
}
