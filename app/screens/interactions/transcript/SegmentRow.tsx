import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../../../core/design/tokens';
import {OWNER_SPEAKER, type TranscriptSegment} from '../../../../core/interactions/types';
import {quotePhrase} from '../../../../core/search/query';
import type {Task} from '../../../../core/tasks/types';
import {findTextRanges} from '../../../../core/text/findTextRanges';
import {formatOffset} from '../../../../core/time/durations';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {type AvatarSubject, ContactAvatar} from '../../../components/ContactAvatar';
import {HighlightedText} from '../../../components/HighlightedText';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {useContact, useUser} from '../../../hooks/useRecord';
import {formatSpeakerLabel} from './speakerLabel';

const AVATAR_SIZE = 30;

interface SegmentRowProps {
  segment: TranscriptSegment;
  speakerId: string | undefined;
  /** A task that was taken from this segment. */
  task: Task | undefined;
  query: string;
  hasAudio: boolean;
  isActive: boolean;
  onOpenAt: (startMs: number) => void;
  onOpenMenu: (segment: TranscriptSegment) => void;
}

/** Returns null when neither the owner nor the recognizer has identified the speaker. */
function useSpeaker(
  label: string,
  speakerId: string | undefined,
): {displayName: string; avatar: AvatarSubject} | null {
  const {t} = useTranslation();
  const user = useUser();
  const contact = useContact(speakerId);
  if (speakerId === OWNER_SPEAKER) {
    return {displayName: t('common.you'), avatar: {...user, photoUrl: null}};
  }
  if (contact) {
    return {displayName: contact.name, avatar: contact};
  }
  return label
    ? {displayName: formatSpeakerLabel(label, t), avatar: {id: label, name: label, photoUrl: null}}
    : null;
}

export const SegmentRow = memo(
  ({
    segment,
    speakerId,
    task,
    query,
    hasAudio,
    isActive,
    onOpenAt,
    onOpenMenu,
  }: SegmentRowProps): ReactElement => {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const speaker = useSpeaker(segment.speaker, speakerId);
    return (
      <Row style={[styles.row, isActive && {backgroundColor: colors.tint}]}>
        {speaker ? (
          <ContactAvatar contact={speaker.avatar} size={AVATAR_SIZE} />
        ) : (
          <View style={[styles.anonymous, {backgroundColor: colors.card}]}>
            <Icon name="chatbubble" size={14} color="secondary" />
          </View>
        )}
        <Touchable
          aria-selected={isActive}
          onPress={() => onOpenAt(segment.startMs)}
          onLongPress={() => onOpenMenu(segment)}
          style={styles.body}>
          <Row gap={SPACING.small} style={styles.heading}>
            {speaker && (
              <AppText variant="strong" numberOfLines={1}>
                {speaker.displayName}
              </AppText>
            )}
            {hasAudio && (
              <AppText variant="caption" color="secondary" isTabular>
                {formatOffset(segment.startMs)}
              </AppText>
            )}
          </Row>
          <HighlightedText
            text={segment.text}
            ranges={findTextRanges(segment.text, query || quotePhrase(task?.sourceQuote ?? ''))}
            style={styles.text}
          />
          {task && (
            <Row style={styles.badge}>
              <Badge
                tone="accent"
                label={t(task.proposed ? 'transcript.suggestedTask' : 'transcript.task')}
              />
            </Row>
          )}
        </Touchable>
        <Touchable
          aria-label={t('transcript.segmentOptions')}
          hitSlop={13}
          onPress={() => onOpenMenu(segment)}
          style={styles.menuButton}>
          <Icon name="ellipsis-horizontal" size={18} color="secondary" />
        </Touchable>
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', padding: SPACING.gap, borderRadius: RADII.card},
  anonymous: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {flex: 1},
  heading: {minHeight: 21, marginRight: 28},
  text: {lineHeight: 23},
  badge: {marginTop: 6},
  menuButton: {position: 'absolute', top: SPACING.gap, right: SPACING.gap},
});
