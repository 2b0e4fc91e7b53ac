import type {PropsWithChildren, ReactElement} from 'react';
import {SPACING} from '../../../../core/design/tokens';
import {CenteredMessage} from '../../../components/CenteredMessage';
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
        <CenteredMessage title={title} titleVariant="section" message={message} />
      </Column>
      {children}
    </Card>
  );
}
