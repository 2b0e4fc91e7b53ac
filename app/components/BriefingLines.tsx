import {useNavigation} from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Briefing, BriefingLine, BriefingLineKind} from '../../core/contacts/briefing';
import {SIZES, SPACING, type Tone} from '../../core/design/tokens';
import {useFormatters} from '../hooks/useFormatters';
import {joinLabels} from '../utils/joinLabels';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

const GROUPS = {
  lastTime: {icon: 'time', tone: 'primary'},
  ownerTasks: {icon: 'arrow-redo', tone: 'warning'},
  contactTasks: {icon: 'arrow-undo', tone: 'success'},
  mentions: {icon: 'gift', tone: 'accent'},
  earlier: {icon: 'mic', tone: 'primary'},
  pings: {icon: 'chatbubble', tone: 'success'},
  notes: {icon: 'document-text', tone: 'warning'},
  profile: {icon: 'briefcase', tone: 'accent'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

const GROUP_BY_KIND: Record<BriefingLineKind, keyof typeof GROUPS> = {
  lastInteraction: 'lastTime',
  ownerTask: 'ownerTasks',
  contactTask: 'contactTasks',
  birthday: 'mentions',
  anniversary: 'mentions',
  customDate: 'mentions',
  roleChange: 'mentions',
  earlierInteraction: 'earlier',
  ping: 'pings',
  contactNote: 'notes',
  eventNote: 'notes',
  profile: 'profile',
  interests: 'profile',
};

function useLineText({kind, text, detail, at}: BriefingLine): {body: string; caption?: string} {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const day = at === null ? undefined : formatDay(at);
  switch (kind) {
    case 'lastInteraction':
      return {body: text || detail || t('contacts.briefing.noSummary')};
    case 'birthday':
    case 'anniversary':
      return {body: t(`contacts.dates.kinds.${kind}`), caption: day};
    case 'roleChange':
      return {
        body: t('contacts.profile.newRole', {role: text}),
        caption: t('contacts.profile.previousRole', {role: detail}),
      };
    case 'ping':
      return {body: text || t('contacts.briefing.noPingNote'), caption: day};
    case 'interests':
      return {body: t('contacts.briefing.interests', {text})};
    default:
      return {body: text || t('contacts.briefing.noSummary'), caption: joinLabels(detail, day)};
  }
}

function LineLink({line}: {line: BriefingLine}): ReactElement {
  const {navigate} = useNavigation();
  const {body, caption} = useLineText(line);
  const {type, id, startMs} = line.source;
  const openSource = {
    interaction: () => navigate('InteractionDetail', {interactionId: id, startMs}),
    task: () => navigate('TaskEdit', {taskId: id}),
    ping: () => navigate('Ping', {pingId: id}),
    event: () => navigate('EventDetail', {eventId: id}),
    contact: () => navigate('ContactDetail', {contactId: id, tab: 'about'}),
    enrichment: () => navigate('ContactDetail', {contactId: id, tab: 'profile'}),
  }[type];
  return (
    <Touchable role="link" hitSlop={SPACING.small} onPress={openSource}>
      <AppText>
        {body}
        {Boolean(caption) && (
          <AppText variant="caption" color="secondary">{` · ${caption}`}</AppText>
        )}
      </AppText>
    </Touchable>
  );
}

function LineGroup({lines, name}: {lines: BriefingLine[]; name: string}): ReactElement {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const [{kind, at}] = lines;
  const group = GROUP_BY_KIND[kind];
  return (
    <Row style={styles.group}>
      <View style={styles.icon}>
        <Icon name={GROUPS[group].icon} color={GROUPS[group].tone} size={18} />
      </View>
      <Column gap={2} isFlexible>
        <AppText variant="caption" color="secondary">
          {joinLabels(
            t(`contacts.briefing.groups.${group}`, {name}),
            group === 'lastTime' && at !== null && formatDay(at),
          )}
        </AppText>
        <Column gap={SPACING.small}>
          {lines.map((line, index) => (
            <LineLink key={index} line={line} />
          ))}
        </Column>
      </Column>
    </Row>
  );
}

interface BriefingLinesProps {
  briefing: Briefing;
  /** The name in "Maya promised". */
  contactName: string;
}

/** The content of a briefing card, without padding. Each line opens its source. */
export function BriefingLines({briefing, contactName}: BriefingLinesProps): ReactElement {
  const groups = Object.entries(groupBy(briefing.lines, ({kind}) => GROUP_BY_KIND[kind]));
  return (
    <Column gap={SPACING.card}>
      {groups.map(([group, lines]) => (
        <LineGroup key={group} lines={lines} name={contactName} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: {alignItems: 'flex-start'},
  icon: {width: SIZES.tile, alignItems: 'center', paddingTop: 2},
});
