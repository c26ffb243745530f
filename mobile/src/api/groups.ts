import {
  buildPageSchema,
  groupAssignmentResultSchema,
  groupSchema,
  type Group,
  type GroupAssignment,
  type GroupAssignmentResult,
  type GroupInput,
  type Page,
  type PageQuery,
} from '@tabard/contract';
import { BULK_REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function listGroups(
  api: ApiClient,
  params: Partial<PageQuery>,
): Promise<Page<Group>> {
  const response = await api.get('/groups', { params });
  return parseBody(buildPageSchema(groupSchema), response);
}

export async function createGroup(
  api: ApiClient,
  group: GroupInput,
): Promise<Group> {
  const response = await api.post('/groups', group);
  return parseBody(groupSchema, response);
}

export async function updateGroup(
  api: ApiClient,
  groupId: string,
  update: GroupInput,
): Promise<Group> {
  const response = await api.patch(`/groups/${groupId}`, update);
  return parseBody(groupSchema, response);
}

export async function deleteGroup(
  api: ApiClient,
  groupId: string,
): Promise<void> {
  const response = await api.delete(`/groups/${groupId}`);
  assertNoContent(response);
}

export async function assignGroup(
  api: ApiClient,
  assignment: GroupAssignment,
): Promise<GroupAssignmentResult> {
  const response = await api.post('/group-assignments', assignment, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(groupAssignmentResultSchema, response);
}
