import type { Emitter } from './emitter';

/** An emitter that holds one event while it has no listener, and delivers it to the next one. */
export function createLatchedSignal(): Emitter<void> {
  const listeners = new Set<() => void>();
  let isLatched = false;
  return {
    emit() {
      isLatched = listeners.size === 0;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      if (isLatched) {
        isLatched = false;
        listener();
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
