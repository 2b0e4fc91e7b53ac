import union from 'lodash/union';
import xor from 'lodash/xor';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CONTACT_LIMITS} from '../../core/contacts/limits';
import {normalizeTag} from '../../core/contacts/tags';
import {SPACING} from '../../core/design/tokens';
import {normalizeText} from '../../core/text/normalizeText';
import {type SheetHandle, useSheet} from '../hooks/useSheet';
import {useAppSelector} from '../redux/hooks';
import {selectTagCounts} from '../redux/selectors/contactSelectors';
import {Button} from './Button';
import {Chip} from './Chip';
import {Row} from './Layout';
import {Sheet} from './Sheet';
import {Field, TextField} from './TextField';

const MAX_OPTION_COUNT = 30;
const INLINE_SUGGESTION_COUNT = 4;

interface TagSelectionProps {
  tags: string[];
  onChange: (tags: string[]) => void;
}

function useKnownTags(): string[] {
  return useAppSelector(selectTagCounts).map(({tag}) => tag);
}

function toggleTag(tags: string[], tag: string): string[] {
  return xor(tags, [tag]).slice(0, CONTACT_LIMITS.tagCount);
}

function TagChips({
  options,
  tags,
  onChange,
}: TagSelectionProps & {options: string[]}): ReactElement[] {
  return options.map(tag => (
    <Chip
      key={tag}
      label={tag}
      isSelected={tags.includes(tag)}
      onPress={() => onChange(toggleTag(tags, tag))}
    />
  ));
}

function TagPickerContent({tags: initialTags, onChange}: TagSelectionProps): ReactElement {
  const {t} = useTranslation();
  const [tags, setTags] = useState(initialTags);
  const [text, setText] = useState('');
  const knownTags = union(useKnownTags(), tags);
  const typedTag = normalizeTag(text, knownTags);
  const tagsWithTyped = typedTag && !tags.includes(typedTag) ? toggleTag(tags, typedTag) : tags;
  const options = knownTags
    .filter(tag => normalizeText(tag).includes(normalizeText(typedTag)))
    .filter((tag, index) => index < MAX_OPTION_COUNT || tags.includes(tag));

  function selectTags(nextTags: string[]): void {
    setTags(nextTags);
    setText('');
  }

  return (
    <>
      <TextField
        icon="pricetag-outline"
        placeholder={t('contacts.tags.search')}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        maxLength={CONTACT_LIMITS.tagLength}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => selectTags(tagsWithTyped)}
      />
      <Row isWrapping gap={SPACING.small}>
        <TagChips options={options} tags={tags} onChange={selectTags} />
        {typedTag !== '' && !knownTags.includes(typedTag) && (
          <Chip
            isSuggestion
            label={t('contacts.picker.create', {name: typedTag})}
            onPress={() => selectTags(tagsWithTyped)}
          />
        )}
      </Row>
      <Button label={t('common.done')} onPress={() => onChange(tagsWithTyped)} />
    </>
  );
}

/** Chooses among the tags in use, and creates new ones. */
export function TagPicker({
  sheet,
  tags,
  onChange,
}: TagSelectionProps & {sheet: SheetHandle}): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet sheet={sheet} title={t('contacts.tags.title')}>
      <TagPickerContent tags={tags} onChange={nextTags => sheet.close(() => onChange(nextTags))} />
    </Sheet>
  );
}

/** A form field with the chosen and the most used tags, which opens the picker for the rest. */
export function TagField({label, ...props}: TagSelectionProps & {label?: string}): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet();
  const options = union(useKnownTags().slice(0, INLINE_SUGGESTION_COUNT), props.tags);
  return (
    <Field label={label ?? t('contacts.tags.title')}>
      <Row isWrapping gap={SPACING.small}>
        <TagChips options={options} {...props} />
        <Chip isSuggestion label={t('contacts.tags.add')} trailingIcon="add" onPress={sheet.open} />
      </Row>
      <TagPicker sheet={sheet} {...props} />
    </Field>
  );
}
