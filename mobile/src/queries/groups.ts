import {
  MAX_PAGE_SIZE,
  type Group,
  type GroupAssignment,
  type GroupAssignmentResult,
  type GroupInput,
} from '@tabard/contract';
import {
  assignGroup,
  createGroup,
  deleteGroup,
  listGroups,
  updateGroup,
} from '../api/groups';
import { useApi } from '../context/SessionContext';
import { usePagedList, type PagedList } from './usePagedList';
import { ignoreNotFound, useWrite, type Write } from './useWrite';

export function useGroupList(): PagedList<Group> {
  const api = useApi();
  return usePagedList(['groupList'], cursor =>
    listGroups(api, { cursor, limit: MAX_PAGE_SIZE }),
  );
}

/** Creates a group when `groupId` is undefined. */
export function useSaveGroup(
  groupId: string | undefined,
): Write<GroupInput, Group> {
  return useWrite((api, input, requestId) => {
    const body = { ...input, request_id: requestId };
    return groupId ? updateGroup(api, groupId, body) : createGroup(api, body);
  });
}

export function useDeleteGroup(): Write<string> {
  return useWrite((api, groupId) => ignoreNotFound(deleteGroup(api, groupId)));
}

export function useAssignGroup(): Write<
  GroupAssignment,
  GroupAssignmentResult
> {
  return useWrite((api, assignment, requestId) =>
    assignGroup(api, { ...assignment, request_id: requestId }),
  );
}
