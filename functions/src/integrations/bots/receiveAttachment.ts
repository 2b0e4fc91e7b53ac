import {createHash} from 'node:crypto';
import {getFileExtension, isSupportedAudioFile} from '../../../../core/interactions/audioLimits';
import {
  buildInteractionCreationWrites,
  createInteraction,
  MAX_INTERACTION_TITLE_LENGTH,
} from '../../../../core/interactions/interactionWrites';
import {getDefaultLanguage} from '../../../../core/interactions/languages';
import {deriveId} from '../../../../core/records/ids';
import {saveFile} from '../../files/fileContent';
import {getOriginalFileKey, readInteraction} from '../../interactions/interactionRefs';
import {submitAudio} from '../../interactions/pipeline/startPipeline';
import {commitWrites} from '../../platform/records';
import {limitTextLength} from '../limitTextLength';
import type {BotContext} from './botContext';
import {ProviderError} from './providerHttp';
import {receiveVCards} from './receiveContacts';
import type {AttachmentContent, BotAdapter} from './types';

async function receiveAudio(
  {services, message, user, t}: BotContext,
  {type, caption}: AttachmentContent,
  bytes: Buffer,
): Promise<string> {
  // An upload of the same file from the phone has the same id.
  const id = deriveId('audio', createHash('sha256').update(bytes).digest('hex'));
  const key = {ownerId: user.id, interactionId: id};
  const storedInteraction = await readInteraction(services.firestore, key);
  if (storedInteraction && storedInteraction.status !== 'uploading') {
    return t('audio.duplicate');
  }
  await saveFile(services, getOriginalFileKey(key), bytes);
  if (!storedInteraction) {
    const interaction = createInteraction({
      id,
      ownerId: user.id,
      kind: type === 'voice' ? 'voice_note' : 'upload',
      channel: `${message.channel}_bot`,
      title: caption ? limitTextLength(caption, MAX_INTERACTION_TITLE_LENGTH) : null,
      language: getDefaultLanguage(user.locales),
      occurredAt: message.originallySentAt ?? message.sentAt,
    });
    await commitWrites(services.firestore, user.id, buildInteractionCreationWrites(interaction));
  }
  await submitAudio(services, key);
  return t('audio.received');
}

/** Saves an audio or vCard attachment, and returns the text of the reply. */
export async function receiveAttachment(
  context: BotContext,
  content: AttachmentContent,
): Promise<string> {
  const {services, message, t} = context;
  const {id, name, mimeType} = content.attachment;
  const isAudio = content.type === 'voice' || isSupportedAudioFile({name, mimeType, byteCount: 1});
  if (!isAudio && getFileExtension(name) !== 'vcf') {
    return t('help');
  }
  const bot = services.bots[message.channel] as BotAdapter;
  try {
    const bytes = await bot.downloadAttachment(id);
    if (!bytes) {
      return t('attachment.tooLarge', {megabytes: bot.maxAttachmentByteCount / 1024 / 1024});
    }
    return isAudio ? receiveAudio(context, content, bytes) : receiveVCards(context, bytes);
  } catch (error) {
    if (error instanceof ProviderError && error.isPermanent) {
      return t('attachment.unavailable');
    }
    throw error;
  }
}
