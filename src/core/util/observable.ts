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

export interface ObservableState<State> extends Observable<State> {
  /** Replaces the given fields and notifies the listeners. */
  updateState(changes: Partial<State>): void;
}

export function createObservableState<State extends object>(
  initialState: State,
): ObservableState<State> {
  const { getValue, setValue, subscribe } = createObservable(initialState);
  return { getValue, subscribe, updateState: (changes) => setValue({ ...getValue(), ...changes }) };
}
