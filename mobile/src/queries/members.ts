import type {
  Member,
  MemberListQuery,
  MemberUpdate,
  NewMember,
} from '@tabard/contract';
import {
  createMember,
  eraseMember,
  listMembers,
  updateMember,
} from '../api/members';
import { useApi } from '../context/SessionContext';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useMemberList(
  query: Partial<MemberListQuery>,
): PagedList<Member> {
  const api = useApi();
  return usePagedList(
    ['memberList', query],
    cursor => listMembers(api, { ...query, cursor }),
    {
      shouldKeepPreviousItems: true,
    },
  );
}

export function useCreateMember(): Write<NewMember, Member> {
  return useWrite((api, member, requestId) =>
    createMember(api, { ...member, request_id: requestId }),
  );
}

export function useUpdateMember(userId: string): Write<MemberUpdate, Member> {
  return useWrite((api, update, requestId) =>
    updateMember(api, userId, { ...update, request_id: requestId }),
  );
}

export function useEraseMember(userId: string): Write<void, Member> {
  return useWrite(api => eraseMember(api, userId));
}
