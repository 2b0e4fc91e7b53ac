import xor from 'lodash/xor';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../../core/account/userWrites';
import {createContact} from '../../core/contacts/createContact';
import {buildCreateWrite} from '../../core/records/writes';
import {normalizeText, splitQuery} from '../../core/text/normalizeText';
import {useContacts, useUser} from '../hooks/useRecord';
import {type SheetHandle, useSheet} from '../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectActiveContacts} from '../redux/selectors/contactSelectors';
import {saveWrites} from '../redux/thunks/writeThunks';
import {AppText} from './AppText';
import {AvatarStack} from './AvatarStack';
import {Button} from './Button';
import {RowGroup} from './Card';
import {CardList, getRecordKey} from './CardList';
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
}

function ContactPickerContent({
  sheet,
  selectedIds,
  isMultiple,
  onChange,
}: ContactPickerProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const contacts = useAppSelector(selectActiveContacts);
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState(selectedIds);
  const newName = query.trim();
  const sections = useMemo(() => {
    const terms = splitQuery(query);
    return [
      {
        key: 'contacts',
        items: contacts.filter(({name}) => terms.every(term => normalizeText(name).includes(term))),
      },
    ];
  }, [contacts, query]);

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
        {contacts.length === 0 && newName === '' && (
          <AppText color="secondary" isCentered>
            {t('contacts.picker.empty')}
          </AppText>
        )}
      </ScreenSection>
      <CardList
        sections={sections}
        getItemKey={getRecordKey}
        renderItem={contact => (
          <ListRow
            role="checkbox"
            aria-checked={checkedIds.includes(contact.id)}
            leading={<ContactAvatar contact={contact} />}
            title={contact.name}
            subtitle={contact.company}
            trailing={<CheckMark isChecked={checkedIds.includes(contact.id)} />}
            onPress={() => selectContact(contact.id)}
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
