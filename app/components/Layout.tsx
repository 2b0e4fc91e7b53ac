import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACING} from '../../core/design/tokens';

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

/** Lays out its children from left to right, centred vertically. */
export function Row({
  gap = SPACING.gap,
  isFlexible,
  isWrapping,
  style,
  ...props
}: LayoutProps & {isWrapping?: boolean}): ReactElement {
  return (
    <View
      style={[
        styles.row,
        {gap},
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

export function Column({
  gap = SPACING.gap,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactElement {
  return <View style={[{gap}, isFlexible && styles.flexible, style]} {...props} />;
}

export function Spacer(): ReactElement {
  return <View style={styles.flexible} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  flexible: {flex: 1},
  wrapping: {flexWrap: 'wrap'},
});
