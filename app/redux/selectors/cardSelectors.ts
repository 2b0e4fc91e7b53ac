import {createSelector} from '@reduxjs/toolkit';
import type {User} from '../../../core/account/types';
import {createDefaultCard, isVisibilityWrite} from '../../../core/card/cardWrites';
import {CARD_ID} from '../../../core/card/types';
import type {RootState} from '../store';
import {selectRecord, selectUser} from './recordSelectors';

/** `publishing` and `unpublishing` last until the server has confirmed the change. */
export type CardStatus = 'private' | 'publishing' | 'public' | 'unpublishing';

export const selectCard = createSelector(
  (state: RootState) => selectRecord(state, 'cards', CARD_ID),
  selectUser,
  (card, user) => card ?? createDefaultCard(user as User),
  {devModeChecks: {identityFunctionCheck: 'never'}},
);

export function selectCardStatus(state: RootState): CardStatus {
  const card = selectCard(state);
  const firstUnsentChange = state.sync.operations
    .filter(({status}) => status === 'pending')
    .flatMap(({writes}) => writes)
    .find(isVisibilityWrite);
  const isPublicOnServer = firstUnsentChange ? !firstUnsentChange.fields.public : card.public;
  if (isPublicOnServer && card.url) {
    return card.public ? 'public' : 'unpublishing';
  }
  return card.public ? 'publishing' : 'private';
}
