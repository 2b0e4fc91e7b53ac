import type {Channel} from '../../../core/integrations/types';
import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import type {StagedAudio} from '../../redux/thunks/audioThunks';
import {IntegrationsScreen} from './IntegrationsScreen';
import {PairingScreen} from './PairingScreen';
import {SharedAudioScreen} from './SharedAudioScreen';

export type IntegrationsParamList = {
  Integrations: undefined;
  Pairing: {channel: Channel};
  SharedAudio: {audio: StagedAudio};
};

export const integrationsScreens: ScreenDefinitions<IntegrationsParamList> = {
  Integrations: {component: IntegrationsScreen, linkPath: 'integrations'},
  Pairing: {component: PairingScreen},
  SharedAudio: {component: SharedAudioScreen, isModal: true},
};
