import pMap from 'p-map';
import {isValidPhoto, PHOTO_SIZE} from '../../../core/contacts/photos';
import {MAX_IMPORT_BYTE_COUNT} from '../../../core/import/limits';
import {buildImageDataUri} from '../../../core/import/rawContacts';
import type {ImportedContact} from '../../../core/import/types';
import {SECOND_MS} from '../../../core/time/durations';
import {providerHttpClient} from '../providers/tokenEndpoint';
import {scalePhoto} from './scalePhoto';

const CONCURRENCY = 16;
const TIME_LIMIT_MS = 40 * SECOND_MS;
const MAX_DOWNLOAD_BYTE_COUNT = 5_000_000;

export interface PhotoServices {
  photoOrigins: string[];
  ffmpegPath: string;
}

async function downloadPhoto(
  url: string,
  photoOrigins: string[],
  signal: AbortSignal,
): Promise<string | null> {
  if (!photoOrigins.includes(new URL(url).origin)) {
    return null;
  }
  // Google's URLs end with the size, which is 100 pixels by default.
  const {status, data} = await providerHttpClient.get<Buffer>(
    url.replace(/(?<==s)\d+$/, String(PHOTO_SIZE)),
    {
      responseType: 'arraybuffer',
      maxContentLength: MAX_DOWNLOAD_BYTE_COUNT,
      maxRedirects: 0,
      signal,
    },
  );
  return status === 200 ? buildImageDataUri(data.toString('base64')) : null;
}

/**
 * Downloads the photos at `photoOrigins`, and scales down those too large to store. A contact whose
 * photo is elsewhere, unreadable or past the limits of time and size is imported without it.
 */
export async function loadPhotos(
  contacts: ImportedContact[],
  {photoOrigins, ffmpegPath}: PhotoServices,
): Promise<ImportedContact[]> {
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  const dataUris = new Map<ImportedContact, string | null>();
  let totalLength = 0;
  let lastScaling: Promise<string | null> = Promise.resolve(null);

  async function loadPhoto(uri: string): Promise<string | null> {
    const dataUri = uri.startsWith('data:') ? uri : await downloadPhoto(uri, photoOrigins, signal);
    if (!dataUri || isValidPhoto(dataUri)) {
      return dataUri;
    }
    // A decoded image takes up to 100 MB, so only one is decoded at a time.
    lastScaling = lastScaling.then(() => scalePhoto(ffmpegPath, dataUri, signal)).catch(() => null);
    return lastScaling;
  }

  await pMap(
    contacts.filter(({pendingPhotoUri}) => pendingPhotoUri),
    async contact => {
      const dataUri =
        totalLength < MAX_IMPORT_BYTE_COUNT
          ? await loadPhoto(contact.pendingPhotoUri as string).catch(() => null)
          : null;
      totalLength += dataUri?.length ?? 0;
      dataUris.set(contact, dataUri);
    },
    {concurrency: CONCURRENCY},
  );
  return contacts.map(contact =>
    contact.pendingPhotoUri
      ? {...contact, photoDataUri: dataUris.get(contact) ?? null, pendingPhotoUri: null}
      : contact,
  );
}
