import type { Member, MemberUpdate } from '@tabard/contract';
import type { ServerContext } from '../context';
import * as members from './saveMember';

export function updateMember(
  context: ServerContext,
  orgId: string,
  userId: string,
  update: MemberUpdate,
): Promise<Member> {
  return members.updateMember(context, { orgId, userId: null }, userId, update);
}
