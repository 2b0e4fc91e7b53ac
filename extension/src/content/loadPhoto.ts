const MAX_PHOTO_SIZE = 320;
const JPEG_QUALITY = 0.8;
const PHOTO_TIMEOUT_MS = 5000;

/** Returns the image at `photoUrl`, which the page already shows, as a small JPEG data URI. */
export async function loadPhoto(photoUrl: string): Promise<string> {
  const response = await fetch(photoUrl, {
    credentials: 'omit',
    signal: AbortSignal.timeout(PHOTO_TIMEOUT_MS),
  });
  const image = await createImageBitmap(await response.blob());
  const scale = Math.min(1, MAX_PHOTO_SIZE / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
