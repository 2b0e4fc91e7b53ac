import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CONTACT_LIMITS} from '../../../core/contacts/limits';
import {normalizeTag} from '../../../core/contacts/tags';
import {Button} from '../../components/Button';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectContacts, selectTagCounts} from '../../redux/selectors/contactSelectors';
import {changeTags} from '../../redux/thunks/contactThunks';

interface TagFormProps {
  tag: string;
  otherTags: string[];
  /** `replacementTags` is empty when the tag is deleted. */
  onReplace: (replacementTags: string[]) => void;
}

function TagForm({tag, otherTags, onReplace}: TagFormProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState(tag);
  const newTag = normalizeTag(text, otherTags);
  return (
    <>
      <TextField
        label={t('common.name')}
        autoCapitalize="none"
        maxLength={CONTACT_LIMITS.tagLength}
        error={newTag ? undefined : t('validation.name')}
        value={text}
        onChangeText={setText}
      />
      {otherTags.includes(newTag) && (
        <Notice tone="primary" icon="git-merge" text={t('contacts.tags.combined', {tag: newTag})} />
      )}
      <Button label={t('common.save')} disabled={!newTag} onPress={() => onReplace([newTag])} />
      <Button variant="tinted" label={t('contacts.tags.delete')} onPress={() => onReplace([])} />
    </>
  );
}

export function TagsScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const contacts = useAppSelector(selectContacts);
  const tagCounts = useAppSelector(selectTagCounts);
  const sections = useMemo(() => [{key: 'tags', items: tagCounts}], [tagCounts]);
  const [editedTag, setEditedTag] = useState('');

  function editTag(tag: string): void {
    setEditedTag(tag);
    sheet.open();
  }

  function replaceTag(replacementTags: string[]): void {
    if (replacementTags[0] !== editedTag) {
      const taggedContacts = contacts.filter(({tags}) => tags.includes(editedTag));
      dispatch(changeTags(taggedContacts, replacementTags, [editedTag]));
    }
  }

  return (
    <Screen>
      <StackHeader title={t('contacts.tags.title')} />
      {tagCounts.length > 0 ? (
        <CardList
          sections={sections}
          getItemKey={({tag}) => tag}
          renderItem={({tag, contactCount}) => (
            <ListRow
              icon="pricetag"
              title={tag}
              subtitle={t('contacts.count', {count: contactCount})}
              onPress={() => editTag(tag)}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="pricetags"
          title={t('contacts.tags.emptyTitle')}
          message={t('contacts.tags.emptyMessage')}
        />
      )}
      <Sheet sheet={sheet} title={t('contacts.tags.edit')}>
        <TagForm
          tag={editedTag}
          otherTags={tagCounts.map(({tag}) => tag).filter(tag => tag !== editedTag)}
          onReplace={tags => sheet.close(() => replaceTag(tags))}
        />
      </Sheet>
    </Screen>
  );
}
