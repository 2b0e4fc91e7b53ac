import {getExtensionUid} from '../../core/integrations/extensionIdentity';
import {COLLECTION_NAMES, getRecordPath} from '../../core/records/collections';
import {buildContact, buildUser, NOW, OWNER_ID} from '../support/factories';
import {connectAs, describeCollectionRules, describeServerOnlyPath} from '../support/rules';

describeCollectionRules('channelLinks', {
  record: {
    id: 'telegram',
    ownerId: OWNER_ID,
    channel: 'telegram',
    externalId: '1001',
    label: 'Alex',
    pairedAt: NOW,
  },
  ownerOperations: ['get', 'list'],
});

describeServerOnlyPath('pairingCodes/code');
describeServerOnlyPath('pairingAttempts/caller');
describeServerOnlyPath('botChats/chat');
describeServerOnlyPath('botMessageReceipts/message');
describeServerOnlyPath('users/owner/interactions/coffee/botReplies/ready');

describe('the extension’s identity', () => {
  const uid = getExtensionUid(OWNER_ID);
  const connectAsExtension = () => connectAs(uid, {ownerId: OWNER_ID, linkId: 'link'});

  test('can read no collection of its owner', async () => {
    const client = connectAsExtension();

    const outcomes = await Promise.all(
      COLLECTION_NAMES.map(name => client.get(getRecordPath(OWNER_ID, name, 'record'))),
    );

    expect(new Set(outcomes)).toEqual(new Set(['denied']));
  });

  test('cannot write a contact of its owner', async () => {
    expect(
      await connectAsExtension().set('users/owner/contacts/maya', buildContact({id: 'maya'})),
    ).toBe('denied');
  });

  test('cannot create an account of its own', async () => {
    expect(await connectAsExtension().set(`users/${uid}`, buildUser({id: uid}))).toBe('denied');
  });
});
