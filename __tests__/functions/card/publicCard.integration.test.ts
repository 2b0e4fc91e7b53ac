import ICAL from 'ical.js';
import {buildUpdateWrite} from '../../../core/records/writes';
import {createCardModule} from '../../../functions/src/card/module';
import {getDeletionMarkerRef} from '../../../functions/src/platform/deletionMarker';
import {buildCard, PNG_DATA_URI} from '../../support/cardFactory';
import {startTestBackend} from '../../support/testBackend';

const RESOURCE_SUFFIXES = ['', '/contact.vcf', '/photo'];

async function publishCard(fields = {}, dataUri = PNG_DATA_URI) {
  const backend = await startTestBackend([createCardModule], () => ({
    publicUrl: 'https://cards.example',
  }));
  const account = await backend.createAccount();
  await account.saveRecords({
    cards: [buildCard({public: true, photoUrl: 'photos/portrait', fields})],
    photos: [{id: 'portrait', dataUri}],
  });
  await account.request('POST', '/card/slug');
  const card = await account.readRecord('cards', 'card');
  return {
    backend,
    account,
    card,
    fetchCard: (suffix = '', slug = card.slug) => fetch(`${backend.url}/c/${slug}${suffix}`),
    setPublic: isPublic => account.commit([buildUpdateWrite('cards', 'card', {public: isPublic})]),
  };
}

test('the card address ends in a random slug of 20 characters', async () => {
  const {card} = await publishCard();

  expect(card.url).toMatch(/^https:\/\/cards\.example\/c\/[0-9a-z]{20}$/);
});

test('a repeated request keeps the slug', async () => {
  const {account, card} = await publishCard();

  await account.request('POST', '/card/slug');

  expect(await account.readRecord('cards', 'card')).toEqual(card);
});

test('an independent parser reads the vCard', async () => {
  const {fetchCard} = await publishCard({
    name: 'Zoë Rossi',
    bio: 'Coffee, tea\nclimbing',
    emails: ['alex@example.com'],
    phones: ['+442079460958'],
  });

  const vCard = new ICAL.Component(ICAL.parse(await (await fetchCard('/contact.vcf')).text()));

  expect(['fn', 'note', 'tel', 'email'].map(name => vCard.getFirstPropertyValue(name))).toEqual([
    'Zoë Rossi',
    'Coffee, tea\nclimbing',
    '+442079460958',
    'alex@example.com',
  ]);
});

test('the photo is served with its stored type and bytes', async () => {
  const {fetchCard} = await publishCard();

  const response = await fetchCard('/photo');

  const base64 = Buffer.from(await response.arrayBuffer()).toString('base64');
  expect(`data:${response.headers.get('Content-Type')};base64,${base64}`).toBe(PNG_DATA_URI);
});

test('a photo that is not a raster image is not served', async () => {
  const {fetchCard} = await publishCard({}, 'data:image/svg+xml;base64,PHN2Zy8+');

  expect((await fetchCard('/photo')).status).toBe(404);
});

describe.each(RESOURCE_SUFFIXES)('GET /c/:slug%s', suffix => {
  test('forbids caching', async () => {
    const {fetchCard} = await publishCard();

    expect((await fetchCard(suffix)).headers.get('Cache-Control')).toBe('no-store');
  });

  test('returns the same page for a private card and an unknown slug', async () => {
    const {fetchCard, setPublic} = await publishCard();

    await setPublic(false);

    const unknownSlugPage = await (await fetchCard('', 'a'.repeat(20))).text();
    expect(await (await fetchCard(suffix)).text()).toBe(unknownSlugPage);
  });
});

test('a truncated slug shows the private page', async () => {
  const {fetchCard, card} = await publishCard();

  expect(await (await fetchCard('', card.slug.slice(1))).text()).toContain(
    '<h1>This card is private</h1>',
  );
});

test('the address works again when the card is public again', async () => {
  const {fetchCard, setPublic} = await publishCard();
  await setPublic(false);

  await setPublic(true);

  expect(await (await fetchCard()).text()).toContain('Alex Rossi');
});

test('the deletion marker hides the card before it is erased', async () => {
  const {backend, account, fetchCard} = await publishCard();

  await getDeletionMarkerRef(backend.services.firestore, account.ownerId).set({});

  expect((await fetchCard()).status).toBe(404);
});

test('the page is written in the first supported language of Accept-Language', async () => {
  const {backend, card} = await publishCard();

  const response = await fetch(`${backend.url}/c/${card.slug}`, {
    headers: {'Accept-Language': 'sv, fr-CA;q=0.9, en;q=0.8'},
  });

  expect(await response.text()).toContain('Enregistrer le contact');
});
