import type { Unsubscribe } from '../services/Unsubscribe';

/** State outside React, in the shape that `useSyncExternalStore` reads. */
export interface ReadonlyStore<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Store<State> extends ReadonlyStore<State> {
  setState(state: State): void;
}

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
