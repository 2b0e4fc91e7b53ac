import {joiResolver} from '@hookform/resolvers/joi';
import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  buildFormValues,
  buildFormWrites,
  type ContactFormValues,
} from '../../../../core/contacts/contactForm';
import {createContact} from '../../../../core/contacts/createContact';
import {createContactSchema} from '../../../../core/contacts/schemas';
import type {Contact} from '../../../../core/contacts/types';
import {buildCreateWrite} from '../../../../core/records/writes';
import {FormScreen} from '../../../components/FormScreen';
import {FormTextField} from '../../../components/FormTextField';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {SectionHeader} from '../../../components/SectionHeader';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useContact, useUser} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectContactRecords} from '../../../redux/selectors/contactSelectors';
import {evictPhoto} from '../../../redux/thunks/photoThunks';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {AddressFields} from './AddressFields';
import {DuplicateAddressWarning, DuplicateNameWarning} from './DuplicateWarning';
import {ImportantDatesField} from './ImportantDatesField';
import {ContactPhotoField, RelationshipFields} from './PickerFields';

function ContactForm({existingContact}: {existingContact?: Contact}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {id: ownerId, phoneRegion} = useUser();
  // Changes are relative to the values at mount, so an edit from another device is not reverted.
  const [contact] = useState(
    () => existingContact ?? createContact({ownerId, name: '', createdAt: Date.now()}),
  );
  const [dates] = useState(
    useAppSelector(state => selectContactRecords(state, contact.id)).importantDates,
  );
  const defaultValues = useMemo(() => buildFormValues(contact, dates), [contact, dates]);
  const schema = useMemo(() => createContactSchema(phoneRegion), [phoneRegion]);
  const {control, handleSubmit, formState} = useForm<ContactFormValues>({
    resolver: joiResolver(schema),
    defaultValues,
  });
  const closeScreen = useCloseScreen(formState.isDirty);

  function saveContact(values: ContactFormValues): void {
    const writes = buildFormWrites(contact, dates, values);
    if (values.photoChange) {
      dispatch(evictPhoto(contact.photoUrl));
    }
    if (existingContact) {
      dispatch(saveWrites(writes));
    } else {
      dispatch(
        saveWrites([buildCreateWrite('contacts', {...contact, name: values.name}), ...writes]),
      );
      navigation.dispatch(StackActions.replace('ContactDetail', {contactId: contact.id}));
    }
  }

  return (
    <FormScreen
      title={t(existingContact ? 'contacts.edit' : 'contacts.add')}
      onSubmit={handleSubmit(values => closeScreen(() => saveContact(values)))}>
      <ContactPhotoField control={control} contact={contact} />
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!existingContact}
      />
      <DuplicateNameWarning control={control} contactId={contact.id} />
      {(['title', 'company'] as const).map(name => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`contacts.fields.${name}`)}
          autoCapitalize="words"
        />
      ))}
      <SectionHeader title={t('contacts.fields.addresses')} />
      <AddressFields control={control} />
      <DuplicateAddressWarning control={control} contactId={contact.id} />
      <SectionHeader title={t('contacts.fields.relationship')} />
      <RelationshipFields control={control} />
      <ImportantDatesField control={control} contactId={contact.id} />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('contacts.fields.notesPlaceholder')}
      />
    </FormScreen>
  );
}

export function ContactEditScreen({route}: ScreenProps<'ContactEdit'>): ReactElement {
  const contactId = route.params?.contactId;
  const contact = useContact(contactId);
  return contactId && !contact ? (
    <MissingRecordScreen collection="contacts" />
  ) : (
    <ContactForm existingContact={contact} />
  );
}
