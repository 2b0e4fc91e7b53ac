import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';

/** The root of every screen. `RootNavigator` keeps it above the keyboard. */
export function Screen({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {backgroundColor: colors.background, paddingTop: insets.top}]}>
      {children}
    </View>
  );
}

/** Fixed content with the screen's side padding. */
export function ScreenSection({style, ...props}: ViewProps): ReactElement {
  return <View style={[styles.content, styles.section, style]} {...props} />;
}

/** Scrolling content with the screen's side padding. */
export function ScrollContent({contentContainerStyle, ...props}: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + SPACING.screen},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** Holds the screen's main action above the home indicator and the keyboard. */
export function BottomBar({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 14);
  return (
    <View
      style={[
        styles.content,
        styles.bottomBar,
        {backgroundColor: colors.bar, borderColor: colors.divider, paddingBottom},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {paddingHorizontal: SPACING.screen, gap: SPACING.gap},
  section: {paddingBottom: SPACING.gap},
  bottomBar: {paddingTop: 14, borderTopWidth: 1},
});
