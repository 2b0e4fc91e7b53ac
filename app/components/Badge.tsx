import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {applyOpacity, RADII, SPACING, type Tone} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'primary', icon}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  // The opaque base keeps the text's contrast the same on every background.
  return (
    <View style={[styles.base, {backgroundColor: colors.card}]}>
      <Row
        gap={SPACING.tiny}
        style={[styles.badge, {backgroundColor: applyOpacity(colors[tone], 0.12)}]}>
        {icon && <Icon name={icon} size={11} color={tone} />}
        <AppText variant="badge" color={tone} numberOfLines={1}>
          {label}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  base: {borderRadius: RADII.pill, maxWidth: '100%'},
  badge: {borderRadius: RADII.pill, paddingHorizontal: 10, paddingVertical: SPACING.tiny},
});
