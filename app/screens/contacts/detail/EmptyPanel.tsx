import type {PropsWithChildren, ReactElement} from 'react';
import {SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {Illustration} from '../../../components/Illustration';
import {Column} from '../../../components/Layout';

/** The empty state of one tab. Its children are the actions. */
export function EmptyPanel({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<{icon: IconName; title: string; message: string}>): ReactElement {
  return (
    <Card>
      <Illustration icon={icon} size={96} />
      <Column gap={SPACING.tiny}>
        <AppText role="heading" variant="section" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
