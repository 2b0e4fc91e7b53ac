import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import {AUTO_LANGUAGE} from '../../../../core/interactions/languages';
import {joinTranscriptParts} from '../../../../core/interactions/transcript';
import type {TranscriptPart, TranscriptSegment} from '../../../../core/interactions/types';
import type {PlatformServices} from '../../platform/featureModule';
import {queryRecords} from '../../platform/records';
import {getInteractionRef, getTranscriptRef} from '../interactionRefs';
import {PipelineError} from './pipelineError';
import {createRun, enqueueRun, LEASE_MS, type RunKey, transactRun} from './pipelineRuns';

/** The transcript of one audio segment, stored apart so that a failure keeps the old transcript. */
export interface SegmentResult extends TranscriptPart {
  requestedLanguage: string;
}

type ResultServices = Pick<PlatformServices, 'firestore' | 'jobQueue' | 'getNow'>;

function getResultsRef(firestore: Firestore, key: RunKey): CollectionReference<SegmentResult> {
  return getInteractionRef(firestore, key).collection(
    'segmentResults',
  ) as CollectionReference<SegmentResult>;
}

export function listSegmentResults(
  firestore: Firestore,
  key: RunKey,
  requestedLanguage: string,
): Promise<SegmentResult[]> {
  return queryRecords(
    getResultsRef(firestore, key).where('requestedLanguage', '==', requestedLanguage),
  );
}

/** Stores `result` and renews the lease. */
export function saveSegmentResult(
  {firestore, getNow}: ResultServices,
  key: RunKey,
  result: SegmentResult,
): Promise<void> {
  return transactRun(firestore, key, async ({transaction, run, runRef}) => {
    transaction.set(getResultsRef(firestore, key).doc(String(result.index)), result);
    // Concurrent segments would contend for the run document if each of them renewed the lease.
    if (run.leaseExpiresAt - getNow() < 0.9 * LEASE_MS) {
      transaction.update(runRef, {leaseExpiresAt: getNow() + LEASE_MS});
    }
  });
}

function findDominantLanguage(segments: TranscriptSegment[]): string {
  const groups = Object.values(groupBy(segments, 'language'));
  return (
    maxBy(groups, group => sumBy(group, ({text}) => text.length))?.[0].language ?? AUTO_LANGUAGE
  );
}

/** Replaces the transcript with the stored results and schedules the summarizing step. */
export async function publishTranscript(
  {firestore, jobQueue, getNow}: ResultServices,
  key: RunKey,
  results: SegmentResult[],
): Promise<void> {
  const segments = joinTranscriptParts(results);
  if (segments.length === 0) {
    await firestore.recursiveDelete(getResultsRef(firestore, key));
    throw new PipelineError('no_speech', 'No audio segment contains speech.');
  }
  const nextRun = createRun(key, 'summarizing', getNow());
  await transactRun(
    firestore,
    key,
    async ({transaction, runRef, interaction, updateInteraction}) => {
      await updateInteraction({
        status: 'summarizing',
        language: findDominantLanguage(segments),
        transcriptVersion: interaction.transcriptVersion + 1,
      });
      for (const {requestedLanguage, ...part} of results) {
        transaction.set(getTranscriptRef(firestore, key).doc(String(part.index)), part);
        transaction.delete(getResultsRef(firestore, key).doc(String(part.index)));
      }
      transaction.set(runRef, nextRun);
    },
  );
  await enqueueRun(jobQueue, nextRun);
}
