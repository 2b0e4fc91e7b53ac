import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import type {FeedRowProps} from '../feed/feedRows';

export const PingFeedRow = memo(({refId}: FeedRowProps): ReactElement | null => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const ping = useRecord('pings', refId);
  const contact = useRecord('contacts', ping?.contactId);
  return ping && contact ? (
    <ListRow
      icon="chatbubble"
      tone="success"
      title={t('contacts.pinged', {name: contact.name})}
      subtitle={ping.note}
      trailing={formatTime(ping.at)}
    />
  ) : null;
});
