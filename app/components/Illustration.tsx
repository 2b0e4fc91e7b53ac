import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {applyOpacity, RADII} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {GradientView} from './Gradient';
import {Icon, type IconName} from './Icon';

/** An icon on the brand gradient inside two rings. */
export function Illustration({icon, size = 168}: {icon: IconName; size?: number}): ReactElement {
  const {colors} = useTheme();
  const ringColors = {
    borderColor: applyOpacity(colors.primary, 0.22),
    backgroundColor: applyOpacity(colors.primary, 0.05),
  };

  function getSize(fraction: number): ViewStyle {
    return {width: size * fraction, height: size * fraction};
  }

  return (
    <View style={[styles.circle, styles.ring, ringColors, getSize(1)]}>
      <View style={[styles.circle, styles.ring, ringColors, getSize(0.72)]}>
        <GradientView gradient="brand" style={[styles.circle, getSize(0.44)]}>
          <Icon name={icon} size={size * 0.2} color="onFill" />
        </GradientView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {borderWidth: 1},
});
