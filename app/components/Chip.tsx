import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {type ColorName, RADII, SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const APPEARANCES = {
  normal: {background: 'card', border: 'divider', text: 'text'},
  selected: {background: 'fill', border: 'fill', text: 'onFill'},
  suggestion: {background: 'background', border: 'accent', text: 'accent'},
} satisfies Record<string, Record<string, ColorName>>;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  isSuggestion?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  isSuggestion,
  leading,
  trailingIcon,
  ...props
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const unselectedAppearance = isSuggestion ? APPEARANCES.suggestion : APPEARANCES.normal;
  const {background, border, text} = isSelected ? APPEARANCES.selected : unselectedAppearance;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={4}
      style={[
        styles.chip,
        isSuggestion && styles.dashed,
        Boolean(leading) && styles.withLeading,
        {backgroundColor: colors[background], borderColor: colors[border]},
      ]}
      {...props}>
      {leading}
      <AppText variant="label" color={text} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={text} />}
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge. Place it outside any screen padding. */
export function ChipBar({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dashed: {borderStyle: 'dashed'},
  withLeading: {paddingLeft: SPACING.tiny},
  bar: {flexGrow: 0, flexShrink: 0},
  barContent: {
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.tiny,
    gap: SPACING.small,
  },
});
