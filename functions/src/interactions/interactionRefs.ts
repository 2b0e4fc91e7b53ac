import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';
import {getTranscriptPath, joinTranscriptParts} from '../../../core/interactions/transcript';
import type {
  Interaction,
  TranscriptPart,
  TranscriptSegment,
} from '../../../core/interactions/types';
import type {FileKey} from '../files/fileStore';
import {getRecordRef, queryRecords, readRecord} from '../platform/records';

export interface InteractionKey {
  ownerId: string;
  interactionId: string;
}

export function getInteractionRef(
  firestore: Firestore,
  key: InteractionKey,
): DocumentReference<Interaction> {
  return getRecordRef(firestore, key.ownerId, 'interactions', key.interactionId);
}

export function readInteraction(
  firestore: Firestore,
  key: InteractionKey,
): Promise<Interaction | undefined> {
  return readRecord(firestore, key.ownerId, 'interactions', key.interactionId);
}

export function getTranscriptRef(
  firestore: Firestore,
  key: InteractionKey,
): CollectionReference<TranscriptPart> {
  return firestore.collection(
    getTranscriptPath(key.ownerId, key.interactionId),
  ) as CollectionReference<TranscriptPart>;
}

/** Returns the recognized text, without the owner's corrections. */
export async function readTranscript(
  firestore: Firestore,
  key: InteractionKey,
): Promise<TranscriptSegment[]> {
  return joinTranscriptParts(await queryRecords(getTranscriptRef(firestore, key)));
}

/** The phone uploads an interaction's audio under the interaction's id. */
export function getOriginalFileKey({ownerId, interactionId}: InteractionKey): FileKey {
  return {ownerId, fileId: interactionId};
}

export function getPlaybackFileKey({ownerId, interactionId}: InteractionKey): FileKey {
  return {ownerId, fileId: `${interactionId}-playback`};
}
