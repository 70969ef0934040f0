import type { DeviceSettings } from '../models/Settings';
import { useObservableSelector } from './useObservable';
import { useServices } from './useServices';

export function useDeviceSetting<Key extends keyof DeviceSettings>(key: Key): DeviceSettings[Key] {
  return useObservableSelector(useServices().settings, (settings) => settings[key]);
}
