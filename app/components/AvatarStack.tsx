import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {type AvatarSubject, ContactAvatar} from './ContactAvatar';
import {Row} from './Layout';

const MAX_CIRCLE_COUNT = 3;
const AVATAR_SIZE = 30;

export function AvatarStack({contacts}: {contacts: AvatarSubject[]}): ReactElement {
  const {colors} = useTheme();
  const visibleContacts =
    contacts.length > MAX_CIRCLE_COUNT ? contacts.slice(0, MAX_CIRCLE_COUNT - 1) : contacts;
  const hiddenCount = contacts.length - visibleContacts.length;
  const circleStyle = [styles.circle, {borderColor: colors.card, backgroundColor: colors.tint}];
  return (
    <Row gap={0} style={styles.stack}>
      {visibleContacts.map(contact => (
        <View key={contact.id} style={circleStyle}>
          <ContactAvatar contact={contact} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={circleStyle}>
          <AppText
            variant="badge"
            color="primary"
            allowFontScaling={false}>{`+${hiddenCount}`}</AppText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: {paddingRight: 7},
  circle: {
    width: AVATAR_SIZE + 4,
    height: AVATAR_SIZE + 4,
    marginRight: -7,
    borderWidth: 2,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
