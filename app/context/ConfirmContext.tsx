import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog, type ConfirmOptions} from '../components/ConfirmDialog';
import {useRequiredContext} from './useRequiredContext';

/** Resolves, after the dialog has left the screen, to whether the owner confirmed. */
type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({children}: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({options, resolve}));
  }, []);

  function handleClose(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog {...request.options} onClose={handleClose} />}
    </ConfirmContext>
  );
}

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext);
}
