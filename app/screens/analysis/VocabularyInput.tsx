import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  buildVocabularyWrites,
  MAX_TERM_COUNT,
  MAX_TERM_LENGTH,
  planVocabularyAddition,
  type VocabularyAddition,
} from '../../../core/analysis/vocabulary';
import type {VocabularyTerm} from '../../../core/interactions/types';
import {IconButton} from '../../components/IconButton';
import {TextField} from '../../components/TextField';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch} from '../../redux/hooks';
import {saveWrites} from '../../redux/thunks/writeThunks';

/** Adds one term or a pasted list. Terms that cannot be added stay in the field. */
export function VocabularyInput({storedTerms}: {storedTerms: VocabularyTerm[]}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id: ownerId} = useUser();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function getErrorText(addition: VocabularyAddition): string | undefined {
    if (addition.overflowTerms.length > 0) {
      return t('vocabulary.errors.full', {limit: MAX_TERM_COUNT});
    }
    if (addition.oversizedTerms.length > 0) {
      return t('vocabulary.errors.tooLong', {limit: MAX_TERM_LENGTH});
    }
    if (addition.addedTerms.length > 0) {
      return undefined;
    }
    const count = addition.duplicateTerms.length;
    return count > 0 ? t('vocabulary.errors.duplicate', {count}) : t('vocabulary.errors.empty');
  }

  function addTerms(): void {
    const addition = planVocabularyAddition(text, storedTerms);
    dispatch(saveWrites(buildVocabularyWrites(ownerId, addition.addedTerms, Date.now())));
    setText([...addition.oversizedTerms, ...addition.overflowTerms].join('\n'));
    setError(getErrorText(addition));
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  // A single-line input would drop the line breaks of a pasted list.
  return (
    <TextField
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      submitBehavior="submit"
      label={t('vocabulary.inputLabel')}
      placeholder={t('vocabulary.inputPlaceholder')}
      error={error}
      style={styles.input}
      value={text}
      onChangeText={changeText}
      onSubmitEditing={addTerms}
      trailing={
        <IconButton
          icon="add"
          size={36}
          isFilled={text.trim() !== ''}
          label={t('vocabulary.add')}
          onPress={addTerms}
        />
      }
    />
  );
}

const styles = StyleSheet.create({input: {minHeight: 68, maxHeight: 120}});
