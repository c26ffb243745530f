import type { Policy } from '@tabard/contract';
import { listPolicies } from '../api/policies';
import { useApi } from '../context/SessionContext';
import { queryKeys } from './queryKeys';
import {
  usePagedList,
  type PagedList,
  type RefetchInterval,
} from './usePagedList';

export function usePolicyList(
  refetchInterval?: RefetchInterval,
): PagedList<Policy> {
  const api = useApi();
  return usePagedList(
    queryKeys.policyList,
    cursor => listPolicies(api, { cursor }),
    { refetchInterval },
  );
}
