import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPhone} from '../../../../core/contacts/phones';
import type {Contact} from '../../../../core/contacts/types';
import {SPACING} from '../../../../core/design/tokens';
import {ActionSheet} from '../../../components/ActionSheet';
import type {IconName} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {useSheet} from '../../../hooks/useSheet';
import {CaptionedButton} from '../CaptionedButton';
import type {OutreachScheme, StartOutreach} from './useOutreach';

export const OUTREACH_ICONS: Record<OutreachScheme, IconName> = {
  tel: 'call',
  sms: 'chatbubble',
  mailto: 'mail',
};

export interface OutreachProps {
  contact: Contact;
  onOutreach: StartOutreach;
}

/** Asks which address to use when the contact has several. */
function OutreachButton({
  contact,
  scheme,
  onOutreach,
}: OutreachProps & {scheme: OutreachScheme}): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet();
  const addresses = scheme === 'mailto' ? contact.emails : contact.phones;
  const label = t(`contacts.outreach.${scheme}`);
  return (
    <>
      <CaptionedButton
        icon={OUTREACH_ICONS[scheme]}
        label={label}
        disabled={addresses.length === 0}
        onPress={addresses.length > 1 ? sheet.open : () => onOutreach(scheme, addresses[0])}
      />
      <ActionSheet
        sheet={sheet}
        title={label}
        actions={addresses.map(address => ({
          icon: OUTREACH_ICONS[scheme],
          title: scheme === 'mailto' ? address : formatPhone(address),
          onPress: () => onOutreach(scheme, address),
        }))}
      />
    </>
  );
}

export function ContactActions(props: OutreachProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, emails, phones} = props.contact;
  const hasOnlyPhones = emails.length === 0 && phones.length > 0;
  return (
    <Row gap={0} style={styles.actions}>
      <CaptionedButton
        isFilled
        icon="hand-right"
        label={t('contacts.ping.title')}
        onPress={() => navigation.navigate('Ping', {contactIds: [id]})}
      />
      <CaptionedButton
        icon="mic"
        label={t('contacts.record')}
        onPress={() => navigation.navigate('Record', {contactIds: [id]})}
      />
      <CaptionedButton
        icon="sparkles"
        label={t('contacts.briefing.action')}
        onPress={() => navigation.navigate('ContactBriefing', {contactId: id})}
      />
      <OutreachButton scheme="tel" {...props} />
      <OutreachButton scheme={hasOnlyPhones ? 'sms' : 'mailto'} {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {marginHorizontal: -SPACING.small, paddingBottom: SPACING.tiny},
});
