import range from 'lodash/range';
import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {RADII, SIZES, SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {RowGroup} from './Card';
import {Column, Row} from './Layout';

export function SkeletonBar({
  width,
  height = 12,
}: {
  width: DimensionValue;
  height?: number;
}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={{width, height, borderRadius: RADII.pill, backgroundColor: colors.divider}} />
  );
}

/** Pulses the `SkeletonBar`s inside it, and announces that content is loading. */
export function Skeleton({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true)), [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({rowCount = 6}: {rowCount?: number}): ReactElement {
  return (
    <Skeleton>
      <RowGroup>
        {range(rowCount).map(index => (
          <Row key={index} style={styles.row}>
            <SkeletonBar width={SIZES.tile} height={SIZES.tile} />
            <Column gap={SPACING.small} isFlexible>
              <SkeletonBar width={index % 2 === 0 ? '70%' : '55%'} />
              <SkeletonBar width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap},
});
