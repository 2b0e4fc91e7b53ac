import type {Firestore, Transaction} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import {buildInteractionCreationWrites} from '../../../core/interactions/interactionWrites';
import type {Interaction, TranscriptSegment} from '../../../core/interactions/types';
import type {PlatformServices} from '../platform/featureModule';
import {stageWrites} from '../platform/records';
import {getInteractionRef, getTranscriptRef, type InteractionKey} from './interactionRefs';
import {createRun, enqueueRun, getRunRef} from './pipeline/pipelineRuns';

const SEGMENTS_PER_PART = 200;

export function stageTranscript(
  firestore: Firestore,
  transaction: Transaction,
  key: InteractionKey,
  transcript: TranscriptSegment[],
): void {
  chunk(transcript, SEGMENTS_PER_PART).forEach((segments, index) => {
    transaction.set(getTranscriptRef(firestore, key).doc(String(index)), {index, segments});
  });
}

/** Stores an interaction whose transcript is already known, and schedules its analysis. */
export async function createTextInteraction(
  {firestore, jobQueue, getNow}: Pick<PlatformServices, 'firestore' | 'jobQueue' | 'getNow'>,
  interaction: Interaction,
  transcript: TranscriptSegment[],
): Promise<void> {
  const key = {ownerId: interaction.ownerId, interactionId: interaction.id};
  const run = createRun(key, 'summarizing', getNow());
  const isCreated = await firestore.runTransaction(async transaction => {
    if ((await transaction.get(getInteractionRef(firestore, key))).exists) {
      return false;
    }
    const writes = buildInteractionCreationWrites({
      ...interaction,
      status: 'summarizing',
      transcriptVersion: 1,
    });
    await stageWrites(firestore, transaction, key.ownerId, writes);
    stageTranscript(firestore, transaction, key, transcript);
    transaction.set(getRunRef(firestore, key), run);
    return true;
  });
  if (isCreated) {
    await enqueueRun(jobQueue, run);
  }
}
