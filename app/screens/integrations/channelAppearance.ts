import type {TFunction} from 'i18next';
import type {Tone} from '../../../core/design/tokens';
import type {Channel, ChannelLink} from '../../../core/integrations/types';
import type {IconName} from '../../components/Icon';

export const CHANNEL_TILES: Record<Channel, {icon: IconName; tone: Tone}> = {
  telegram: {icon: 'paper-plane', tone: 'primary'},
  whatsapp: {icon: 'logo-whatsapp', tone: 'success'},
  extension: {icon: 'extension-puzzle', tone: 'accent'},
};

/** Returns the name of the messaging app or of the browser. */
export function getLinkName({channel, label}: ChannelLink, t: TFunction): string {
  return channel === 'extension' ? label : t(`integrations.channels.${channel}`);
}
