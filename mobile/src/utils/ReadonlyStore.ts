import type { StoreApi } from 'zustand';

/** A zustand store that only its creator can change. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
