import type {Firestore} from 'firebase-admin/firestore';
import {customAlphabet} from 'nanoid';
import {type Card, CARD_ID} from '../../../core/card/types';
import {getPhotoId, isValidPhoto} from '../../../core/contacts/photos';
import {buildUpdateWrite} from '../../../core/records/writes';
import {isAccountDeleted} from '../platform/deletionMarker';
import {HttpError} from '../platform/http';
import {getRecordRef, readRecord, stageWrites} from '../platform/records';

const CARD_SLUGS = 'cardSlugs';
const SLUG_PATTERN = /^[0-9a-z]{20}$/;

/** Returns 103 cryptographically random bits. */
const generateSlug = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);

/** Gives the owner's card a slug and an address under `publicUrl`, unless it already has them. */
export async function assignSlug(
  firestore: Firestore,
  ownerId: string,
  publicUrl: string,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getRecordRef(firestore, ownerId, 'cards', CARD_ID));
    const card = snapshot.data();
    if (!card) {
      throw new HttpError(404, 'not_found', 'The account has no card.');
    }
    if (card.slug === null) {
      const slug = generateSlug();
      await stageWrites(firestore, transaction, ownerId, [
        buildUpdateWrite('cards', CARD_ID, {slug, url: `${publicUrl}/c/${slug}`}),
      ]);
      transaction.create(firestore.collection(CARD_SLUGS).doc(slug), {ownerId});
    }
  });
}

/** Returns undefined alike for an unknown slug, a private card and a deleted account. */
export async function findPublicCard(
  firestore: Firestore,
  slug: string,
): Promise<Card | undefined> {
  if (!SLUG_PATTERN.test(slug)) {
    return undefined;
  }
  const slugSnapshot = await firestore.collection(CARD_SLUGS).doc(slug).get();
  const ownerId: string | undefined = slugSnapshot.get('ownerId');
  if (!ownerId) {
    return undefined;
  }
  const [card, isDeleted] = await Promise.all([
    readRecord(firestore, ownerId, 'cards', CARD_ID),
    isAccountDeleted(firestore, ownerId),
  ]);
  return card?.public && !isDeleted ? card : undefined;
}

/** Returns the data URI of the photo at `photoUrl`, or null unless it is a raster image. */
export async function readPhotoDataUri(
  firestore: Firestore,
  {ownerId, photoUrl}: Pick<Card, 'ownerId' | 'photoUrl'>,
): Promise<string | null> {
  const photo = photoUrl && (await readRecord(firestore, ownerId, 'photos', getPhotoId(photoUrl)));
  return photo && isValidPhoto(photo.dataUri) ? photo.dataUri : null;
}
