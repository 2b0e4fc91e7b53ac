import {type ReactElement, useId} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {GRADIENTS, RADII, SPACING} from '../../core/design/tokens';

/** A view with a diagonal gradient behind its children. */
export function GradientView({
  gradient,
  style,
  children,
  ...props
}: ViewProps & {gradient: keyof typeof GRADIENTS}): ReactElement {
  const gradientId = useId();
  const stopColors = GRADIENTS[gradient];
  return (
    <View style={[styles.container, style]} {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              {stopColors.map((color, index) => (
                <Stop key={color} offset={index / (stopColors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** At most one per screen. Its text uses the `onFill` colour. */
export function HighlightCard({style, ...props}: ViewProps): ReactElement {
  return <GradientView gradient="highlight" style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  card: {borderRadius: RADII.card, padding: SPACING.card, gap: SPACING.gap},
});
