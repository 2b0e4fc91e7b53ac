import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../core/design/tokens';
import {CenteredMessage} from './CenteredMessage';
import {Button} from './Button';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingButton';
import type {IconName} from './Icon';
import {Illustration} from './Illustration';
import {Column} from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  illustrationSize?: number;
}

/** Fills the remaining space with an illustration, a sentence and, as children, the actions. */
export function EmptyState({
  icon,
  title,
  message,
  illustrationSize,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Illustration icon={icon} size={illustrationSize} />
      <Column gap={SPACING.small} style={styles.text}>
        <CenteredMessage title={title} message={message} />
      </Column>
      {children}
    </ScrollView>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
}: Pick<EmptyStateProps, 'title' | 'message'> & {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState icon="alert" title={title} message={message}>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.screen,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
    gap: SPACING.gap,
  },
  text: {padding: SPACING.gap},
});
