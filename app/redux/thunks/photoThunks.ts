import noop from 'lodash/noop';
import {getPhotoId} from '../../../core/contacts/photos';
import type {Photo} from '../../../core/contacts/types';
import {getRecordPath} from '../../../core/records/collections';
import {selectRecord} from '../selectors/recordSelectors';
import type {AppThunk} from '../store';

const PHOTOS_TABLE = 'photoContent';

/** Resolves to the photo's data URI, or to null when it is missing or cannot be downloaded. */
export function loadPhoto(photoUrl: string | null): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, {account, cache, database}) => {
    if (!photoUrl) {
      return null;
    }
    const id = getPhotoId(photoUrl);
    const pendingPhoto = selectRecord(getState(), 'photos', id);
    const table = cache.getTable<Photo>(PHOTOS_TABLE);
    const cachedPhoto = await table.read(id).catch(() => undefined);
    if (cachedPhoto) {
      return cachedPhoto.dataUri;
    }
    const path = getRecordPath(account.id, 'photos', id);
    const photo = pendingPhoto ?? (await database.readDocument<Photo>(path).catch(() => undefined));
    if (photo) {
      await table.write({[id]: {id, dataUri: photo.dataUri}}).catch(noop);
    }
    return photo?.dataUri ?? null;
  };
}

/** Removes the phone's copy of a photo that is no longer shown. */
export function evictPhoto(photoUrl: string | null): AppThunk {
  return (_dispatch, _getState, {cache}) => {
    if (photoUrl) {
      cache.getTable(PHOTOS_TABLE).remove(getPhotoId(photoUrl)).catch(noop);
    }
  };
}
