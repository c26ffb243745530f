import type {
  AssignmentChange,
  AssignmentResult,
  Policy,
  PolicyEditPreview,
  PolicyInput,
  PolicyUpdate,
} from '@tabard/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import {
  changePolicyAssignments,
  createPolicy,
  deletePolicy,
  getPolicy,
  listPolicies,
  previewPolicyEdit,
  updatePolicy,
  updatePolicyScope,
} from '../api/policies';
import { useApi } from '../context/SessionContext';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type PagedList } from './usePagedList';
import { ignoreNotFound, useWrite, type Write } from './useWrite';

interface PolicyEditRequests {
  fetchPolicy(): Promise<Policy>;
  previewEdit(update: PolicyUpdate): Promise<PolicyEditPreview>;
  updatePolicy: Write<PolicyUpdate, Policy>;
}

interface ScopeChange {
  policyId: string;
  /** Undefined keeps the stored value. */
  includesAllDevices?: boolean;
  addedGroupIds?: string[];
  removedGroupIds?: string[];
}

export function usePolicyList(): PagedList<Policy> {
  const api = useApi();
  return usePagedList(['policyList'], cursor => listPolicies(api, { cursor }));
}

export function usePolicy(policyId: string): UseQueryResult<Policy> {
  const api = useApi();
  return useLiveQuery({
    queryKey: ['policy', policyId],
    queryFn: () => getPolicy(api, policyId),
    // The editor takes its values once, so it must not start from a cached version.
    gcTime: 0,
  });
}

export function useCreatePolicy(): Write<PolicyInput, Policy> {
  return useWrite((api, input, requestId) =>
    createPolicy(api, { ...input, request_id: requestId }),
  );
}

export function usePolicyEditRequests(policyId: string): PolicyEditRequests {
  const api = useApi();
  return {
    fetchPolicy: () => getPolicy(api, policyId),
    previewEdit: update => previewPolicyEdit(api, policyId, update),
    updatePolicy: useWrite((_api, update, requestId) =>
      updatePolicy(api, policyId, { ...update, request_id: requestId }),
    ),
  };
}

export function useDeletePolicy(): Write<string> {
  return useWrite((api, policyId) =>
    ignoreNotFound(deletePolicy(api, policyId)),
  );
}

export function useChangePolicyAssignments(): Write<
  AssignmentChange,
  AssignmentResult
> {
  return useWrite((api, change, requestId) =>
    changePolicyAssignments(api, { ...change, request_id: requestId }),
  );
}

/** Starts from the current scope, so it keeps another admin's change and is safe to repeat. */
async function applyScopeChange(
  api: ApiClient,
  {
    policyId,
    includesAllDevices,
    addedGroupIds = [],
    removedGroupIds = [],
  }: ScopeChange,
): Promise<void> {
  const policy = await getPolicy(api, policyId);
  const groupIds = [...new Set([...policy.group_ids, ...addedGroupIds])];
  await updatePolicyScope(api, policyId, {
    includes_all_devices: includesAllDevices ?? policy.includes_all_devices,
    group_ids: groupIds.filter(id => !removedGroupIds.includes(id)),
  });
}

export function useChangePolicyScopes(): Write<ScopeChange[]> {
  return useWrite(async (api, changes) => {
    for (const change of changes) {
      await applyScopeChange(api, change);
    }
  });
}
