import type { Account } from '@tabard/contract';
import type { ServerContext } from '../context';
import type { Session } from './Session';

export async function getAccount(
  { agentDb }: ServerContext,
  session: Session,
): Promise<Account> {
  const { name, time_zone, ...member } = await agentDb
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.org_id')
    .select([
      'user_id',
      'org_id',
      'email',
      'display_name',
      'role',
      'name',
      'time_zone',
    ])
    .where('user_id', '=', session.userId)
    .executeTakeFirstOrThrow();
  return {
    ...member,
    enrollment_id: session.enrollmentId,
    organisation: { id: member.org_id, name, time_zone },
  };
}
