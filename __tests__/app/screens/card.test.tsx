import {act, screen} from '@testing-library/react-native';
import {getPhotoId} from '../../../core/contacts/photos';
import {buildCard, PNG_DATA_URI} from '../../support/cardFactory';
import {
  createFakeBackend,
  enterText,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const CARD_URL = 'https://cards.example/c/abc';

function renderCard(isPublic: boolean) {
  return renderApp({
    path: 'card',
    records: {cards: [buildCard({public: isPublic, slug: 'abc', url: CARD_URL})]},
  });
}

function togglePublic() {
  return pressElement(screen.getByRole('switch', {name: 'Public'}));
}

test('a new card is private', async () => {
  await renderApp({path: 'card'});

  expect(screen.getByRole('switch', {name: 'Public'})).not.toBeChecked();
});

test('the QR code stays covered while the server has not confirmed', async () => {
  await renderCard(false);

  await pressButton('Make it public');

  expect(screen.queryByLabelText('QR code')).not.toBeOnTheScreen();
});

test('the QR code shows once the server has confirmed', async () => {
  const backend = createFakeBackend({cards: [buildCard({slug: 'abc', url: CARD_URL})]});
  backend.database.commit.mockResolvedValue();
  await renderApp({path: 'card', backend});

  await togglePublic();

  expect(screen.getByLabelText('QR code')).toBeOnTheScreen();
});

test('switching to private while offline says that the card is still public', async () => {
  const {device} = await renderCard(true);
  act(() => device.network.setOnline(false));

  await togglePublic();

  expect(screen.getAllByText('Still public until you’re online')[0]).toBeOnTheScreen();
});

test('Retry repeats a failed slug request', async () => {
  const backend = createFakeBackend({cards: [buildCard({public: true})]});
  backend.database.commit.mockResolvedValue();
  await renderApp({path: 'card', backend});
  backend.api.request.mockClear();

  await pressButton('Retry');

  expect(backend.api.request).toHaveBeenCalledWith('POST', '/card/slug');
});

test.each([
  ['Share', 'shareText'],
  ['Copy link', 'copyText'],
])('%s passes the address to %s', async (buttonName, methodName) => {
  const {device} = await renderCard(true);
  const method = jest.spyOn(device, methodName);

  await pressButton(buttonName);

  expect(method).toHaveBeenCalledWith(CARD_URL);
});

test('the form previews the role while it is typed', async () => {
  await renderApp({path: 'card'});
  await pressButton('Edit card');

  await enterText('Job title', 'Founder');
  await enterText('Company', 'Brightline');

  expect(screen.getByText('Founder at Brightline')).toBeOnTheScreen();
});

test('saving the first edit stores a private card', async () => {
  const {getRecords} = await renderApp({path: 'card'});
  await pressButton('Edit card');
  await enterText('Phone', '020 7946 0958');

  await pressButton('Save');

  expect(getRecords().cards.card).toMatchObject({
    public: false,
    fields: {phones: ['+442079460958']},
  });
});

test('a picked photo is saved with the card', async () => {
  const {device, getRecords} = await renderApp({path: 'card'});
  jest.spyOn(device, 'pickPhoto').mockResolvedValue({status: 'picked', dataUri: PNG_DATA_URI});
  await pressButton(/^Add your details/);
  await pressButton('Add photo');
  await pressButton('Choose from library');

  await pressButton('Save');

  const {cards, photos} = getRecords();
  expect(photos[getPhotoId(cards.card.photoUrl)].dataUri).toBe(PNG_DATA_URI);
});
