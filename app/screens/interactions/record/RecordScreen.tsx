import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import {getDefaultLanguage} from '../../../../core/interactions/languages';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/Card';
import {ContactPickerRow} from '../../../components/ContactPicker';
import {StackHeader} from '../../../components/Header';
import {Icon} from '../../../components/Icon';
import {LanguageRow} from '../../../components/LanguagePicker';
import {Row} from '../../../components/Layout';
import {Screen, ScrollContent} from '../../../components/Screen';
import {useSession} from '../../../context/SessionContext';
import {useRecord, useUser} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {useAppSelector} from '../../../redux/hooks';
import {selectRecordingDraft} from '../../../redux/slices/recordingSlice';
import {RecordingControls} from './RecordingControls';
import {RecordingMeter} from './RecordingMeter';
import {StartBlockerView} from './StartBlockerView';
import {useRecordingStart} from './useRecordingStart';

/** Opens the interaction when the recording has been saved, and goes back when it was discarded. */
function useExitAfterRecording(navigation: ScreenProps<'Record'>['navigation']): void {
  const activeId = useAppSelector(({recording}) =>
    recording.status === 'starting' ? undefined : recording.draft?.id,
  );
  const [recordedId, setRecordedId] = useState(activeId);
  const isSaved = useRecord('interactions', recordedId) !== undefined;
  useEffect(() => {
    if (activeId) {
      setRecordedId(activeId);
    } else if (recordedId && isSaved) {
      navigation.replace('InteractionDetail', {interactionId: recordedId});
    } else if (recordedId) {
      navigation.goBack();
    }
  }, [activeId, isSaved, navigation, recordedId]);
}

export function RecordScreen({navigation, route}: ScreenProps<'Record'>): ReactElement {
  const {t} = useTranslation();
  const {recorder} = useSession();
  const {locales} = useUser();
  const draft = useAppSelector(selectRecordingDraft);
  const {blocker, startRecording} = useRecordingStart(route.params);
  useExitAfterRecording(navigation);

  if (blocker) {
    return (
      <Screen>
        <StackHeader backKind="close" />
        <StartBlockerView blocker={blocker} onStart={startRecording} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader backKind="minimize" title={t('interactions.kinds.recording')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <RecordingMeter />
        <RowGroup>
          <ContactPickerRow
            isMultiple
            label={
              draft?.title
                ? t('recording.fromEvent', {title: draft.title})
                : t('recording.contactsLabel')
            }
            placeholder={t('interactions.linkPeople')}
            selectedIds={draft?.contactIds ?? []}
            onChange={contactIds => recorder.updateDraft({contactIds})}
          />
          <LanguageRow
            language={draft?.language ?? getDefaultLanguage(locales)}
            onChange={language => recorder.updateDraft({language})}
          />
        </RowGroup>
        <Row gap={SPACING.tiny} style={styles.note}>
          <Icon name="shield-checkmark" size={15} color="success" />
          <AppText variant="caption" color="secondary">
            {t('recording.savedLocally')}
          </AppText>
        </Row>
      </ScrollContent>
      <RecordingControls />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: SPACING.screen},
  note: {justifyContent: 'center'},
});
