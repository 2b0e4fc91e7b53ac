import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {joinLabels} from '../utils/joinLabels';
import {AppText} from './AppText';

export function Quote({text, source}: {text: string; source?: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.quote, {borderColor: colors.accent}]}>
      <AppText variant="caption" color="secondary" numberOfLines={4}>
        {joinLabels(t('common.quoted', {text}), source)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({quote: {flexShrink: 1, borderLeftWidth: 2, paddingLeft: 10}});
