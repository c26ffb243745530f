import type { Member } from '@tabard/contract';
import { listMembers } from '../api/members';
import { useApi } from '../context/SessionContext';
import { queryKeys } from './queryKeys';
import { usePagedList, type PagedList } from './usePagedList';

export function useMemberList(search: string | undefined): PagedList<Member> {
  const api = useApi();
  return usePagedList(
    queryKeys.memberList(search ?? ''),
    cursor => listMembers(api, { cursor, search }),
    { shouldKeepPreviousItems: true },
  );
}
