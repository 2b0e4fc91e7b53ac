export const PHOTO_DATA_URI = 'data:image/jpeg;base64,/9j/4AAQSkZJRg==';

export function createFakeContactServices() {
  return {pickPhoto: async () => ({status: 'picked', dataUri: PHOTO_DATA_URI})};
}
