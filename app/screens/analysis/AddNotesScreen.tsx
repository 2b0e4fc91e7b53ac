import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_NOTE_TEXT_LENGTH} from '../../../core/analysis/noteLimits';
import {MAX_INTERACTION_TITLE_LENGTH} from '../../../core/interactions/interactionWrites';
import {AUTO_LANGUAGE} from '../../../core/interactions/languages';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useRecord} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {saveNote} from '../../redux/thunks/noteThunks';
import {
  NewInteractionFields,
  type NewInteractionValues,
} from '../interactions/NewInteractionFields';
import {NoteFileRow} from './NoteFileRow';
import {useNoteFile} from './useNoteFile';

function validateText(text: string): 'empty' | 'tooLong' | null {
  if (text.length > MAX_NOTE_TEXT_LENGTH) {
    return 'tooLong';
  }
  return text.trim() ? null : 'empty';
}

export function AddNotesScreen({navigation, route}: ScreenProps<'AddNotes'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const event = useRecord('events', route.params?.eventId);
  const noteFile = useNoteFile();
  const initialTitle = event?.title.slice(0, MAX_INTERACTION_TITLE_LENGTH) ?? '';
  const [text, setText] = useState('');
  const [values, setValues] = useState<NewInteractionValues>(() => ({
    title: initialTitle,
    occurredAt: Math.min(event?.startAt ?? Infinity, Date.now()),
    contactIds: route.params?.contactIds ?? [],
    language: AUTO_LANGUAGE,
  }));
  const [status, setStatus] = useState<'editing' | 'invalid' | 'saving'>('editing');
  const {file} = noteFile;
  const storedInteraction = useRecord('interactions', file?.interactionId);
  const duplicate = status === 'saving' ? undefined : storedInteraction;
  const closeScreen = useCloseScreen(text.trim() !== '' || values.title !== initialTitle);
  const textError = file ? null : validateText(text);

  function openInteraction(interactionId: string): void {
    closeScreen(() => navigation.replace('InteractionDetail', {interactionId}));
  }

  async function submitNote(): Promise<void> {
    if (textError) {
      setStatus('invalid');
      return;
    }
    setStatus('saving');
    const fields = {...values, title: values.title.trim() || null, eventId: event?.id ?? null};
    try {
      openInteraction(await dispatch(saveNote(file ?? text, fields)));
    } catch {
      setStatus('editing');
      showToast({text: t('addNotes.saveFailed'), tone: 'error'});
    }
  }

  return (
    <FormScreen
      title={t('addNotes.title')}
      submitLabel={t(duplicate ? 'addNotes.openExisting' : 'addNotes.submit')}
      isSubmitting={status === 'saving'}
      onSubmit={duplicate ? () => openInteraction(duplicate.id) : submitNote}>
      {!file && (
        <TextField
          multiline
          label={t('addNotes.textLabel')}
          placeholder={t('addNotes.textPlaceholder')}
          error={
            status === 'invalid' && textError
              ? t(`addNotes.textErrors.${textError}`, {limit: MAX_NOTE_TEXT_LENGTH})
              : undefined
          }
          style={styles.text}
          value={text}
          onChangeText={setText}
        />
      )}
      {text.trim() === '' && <NoteFileRow {...noteFile} />}
      {duplicate ? (
        <Notice icon="information-circle" tone="primary" text={t('addNotes.duplicate')} />
      ) : (
        <NewInteractionFields values={values} onChange={setValues} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({text: {minHeight: 150, maxHeight: 240}});
