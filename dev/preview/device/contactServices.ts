import type {ContactDeviceServices, PhotoPickResult} from '../../../app/device/contactServices';
import {PHOTO_SIZE} from '../../../core/contacts/photos';
import {chooseBrowserFile} from './fileServices';

async function resizePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_SIZE / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(bitmap.width * scale),
    height: Math.ceil(bitmap.height * scale),
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

/** The camera and the library both open the browser's file dialog. */
async function pickPhoto(): Promise<PhotoPickResult> {
  const file = await chooseBrowserFile('image/*');
  try {
    return file ? {status: 'picked', dataUri: await resizePhoto(file)} : {status: 'cancelled'};
  } catch {
    return {status: 'failed'};
  }
}

export function createContactServices(): ContactDeviceServices {
  return {pickPhoto};
}
