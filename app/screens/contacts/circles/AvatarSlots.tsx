import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Contact} from '../../../../core/contacts/types';
import {RADII, SIZES} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import type {Point} from './circleLayout';
import {DraggableAvatar, type DropProps} from './DraggableAvatar';

export interface AvatarGroup {
  name: string;
  contacts: Contact[];
  /** The centres of the slots, in points. */
  positions: Point[];
  onOpenList: () => void;
}

/** Returns the contacts that get a slot. When they do not all fit, the last slot shows "+N". */
export function listVisibleContacts({contacts, positions}: AvatarGroup): Contact[] {
  return contacts.length > positions.length ? contacts.slice(0, positions.length - 1) : contacts;
}

function OverflowButton({group, size}: {group: AvatarGroup; size: number}): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const hiddenCount = group.contacts.length - listVisibleContacts(group).length;
  if (hiddenCount === 0) {
    return null;
  }
  const {x, y} = group.positions[group.positions.length - 1];
  const text = `+${hiddenCount}`;
  return (
    <Touchable
      aria-label={t('contacts.circles.showAll', {name: group.name})}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      onPress={group.onOpenList}
      style={[
        styles.overflow,
        {left: x - size / 2, top: y - size / 2, width: size, height: size},
        {backgroundColor: colors.card, borderColor: colors.primary},
      ]}>
      <AppText
        variant="badge"
        color="primary"
        allowFontScaling={false}
        style={{fontSize: size * Math.min(0.37, 1.4 / text.length)}}>
        {text}
      </AppText>
    </Touchable>
  );
}

/** The avatars are siblings, so one that changes its group moves instead of remounting. */
export function AvatarSlots({
  groups,
  size,
  ...dropProps
}: DropProps & {groups: AvatarGroup[]; size: number}): ReactElement {
  return (
    <>
      {groups.map(group => (
        <OverflowButton key={group.name} group={group} size={size} />
      ))}
      {groups.flatMap(group =>
        listVisibleContacts(group).map((contact, index) => (
          <DraggableAvatar
            key={contact.id}
            contact={contact}
            size={size}
            {...group.positions[index]}
            {...dropProps}
          />
        )),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overflow: {
    position: 'absolute',
    borderRadius: RADII.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
