import {createContext} from 'react';
import type {DeviceServices} from '../device/deviceServices';
import type {Runtime} from '../session/runtime';
import {useRequiredContext} from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext);
}

export function useDevice(): DeviceServices {
  return useRuntime().device;
}
