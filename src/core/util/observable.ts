import { createEmitter, type Unsubscribe } from './emitter';

export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  /** Notifies the listeners unless `value` is identical to the current value. */
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe: emitter.subscribe,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      emitter.emit(value);
    },
  };
}
