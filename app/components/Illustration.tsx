import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View, type ViewStyle} from 'react-native';
import {applyOpacity, RADII} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {GradientView} from './Gradient';
import {Icon, type IconName} from './Icon';

/** Leaves room for the text and the action below it on a short screen. */
const MAX_HEIGHT_FRACTION = 0.22;

/** An icon on the brand gradient inside two rings. */
export function Illustration({icon, size = 168}: {icon: IconName; size?: number}): ReactElement {
  const {colors} = useTheme();
  const diameter = Math.min(size, useWindowDimensions().height * MAX_HEIGHT_FRACTION);
  const ringColors = {
    borderColor: applyOpacity(colors.primary, 0.22),
    backgroundColor: applyOpacity(colors.primary, 0.05),
  };

  function getSize(fraction: number): ViewStyle {
    return {width: diameter * fraction, height: diameter * fraction};
  }

  return (
    <View style={[styles.circle, styles.ring, ringColors, getSize(1)]}>
      <View style={[styles.circle, styles.ring, ringColors, getSize(0.72)]}>
        <GradientView gradient="brand" style={[styles.circle, getSize(0.44)]}>
          <Icon name={icon} size={diameter * 0.2} color="onFill" />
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
