import {StackActions, useNavigation} from '@react-navigation/native';
import noop from 'lodash/noop';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getDefaultLanguage} from '../../../../core/interactions/languages';
import type {InteractionKind} from '../../../../core/interactions/types';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {BottomBar, ScrollContent} from '../../../components/Screen';
import {showToast} from '../../../components/Toast';
import {useDevice} from '../../../context/RuntimeContext';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRecord, useUser} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {type StagedAudio, uploadStagedAudio} from '../../../redux/thunks/audioThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {NewInteractionFields, type NewInteractionValues} from '../NewInteractionFields';

export function UploadForm({
  audio,
  kind,
}: {
  audio: StagedAudio;
  kind: InteractionKind;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {files} = useDevice();
  const {formatDuration} = useFormatters();
  const {locales} = useUser();
  const [values, setValues] = useState<NewInteractionValues>(() => ({
    title: '',
    occurredAt: Date.now(),
    contactIds: [],
    language: getDefaultLanguage(locales),
  }));
  const [isSaving, setIsSaving] = useState(false);
  const isDuplicate = useRecord('interactions', audio.interactionId) !== undefined && !isSaving;
  const closeScreen = useCloseScreen(values.title !== '');
  const megabytes = Math.max(0.1, audio.byteCount / 1024 / 1024);

  useEffect(
    () => () => {
      files.deletePath(audio.path).catch(noop);
    },
    [audio, files],
  );

  function openInteraction(): void {
    closeScreen(() =>
      navigation.dispatch(
        StackActions.replace('InteractionDetail', {interactionId: audio.interactionId}),
      ),
    );
  }

  async function uploadAudio(): Promise<void> {
    setIsSaving(true);
    try {
      await dispatch(
        uploadStagedAudio(audio, {...values, kind, title: values.title.trim() || null}),
      );
      openInteraction();
    } catch {
      closeScreen(() => showToast({text: t('upload.unreadable'), tone: 'error'}));
    }
  }

  return (
    <>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="musical-notes"
            tone="accent"
            title={audio.name}
            subtitle={joinLabels(
              t('upload.megabytes', {megabytes}),
              audio.durationSec > 0 && formatDuration(audio.durationSec),
            )}
          />
        </RowGroup>
        {isDuplicate ? (
          <Notice icon="information-circle" tone="primary" text={t('upload.duplicate')} />
        ) : (
          <NewInteractionFields values={values} onChange={setValues} />
        )}
      </ScrollContent>
      <BottomBar>
        {isDuplicate ? (
          <Button label={t('upload.openExisting')} onPress={openInteraction} />
        ) : (
          <Button
            icon="cloud-upload"
            label={t('upload.submit')}
            isLoading={isSaving}
            onPress={uploadAudio}
          />
        )}
      </BottomBar>
    </>
  );
}
