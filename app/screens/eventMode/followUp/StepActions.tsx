import {type PropsWithChildren, type ReactElement, useEffect, useState} from 'react';
import {Row} from '../../../components/Layout';
import {BottomBar} from '../../../components/Screen';

const DOUBLE_TAP_MS = 300;

/** A bottom bar that ignores the second half of a double tap on the previous step's button. */
export function StepActions({children}: PropsWithChildren): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <BottomBar>
      <Row gap={10} pointerEvents={isEnabled ? 'auto' : 'none'}>
        {children}
      </Row>
    </BottomBar>
  );
}
