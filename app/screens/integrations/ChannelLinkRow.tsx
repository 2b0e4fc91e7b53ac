import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChannelLink} from '../../../core/integrations/types';
import {Button} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/Toast';
import {useConfirm} from '../../context/ConfirmContext';
import {useSession} from '../../context/SessionContext';
import {useFormatters} from '../../hooks/useFormatters';
import {getApiErrorText} from '../../utils/apiErrorText';
import {joinLabels} from '../../utils/joinLabels';
import {CHANNEL_TILES, getLinkName} from './channelAppearance';

const BROWSER_ICONS: Record<string, IconName> = {Chrome: 'logo-chrome', Firefox: 'logo-firefox'};

export function ChannelLinkRow({link}: {link: ChannelLink}): ReactElement {
  const {t} = useTranslation();
  const {api} = useSession();
  const {formatDay} = useFormatters();
  const requestConfirmation = useConfirm();
  const [isUnlinking, setIsUnlinking] = useState(false);
  const isExtension = link.channel === 'extension';
  const name = getLinkName(link, t);
  const {icon, tone} = CHANNEL_TILES[link.channel];

  async function unlinkChannel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('integrations.unlinkTitle', {name}),
      message: t(
        isExtension ? 'integrations.unlinkExtensionMessage' : 'integrations.unlinkBotMessage',
      ),
      confirmLabel: t('integrations.unlink'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // After success the row stays busy until the listener removes its link.
    setIsUnlinking(true);
    try {
      await api.request('DELETE', `/channel-links/${link.id}`);
      showToast({text: t('integrations.unlinked', {name})});
    } catch (error) {
      setIsUnlinking(false);
      showToast({text: getApiErrorText(error, t), tone: 'error'});
    }
  }

  return (
    <ListRow
      icon={isExtension ? BROWSER_ICONS[link.label] : icon}
      tone={tone}
      title={name}
      subtitle={joinLabels(
        t('integrations.linked'),
        isExtension ? formatDay(link.pairedAt) : link.label,
      )}
      control={
        <Button
          isSmall
          variant="tinted"
          label={t('integrations.unlink')}
          aria-label={t('integrations.unlinkName', {name})}
          isLoading={isUnlinking}
          onPress={unlinkChannel}
        />
      }
    />
  );
}
