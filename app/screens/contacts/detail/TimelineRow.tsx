import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatProfileEntry} from '../../../../core/contacts/briefing';
import {getSummaryPoints} from '../../../../core/interactions/transcript';
import type {Interaction} from '../../../../core/interactions/types';
import {ListRow} from '../../../components/ListRow';
import {TaskRow} from '../../../components/TaskRow';
import {useFormatters} from '../../../hooks/useFormatters';
import {KIND_ICONS} from '../../interactions/InteractionFeedRow';
import {StatusBadge} from '../../interactions/StatusBadge';
import {useInteractionTitle} from '../../interactions/useInteractionTitle';
import {PING_ICONS} from '../pingIcons';
import type {TimelineRowItem} from './useTimelineSections';

function InteractionRow({interaction}: {interaction: Interaction}): ReactElement {
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  const {id, kind, status, notes, occurredAt} = interaction;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      title={useInteractionTitle(interaction)}
      subtitle={getSummaryPoints(interaction)[0]?.text ?? notes}
      trailing={status === 'ready' ? formatDay(occurredAt) : <StatusBadge status={status} />}
      onPress={() => navigation.navigate('InteractionDetail', {interactionId: id})}
    />
  );
}

const TimelineRow = memo(({item}: {item: TimelineRowItem}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  switch (item.type) {
    case 'openTask':
      return <TaskRow task={item.task} />;
    case 'interaction':
      return <InteractionRow interaction={item.interaction} />;
    case 'ping':
      return (
        <ListRow
          icon={PING_ICONS[item.ping.channel]}
          tone="success"
          title={t(`contacts.timeline.pings.${item.ping.channel}`)}
          subtitle={item.ping.note}
          trailing={formatDay(item.at)}
          onPress={() => navigation.navigate('Ping', {pingId: item.id})}
        />
      );
    case 'completedTask':
      return (
        <ListRow
          icon="checkmark-done"
          tone="accent"
          title={item.task.title}
          subtitle={t('contacts.timeline.taskCompleted')}
          trailing={formatDay(item.at)}
          onPress={() => navigation.navigate('TaskEdit', {taskId: item.id})}
        />
      );
    case 'roleChange': {
      const {currentRole, previousRole} = item.roleChange;
      return (
        <ListRow
          icon="briefcase"
          tone="warning"
          title={t('contacts.profile.newRole', {role: formatProfileEntry(currentRole)})}
          subtitle={t('contacts.profile.previousRole', {role: formatProfileEntry(previousRole)})}
          trailing={formatDay(item.at)}
        />
      );
    }
  }
});

export function renderTimelineRow(item: TimelineRowItem): ReactElement {
  return <TimelineRow item={item} />;
}
