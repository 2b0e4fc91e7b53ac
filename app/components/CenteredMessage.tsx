import type {ReactElement} from 'react';
import {AppText, type AppTextProps} from './AppText';

interface CenteredMessageProps {
  title: string;
  titleVariant?: AppTextProps['variant'];
  message: string;
}

/** A heading and its explanation. The parent sets the gap between them. */
export function CenteredMessage({
  title,
  titleVariant = 'heading',
  message,
}: CenteredMessageProps): ReactElement {
  return (
    <>
      <AppText role="heading" variant={titleVariant} isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
    </>
  );
}
