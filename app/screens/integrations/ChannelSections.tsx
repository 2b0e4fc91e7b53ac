import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BotChannel} from '../../../core/integrations/types';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useCapability} from '../../hooks/useCapability';
import {useAppSelector} from '../../redux/hooks';
import {selectChannelLinks} from '../../redux/selectors/channelLinkSelectors';
import {CHANNEL_TILES} from './channelAppearance';
import {ChannelLinkRow} from './ChannelLinkRow';

function BotRow({channel}: {channel: BotChannel}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [link] = useAppSelector(state => selectChannelLinks(state, channel));
  return link ? (
    <ChannelLinkRow key={link.pairedAt} link={link} />
  ) : (
    <ListRow
      {...CHANNEL_TILES[channel]}
      title={t(`integrations.channels.${channel}`)}
      subtitle={t('integrations.botDescription')}
      onPress={() => navigation.navigate('Pairing', {channel})}
    />
  );
}

export function BotsSection(): ReactElement | null {
  const {t} = useTranslation();
  const hasTelegram = useCapability('telegram');
  const hasWhatsApp = useCapability('whatsapp');
  if (!hasTelegram && !hasWhatsApp) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('integrations.messagingApps')} />
      <RowGroup>
        {hasTelegram && <BotRow channel="telegram" />}
        {hasWhatsApp && <BotRow channel="whatsapp" />}
      </RowGroup>
    </>
  );
}

export function ExtensionSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const links = useAppSelector(state => selectChannelLinks(state, 'extension'));
  return (
    <>
      <SectionHeader title={t('integrations.channels.extension')} />
      <RowGroup>
        {links.map(link => (
          <ChannelLinkRow key={link.id} link={link} />
        ))}
        <ListRow
          {...CHANNEL_TILES.extension}
          title={t('integrations.pairBrowser')}
          subtitle={t('integrations.extensionDescription')}
          onPress={() => navigation.navigate('Pairing', {channel: 'extension'})}
        />
      </RowGroup>
    </>
  );
}
