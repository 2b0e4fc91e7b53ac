import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {StackHeader} from './Header';
import {BottomBar, Screen, ScrollContent} from './Screen';

interface FormScreenProps {
  title: string;
  headerActions?: ReactNode;
  submitLabel?: string;
  isSubmitting?: boolean;
  onSubmit: () => void;
}

/** Scrolling fields above a fixed submit button. Use it with `useCloseScreen`. */
export function FormScreen({
  title,
  headerActions,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: PropsWithChildren<FormScreenProps>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <StackHeader backKind="close" title={title}>
        {headerActions}
      </StackHeader>
      <ScrollContent>{children}</ScrollContent>
      <BottomBar>
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={isSubmitting}
          onPress={() => onSubmit()}
        />
      </BottomBar>
    </Screen>
  );
}
