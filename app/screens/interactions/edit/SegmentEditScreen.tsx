import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {AppText} from '../../../components/AppText';
import {FormScreen} from '../../../components/FormScreen';
import {TextField} from '../../../components/TextField';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import type {ScreenProps} from '../../../navigation/types';
import {useAppDispatch} from '../../../redux/hooks';
import {saveWrites} from '../../../redux/thunks/writeThunks';

const MAX_SEGMENT_LENGTH = 5000;

export function SegmentEditScreen({route}: ScreenProps<'SegmentEdit'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {interactionId, startMs, text: initialText} = route.params;
  const [text, setText] = useState(initialText);
  const closeScreen = useCloseScreen(text !== initialText);

  function saveCorrection(): void {
    const segmentCorrections = {[startMs]: text.trim() || null};
    dispatch(
      saveWrites([
        buildUpdateWrite('interactions', interactionId, {}, {mapEntries: {segmentCorrections}}),
      ]),
    );
  }

  return (
    <FormScreen title={t('transcript.correctText')} onSubmit={() => closeScreen(saveCorrection)}>
      <TextField
        autoFocus
        multiline
        label={t('transcript.spokenText')}
        maxLength={Math.max(MAX_SEGMENT_LENGTH, initialText.length)}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <AppText variant="caption" color="secondary">
        {t('transcript.correctionHint')}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({input: {minHeight: 180}});
