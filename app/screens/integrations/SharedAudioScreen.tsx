import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {UploadForm} from '../interactions/upload/UploadForm';

export function SharedAudioScreen({route}: ScreenProps<'SharedAudio'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <StackHeader backKind="close" title={t('integrations.sharing.screenTitle')} />
      <UploadForm audio={route.params.audio} kind="voice_note" />
    </Screen>
  );
}
