import type { Entitlement } from '../../models/Entitlement';
import type { DeviceSettings } from '../../models/Settings';
import type { DayKey, Timestamp } from '../../models/Time';
import type { KeyValueStore } from '../platform/KeyValueStore';

/** Last-seen time with the monotonic clock's reading at that moment. */
export interface TimeAnchor {
  lastSeenAt: Timestamp;
  monotonicTime: number;
}

/** Every key of the key-value store, with the type of its JSON value. None of them syncs. */
interface DeviceStoreSchema {
  entitlement: Entitlement;
  latestDayKey: DayKey;
  settings: Partial<DeviceSettings>;
  timeAnchor: TimeAnchor;
}

export interface DeviceStore {
  getItem<Key extends keyof DeviceStoreSchema>(key: Key): DeviceStoreSchema[Key] | undefined;
  setItem<Key extends keyof DeviceStoreSchema>(key: Key, value: DeviceStoreSchema[Key]): void;
}

export function createDeviceStore(keyValueStore: KeyValueStore): DeviceStore {
  return {
    getItem(key) {
      const json = keyValueStore.getString(key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    setItem(key, value) {
      keyValueStore.setString(key, JSON.stringify(value));
    },
  };
}
