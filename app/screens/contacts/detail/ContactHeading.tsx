import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Contact} from '../../../../core/contacts/types';
import {SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {Column, Row} from '../../../components/Layout';
import {useContactLabels} from '../../../hooks/useContactLabels';

export function ContactHeading({contact}: {contact: Contact}): ReactElement {
  const {t} = useTranslation();
  const role = useContactLabels().formatRole(contact);
  const {name, circle, tags} = contact;
  return (
    <Column gap={SPACING.small} style={styles.heading}>
      <ContactAvatar contact={contact} size={88} />
      <Column gap={2}>
        <AppText role="heading" variant="title" isCentered numberOfLines={3}>
          {name}
        </AppText>
        {role !== '' && role !== name && (
          <AppText color="secondary" isCentered>
            {role}
          </AppText>
        )}
      </Column>
      <Row isWrapping gap={SPACING.small} style={styles.badges}>
        {circle && <Badge tone="accent" label={t('contacts.circles.number', {circle})} />}
        {tags.map(tag => (
          <Badge key={tag} label={tag} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', paddingBottom: SPACING.tiny},
  badges: {alignSelf: 'stretch', justifyContent: 'center'},
});
