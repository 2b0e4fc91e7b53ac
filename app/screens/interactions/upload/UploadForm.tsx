import {StackActions, useNavigation} from '@react-navigation/native';
import noop from 'lodash/noop';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_INTERACTION_TITLE_LENGTH} from '../../../../core/interactions/interactionWrites';
import {getDefaultLanguage} from '../../../../core/interactions/languages';
import type {InteractionKind} from '../../../../core/interactions/types';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {ContactPickerRow} from '../../../components/ContactPicker';
import {LanguageRow} from '../../../components/LanguagePicker';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {BottomBar, ScrollContent} from '../../../components/Screen';
import {TextField} from '../../../components/TextField';
import {showToast} from '../../../components/Toast';
import {useDevice} from '../../../context/RuntimeContext';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRecord, useUser} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {type StagedAudio, uploadStagedAudio} from '../../../redux/thunks/audioThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {OccurredAtRow} from '../OccurredAtRow';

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
  const [title, setTitle] = useState('');
  const [occurredAt, setOccurredAt] = useState(Date.now);
  const [contactIds, setContactIds] = useState<string[]>([]);
  const [language, setLanguage] = useState(getDefaultLanguage(locales));
  const [isSaving, setIsSaving] = useState(false);
  const isDuplicate = useRecord('interactions', audio.interactionId) !== undefined && !isSaving;
  const closeScreen = useCloseScreen(title !== '');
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
        uploadStagedAudio(audio, {
          kind,
          title: title.trim() || null,
          occurredAt,
          contactIds,
          language,
        }),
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
          <>
            <TextField
              label={t('common.title')}
              placeholder={t('interactions.titlePlaceholder')}
              maxLength={MAX_INTERACTION_TITLE_LENGTH}
              value={title}
              onChangeText={setTitle}
            />
            <RowGroup>
              <OccurredAtRow value={occurredAt} onChange={setOccurredAt} />
              <ContactPickerRow
                isMultiple
                label={t('upload.contactsLabel')}
                placeholder={t('interactions.linkPeople')}
                selectedIds={contactIds}
                onChange={setContactIds}
              />
              <LanguageRow language={language} onChange={setLanguage} />
            </RowGroup>
          </>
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
