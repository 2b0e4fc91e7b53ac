import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import {PHOTO_SIZE} from '../../../core/contacts/photos';
import type {ContactDeviceServices, PhotoPickResult, PhotoSource} from '../contactServices';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_SIZE,
  maxHeight: PHOTO_SIZE,
  quality: 0.8,
  includeBase64: true,
  // Converts HEIC, which older Android phones and browsers cannot show.
  assetRepresentationMode: 'compatible',
};

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, assets} = await launchPicker(PICKER_OPTIONS);
  const asset = assets?.[0];
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (!asset?.base64) {
    return {status: errorCode === 'permission' ? 'denied' : 'failed'};
  }
  // The picker encodes a resized photo as JPEG unless it was a PNG, and iOS names that `image/jpg`.
  const mimeType = asset.type === 'image/png' ? 'image/png' : 'image/jpeg';
  return {status: 'picked', dataUri: `data:${mimeType};base64,${asset.base64}`};
}

export function createContactServices(): ContactDeviceServices {
  return {pickPhoto};
}
