import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {useDevice} from '../../../context/RuntimeContext';
import {useAppDispatch} from '../../../redux/hooks';
import {stageAudioFile, type StagedAudio} from '../../../redux/thunks/audioThunks';
import {UploadForm} from './UploadForm';

export function UploadScreen(): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const [audio, setAudio] = useState<StagedAudio | null>(null);
  const [status, setStatus] = useState<'idle' | 'reading' | 'unsupported' | 'unreadable'>('idle');

  async function chooseFile(): Promise<void> {
    setStatus('reading');
    try {
      const file = await device.pickFile('audio');
      const stagedAudio = file && (await dispatch(stageAudioFile(file)));
      setAudio(stagedAudio);
      setStatus(file && !stagedAudio ? 'unsupported' : 'idle');
    } catch {
      setStatus('unreadable');
    }
  }

  return (
    <Screen>
      <StackHeader backKind="close" title={t('upload.title')} />
      {audio ? (
        <UploadForm audio={audio} kind="upload" />
      ) : (
        <EmptyState
          icon="cloud-upload"
          illustrationSize={220}
          title={t('upload.chooseTitle')}
          message={t('upload.chooseMessage')}>
          {(status === 'unsupported' || status === 'unreadable') && (
            <Notice text={t(`upload.${status}`)} />
          )}
          <Button
            icon="folder-open"
            label={t('upload.chooseFile')}
            isLoading={status === 'reading'}
            onPress={chooseFile}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
