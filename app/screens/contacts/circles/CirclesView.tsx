import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, type View} from 'react-native';
import Animated, {useAnimatedRef, useSharedValue} from 'react-native-reanimated';
import {isCadenceOverdue} from '../../../../core/contacts/cadence';
import type {ContactFilter} from '../../../../core/contacts/contactFilters';
import {type Circle, CIRCLES, type Contact} from '../../../../core/contacts/types';
import {SPACING} from '../../../../core/design/tokens';
import {Chip, ChipBar} from '../../../components/Chip';
import {ScreenSection} from '../../../components/Screen';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectActiveContacts} from '../../../redux/selectors/contactSelectors';
import {selectNow} from '../../../redux/slices/environmentSlice';
import {setCircle} from '../../../redux/thunks/contactThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {type AvatarGroup, AvatarSlots} from './AvatarSlots';
import {AVATAR_DIAMETER, BOARD_RADIUS, getSlotCount, listSlotPositions} from './circleLayout';
import {Rings} from './Rings';
import {UnassignedTray} from './UnassignedTray';

const MAX_BOARD_SIZE = 480;

interface CirclesViewProps {
  onOpenList: (filter: Partial<ContactFilter>) => void;
}

export function CirclesView({onOpenList}: CirclesViewProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const activeContacts = useAppSelector(selectActiveContacts);
  const contactsByCircle = useMemo(() => groupBy(activeContacts, 'circle'), [activeContacts]);
  // Each avatar sets up a gesture, so the rings are drawn first.
  const hasAvatars = useDeferredValue(true, false);
  const [droppedId, setDroppedId] = useState<string>();
  const boardSize = Math.min(useWindowDimensions().width - 2 * SPACING.small, MAX_BOARD_SIZE);
  const ringWidth = boardSize / 2 / BOARD_RADIUS;
  const boardRef = useAnimatedRef<View>();
  const hoveredCircle = useSharedValue<Circle | null>(null);
  const target = useMemo(
    () => ({boardRef, ringWidth, hoveredCircle}),
    [boardRef, ringWidth, hoveredCircle],
  );
  const moveContact = useCallback(
    (contact: Contact, circle: Circle) => {
      if (circle !== contact.circle) {
        setDroppedId(contact.id);
        dispatch(setCircle([contact], circle));
      }
    },
    [dispatch],
  );

  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    if (isKeyboardVisible) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isKeyboardVisible]);

  /** A crowded ring shows the contact that was just dropped, then the overdue ones. */
  function prioritizeContacts(contacts: Contact[]): Contact[] {
    const [dropped, others] = partition(contacts, ({id}) => id === droppedId);
    return dropped.concat(...partition(others, contact => isCadenceOverdue(contact, now)));
  }

  const groups = CIRCLES.map((circle): AvatarGroup => {
    const contacts = contactsByCircle[circle] ?? [];
    const slotCount = getSlotCount(circle);
    return {
      name: joinLabels(String(circle), t(`contacts.circles.names.${circle}`)),
      contacts: contacts.length > slotCount ? prioritizeContacts(contacts) : contacts,
      positions: listSlotPositions(circle, Math.min(contacts.length, slotCount)).map(({x, y}) => ({
        x: (BOARD_RADIUS + x) * ringWidth,
        y: (BOARD_RADIUS + y) * ringWidth,
      })),
      onOpenList: () => onOpenList({circle}),
    };
  });

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <Animated.View
        ref={boardRef}
        collapsable={false}
        style={[styles.board, {width: boardSize, height: boardSize}]}>
        <Rings target={target} />
        {hasAvatars && (
          <AvatarSlots
            groups={groups}
            size={AVATAR_DIAMETER * ringWidth}
            target={target}
            onDrop={moveContact}
          />
        )}
      </Animated.View>
      <ChipBar>
        {groups.map(group => (
          <Chip key={group.name} label={group.name} onPress={group.onOpenList} />
        ))}
      </ChipBar>
      <ScreenSection>
        {hasAvatars && (
          <UnassignedTray
            target={target}
            onDrop={moveContact}
            onOpenList={query => onOpenList({circle: 'unassigned', query})}
          />
        )}
      </ScreenSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: SPACING.small}, board: {alignSelf: 'center'}});
