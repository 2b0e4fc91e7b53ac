import {useRuntime} from '../../context/RuntimeContext';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import type {SignInMethod} from '../../services/backend';

/** Empty until Firebase Auth has restored the user. */
export function useSignInMethods(): SignInMethod[] {
  return useAsyncValue(useRuntime().auth.listSignInMethods).value ?? [];
}
