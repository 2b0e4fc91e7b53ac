import type {Firestore} from 'firebase-admin/firestore';
import {buildDeleteWrite} from '../../../../core/records/writes';
import {getRecordRef, stageWrites} from '../../platform/records';
import {getChatRef} from '../bots/botChats';

export function deleteChannelLink(
  firestore: Firestore,
  ownerId: string,
  linkId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const link = (
      await transaction.get(getRecordRef(firestore, ownerId, 'channelLinks', linkId))
    ).data();
    if (!link) {
      return;
    }
    await stageWrites(firestore, transaction, ownerId, [buildDeleteWrite('channelLinks', linkId)]);
    if (link.channel !== 'extension') {
      transaction.delete(getChatRef(firestore, {channel: link.channel, senderId: link.externalId}));
    }
  });
}
