import { createStore } from '@tabard/mobile/src/utils/createStore';
import type { HandOff } from './TabletControls';

export const handOffStore = createStore<HandOff[]>([]);

export function recordHandOff(title: string, detail?: string): void {
  handOffStore.setState([...handOffStore.getState(), { title, detail }]);
}
