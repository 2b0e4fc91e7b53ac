import {randomBytes} from 'node:crypto';
import {PNG} from 'pngjs';
import {isValidPhoto} from '../../../core/contacts/photos';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {loadPhotos} from '../../../functions/src/import/loadPhotos';
import {registerCleanup} from '../../support/cleanup';
import {buildImportedContact} from '../../support/importFactories';

async function startPhotoServer(status = 200) {
  const handleRequest = jest.fn((_request, response) =>
    response.writeHead(status).end(Buffer.from('/9j/4AAQ', 'base64')),
  );
  const {url, close} = await startLoopbackServer(handleRequest);
  registerCleanup(close);
  return {url, handleRequest, contacts: [buildImportedContact({photoUri: `${url}/maya`})]};
}

test('a photo at an allowed origin is downloaded', async () => {
  const {url, contacts} = await startPhotoServer();

  expect(await loadPhotos(contacts, {photoOrigins: [url], ffmpegPath: 'ffmpeg'})).toMatchObject([
    {photoDataUri: 'data:image/jpeg;base64,/9j/4AAQ'},
  ]);
});

test('a photo at any other origin is not requested', async () => {
  const {handleRequest, contacts} = await startPhotoServer();

  await loadPhotos(contacts, {photoOrigins: [], ffmpegPath: 'ffmpeg'});

  expect(handleRequest).not.toHaveBeenCalled();
});

test('a contact whose photo is missing is kept without it', async () => {
  const {url, contacts} = await startPhotoServer(404);

  expect(await loadPhotos(contacts, {photoOrigins: [url], ffmpegPath: 'ffmpeg'})).toMatchObject([
    {name: 'Maya Chen', photoDataUri: null, pendingPhotoUri: null},
  ]);
});

test('a photo that is too large to store is scaled down', async () => {
  const image = Object.assign(new PNG({width: 600, height: 300}), {
    data: randomBytes(600 * 300 * 4),
  });
  const photoUri = `data:image/png;base64,${PNG.sync.write(image).toString('base64')}`;

  const [{photoDataUri}] = await loadPhotos([buildImportedContact({photoUri})], {
    photoOrigins: [],
    ffmpegPath: 'ffmpeg',
  });

  expect([isValidPhoto(photoUri), isValidPhoto(photoDataUri ?? '')]).toEqual([false, true]);
});
