import type { AuditChange } from '@tabard/contract';
import { listChanges } from '../../audit/describeWrite';
import type { MemberAddition, MemberPlan } from './planMembers';

const MAX_LISTED_EMAIL_COUNT = 50;

function formatEmails(members: readonly MemberAddition[]): string {
  const emails = members
    .slice(0, MAX_LISTED_EMAIL_COUNT)
    .map(member => member.email)
    .join(', ');
  const omittedCount = members.length - MAX_LISTED_EMAIL_COUNT;
  return omittedCount > 0
    ? `${emails} and ${omittedCount.toLocaleString('en-US')} more`
    : emails;
}

/** For Activity, the members to whom an import gave access, or from whom it took any. */
export function listAccessChanges({
  additions,
  changes,
}: MemberPlan): AuditChange[] {
  function listChangedMembers(field: 'role' | 'is_active'): MemberAddition[] {
    return changes
      .filter(
        ({ oldMember, newMember }) => oldMember[field] !== newMember[field],
      )
      .map(change => change.newMember);
  }

  const membersWithNewRole = listChangedMembers('role');
  return listChanges(null, {
    new_administrators: formatEmails(
      [...additions, ...membersWithNewRole].filter(
        ({ role }) => role === 'admin',
      ),
    ),
    former_administrators: formatEmails(
      membersWithNewRole.filter(({ role }) => role !== 'admin'),
    ),
    // An import reactivates nobody.
    deactivated: formatEmails(listChangedMembers('is_active')),
  });
}
