import {useEffect, useState} from 'react';
import {getPhotoId} from '../../core/contacts/photos';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectIsOnline} from '../redux/slices/environmentSlice';
import {loadPhoto} from '../redux/thunks/photoThunks';
import {useRecord} from './useRecord';

/** Returns the data URI of the photo at `photoUrl`, or null while it is not available. */
export function usePhoto(photoUrl: string | null | undefined): string | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const pendingPhoto = useRecord('photos', photoUrl && getPhotoId(photoUrl));
  const [loadedPhoto, setLoadedPhoto] = useState<{photoUrl: string; dataUri: string | null}>();
  const dataUri = loadedPhoto && loadedPhoto.photoUrl === photoUrl ? loadedPhoto.dataUri : null;

  // `isOnline` is a dependency so that a failed download is retried after a reconnection.
  useEffect(() => {
    let isCurrent = true;
    if (photoUrl && !dataUri) {
      dispatch(loadPhoto(photoUrl)).then(
        loadedUri => isCurrent && setLoadedPhoto({photoUrl, dataUri: loadedUri}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, photoUrl, dataUri, isOnline]);

  return pendingPhoto?.dataUri ?? dataUri;
}
