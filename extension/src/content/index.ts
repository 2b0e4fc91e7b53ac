import {loadPhoto} from './loadPhoto';
import {readProfile} from './readProfile';

globalThis.captureAfterwordProfile = async () => {
  const profile = readProfile(document);
  if (!profile) {
    return null;
  }
  const {name, photoUrl, dimensions} = profile;
  // A profile is worth saving without its photo.
  const photoDataUri = photoUrl?.startsWith('https://')
    ? await loadPhoto(photoUrl).catch(() => null)
    : null;
  return {name, photoDataUri, dimensions};
};
