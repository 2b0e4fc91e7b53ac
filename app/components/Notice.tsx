import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {applyOpacity, RADII, SPACING, type Tone} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';

interface NoticeProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

/** An inline message, by default an error. */
export function Notice({text, icon = 'alert-circle', tone = 'error'}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row
      role="alert"
      aria-live="polite"
      gap={10}
      style={[styles.notice, {backgroundColor: applyOpacity(colors[tone])}]}>
      <Icon name={icon} color={tone} />
      <AppText variant="caption">{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({notice: {padding: SPACING.gap, borderRadius: RADII.input}});
