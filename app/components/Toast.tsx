import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {applyOpacity, PALETTES, RADII, SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';
import {TextLink} from './TextLink';

/** Clears the tab bar with its floating button, and any bottom bar. */
const BOTTOM_OFFSET = 140;

export interface ToastOptions {
  text: string;
  tone?: 'error';
  action?: {label: string; onPress: () => void};
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.text);
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.action || options.tone ? 6000 : 4000,
  });
}

function ToastMessage({text, tone, action}: ToastOptions): ReactElement {
  const {colors} = useTheme();

  function handleAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row
      role="alert"
      style={[
        styles.toast,
        {backgroundColor: colors.tint, borderColor: applyOpacity(colors.primary, 0.3)},
      ]}>
      {tone && <Icon name="alert-circle" color={tone} />}
      <AppText style={styles.text}>{text}</AppText>
      {action && <TextLink label={action.label} onPress={handleAction} />}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where its action must not be reachable.
  message: ({isVisible, props}: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastMessage {...props} />,
};

/** `RootNavigator` keeps it above the keyboard, because `avoidKeyboard` works only on iOS. */
export function ToastHost(): ReactElement {
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.screen,
    paddingHorizontal: SPACING.card,
    paddingVertical: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    boxShadow: `0 6px 20px ${applyOpacity(PALETTES.dark.background, 0.3)}`,
  },
  text: {flex: 1},
});
