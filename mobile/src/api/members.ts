import {
  buildPageSchema,
  memberSchema,
  type Member,
  type MemberListQuery,
  type MemberUpdate,
  type NewMember,
  type Page,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { parseBody } from './responses';

export async function listMembers(
  api: ApiClient,
  params: Partial<MemberListQuery>,
): Promise<Page<Member>> {
  const response = await api.get('/members', { params });
  return parseBody(buildPageSchema(memberSchema), response);
}

export async function createMember(
  api: ApiClient,
  member: NewMember,
): Promise<Member> {
  const response = await api.post('/members', member);
  return parseBody(memberSchema, response);
}

export async function updateMember(
  api: ApiClient,
  userId: string,
  update: MemberUpdate,
): Promise<Member> {
  const response = await api.patch(`/members/${userId}`, update);
  return parseBody(memberSchema, response);
}

export async function eraseMember(
  api: ApiClient,
  userId: string,
): Promise<Member> {
  const response = await api.post(`/members/${userId}/erase`);
  return parseBody(memberSchema, response);
}
