import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {TextField, type TextFieldProps} from './TextField';
import {Touchable} from './Touchable';

interface SearchFieldProps extends TextFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
      trailing={
        props.value !== '' && (
          <Touchable
            aria-label={t('common.clear')}
            hitSlop={13}
            onPress={() => props.onChangeText('')}>
            <Icon name="close-circle" size={18} color="secondary" />
          </Touchable>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({input: {minHeight: 46}});
