import type { KeyValueStore } from '../src/core/platform/KeyValueStore';

export function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => values.set(key, value),
  };
}
