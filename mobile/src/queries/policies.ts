import type {
  AssignmentChange,
  AssignmentResult,
  Policy,
} from '@tabard/contract';
import { changePolicyAssignments, listPolicies } from '../api/policies';
import { useApi } from '../context/SessionContext';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function usePolicyList(): PagedList<Policy> {
  const api = useApi();
  return usePagedList(['policyList'], cursor => listPolicies(api, { cursor }));
}

export function useChangePolicyAssignments(): Write<
  AssignmentChange,
  AssignmentResult
> {
  return useWrite((api, change, requestId) =>
    changePolicyAssignments(api, { ...change, request_id: requestId }),
  );
}
