import type {ParseKeys} from 'i18next';
import {type ReactElement, useState} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Icon} from './Icon';
import {TextField, type TextFieldProps} from './TextField';
import {Touchable} from './Touchable';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. The schema's error messages are translation keys. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const errorKey = fieldState.error?.message as ParseKeys | undefined;
  return (
    <TextField
      inputRef={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={errorKey && t(errorKey)}
      {...props}
    />
  );
}

export function FormEmailField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      label={t('common.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  const [isHidden, setIsHidden] = useState(true);
  return (
    <FormTextField
      label={t('common.password')}
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={isHidden}
      trailing={
        <Touchable
          aria-label={t(isHidden ? 'common.showPassword' : 'common.hidePassword')}
          hitSlop={12}
          onPress={() => setIsHidden(!isHidden)}>
          <Icon name={isHidden ? 'eye-outline' : 'eye-off-outline'} color="secondary" />
        </Touchable>
      }
      {...props}
    />
  );
}
