import type { Inventory } from '@tabard/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useOptionalAgent } from '../context/SessionContext';
import type { LocationStatus } from '../location/locationReporter';
import { POLLING_KEY } from '../queries/polling';
import type { UsageAccess } from '../services/UsageCounter';
import type { Agent, AgentActions } from '../sync/agent';
import type { AgentView } from '../sync/agentView';
import type { ProvisionedVpn } from '../sync/provisionedVpn';
import type { SchedulerStatus } from '../sync/scheduler';

/** Times are by the server's clock. */
export interface SyncStatus extends SchedulerStatus {
  lastSyncedAt: string | null;
}

const UNENROLLED_VIEW = createStore<AgentView | null>(() => null);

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
export function useDeviceView(): AgentView | null {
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

/** Null until it has been read. */
export function useUsageAccess(): UsageAccess | null {
  return useStore(useAgent().usageAccess);
}

export function useLocationStatus(): LocationStatus {
  return useStore(useAgent().locationStatus);
}

export function useProvisionedVpn(): ProvisionedVpn | null {
  return useStore(useAgent().provisionedVpn);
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
