export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  {status: 'picked'; dataUri: string} | {status: 'cancelled' | 'denied' | 'failed'};

export interface ContactDeviceServices {
  /** Scales the photo down to `PHOTO_SIZE`. Screens use it through `PhotoField`. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
