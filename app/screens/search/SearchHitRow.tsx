import {useNavigation} from '@react-navigation/native';
import {type ComponentType, memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecordTypes} from '../../../core/records/collections';
import type {SearchedCollection} from '../../../core/search/types';
import {Checkbox} from '../../components/Checkbox';
import {ContactAvatar} from '../../components/ContactAvatar';
import {IconTile} from '../../components/IconTile';
import {useContactLabels} from '../../hooks/useContactLabels';
import {useFormatters} from '../../hooks/useFormatters';
import {useContact, useRecord} from '../../hooks/useRecord';
import {useTaskLabels} from '../../hooks/useTaskLabels';
import {useAppDispatch} from '../../redux/hooks';
import {toggleTaskCompletion} from '../../redux/thunks/taskThunks';
import {joinLabels} from '../../utils/joinLabels';
import {useEventLabels} from '../calendar/useEventLabels';
import {KIND_ICONS} from '../interactions/InteractionFeedRow';
import {useInteractionTitle} from '../interactions/useInteractionTitle';
import {HitLayout, type HitProps} from './HitLayout';
import {PlaybackPill} from './PlaybackPill';

type RecordHitProps<Name extends SearchedCollection> = HitProps & {record: RecordTypes[Name]};

function ContactHit({record: contact, ...props}: RecordHitProps<'contacts'>): ReactElement {
  const navigation = useNavigation();
  const {formatRole} = useContactLabels();
  return (
    <HitLayout
      {...props}
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={props.hit.snippet ? undefined : formatRole(contact)}
      onNavigate={() => navigation.navigate('ContactDetail', {contactId: contact.id})}
    />
  );
}

function InteractionHit({
  record: interaction,
  ...props
}: RecordHitProps<'interactions'>): ReactElement {
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  const title = useInteractionTitle(interaction);
  const contact = useContact(interaction.contactIds[0]);
  const {id: interactionId, kind} = interaction;
  const startMs = props.hit.startMs ?? undefined;
  return (
    <HitLayout
      {...props}
      leading={contact ? <ContactAvatar contact={contact} /> : <IconTile icon={KIND_ICONS[kind]} />}
      title={title}
      subtitle={formatDay(interaction.occurredAt)}
      trailing={startMs !== undefined && kind !== 'note' && <PlaybackPill startMs={startMs} />}
      onNavigate={() => navigation.navigate('InteractionDetail', {interactionId, startMs})}
    />
  );
}

function PingHit({record: ping, ...props}: RecordHitProps<'pings'>): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  const contact = useContact(ping.contactId);
  return contact ? (
    <HitLayout
      {...props}
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={joinLabels(t(`contacts.ping.channels.${ping.channel}`), formatDay(ping.at))}
      onNavigate={() => navigation.navigate('ContactDetail', {contactId: contact.id})}
    />
  ) : null;
}

function TaskHit({record: task, ...props}: RecordHitProps<'tasks'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {contactLabel, deadlineLabel = t('tasks.noDeadline')} = useTaskLabels(task);
  const isDone = task.status === 'done';
  return (
    <HitLayout
      {...props}
      control={
        <Checkbox
          label={task.title}
          key={task.id}
          isChecked={isDone}
          onToggle={() => dispatch(toggleTaskCompletion(task))}
        />
      }
      title={task.title}
      subtitle={joinLabels(contactLabel, isDone ? t('tasks.statuses.done') : deadlineLabel)}
      onNavigate={() => navigation.navigate('TaskEdit', {taskId: task.id})}
    />
  );
}

function EventHit({record: event, ...props}: RecordHitProps<'events'>): ReactElement {
  const navigation = useNavigation();
  const {title, period} = useEventLabels(event);
  return (
    <HitLayout
      {...props}
      leading={<IconTile icon="calendar" tone="accent" />}
      title={title}
      subtitle={period}
      onNavigate={() => navigation.navigate('EventDetail', {eventId: event.id})}
    />
  );
}

const HIT_COMPONENTS: {[Name in SearchedCollection]: ComponentType<RecordHitProps<Name>>} = {
  contacts: ContactHit,
  interactions: InteractionHit,
  pings: PingHit,
  tasks: TaskHit,
  events: EventHit,
};

export const SearchHitRow = memo((props: HitProps): ReactElement | null => {
  const {collection, id} = props.hit;
  const record = useRecord(collection, id);
  const RecordHit = HIT_COMPONENTS[collection] as ComponentType<RecordHitProps<SearchedCollection>>;
  return record ? <RecordHit {...props} record={record} /> : null;
});
