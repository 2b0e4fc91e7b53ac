import type {ReactElement} from 'react';
import type {ColorName} from '../../core/design/tokens';
import {AppText} from './AppText';
import {Touchable, type TouchableProps} from './Touchable';

interface TextLinkProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
}

export function TextLink({label, color = 'primary', ...props}: TextLinkProps): ReactElement {
  return (
    <Touchable hitSlop={13} {...props}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
