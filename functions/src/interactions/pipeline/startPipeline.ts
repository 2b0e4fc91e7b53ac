import type {Interaction} from '../../../../core/interactions/types';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {requireVerifiedFile} from '../../files/uploads';
import type {PlatformServices} from '../../platform/featureModule';
import {HttpError} from '../../platform/http';
import {hasTombstone, stageWrites} from '../../platform/records';
import {
  getInteractionRef,
  getOriginalFileKey,
  type InteractionKey,
  readInteraction,
} from '../interactionRefs';
import {createRun, enqueueRun, getRunRef, type ServerStep} from './pipelineRuns';

type StartServices = Pick<PlatformServices, 'firestore' | 'jobQueue' | 'getNow'>;

export function requireInteraction(
  interaction: Interaction | undefined,
  key: InteractionKey,
): Interaction {
  if (!interaction) {
    throw new HttpError(404, 'not_found', `Interaction ${key.interactionId} does not exist.`);
  }
  return interaction;
}

/** Schedules the step that `chooseStep` returns for the stored interaction, if it returns one. */
async function startPipeline(
  {firestore, jobQueue, getNow}: StartServices,
  key: InteractionKey,
  chooseStep: (interaction: Interaction) => ServerStep | undefined,
  fields: Partial<Interaction> = {},
): Promise<void> {
  const run = await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getInteractionRef(firestore, key));
    const step = chooseStep(requireInteraction(snapshot.data(), key));
    if (!step) {
      return undefined;
    }
    const status = step === 'transcribing' ? 'queued' : step;
    await stageWrites(firestore, transaction, key.ownerId, [
      buildUpdateWrite('interactions', key.interactionId, {
        ...fields,
        status,
        failedStep: null,
        error: null,
      }),
    ]);
    const newRun = createRun(key, step, getNow());
    transaction.set(getRunRef(firestore, key), newRun);
    return newRun;
  });
  if (run) {
    await enqueueRun(jobQueue, run);
  }
}

/** Starts processing an `uploading` interaction, whose audio or note file is stored and verified. */
export async function submitAudio(
  services: StartServices & Pick<PlatformServices, 'fileStore'>,
  key: InteractionKey,
): Promise<void> {
  const interaction = await readInteraction(services.firestore, key);
  if (
    !interaction &&
    (await hasTombstone(services.firestore, key.ownerId, {
      collection: 'interactions',
      id: key.interactionId,
    }))
  ) {
    await services.fileStore.deleteFile(getOriginalFileKey(key));
    throw new HttpError(410, 'deleted', `Interaction ${key.interactionId} has been deleted.`);
  }
  requireInteraction(interaction, key);
  await requireVerifiedFile(services.fileStore, getOriginalFileKey(key));
  await services.fileStore.retainFile(getOriginalFileKey(key));
  await startPipeline(services, key, ({status, kind}) => {
    if (status !== 'uploading') {
      return undefined;
    }
    return kind === 'note' ? 'summarizing' : 'transcribing';
  });
}

/** Restarts a failed interaction at the step that failed. */
export function retryInteraction(services: StartServices, key: InteractionKey): Promise<void> {
  return startPipeline(services, key, ({status, failedStep}) => {
    if (status !== 'failed') {
      return undefined;
    }
    return failedStep === 'summarizing' ? 'summarizing' : 'transcribing';
  });
}

/** Analyzes the interaction again. With `language`, its audio is first transcribed again. */
export function reprocessInteraction(
  services: StartServices,
  key: InteractionKey,
  language?: string,
): Promise<void> {
  function chooseStep({status, kind, transcriptVersion}: Interaction): ServerStep {
    if (status !== 'ready' && status !== 'failed') {
      throw new HttpError(
        409,
        'in_progress',
        `Interaction ${key.interactionId} has status ${status}.`,
      );
    }
    return kind !== 'note' && (language || transcriptVersion === 0)
      ? 'transcribing'
      : 'summarizing';
  }
  return startPipeline(services, key, chooseStep, language ? {language} : {});
}
