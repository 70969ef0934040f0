import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../core/platform/KeyValueStore';

export function createNativeKeyValueStore(): KeyValueStore {
  const storage = createMMKV({ id: 'inkset' });
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
  };
}
