import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '../../models/Settings';
import type { DeviceStore } from '../storage/deviceStore';
import { createObservable, type Observable } from '../util/observable';

export interface SettingsService extends Observable<DeviceSettings> {
  updateSettings(changes: Partial<DeviceSettings>): void;
}

export function readDeviceSettings(deviceStore: DeviceStore): DeviceSettings {
  return { ...DEFAULT_DEVICE_SETTINGS, ...deviceStore.getItem('settings') };
}

export function createSettingsService(deviceStore: DeviceStore): SettingsService {
  const { getValue, setValue, subscribe } = createObservable(readDeviceSettings(deviceStore));
  return {
    getValue,
    subscribe,
    updateSettings(changes) {
      const settings = { ...getValue(), ...changes };
      deviceStore.setItem('settings', settings);
      setValue(settings);
    },
  };
}
