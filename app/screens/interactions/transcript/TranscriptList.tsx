import {FlashList, type FlashListRef} from '@shopify/flash-list';
import keyBy from 'lodash/keyBy';
import {memo, type ReactElement, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import {getAssignedSpeaker} from '../../../../core/interactions/transcript';
import type {Interaction, TranscriptSegment} from '../../../../core/interactions/types';
import {SECOND_MS} from '../../../../core/time/durations';
import {useAppSelector} from '../../../redux/hooks';
import {selectInteractionTasks} from '../../../redux/selectors/taskSelectors';
import {SegmentMenu} from './SegmentMenu';
import {SegmentRow} from './SegmentRow';

/** After the owner scrolls, the list stops following playback for this long. */
const FOLLOW_DELAY_MS = 6 * SECOND_MS;

interface TranscriptListProps {
  interaction: Interaction;
  segments: TranscriptSegment[];
  activeIndex: number;
  query: string;
  onOpenAt: (startMs: number) => void;
}

export const TranscriptList = memo(
  ({interaction, segments, activeIndex, query, onOpenAt}: TranscriptListProps): ReactElement => {
    const listRef = useRef<FlashListRef<TranscriptSegment>>(null);
    const lastDragAt = useRef(0);
    const [isLoaded, setIsLoaded] = useState(false);
    const [menuSegment, setMenuSegment] = useState<TranscriptSegment | null>(null);
    const tasks = useAppSelector(state => selectInteractionTasks(state, interaction.id));
    const tasksByStartMs = useMemo(() => keyBy(tasks, 'sourceStartMs'), [tasks]);

    useEffect(() => {
      const isFollowing = query !== '' || Date.now() - lastDragAt.current > FOLLOW_DELAY_MS;
      if (isLoaded && isFollowing && activeIndex >= 0) {
        listRef.current?.scrollToIndex({index: activeIndex, viewPosition: 0.35, animated: true});
      }
    }, [activeIndex, isLoaded, query]);

    return (
      <>
        <FlashList
          ref={listRef}
          data={segments}
          keyExtractor={({startMs}) => String(startMs)}
          renderItem={({item: segment, index}) => (
            <SegmentRow
              segment={segment}
              speakerId={getAssignedSpeaker(interaction.speakerAssignments, segment)}
              task={tasksByStartMs[segment.startMs]}
              query={query}
              hasAudio={interaction.kind !== 'note'}
              isActive={index === activeIndex}
              onOpenAt={onOpenAt}
              onOpenMenu={setMenuSegment}
            />
          )}
          onLoad={() => setIsLoaded(true)}
          onScrollBeginDrag={() => (lastDragAt.current = Date.now())}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
        {menuSegment && (
          <SegmentMenu
            interaction={interaction}
            segment={menuSegment}
            onClose={() => setMenuSegment(null)}
          />
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  content: {paddingHorizontal: 14, paddingBottom: 2 * SPACING.screen},
});
