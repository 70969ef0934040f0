import { useSyncExternalStore } from 'react';

import type { Observable } from '../core/util/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Re-renders only when the selection changes. `select` must not create an object. */
export function useObservableSelector<Value, Selection>(
  observable: Observable<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}
