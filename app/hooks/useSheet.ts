import {useRef, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

export interface SheetHandle {
  /** `closing` lasts for the exit animation. */
  state: 'closed' | 'open' | 'closing';
  open: () => void;
  /** iOS cannot present anything while a modal is closing, so pass such work as `afterClose`. */
  close: (afterClose?: () => void) => void;
  /** For the `Modal` that presents the sheet. */
  modalCallbacks: {onDismiss: () => void} | {onModalHide: () => void};
}

export function useSheet(initialState: SheetHandle['state'] = 'closed'): SheetHandle {
  const [state, setState] = useState(initialState);
  const afterCloseRef = useRef<(() => void) | undefined>(undefined);

  function finishClosing(): void {
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = undefined;
    setState('closed');
    afterClose?.();
  }

  return {
    state,
    open() {
      Keyboard.dismiss();
      setState('open');
    },
    close(afterClose) {
      afterCloseRef.current ??= afterClose;
      setState(currentState => (currentState === 'closed' ? 'closed' : 'closing'));
    },
    // On iOS, `onModalHide` fires while the modal's view controller is still presented.
    modalCallbacks:
      Platform.OS === 'ios' ? {onDismiss: finishClosing} : {onModalHide: finishClosing},
  };
}
