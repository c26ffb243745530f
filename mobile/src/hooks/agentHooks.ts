import type { DeviceView, Inventory } from '@tabard/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useOptionalAgent } from '../context/SessionContext';
import type { LocationStatus } from '../location/locationReporter';
import { POLLING_KEY } from '../queries/polling';
import type { UsageAccess } from '../services/UsageCounter';
import type { Agent, AgentActions } from '../sync/agent';
import type { SchedulerStatus } from '../sync/scheduler';
import { createStore, type ReadonlyStore } from '../utils/createStore';

/** Times are by the server's clock. */
export interface SyncStatus extends SchedulerStatus {
  lastSyncedAt: string | null;
}

const UNENROLLED_VIEW = createStore(null);

function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

function useAgent(): Agent {
  const agent = useOptionalAgent();
  if (agent === null) {
    throw new Error(
      'Agent hooks require a signed-in session with an enrollment',
    );
  }
  return agent;
}

/** Null before the first check-in and on a tablet that is not enrolled. */
export function useDeviceView(): DeviceView | null {
  return useStore(useOptionalAgent()?.view ?? UNENROLLED_VIEW);
}

export function useSyncStatus(): SyncStatus {
  const agent = useAgent();
  return {
    ...useStore(agent.schedulerStatus),
    lastSyncedAt: useStore(agent.lastSyncedAt),
  };
}

/** Newer than the view's copy, which an unchanged check-in does not update. */
export function useInventory(): Inventory | null {
  return useStore(useAgent().inventory);
}

export function useUsageAccess(): UsageAccess {
  return useStore(useAgent().usageAccess);
}

export function useLocationStatus(): LocationStatus {
  return useStore(useAgent().locationStatus);
}

export function useAgentActions(): AgentActions {
  const { actions } = useAgent();
  const queryClient = useQueryClient();
  return useMemo(
    () => ({
      ...actions,
      checkIn() {
        void queryClient.invalidateQueries({ queryKey: [POLLING_KEY] });
        return actions.checkIn();
      },
    }),
    [actions, queryClient],
  );
}
