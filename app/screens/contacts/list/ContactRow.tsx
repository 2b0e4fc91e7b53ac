import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Contact} from '../../../../core/contacts/types';
import {SIZES, SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {CheckMark} from '../../../components/Checkbox';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Touchable} from '../../../components/Touchable';
import {useContactLabels} from '../../../hooks/useContactLabels';
import {useRecord} from '../../../hooks/useRecord';
import {useAppSelector} from '../../../redux/hooks';
import {selectIsOverdue} from '../../../redux/selectors/contactSelectors';

/** Shows the last touch, and opens Ping. */
function PingButton({contact: {id, name, lastTouchAt}}: {contact: Contact}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatElapsed, formatLastTouch} = useContactLabels();
  const isOverdue = useAppSelector(state => selectIsOverdue(state, id));
  return (
    <Touchable
      aria-label={t('contacts.ping.forContact', {name})}
      accessibilityHint={isOverdue ? t('contacts.list.overdue') : formatLastTouch(lastTouchAt)}
      hitSlop={SPACING.small}
      onPress={() => navigation.navigate('Ping', {contactIds: [id]})}
      style={styles.pingButton}>
      {isOverdue ? (
        <Badge tone="warning" icon="hand-right" label={t('contacts.list.overdue')} />
      ) : (
        <>
          <AppText variant="caption" color="secondary">
            {lastTouchAt !== null && formatElapsed(lastTouchAt)}
          </AppText>
          <Icon name="hand-right-outline" size={18} />
        </>
      )}
    </Touchable>
  );
}

interface ContactRowProps {
  contactId: string;
  /** Undefined while the list is not in selection mode. */
  isSelected: boolean | undefined;
  onToggle: (contactId: string) => void;
}

/** Subscribes to its own contact, so that a change to another one does not render it. */
export const ContactRow = memo(
  ({contactId, isSelected, onToggle}: ContactRowProps): ReactElement | null => {
    const navigation = useNavigation();
    const {formatRole} = useContactLabels();
    const contact = useRecord('contacts', contactId);
    if (!contact) {
      return null;
    }
    const rowProps = {
      leading: <ContactAvatar contact={contact} size={44} />,
      title: contact.name,
      subtitle: [formatRole(contact), contact.emails[0]].find(
        text => text && text !== contact.name,
      ),
      subtitleLineCount: 1,
      onLongPress: () => onToggle(contactId),
    };
    return isSelected === undefined ? (
      <ListRow
        {...rowProps}
        control={<PingButton contact={contact} />}
        onPress={() => navigation.navigate('ContactDetail', {contactId})}
      />
    ) : (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<CheckMark isChecked={isSelected} />}
        onPress={() => onToggle(contactId)}
      />
    );
  },
);

const styles = StyleSheet.create({
  pingButton: {
    minHeight: SIZES.touchTarget,
    minWidth: 30,
    marginLeft: -SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.small,
  },
});
