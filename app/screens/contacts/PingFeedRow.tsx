import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import type {FeedRowProps} from '../feed/feedRows';
import {PING_ICONS} from './pingIcons';

export const PingFeedRow = memo(({refId}: FeedRowProps): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormatters();
  const ping = useRecord('pings', refId);
  const contact = useRecord('contacts', ping?.contactId);
  return ping && contact ? (
    <ListRow
      icon={PING_ICONS[ping.channel]}
      tone="success"
      title={t('contacts.ping.feedTitle', {name: contact.name})}
      subtitle={ping.note ?? t(`contacts.ping.channels.${ping.channel}`)}
      trailing={formatTime(ping.at)}
      onPress={() => navigation.navigate('ContactDetail', {contactId: contact.id})}
    />
  ) : null;
});
