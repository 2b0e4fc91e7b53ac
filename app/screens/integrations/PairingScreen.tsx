import last from 'lodash/last';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Channel} from '../../../core/integrations/types';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/Toast';
import {useDevice} from '../../context/RuntimeContext';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectChannelLinks} from '../../redux/selectors/channelLinkSelectors';
import {CHANNEL_TILES, getLinkName} from './channelAppearance';
import {PairingCodeCard} from './PairingCodeCard';
import {usePairingCode} from './usePairingCode';

function PairingInstructions({channel}: {channel: Channel}): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  const pairingCode = usePairingCode(channel);
  const name = t(`integrations.channels.${channel}`);
  const isBot = channel !== 'extension';
  const botUrl = pairingCode.remainingMs > 0 ? pairingCode.value?.botUrl : null;
  const stepsKey = isBot ? 'integrations.pairing.botSteps' : 'integrations.pairing.extensionSteps';
  const steps = [
    {id: 'open', ...CHANNEL_TILES[channel]},
    {id: 'send', icon: 'key', tone: 'warning'},
    {id: 'use', icon: isBot ? 'mic' : 'person-add', tone: isBot ? 'accent' : 'success'},
  ] as const;

  function openBot(url: string): void {
    device
      .openUrl(url)
      .catch(() => showToast({text: t('integrations.pairing.openFailed', {name}), tone: 'error'}));
  }

  return (
    <>
      <ScrollContent>
        <PairingCodeCard {...pairingCode} />
        <SectionHeader title={t('integrations.pairing.howItWorks')} />
        <RowGroup>
          {steps.map(({id, ...tile}) => (
            <ListRow
              key={id}
              {...tile}
              title={t(`${stepsKey}.${id}.title`, {name})}
              subtitle={t(`${stepsKey}.${id}.subtitle`)}
              subtitleLineCount={6}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      {isBot && (
        <BottomBar>
          <Button
            icon={CHANNEL_TILES[channel].icon}
            label={t('integrations.pairing.openBot', {name})}
            disabled={!botUrl}
            onPress={() => botUrl && openBot(botUrl)}
          />
        </BottomBar>
      )}
    </>
  );
}

export function PairingScreen({route, navigation}: ScreenProps<'Pairing'>): ReactElement {
  const {channel} = route.params;
  const {t} = useTranslation();
  const closeScreen = useCloseScreen(false);
  const newestLink = useAppSelector(state => last(selectChannelLinks(state, channel)));
  const [initialPairedAt] = useState(newestLink?.pairedAt ?? 0);
  const isBot = channel !== 'extension';
  const title = isBot
    ? t('integrations.pairing.title', {name: t(`integrations.channels.${channel}`)})
    : t('integrations.pairBrowser');
  return (
    <Screen>
      <StackHeader title={title} />
      {newestLink && newestLink.pairedAt > initialPairedAt ? (
        <EmptyState
          icon="checkmark"
          title={t('integrations.pairing.linkedTitle', {name: getLinkName(newestLink, t)})}
          message={t(
            isBot
              ? 'integrations.pairing.botLinkedMessage'
              : 'integrations.pairing.extensionLinkedMessage',
          )}>
          <Button label={t('common.done')} onPress={() => closeScreen()} />
          {isBot && (
            <Button
              variant="tinted"
              label={t('integrations.pairing.chooseReminders')}
              onPress={() => navigation.replace('NotificationSettings')}
            />
          )}
        </EmptyState>
      ) : (
        <PairingInstructions channel={channel} />
      )}
    </Screen>
  );
}
