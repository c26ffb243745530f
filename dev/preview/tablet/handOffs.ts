import { createStore } from 'zustand';
import type { HandOff } from './TabletControls';

export const handOffStore = createStore<HandOff[]>(() => []);

export function recordHandOff(title: string, detail?: string): void {
  handOffStore.setState(handOffs => [...handOffs, { title, detail }], true);
}
