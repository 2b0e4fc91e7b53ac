import partition from 'lodash/partition';
import xor from 'lodash/xor';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../../core/account/userWrites';
import {createContact} from '../../core/contacts/createContact';
import {buildCreateWrite} from '../../core/records/writes';
import {useContactLabels} from '../hooks/useContactLabels';
import {useContactSearch} from '../hooks/useContactSearch';
import {useContact, useContacts, useUser} from '../hooks/useRecord';
import {type SheetHandle, useSheet} from '../hooks/useSheet';
import {useAppDispatch} from '../redux/hooks';
import {saveWrites} from '../redux/thunks/writeThunks';
import {AppText} from './AppText';
import {AvatarStack} from './AvatarStack';
import {Button} from './Button';
import {RowGroup} from './Card';
import {CardList} from './CardList';
import {CheckMark} from './Checkbox';
import {ContactAvatar} from './ContactAvatar';
import {ListRow} from './ListRow';
import {ScreenSection} from './Screen';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';

interface ContactSelectionProps {
  selectedIds: string[];
  /** Without it, a tap chooses one contact and closes the picker. */
  isMultiple?: boolean;
  onChange: (contactIds: string[]) => void;
}

interface ContactPickerProps extends ContactSelectionProps {
  sheet: SheetHandle;
  title: string;
  excludedId?: string;
}

interface PickerRowProps {
  contactId: string;
  isChecked: boolean;
  onPress: () => void;
}

function PickerRow({contactId, isChecked, onPress}: PickerRowProps): ReactElement | null {
  const {formatRole} = useContactLabels();
  const contact = useContact(contactId);
  return contact ? (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={formatRole(contact) || contact.emails[0]}
      subtitleLineCount={1}
      trailing={<CheckMark isChecked={isChecked} />}
      onPress={onPress}
    />
  ) : null;
}

function ContactPickerContent({
  sheet,
  selectedIds,
  excludedId,
  isMultiple,
  onChange,
}: ContactPickerProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState(selectedIds);
  // Contacts that were chosen before, or created here, come first.
  const [pinnedIds, setPinnedIds] = useState(selectedIds);
  const matchingIds = useContactSearch(query);
  const newName = query.trim();
  const sections = useMemo(() => {
    const ids = matchingIds.filter(id => id !== excludedId);
    return [{key: 'contacts', items: partition(ids, id => pinnedIds.includes(id)).flat()}];
  }, [matchingIds, pinnedIds, excludedId]);

  function selectContact(contactId: string): void {
    if (isMultiple) {
      setCheckedIds(xor(checkedIds, [contactId]));
    } else {
      sheet.close(() => onChange(selectedIds.includes(contactId) ? [] : [contactId]));
    }
  }

  function addContact(): void {
    const contact = createContact({ownerId: user.id, name: newName, createdAt: Date.now()});
    dispatch(saveWrites([buildCreateWrite('contacts', contact)]));
    setQuery('');
    setPinnedIds([...pinnedIds, contact.id]);
    selectContact(contact.id);
  }

  return (
    <>
      <ScreenSection>
        <SearchField
          placeholder={t('contacts.picker.search')}
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
        {newName !== '' && (
          <RowGroup>
            <ListRow
              icon="person-add"
              tone="accent"
              title={t('contacts.picker.create', {name: newName})}
              onPress={addContact}
            />
          </RowGroup>
        )}
        {sections[0].items.length === 0 && newName === '' && (
          <AppText color="secondary" isCentered>
            {t('contacts.picker.empty')}
          </AppText>
        )}
      </ScreenSection>
      <CardList
        sections={sections}
        getItemKey={String}
        renderItem={id => (
          <PickerRow
            contactId={id}
            isChecked={checkedIds.includes(id)}
            onPress={() => selectContact(id)}
          />
        )}
      />
      {isMultiple && (
        <ScreenSection>
          <Button
            label={t('common.done')}
            onPress={() => sheet.close(() => onChange(checkedIds))}
          />
        </ScreenSection>
      )}
    </>
  );
}

/** The app's one contact picker. It can also create a contact. */
export function ContactPicker(props: ContactPickerProps): ReactElement {
  return (
    <Sheet sheet={props.sheet} title={props.title} layout="list">
      <ContactPickerContent {...props} />
    </Sheet>
  );
}

/** A form row that shows the chosen contacts and opens the picker. */
export function ContactPickerRow({
  label,
  placeholder,
  ...props
}: ContactSelectionProps & {label: string; placeholder: string}): ReactElement {
  const sheet = useSheet();
  const contacts = useContacts(props.selectedIds);
  return (
    <>
      <ListRow
        icon={contacts.length === 0 ? 'people' : undefined}
        leading={
          contacts.length === 1 ? (
            <ContactAvatar contact={contacts[0]} />
          ) : (
            <AvatarStack contacts={contacts} />
          )
        }
        title={contacts.map(({name}) => name).join(', ') || placeholder}
        subtitle={label}
        onPress={sheet.open}
      />
      <ContactPicker sheet={sheet} title={placeholder} {...props} />
    </>
  );
}
