import {
  isTransitionAllowed,
  type ActionItem,
  type ActionStateUpdate,
  type DeviceView,
} from '@tabard/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type ReadonlyStore } from '../utils/createStore';
import { isStandaloneEntry, type Outbox, type StandaloneEntry } from './outbox';

function applyStateUpdate(
  item: ActionItem,
  update: ActionStateUpdate,
): ActionItem {
  if (!isTransitionAllowed(item.state, update.state)) {
    return item;
  }
  return {
    ...item,
    state: update.state,
    failure_reason: update.failure_reason ?? null,
    confirmed_by: update.confirmed_by ?? null,
  };
}

export function applyEntry(
  view: DeviceView,
  entry: StandaloneEntry,
): DeviceView {
  if (entry.type === 'read_receipt') {
    return {
      ...view,
      messages: view.messages.map(message =>
        message.id === entry.messageId && message.read_at === null
          ? { ...message, read_at: entry.readAt }
          : message,
      ),
    };
  }
  return {
    ...view,
    action_items: view.action_items.map(item =>
      item.id === entry.itemId ? applyStateUpdate(item, entry.update) : item,
    ),
  };
}

/** The server's view with the outbox applied. Unchanged parts keep their identity. */
export function createOptimisticView(
  serverView: ReadonlyStore<DeviceView | null>,
  outbox: Outbox,
): ReadonlyStore<DeviceView | null> {
  const store = createStore<DeviceView | null>(null);

  function updateView(): void {
    const view = serverView.getState();
    const entries = outbox.getState().filter(isStandaloneEntry);
    const nextView = view && entries.reduce(applyEntry, view);
    store.setState(replaceEqualDeep(store.getState(), nextView));
  }

  serverView.subscribe(updateView);
  outbox.subscribe(updateView);
  updateView();
  return store;
}
