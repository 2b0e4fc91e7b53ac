import type {ReactElement} from 'react';
import {
  type ArrayPath,
  type Control,
  type FieldArray,
  type FieldPath,
  type FieldValues,
  useFieldArray,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SPACING} from '../../core/design/tokens';
import {FormTextField} from './FormTextField';
import {IconButton} from './IconButton';
import {Column} from './Layout';
import type {TextFieldProps} from './TextField';

interface FormListFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  /** A non-empty array of `{value: string}`. */
  name: ArrayPath<Values>;
  label: string;
  addLabel: string;
  maxCount: number;
}

/** One text field for each item of a list. The first one's button adds another. */
export function FormListField<Values extends FieldValues>({
  control,
  name,
  label,
  addLabel,
  maxCount,
  ...inputProps
}: FormListFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name});
  const addButton = (
    <IconButton
      icon="add"
      size={30}
      label={addLabel}
      disabled={fields.length >= maxCount}
      onPress={() => append({value: ''} as FieldArray<Values>)}
    />
  );
  return (
    <Column gap={SPACING.small}>
      {fields.map(({id}, index) => {
        const numberedLabel = `${label} ${index + 1}`;
        const removeButton = (
          <IconButton
            icon="remove"
            size={30}
            label={t('contacts.fields.remove', {name: numberedLabel})}
            onPress={() => remove(index)}
          />
        );
        return (
          <FormTextField
            key={id}
            control={control}
            name={`${name}.${index}.value` as FieldPath<Values>}
            autoCapitalize="none"
            autoCorrect={false}
            {...(index === 0
              ? {label, trailing: addButton}
              : {'aria-label': numberedLabel, trailing: removeButton})}
            {...inputProps}
          />
        );
      })}
    </Column>
  );
}
