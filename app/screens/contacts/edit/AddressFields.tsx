import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CONTACT_LIMITS} from '../../../../core/contacts/limits';
import {SPACING} from '../../../../core/design/tokens';
import {FormTextField} from '../../../components/FormTextField';
import {IconButton} from '../../../components/IconButton';
import {Column} from '../../../components/Layout';
import type {ControlProps} from './PickerFields';

const FIELD_OPTIONS = {
  phones: {icon: 'call-outline', inputMode: 'tel', maxCount: CONTACT_LIMITS.phoneCount},
  emails: {icon: 'mail-outline', inputMode: 'email', maxCount: CONTACT_LIMITS.emailCount},
} as const;

/** One field for each phone number or e-mail address. The first one's button adds another. */
export function AddressFields({
  control,
  name,
}: ControlProps & {name: keyof typeof FIELD_OPTIONS}): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name});
  const {maxCount, ...inputProps} = FIELD_OPTIONS[name];
  const label = t(`contacts.fields.${name}`);
  const addButton = (
    <IconButton
      icon="add"
      size={30}
      label={t(`contacts.fields.add.${name}`)}
      disabled={fields.length >= maxCount}
      onPress={() => append({value: ''})}
    />
  );
  return (
    <Column gap={SPACING.small}>
      {fields.map(({id}, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`${name}.${index}.value`}
          label={index === 0 ? label : undefined}
          aria-label={index === 0 ? label : `${label} ${index + 1}`}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            index === 0 ? (
              addButton
            ) : (
              <IconButton
                icon="remove"
                size={30}
                label={t('contacts.fields.remove', {name: `${label} ${index + 1}`})}
                onPress={() => remove(index)}
              />
            )
          }
          {...inputProps}
        />
      ))}
    </Column>
  );
}
