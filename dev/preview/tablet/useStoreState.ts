import type { ReadonlyStore } from '@tabard/mobile/src/utils/createStore';
import { useSyncExternalStore } from 'react';

export function useStoreState<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
