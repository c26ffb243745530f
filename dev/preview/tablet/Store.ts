import { useSyncExternalStore } from 'react';
import { Emitter } from './Emitter';

export class Store<Value> {
  readonly changes = new Emitter<Value>();

  constructor(private value: Value) {}

  getValue(): Value {
    return this.value;
  }

  setValue(value: Value): void {
    this.value = value;
    this.changes.emit(value);
  }
}

export function useStoreValue<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.changes.subscribe, () => store.getValue());
}
