import type {User} from '../account/types';
import {buildPhotoReplacement} from '../contacts/photos';
import {buildCreateWrite, buildUpdateWrite, type UpdateWrite, type Write} from '../records/writes';
import {type Card, CARD_ID, type CardFields} from './types';

/**
 * The card that the owner sees before the first change, which stores it. It omits the sign-in
 * address, which one tap on the Public switch would otherwise publish.
 */
export function createDefaultCard({id, name}: Pick<User, 'id' | 'name'>): Card {
  return {
    id: CARD_ID,
    ownerId: id,
    slug: null,
    url: null,
    public: false,
    photoUrl: null,
    fields: {
      name,
      title: '',
      company: '',
      bio: '',
      emails: [],
      phones: [],
      links: [],
    },
  };
}

/** Applies `changes`, after storing `card` if the account has no card yet. */
export function buildCardWrites(
  card: Card,
  changes: Partial<Pick<Card, 'fields' | 'photoUrl' | 'public'>>,
): Write[] {
  return [buildCreateWrite('cards', card), buildUpdateWrite('cards', card.id, changes)];
}

/** `photoDataUri` is undefined for an unchanged photo, and null for a removed one. */
export function buildCardEditWrites(
  card: Card,
  fields: CardFields,
  photoDataUri?: string | null,
): Write[] {
  if (photoDataUri === undefined) {
    return buildCardWrites(card, {fields});
  }
  const {photoUrl, writes} = buildPhotoReplacement(card.photoUrl, photoDataUri);
  return [...buildCardWrites(card, {fields, photoUrl}), ...writes];
}

export function isVisibilityWrite(write: Write): write is UpdateWrite {
  return write.collection === 'cards' && write.type === 'update' && 'public' in write.fields;
}
