import type { Member, NewMember } from '@tabard/contract';
import type { ServerContext } from '../context';
import { insertMember } from './insertMember';
import { getMember } from './selectMembers';

export async function createMember(
  { db, clock }: ServerContext,
  orgId: string,
  member: NewMember,
): Promise<Member> {
  const userId = await insertMember(db, orgId, member, clock.now());
  return getMember(db, orgId, userId);
}
