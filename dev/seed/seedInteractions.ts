import {readFile} from 'node:fs/promises';
import {createInteraction} from '../../core/interactions/interactionWrites';
import {type Interaction, OWNER_SPEAKER} from '../../core/interactions/types';
import {buildTaskAcceptanceWrites, buildTaskCompletionWrites} from '../../core/tasks/taskWrites';
import {DAY_MS, HOUR_MS} from '../../core/time/durations';
import {saveFile} from '../../functions/src/files/fileContent';
import {createTextInteraction} from '../../functions/src/interactions/createTextInteraction';
import {getCollectionRef, queryRecords} from '../../functions/src/platform/records';
import audioManifest from './audio/manifest.json';
import {CONVERSATION_SCRIPTS, type ConversationScript} from './conversationScripts';
import type {SeedContext} from './seedContext';

async function seedInteraction(
  {services, ownerId, now, getInstant}: SeedContext,
  script: ConversationScript,
): Promise<void> {
  const {id, title, kind, contactId} = script;
  const {durationSec, waveformPeaks, lineStartsMs} =
    audioManifest[id as keyof typeof audioManifest];
  const fileKey = {ownerId, fileId: id};
  await saveFile(services, fileKey, await readFile(`dev/seed/audio/${id}.mp3`));
  await services.fileStore.retainFile(fileKey);

  const occurredAt = Math.min(getInstant(script.dayOffset, script.time), now - HOUR_MS);
  const interaction: Interaction = {
    ...createInteraction({
      id,
      ownerId,
      kind,
      title,
      occurredAt,
      durationSec,
      language: 'en',
      contactIds: contactId ? [contactId] : [],
    }),
    audioKey: `${id}.mp3`,
    waveformPeaks,
    speakerAssignments: {'label:A': OWNER_SPEAKER, ...(contactId && {'label:B': contactId})},
  };
  const transcript = script.lines.map((text, index) => ({
    speaker: contactId && index % 2 === 1 ? 'B' : 'A',
    startMs: lineStartsMs[index],
    text,
  }));
  await createTextInteraction(services, interaction, transcript);
}

/** Accepts the proposed tasks, and completes those whose deadline has passed. */
async function reviewTasks(
  {services, ownerId, now, commit}: SeedContext,
  interactionId: string,
): Promise<void> {
  const tasks = await queryRecords(
    getCollectionRef(services.firestore, ownerId, 'tasks').where(
      'sourceInteractionId',
      '==',
      interactionId,
    ),
  );
  await commit(
    tasks.flatMap(task => [
      ...buildTaskAcceptanceWrites(task),
      ...(task.dueAt && task.dueAt < now
        ? buildTaskCompletionWrites(task, task.dueAt - DAY_MS / 3)
        : []),
    ]),
  );
}

export async function seedInteractions(context: SeedContext): Promise<void> {
  for (const script of CONVERSATION_SCRIPTS) {
    await seedInteraction(context, script);
    await context.runJobs();
    if (script.dayOffset < -1) {
      await reviewTasks(context, script.id);
    }
  }
}
