import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSummaryPoints} from '../../../core/interactions/transcript';
import type {Interaction, InteractionKind} from '../../../core/interactions/types';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {ContactAvatar} from '../../components/ContactAvatar';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useContact, useRecord} from '../../hooks/useRecord';
import {useAppSelector} from '../../redux/hooks';
import {selectInteractionTasks} from '../../redux/selectors/taskSelectors';
import {joinLabels} from '../../utils/joinLabels';
import type {FeedRowProps} from '../feed/feedRows';
import {StatusBadge} from './StatusBadge';
import {useInteractionTitle} from './useInteractionTitle';

export const KIND_ICONS: Record<InteractionKind, IconName> = {
  recording: 'mic',
  upload: 'cloud-upload',
  voice_note: 'mic',
  call: 'call',
  note: 'document-text',
};

function InteractionRow({interaction}: {interaction: Interaction}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime, formatDuration} = useFormatters();
  const {id, kind, channel, status, durationSec} = interaction;
  const title = useInteractionTitle(interaction);
  const contact = useContact(interaction.contactIds[0]);
  const proposedCount = useAppSelector(
    state => selectInteractionTasks(state, id).filter(task => task.proposed).length,
  );
  const [firstPoint] = getSummaryPoints(interaction);
  const source =
    channel === 'telegram_bot' || channel === 'whatsapp_bot'
      ? t(`interactions.channels.${channel}`)
      : t(`interactions.kinds.${kind}`);
  return (
    <ListRow
      leading={contact ? <ContactAvatar contact={contact} /> : <IconTile icon={KIND_ICONS[kind]} />}
      title={title}
      subtitle={joinLabels(
        source !== title && source,
        durationSec > 0 && formatDuration(durationSec),
      )}
      trailing={
        status === 'ready' ? formatTime(interaction.occurredAt) : <StatusBadge status={status} />
      }
      onPress={() => navigation.navigate('InteractionDetail', {interactionId: id})}>
      {firstPoint && (
        <AppText color="secondary" numberOfLines={2}>
          {t('common.quoted', {text: firstPoint.text})}
        </AppText>
      )}
      {proposedCount > 0 && (
        <Row>
          <Badge tone="accent" label={t('interactions.tasksToReview', {count: proposedCount})} />
        </Row>
      )}
    </ListRow>
  );
}

export const InteractionFeedRow = memo(({refId}: FeedRowProps): ReactElement | null => {
  const interaction = useRecord('interactions', refId);
  return interaction ? <InteractionRow interaction={interaction} /> : null;
});
