import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {Circle, Contact} from '../../../../core/contacts/types';
import {RADII, SIZES} from '../../../../core/design/tokens';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {Icon} from '../../../components/Icon';
import {useTheme} from '../../../context/ThemeContext';
import {useAppSelector} from '../../../redux/hooks';
import {selectIsOverdue} from '../../../redux/selectors/contactSelectors';
import {joinLabels} from '../../../utils/joinLabels';
import type {Point} from './circleLayout';
import {type DropTarget, useAvatarDrag} from './useAvatarDrag';

const DRAG_SCALE = 1.5;
const TRANSITION = {duration: 200};

export interface DropProps {
  target: DropTarget;
  onDrop: (contact: Contact, circle: Circle) => void;
}

/** `x` and `y` place the avatar's centre in its parent, in points. */
interface DraggableAvatarProps extends DropProps, Point {
  contact: Contact;
  size: number;
}

function OverdueMarker(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overdueRing, {borderColor: colors.warning}]}>
      <View style={[styles.overdueIcon, {backgroundColor: colors.background}]}>
        <Icon name="time" size={13} color="warning" />
      </View>
    </View>
  );
}

export const DraggableAvatar = memo(
  ({contact, size, x, y, target, onDrop}: DraggableAvatarProps): ReactElement => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isOverdue = useAppSelector(state => selectIsOverdue(state, contact.id));
    const {gesture, avatarRef, translation, hasMoved} = useAvatarDrag(target, circle =>
      onDrop(contact, circle),
    );
    // On Android a detector's touch area spans its child's transform, so the slot is set by layout.
    const slotStyle = useAnimatedStyle(() => ({
      left: withTiming(x - size / 2, TRANSITION),
      top: withTiming(y - size / 2, TRANSITION),
    }));
    const dragStyle = useAnimatedStyle(() => {
      const offset = translation.get();
      return {
        zIndex: offset ? 1 : 0,
        transform: [
          {translateX: offset?.x ?? withTiming(0, TRANSITION)},
          {translateY: offset?.y ?? withTiming(0, TRANSITION)},
          {scale: offset ? DRAG_SCALE : withTiming(1, TRANSITION)},
        ],
      };
    });

    function openContact(): void {
      if (!hasMoved.get()) {
        navigation.navigate('ContactDetail', {contactId: contact.id});
      }
    }

    return (
      <GestureDetector gesture={gesture}>
        <Animated.View
          ref={avatarRef}
          collapsable={false}
          style={[styles.avatar, slotStyle, dragStyle]}>
          <Pressable
            role="button"
            aria-label={joinLabels(contact.name, isOverdue && t('contacts.list.overdue'))}
            hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
            onPress={openContact}>
            <ContactAvatar contact={contact} size={size} />
            {isOverdue && <OverdueMarker />}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    );
  },
);

const styles = StyleSheet.create({
  avatar: {position: 'absolute', top: 0, left: 0},
  overdueRing: {borderRadius: RADII.pill, borderWidth: 2},
  overdueIcon: {position: 'absolute', top: -5, right: -5, borderRadius: RADII.pill},
});
