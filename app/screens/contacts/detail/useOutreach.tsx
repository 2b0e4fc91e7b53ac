import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../../core/contacts/names';
import type {Contact, PingChannel} from '../../../../core/contacts/types';
import {SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {BottomBar} from '../../../components/Screen';
import {showToast} from '../../../components/Toast';
import {useDevice} from '../../../context/RuntimeContext';

export type OutreachScheme = 'tel' | 'sms' | 'mailto';
export type StartOutreach = (scheme: OutreachScheme, address: string) => void;

interface Outreach {
  /** Opens the phone's app for a call, message or e-mail, then offers to log a ping. */
  startOutreach: StartOutreach;
  /** Stays until it is answered, because the owner returns only after the call. */
  pingOfferElement: ReactNode;
}

export function useOutreach(contact: Contact): Outreach {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const [offeredChannel, setOfferedChannel] = useState<PingChannel | null>(null);

  async function startOutreach(scheme: OutreachScheme, address: string): Promise<void> {
    // An imported address must not add parameters, such as `?bcc=`, to the URL.
    const escapedAddress = address.replace(/[^\w+@.-]+/g, encodeURIComponent);
    try {
      await device.openUrl(`${scheme}:${escapedAddress}`);
      setOfferedChannel(scheme === 'tel' ? 'call' : 'message');
    } catch {
      showToast({text: t('contacts.outreach.failed'), tone: 'error'});
    }
  }

  function acceptOffer(channel: PingChannel): void {
    setOfferedChannel(null);
    navigation.navigate('Ping', {contactIds: [contact.id], channel});
  }

  const pingOfferElement = offeredChannel && (
    <BottomBar>
      <Row gap={SPACING.small}>
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {t('contacts.outreach.offer', {name: getFirstName(contact)})}
          </AppText>
        </Column>
        <Button
          isSmall
          label={t('contacts.outreach.accept')}
          onPress={() => acceptOffer(offeredChannel)}
        />
        <IconButton
          icon="close"
          size={36}
          label={t('contacts.outreach.dismiss')}
          onPress={() => setOfferedChannel(null)}
        />
      </Row>
    </BottomBar>
  );
  return {startOutreach, pingOfferElement};
}
