import { Store } from './Store';
import type { HandOff } from './TabletControls';

export const handOffStore = new Store<HandOff[]>([]);

export function recordHandOff(title: string, detail?: string): void {
  handOffStore.setValue([...handOffStore.getValue(), { title, detail }]);
}
