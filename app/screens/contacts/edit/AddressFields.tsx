import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CONTACT_LIMITS} from '../../../../core/contacts/limits';
import {FormListField} from '../../../components/FormListField';
import {FormTextField} from '../../../components/FormTextField';
import type {ControlProps} from './PickerFields';

export function AddressFields({control}: ControlProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormListField
        control={control}
        name="phones"
        label={t('contacts.fields.phones')}
        addLabel={t('contacts.fields.add.phones')}
        maxCount={CONTACT_LIMITS.phoneCount}
        icon="call-outline"
        inputMode="tel"
      />
      <FormListField
        control={control}
        name="emails"
        label={t('contacts.fields.emails')}
        addLabel={t('contacts.fields.add.emails')}
        maxCount={CONTACT_LIMITS.emailCount}
        icon="mail-outline"
        inputMode="email"
      />
      <FormTextField
        control={control}
        name="profileUrl"
        label={t('contacts.fields.profileUrl')}
        placeholder={t('contacts.fields.profileUrlPlaceholder')}
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
