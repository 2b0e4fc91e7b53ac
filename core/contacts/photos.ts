import {generateId} from '../records/ids';
import {buildDeleteWrite, buildSetWrite, buildUpdateWrite, type Write} from '../records/writes';
import type {Contact} from './types';

/** The longer side of a picked photo, in pixels. */
export const PHOTO_SIZE = 480;
export const MAX_PHOTO_DATA_URI_LENGTH = 700_000;

const PHOTO_URL_PREFIX = 'photos/';

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}

/** Whether `dataUri` has a type and a length that can be stored. */
export function isValidPhoto(dataUri: string): boolean {
  return (
    dataUri.length <= MAX_PHOTO_DATA_URI_LENGTH &&
    /^data:image\/(jpeg|png|gif|webp);base64,/.test(dataUri)
  );
}

/**
 * Stores `dataUri` (null for no photo) and deletes the photo at `previousPhotoUrl`. The caller
 * saves the returned `photoUrl` on the one record that owns the photo.
 */
export function buildPhotoReplacement(
  previousPhotoUrl: string | null,
  dataUri: string | null,
  photoId: string = generateId(),
): {photoUrl: string | null; writes: Write[]} {
  return {
    photoUrl: dataUri ? PHOTO_URL_PREFIX + photoId : null,
    writes: [
      ...(previousPhotoUrl ? [buildDeleteWrite('photos', getPhotoId(previousPhotoUrl))] : []),
      ...(dataUri ? [buildSetWrite('photos', {id: photoId, dataUri})] : []),
    ],
  };
}

export function buildContactPhotoWrites(
  contact: Contact,
  dataUri: string | null,
  photoId?: string,
): Write[] {
  const {photoUrl, writes} = buildPhotoReplacement(contact.photoUrl, dataUri, photoId);
  return [buildUpdateWrite('contacts', contact.id, {photoUrl}), ...writes];
}
