import {buildUpdateWrite} from '../../../core/records/writes';
import {MINUTE_MS} from '../../../core/time/durations';
import {getLoopbackUrl, PORTS} from '../../../dev/addresses';
import {EXPECTED_DIMENSIONS, PROFILE_URL} from '../../extension/profilePages';
import {buildContact} from '../../support/factories';
import {startIntegrations} from './integrationsFixture';

const SIGN_IN_URL = `${getLoopbackUrl(PORTS.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
const CAPTURE = {
  profileUrl: PROFILE_URL,
  name: 'Inês Valdemar',
  photoDataUri: 'data:image/jpeg;base64,/9j/',
  dimensions: EXPECTED_DIMENSIONS,
};
const NEW_JOB = {dimensions: {currentRole: {title: 'Founder', organization: 'Keel', period: null}}};

async function startPairing() {
  const fixture = await startIntegrations();
  return {
    ...fixture,
    code: await fixture.requestCode('extension'),
    redeemCode: code =>
      fixture.backend.sendRequest(null, 'POST', '/extension/pair', {code, browserName: 'Chrome'}),
  };
}

async function pairExtension() {
  const {backend, account, code, redeemCode} = await startPairing();
  const {customToken} = (await redeemCode(code)).body;
  const response = await fetch(SIGN_IN_URL, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({token: customToken, returnSecureToken: true}),
  });
  const {idToken} = await response.json();
  const postAsExtension = (path, body) => backend.sendRequest(idToken, 'POST', path, body);
  return {
    account,
    postAsExtension,
    sendCapture: (fields = {}) => postAsExtension('/extension/profiles', {...CAPTURE, ...fields}),
  };
}

describe('a pairing code', () => {
  test('is not stored in plain text', async () => {
    const {backend, code} = await startPairing();

    const {docs} = await backend.services.firestore.collection('pairingCodes').get();

    expect(JSON.stringify([docs[0].id, docs[0].data()])).not.toContain(code.slice(0, 5));
  });

  test('is redeemed once by two concurrent requests', async () => {
    const {code, redeemCode} = await startPairing();

    const responses = await Promise.all([redeemCode(code), redeemCode(code)]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
  });

  test('expires after 10 minutes', async () => {
    const {backend, code, redeemCode} = await startPairing();
    backend.clock.now += 10 * MINUTE_MS;

    expect((await redeemCode(code)).body.code).toBe('invalid_code');
  });

  test('is replaced by a newer one', async () => {
    const {code, redeemCode, requestCode} = await startPairing();
    await requestCode('extension');

    expect((await redeemCode(code)).body.code).toBe('invalid_code');
  });

  test('works only on its own channel', async () => {
    const {redeemCode, requestCode} = await startPairing();

    expect((await redeemCode(await requestCode('telegram'))).body.code).toBe('invalid_code');
  });

  test.each([
    [0, 429],
    [10, 200],
  ])(
    'that is sent %i minutes after five wrong ones gets status %i',
    async (minuteCount, expectedStatus) => {
      const {backend, redeemCode, requestCode} = await startPairing();
      for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
        await redeemCode('BBBBB-BBBBB');
      }
      backend.clock.now += minuteCount * MINUTE_MS;

      expect((await redeemCode(await requestCode('extension'))).status).toBe(expectedStatus);
    },
  );
});

test('the extension cannot call an owner route', async () => {
  const {postAsExtension} = await pairExtension();

  expect((await postAsExtension('/pairing-codes', {channel: 'extension'})).status).toBe(403);
});

test('Unlink ends the extension’s access while its ID token is still valid', async () => {
  const {account, sendCapture} = await pairExtension();
  const [link] = await account.listRecords('channelLinks');

  await account.request('DELETE', `/channel-links/${link.id}`);

  expect((await sendCapture()).body.code).toBe('unlinked');
});

describe('a capture', () => {
  test('creates a contact with its photo, link and dimensions', async () => {
    const {account, sendCapture} = await pairExtension();

    await sendCapture();

    const [contact] = await account.listRecords('contacts');
    expect(contact).toMatchObject({
      name: 'Inês Valdemar',
      title: 'Head of Design',
      company: 'Tidewater',
      profileUrl: PROFILE_URL,
      photoUrl: expect.stringMatching(/^photos\//),
      source: 'extension',
    });
    expect((await account.readRecord('enrichments', contact.id)).dimensions).toEqual(
      EXPECTED_DIMENSIONS,
    );
  });

  test('that is sent twice at once creates one contact', async () => {
    const {account, sendCapture} = await pairExtension();

    await Promise.all([sendCapture(), sendCapture()]);

    expect(await account.listRecords('contacts')).toHaveLength(1);
  });

  test('prefers the contact with its profile link, in any spelling', async () => {
    const {account, sendCapture} = await pairExtension();
    await account.saveRecords({
      contacts: [
        buildContact({id: 'a-namesake', name: 'Inês Valdemar', company: 'Tidewater'}),
        buildContact({
          id: 'linked',
          name: 'Inês',
          profileUrl: 'http://pt.linkedin.com/in/Ines-Valdemar/?trk=1',
        }),
      ],
    });

    await sendCapture();

    expect(await account.listRecords('enrichments')).toMatchObject([{contactId: 'linked'}]);
  });

  test('is not merged into a namesake with another profile', async () => {
    const {sendCapture} = await pairExtension();
    await sendCapture();

    expect((await sendCapture({profileUrl: `${PROFILE_URL}-2`})).body.isNewContact).toBe(true);
  });

  test('of a new job updates only the fields that the owner has not edited', async () => {
    const {account, sendCapture} = await pairExtension();
    await sendCapture();
    const [{id}] = await account.listRecords('contacts');
    await account.commit([buildUpdateWrite('contacts', id, {name: 'Nês', title: 'My mentor'})]);

    await sendCapture(NEW_JOB);

    expect(await account.readRecord('contacts', id)).toMatchObject({
      name: 'Nês',
      title: 'My mentor',
      company: 'Keel',
    });
  });

  test('with an address outside LinkedIn is refused', async () => {
    const {sendCapture} = await pairExtension();

    expect((await sendCapture({profileUrl: 'https://example.com/in/ines'})).status).toBe(400);
  });
});
