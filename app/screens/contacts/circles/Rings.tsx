import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {type Circle, CIRCLES} from '../../../../core/contacts/types';
import {applyOpacity, RADII} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {useTheme} from '../../../context/ThemeContext';
import {getRingRadius} from './circleLayout';
import type {DropTarget} from './useAvatarDrag';

function Ring({circle, target}: {circle: Circle; target: DropTarget}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {ringWidth, hoveredCircle} = target;
  const diameter = (2 * getRingRadius(circle) + 1) * ringWidth;
  const size: ViewStyle = {width: diameter, height: diameter};
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(hoveredCircle.get() === circle ? 1 : 0, {duration: 100}),
  }));
  return (
    <>
      <View
        style={[
          styles.ring,
          styles.disc,
          size,
          {
            backgroundColor: applyOpacity(colors.fill, 0.06),
            borderColor: applyOpacity(colors.primary, 0.22),
          },
        ]}
      />
      <Animated.View
        testID={`ring-highlight-${circle}`}
        style={[
          styles.ring,
          size,
          {borderWidth: ringWidth, borderColor: applyOpacity(colors.fill, 0.45)},
          highlightStyle,
        ]}
      />
      <AppText
        variant="caption"
        allowFontScaling={false}
        selectable={false}
        style={[
          styles.label,
          {fontSize: ringWidth * 0.34},
          {transform: [{translateY: -getRingRadius(circle) * ringWidth}]},
        ]}>
        {t(`contacts.circles.names.${circle}`)}
      </AppText>
    </>
  );
}

/** The five labelled rings around the owner. It fills its parent. */
export const Rings = memo(({target}: {target: DropTarget}): ReactElement => {
  const {t} = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.board]}>
      {[...CIRCLES].reverse().map(circle => (
        <Ring key={circle} circle={circle} target={target} />
      ))}
      <AppText variant="badge" allowFontScaling={false} selectable={false}>
        {t('common.you')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  board: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', borderRadius: RADII.pill},
  disc: {borderWidth: 1},
  label: {position: 'absolute', opacity: 0.8},
});
