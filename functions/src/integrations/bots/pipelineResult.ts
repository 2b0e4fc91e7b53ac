import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import type {User} from '../../../../core/account/types';
import {formatUserDate} from '../../../../core/i18n/formatUserDate';
import type {Interaction} from '../../../../core/interactions/types';
import type {Task} from '../../../../core/tasks/types';
import {
  getInteractionRef,
  type InteractionKey,
  readInteraction,
} from '../../interactions/interactionRefs';
import {getCollectionRef, queryRecords, readRecord} from '../../platform/records';
import {listChats} from './botChats';
import {createBotTranslator} from './botContext';
import {sendText} from './outgoingMessages';
import type {BotServices} from './types';

function formatBullets(lines: string[]): string {
  return lines.map(line => `• ${line}`).join('\n');
}

function formatSummary(interaction: Interaction, tasks: Task[], user: User): string {
  const t = createBotTranslator(user);
  const taskLines = sortBy(tasks, 'sourceStartMs').map(({title, dueAt}) =>
    dueAt === null
      ? title
      : t('result.taskWithDeadline', {
          title,
          day: formatUserDate(user, dueAt, {weekday: 'short', day: 'numeric', month: 'short'}),
        }),
  );
  return compact([
    interaction.title ?? interaction.generatedTitle ?? t('result.untitled'),
    formatBullets(interaction.summaryPoints.map(({text}) => text)),
    tasks.length > 0 && `${t('result.tasks')}\n${formatBullets(taskLines)}`,
    tasks.length > 0 && t('result.reviewTasks'),
  ]).join('\n\n');
}

function formatFailure({error}: Interaction, user: User): string {
  const t = createBotTranslator(user);
  switch (error) {
    case 'no_speech':
      return t('result.noSpeech');
    case 'unsupported_audio':
      return t('result.unsupported');
    default:
      return t('result.failed');
  }
}

/** Tells the chat that an interaction came from about its first failure and its first summary. */
export async function sendPipelineResult(
  services: BotServices,
  key: InteractionKey,
): Promise<void> {
  const {firestore} = services;
  const {ownerId, interactionId} = key;
  const interaction = await readInteraction(firestore, key);
  if (!interaction?.channel.endsWith('_bot') || !['ready', 'failed'].includes(interaction.status)) {
    return;
  }
  const replyRef = getInteractionRef(firestore, key)
    .collection('botReplies')
    .doc(interaction.status);
  const [reply, chats, user, tasks] = await Promise.all([
    replyRef.get(),
    listChats(firestore, ownerId),
    readRecord(firestore, ownerId, 'users', ownerId),
    queryRecords(
      getCollectionRef(firestore, ownerId, 'tasks').where(
        'sourceInteractionId',
        '==',
        interactionId,
      ),
    ),
  ]);
  const chat = chats.find(({channel}) => interaction.channel === `${channel}_bot`);
  if (chat && user && !reply.exists) {
    const text =
      interaction.status === 'ready'
        ? formatSummary(interaction, tasks, user)
        : formatFailure(interaction, user);
    await sendText(services, chat, text);
    await replyRef.set({});
  }
}
