import {type PropsWithChildren, type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {RADII, TYPOGRAPHY} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';

interface FieldProps {
  label?: string;
  error?: string;
}

/** A label above, and an error below, any form control. */
export function Field({label, error, children}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap={6}>
      {label !== undefined && (
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </Column>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  icon,
  trailing,
  inputRef,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {height, maxHeight} = StyleSheet.flatten(style) ?? {};
  const validBorderColor = isFocused ? colors.primary : colors.divider;
  return (
    <Field label={label} error={error}>
      <Row
        gap={10}
        style={[
          styles.box,
          {backgroundColor: colors.card, borderColor: error ? colors.error : validBorderColor},
        ]}>
        {icon && <Icon name={icon} size={19} color="secondary" />}
        <TextInput
          ref={inputRef}
          aria-label={label ?? props.placeholder}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          // On iOS, a form scrolls to the caret only when the multiline field itself does not scroll.
          scrollEnabled={Boolean(height ?? maxHeight)}
          selectionColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, {color: colors.text}, style]}
          {...props}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: 14, borderRadius: RADII.input, borderWidth: 1},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
});
