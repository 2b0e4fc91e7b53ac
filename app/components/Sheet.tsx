import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADII, SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import type {SheetHandle} from '../hooks/useSheet';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface SheetProps {
  sheet: SheetHandle;
  title?: string;
  /**
   * `padded` and `rows` scroll and fit their content; `rows` suits `ListRow`s. `list` is tall, and
   * its content scrolls by itself.
   */
  layout?: 'padded' | 'rows' | 'list';
  /** Replaces closing after a tap outside or the back button. */
  onDismiss?: () => void;
}

/** A bottom sheet. Its children mount each time it opens. */
export function Sheet({
  sheet,
  title,
  layout = 'padded',
  onDismiss,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.card);
  const isMotionReduced = useReducedMotion();
  const dismissSheet = onDismiss ?? (() => sheet.close());
  if (sheet.state === 'closed') {
    return null;
  }
  return (
    <Modal
      isVisible={sheet.state === 'open'}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={220}
      animationOutTiming={140}
      backdropTransitionOutTiming={120}
      backdropOpacity={0.55}
      useNativeDriverForBackdrop
      onBackdropPress={dismissSheet}
      onBackButtonPress={dismissSheet}
      {...sheet.modalCallbacks}
      style={styles.modal}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            layout === 'list' && styles.tall,
            {paddingBottom, backgroundColor: layout === 'list' ? colors.background : colors.card},
          ]}>
          <Touchable
            aria-label={t('common.close')}
            onPress={dismissSheet}
            style={styles.handleArea}>
            <View style={[styles.handle, {backgroundColor: colors.divider}]} />
          </Touchable>
          {title !== undefined && (
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
          )}
          {layout === 'list' ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[layout]}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {maxHeight: '90%', borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet},
  tall: {height: '90%'},
  handleArea: {alignItems: 'center', paddingVertical: 10},
  handle: {width: 36, height: 5, borderRadius: RADII.pill},
  title: {flexShrink: 0, paddingHorizontal: SPACING.screen, marginBottom: SPACING.gap},
  padded: {paddingHorizontal: SPACING.screen, gap: SPACING.gap},
  rows: {paddingHorizontal: SPACING.screen - SPACING.card},
});
