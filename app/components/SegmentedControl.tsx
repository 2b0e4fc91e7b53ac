import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../core/design/tokens';
import {useDevice} from '../context/RuntimeContext';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** For use on a card or a sheet, where the track needs the screen's background. */
  isInset?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  isInset,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors} = useTheme();
  const device = useDevice();

  function selectValue(nextValue: Value): void {
    device.playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: isInset ? colors.background : colors.card}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{top: 4, bottom: 4}}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && {backgroundColor: colors.tint}]}>
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: SPACING.tiny, borderRadius: RADII.input},
  segment: {
    flex: 1,
    minHeight: 36,
    paddingHorizontal: SPACING.tiny,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
