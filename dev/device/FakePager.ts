import type {ReactElement} from 'react';
import type {PagerProps} from '../../app/device/systemServices';

export function FakePager({pageIndex, children}: PagerProps): ReactElement {
  return children[pageIndex];
}
