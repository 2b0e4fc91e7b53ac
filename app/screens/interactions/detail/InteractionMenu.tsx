import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Interaction, TranscriptSegment} from '../../../../core/interactions/types';
import {ActionSheet} from '../../../components/ActionSheet';
import {IconButton} from '../../../components/IconButton';
import {LanguagePicker} from '../../../components/LanguagePicker';
import {useConfirm} from '../../../context/ConfirmContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch} from '../../../redux/hooks';
import {
  shareInteractionAudio,
  shareInteractionText,
} from '../../../redux/thunks/interactionShareThunks';
import {deleteInteraction, reprocessInteraction} from '../../../redux/thunks/interactionThunks';
import {useInteractionTitle} from '../useInteractionTitle';

export function InteractionMenu({
  interaction,
  segments = [],
}: {
  interaction: Interaction;
  segments?: TranscriptSegment[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const {formatLongDay} = useFormatters();
  const menuSheet = useSheet();
  const languageSheet = useSheet();
  const title = useInteractionTitle(interaction);
  const {id: interactionId, status, kind} = interaction;
  const heading = `${title}\n${formatLongDay(interaction.occurredAt)}`;

  async function confirmDeletion(): Promise<void> {
    if (
      await requestConfirmation({
        ...t('interactions.confirmDelete', {returnObjects: true}),
        isDestructive: true,
      })
    ) {
      navigation.goBack();
      await dispatch(deleteInteraction(interaction));
    }
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={menuSheet.open} />
      <ActionSheet
        sheet={menuSheet}
        actions={[
          {
            icon: 'create',
            title: t('interactions.menu.edit'),
            onPress: () => navigation.navigate('InteractionEdit', {interactionId}),
          },
          status === 'ready' && {
            icon: 'share',
            title: t('interactions.menu.shareText'),
            subtitle: t('interactions.menu.shareTextHint'),
            onPress: () => dispatch(shareInteractionText(interaction, heading, segments)),
          },
          kind !== 'note' && {
            icon: 'musical-notes',
            title: t('interactions.menu.shareAudio'),
            onPress: () => dispatch(shareInteractionAudio(interaction, title)),
          },
          (status === 'ready' || status === 'failed') && {
            icon: 'language',
            tone: 'accent',
            title: t('interactions.menu.changeLanguage'),
            subtitle: t('interactions.menu.changeLanguageHint'),
            onPress: languageSheet.open,
          },
          status === 'ready' && {
            icon: 'sparkles',
            tone: 'accent',
            title: t('interactions.menu.summarizeAgain'),
            subtitle: t('interactions.menu.summarizeAgainHint'),
            onPress: () => dispatch(reprocessInteraction(interactionId)),
          },
          {icon: 'trash', tone: 'error', title: t('common.delete'), onPress: confirmDeletion},
        ]}
      />
      <LanguagePicker
        sheet={languageSheet}
        language={interaction.language}
        onChange={language => dispatch(reprocessInteraction(interactionId, language))}
      />
    </>
  );
}
