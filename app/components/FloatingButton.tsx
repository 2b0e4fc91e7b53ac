import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {applyOpacity, SIZES, SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {IconButton} from './IconButton';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.floatingButton + 2 * SPACING.card;

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const {colors} = useTheme();
  const boxShadow = `0 6px 18px ${applyOpacity(colors.fill, 0.4)}`;
  return (
    <IconButton
      icon="add"
      label={label}
      size={SIZES.floatingButton}
      isFilled
      onPress={onPress}
      style={[styles.button, {boxShadow}]}
    />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', right: SPACING.screen, bottom: SPACING.card},
});
