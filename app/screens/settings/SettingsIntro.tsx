import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {applyOpacity, RADII, SPACING, type Tone} from '../../../core/design/tokens';
import {CenteredMessage} from '../../components/CenteredMessage';
import {Icon, type IconName} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {useTheme} from '../../context/ThemeContext';

interface SettingsIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centred icon, heading and explanation at the top of a settings screen. */
export function SettingsIntro({
  icon,
  tone = 'primary',
  title,
  message,
}: SettingsIntroProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Column gap={SPACING.small} style={styles.intro}>
      <View style={[styles.circle, {backgroundColor: applyOpacity(colors[tone])}]}>
        <Icon name={icon} size={34} color={tone} />
      </View>
      <CenteredMessage title={title} message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: {alignItems: 'center', paddingVertical: SPACING.small},
  circle: {
    width: 76,
    height: 76,
    marginBottom: SPACING.tiny,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
