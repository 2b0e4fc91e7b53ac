import compact from 'lodash/compact';
import {getFileExtension} from '../../../core/interactions/audioLimits';
import {getAssignedSpeaker, getSummaryPoints} from '../../../core/interactions/transcript';
import {
  type Interaction,
  OWNER_SPEAKER,
  type TranscriptSegment,
} from '../../../core/interactions/types';
import {formatOffset} from '../../../core/time/durations';
import {formatSpeakerLabel} from '../../screens/interactions/transcript/speakerLabel';
import {appendFile} from '../../utils/appendFile';
import {getApiErrorText} from '../../utils/apiErrorText';
import {selectRecord, selectUser} from '../selectors/recordSelectors';
import {selectInteractionTasks} from '../selectors/taskSelectors';
import type {AppThunk} from '../store';
import {loadAudioFile} from './audioThunks';
import {getSharePath} from './shareThunks';

function formatSection(title: string, lines: string[]): string | null {
  return lines.length > 0 ? [title, ...lines].join('\n') : null;
}

/** Shares the summary, the accepted tasks and the transcript. The owner's notes stay private. */
export function shareInteractionText(
  interaction: Interaction,
  heading: string,
  segments: TranscriptSegment[],
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {device, messages: {t, showToast}}) => {
    const state = getState();

    function formatSegment(segment: TranscriptSegment): string {
      const speakerId = getAssignedSpeaker(interaction.speakerAssignments, segment);
      const speaker =
        speakerId === OWNER_SPEAKER
          ? selectUser(state)
          : selectRecord(state, 'contacts', speakerId);
      const speakerName = speaker?.name ?? formatSpeakerLabel(segment.speaker, t);
      return compact([
        interaction.kind !== 'note' && `[${formatOffset(segment.startMs)}]`,
        speakerName && `${speakerName}:`,
        segment.text,
      ]).join(' ');
    }

    const acceptedTasks = selectInteractionTasks(state, interaction.id).filter(
      task => !task.proposed,
    );
    const sections = [
      heading,
      formatSection(
        t('interactions.tabs.summary'),
        getSummaryPoints(interaction).map(({text}) => `• ${text}`),
      ),
      formatSection(
        t('interactions.acceptedTasks'),
        acceptedTasks.map(({title}) => `• ${title}`),
      ),
      formatSection(t('interactions.tabs.transcript'), segments.map(formatSegment)),
    ];
    await device
      .shareText(compact(sections).join('\n\n'))
      .catch(() => showToast({text: t('common.shareFailed'), tone: 'error'}));
  };
}

export function shareInteractionAudio(
  interaction: Interaction,
  title: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {account, device, messages: {t, showToast}}) => {
    showToast({text: t('player.preparing')});
    try {
      const audioPath = await dispatch(loadAudioFile(interaction));
      if (!audioPath) {
        showToast({text: t('player.notReady')});
        return;
      }
      const sharePath = getSharePath(account.id, title, getFileExtension(audioPath));
      await device.files.deletePath(sharePath);
      await appendFile(device.files, audioPath, sharePath);
      await device.shareFile(sharePath, 'audio/*');
    } catch (error) {
      showToast({text: getApiErrorText(error, t), tone: 'error'});
    }
  };
}
