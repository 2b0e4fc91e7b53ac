import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADII, SPACING} from '../../core/design/tokens';
import {useSheet} from '../hooks/useSheet';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Screens open it through `useConfirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: ConfirmOptions & {onClose: (isConfirmed: boolean) => void}): ReactElement {
  const {t} = useTranslation();
  const dialog = useSheet('open');
  const insets = useSafeAreaInsets();

  function closeDialog(isConfirmed: boolean): void {
    dialog.close(() => onClose(isConfirmed));
  }

  return (
    <Modal
      isVisible={dialog.state === 'open'}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={150}
      animationOutTiming={100}
      backdropTransitionOutTiming={80}
      backdropOpacity={0.55}
      useNativeDriverForBackdrop
      onBackdropPress={() => closeDialog(false)}
      onBackButtonPress={() => closeDialog(false)}
      {...dialog.modalCallbacks}>
      <Card
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, {marginTop: insets.top, marginBottom: insets.bottom}]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText color="secondary" isCentered style={styles.message}>
            {message}
          </AppText>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          onPress={() => closeDialog(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="tinted"
          onPress={() => closeDialog(false)}
        />
      </Card>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {flexShrink: 1, padding: 24, borderRadius: RADII.sheet},
  text: {gap: SPACING.gap},
  message: {marginBottom: SPACING.small},
});
