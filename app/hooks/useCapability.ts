import noop from 'lodash/noop';
import {useEffect} from 'react';
import {useSession} from '../context/SessionContext';
import {useAppSelector} from '../redux/hooks';
import {selectIsOnline} from '../redux/slices/environmentSlice';
import {usePreference} from './usePreference';

const CAPABILITIES_KEY = 'capabilities';
const NO_CAPABILITIES: string[] = [];

/** Whether the deployment has the settings of the optional integration `name`. */
export function useCapability(name: string): boolean {
  const [capabilities] = usePreference(CAPABILITIES_KEY, NO_CAPABILITIES);
  return capabilities.includes(name);
}

/** Refreshes the stored capabilities whenever the phone comes online. */
export function useCapabilitySync(): void {
  const {api} = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  const [, setCapabilities] = usePreference(CAPABILITIES_KEY, NO_CAPABILITIES);
  useEffect(() => {
    if (isOnline) {
      api
        .request<{capabilities: string[]}>('GET', '/capabilities')
        .then(({capabilities}) => setCapabilities(capabilities), noop);
    }
  }, [api, isOnline, setCapabilities]);
}
