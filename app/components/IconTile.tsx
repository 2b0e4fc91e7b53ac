import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {applyOpacity, RADII, SIZES, type Tone} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {Icon, type IconName} from './Icon';

export function IconTile({icon, tone = 'primary'}: {icon: IconName; tone?: Tone}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: applyOpacity(colors[tone])}]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.tile,
    height: SIZES.tile,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
