import {joiResolver} from '@hookform/resolvers/joi';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {nameSchema} from '../../../core/account/schemas';
import {createContact} from '../../../core/contacts/createContact';
import {buildCreateWrite, buildUpdateWrite} from '../../../core/records/writes';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useContact, useUser} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {saveWrites} from '../../redux/thunks/writeThunks';

const contactSchema = Joi.object({name: nameSchema});

export function ContactEditScreen({route}: ScreenProps<'ContactEdit'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id: ownerId} = useUser();
  const contact = useContact(route.params?.contactId);
  const {control, handleSubmit, formState} = useForm<{name: string}>({
    resolver: joiResolver(contactSchema),
    defaultValues: {name: contact?.name ?? ''},
  });
  const closeScreen = useCloseScreen(formState.isDirty);

  function saveContact({name}: {name: string}): void {
    const write = contact
      ? buildUpdateWrite('contacts', contact.id, {name})
      : buildCreateWrite('contacts', createContact({ownerId, name, createdAt: Date.now()}));
    closeScreen(() => dispatch(saveWrites([write])));
  }

  return (
    <FormScreen
      title={t(contact ? 'contacts.edit' : 'contacts.add')}
      onSubmit={handleSubmit(saveContact)}>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={!contact}
      />
    </FormScreen>
  );
}
