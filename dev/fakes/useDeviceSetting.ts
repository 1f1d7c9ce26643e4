import {useSyncExternalStore} from 'react';
import type {DeviceSettings} from '../device';

const subscribe = (listener: () => void) => window.device.subscribe('change', listener);

export function useDeviceSetting<Name extends keyof DeviceSettings>(
  name: Name,
): DeviceSettings[Name] {
  return useSyncExternalStore(subscribe, () => window.device.settings[name]);
}
