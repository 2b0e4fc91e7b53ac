import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {GradientView} from './Gradient';

const BAR_HEIGHTS = [0.18, 0.38, 0.52, 0.3, 0.14];

/** A speech bubble with a waveform. */
export function BrandMark({size = 76}: {size?: number}): ReactElement {
  const {colors} = useTheme();
  const shape = {
    width: size,
    height: size,
    gap: size * 0.055,
    borderRadius: size * 0.3,
    borderBottomLeftRadius: size * 0.07,
  };
  return (
    <GradientView gradient="brand" style={[styles.mark, shape]}>
      {BAR_HEIGHTS.map(height => (
        <View
          key={height}
          style={[
            styles.bar,
            {width: size * 0.06, height: size * height, backgroundColor: colors.onFill},
          ]}
        />
      ))}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  bar: {borderRadius: RADII.pill},
});
