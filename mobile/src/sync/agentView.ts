import {
  actionItemSchema,
  type ActionItem,
  type DeviceView,
} from '@tabard/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { LocationReporter } from '../location/locationReporter';
import type { ReadonlyStore } from '../utils/ReadonlyStore';
import type { DeviceCache } from './deviceCache';
import type { DeviceReadings } from './deviceReadings';
import {
  applyEntry,
  applyLocationPermission,
  applyPasscodeReading,
} from './localChanges';
import { isStandaloneEntry, type Outbox } from './outbox';

/** An item of a newer server that this version of the app cannot install. */
export interface UnsupportedItem {
  id: string;
  name: string;
}

/** The server's view with everything that the tablet knows and the server may not have yet. */
export interface AgentView extends DeviceView {
  /** `action_items` excludes them. */
  unsupportedItems: UnsupportedItem[];
  /** True while an item's state or a read receipt is in the outbox. */
  hasUnsentChanges: boolean;
}

export interface ViewSources {
  cache: DeviceCache;
  outbox: Outbox;
  readings: DeviceReadings;
  locationReporter: LocationReporter;
}

/** `parseServerData` can return `item` unparsed. Null when it has a value that this version cannot handle. */
function parseItem(item: ActionItem): ActionItem | null {
  return actionItemSchema.safeParse(item).data ?? null;
}

function buildAgentView({
  cache,
  outbox,
  readings,
  locationReporter,
}: ViewSources): AgentView | null {
  const serverView = cache.view.getState();
  if (serverView === null) {
    return null;
  }
  const { action_items: items, usage } = serverView;
  const entries = outbox.getState().entries.filter(isStandaloneEntry);
  const view = entries.reduce(applyEntry, {
    ...applyPasscodeReading(serverView, readings.inventory.getState()),
    action_items: items.flatMap(item => parseItem(item) ?? []),
    usage: { ...usage, ...readings.usage.getState() },
  });
  return {
    ...applyLocationPermission(view, locationReporter.getPermission()),
    unsupportedItems: items
      .filter(item => parseItem(item) === null && item.state !== 'installed')
      .map(({ id, payload }) => ({ id, name: payload.name })),
    hasUnsentChanges: entries.length > 0,
  };
}

/** Unchanged parts of the view keep their identity. */
export function createAgentView(
  sources: ViewSources,
): ReadonlyStore<AgentView | null> {
  const store = createStore(() => buildAgentView(sources));

  function updateView(): void {
    store.setState(replaceEqualDeep(store.getState(), buildAgentView(sources)));
  }

  sources.cache.view.subscribe(updateView);
  sources.outbox.subscribe(updateView);
  sources.readings.inventory.subscribe(updateView);
  sources.readings.usage.subscribe(updateView);
  sources.locationReporter.status.subscribe(updateView);
  return store;
}
