import { randomUUID } from 'node:crypto';
import type { Member } from '@tabard/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { hasRemainingAdmin } from '../../members/lastAdmin';
import type { ValidRow } from '../csv/csvFile';
import { describeChange, type ImportReport } from '../ImportReport';
import { memberRowSchema, type MemberRowFields } from './memberRows';

type MemberRow = ValidRow<MemberRowFields>;

export type MemberAddition = Pick<
  Member,
  'user_id' | 'email' | 'display_name' | 'role'
>;

export const STORED_MEMBER_COLUMNS = [
  'user_id',
  'org_id',
  'email',
  'display_name',
  'role',
  'is_active',
] as const;
type StoredMember = Pick<Member, (typeof STORED_MEMBER_COLUMNS)[number]>;

export interface MemberChange {
  lineNumber: number;
  oldMember: StoredMember;
  newMember: StoredMember;
}

export interface MemberPlan {
  additions: MemberAddition[];
  changes: MemberChange[];
}

/** Returns the members of any organisation that have one of `emails`, by e-mail address. */
export async function findStoredMembers(
  db: Database,
  emails: readonly string[],
): Promise<Map<string, StoredMember>> {
  const members = await db
    .selectFrom('members')
    .select(STORED_MEMBER_COLUMNS)
    .where(sql<boolean>`email = ANY(${emails}::text[])`)
    .execute();
  return new Map(members.map(member => [member.email, member]));
}

function describeEmail(row: MemberRow): string | undefined {
  return row.describeCells(['email', 'user_principal_name'])[0];
}

/** Yields each row with the member that it names. Refuses one that repeats an earlier row's address. */
async function* readMatchedRows(
  db: Database,
  report: ImportReport,
): AsyncGenerator<{ row: MemberRow; oldMember?: StoredMember }> {
  const lineNumbersByEmail = new Map<string, number>();
  for await (const batch of report.readBatches(memberRowSchema)) {
    const members = await findStoredMembers(
      db,
      batch.map(row => row.fields.email),
    );
    for (const row of batch) {
      const { email } = row.fields;
      const earlierLineNumber = email && lineNumbersByEmail.get(email);
      if (earlierLineNumber) {
        report.addRow(row, 'refused', [
          `${describeEmail(row)} is already on line ${earlierLineNumber}`,
        ]);
      } else {
        lineNumbersByEmail.set(email, row.lineNumber);
        yield {
          row: { ...row, name: email || row.name },
          oldMember: members.get(email),
        };
      }
    }
  }
}

/** A file deactivates a member but reactivates none, and half a name does not replace a whole one. */
function applyRow(member: StoredMember, fields: MemberRowFields): StoredMember {
  if (fields.isDisabled) {
    return { ...member, is_active: false };
  }
  return {
    ...member,
    display_name: fields.isNamePartial
      ? member.display_name
      : fields.display_name,
    role: fields.role ?? member.role,
  };
}

function describeChanges({ oldMember, newMember }: MemberChange): string[] {
  const getState = (member: StoredMember): string =>
    member.is_active ? 'active' : 'deactivated';
  const comparisons = [
    ['Name', oldMember.display_name, newMember.display_name],
    ['Role', oldMember.role, newMember.role],
    ['Account', getState(oldMember), getState(newMember)],
  ] as const;
  return comparisons
    .filter(([, oldValue, newValue]) => oldValue !== newValue)
    .map(([label, oldValue, newValue]) =>
      describeChange(label, oldValue, newValue),
    );
}

function isActiveAdmin(member: StoredMember): boolean {
  return member.role === 'admin' && member.is_active;
}

/** Adds every row of the file to `report`, and returns what the accepted ones would write. */
export async function planMembers(
  db: Database,
  orgId: string,
  report: ImportReport,
): Promise<MemberPlan> {
  const additions: MemberAddition[] = [];
  const changes: MemberChange[] = [];
  for await (const { row, oldMember } of readMatchedRows(db, report)) {
    const { fields } = row;
    if (oldMember?.org_id === orgId) {
      const change = {
        lineNumber: row.lineNumber,
        oldMember,
        newMember: applyRow(oldMember, fields),
      };
      if (describeChanges(change).length === 0) {
        report.addRow(row, 'unchanged');
      } else {
        changes.push(change);
      }
    } else if (fields.isDisabled) {
      report.addRow(row, 'unchanged', [
        'The account is disabled, so it is not added',
      ]);
    } else if (oldMember) {
      report.addRow(row, 'refused', [
        `${describeEmail(row)} belongs to another organisation`,
      ]);
    } else {
      const { email, display_name, role = 'employee' } = fields;
      additions.push({ user_id: randomUUID(), email, display_name, role });
      report.addRow(row, 'added', [display_name, role]);
    }
  }

  const keepsAdmin =
    additions.some(member => member.role === 'admin') ||
    changes.some(change => isActiveAdmin(change.newMember)) ||
    (await hasRemainingAdmin(
      db,
      orgId,
      changes
        .map(change => change.oldMember)
        .filter(isActiveAdmin)
        .map(admin => admin.email),
    ));
  const acceptedChanges: MemberChange[] = [];
  for (const change of changes) {
    const row = { lineNumber: change.lineNumber, name: change.oldMember.email };
    if (!keepsAdmin && isActiveAdmin(change.oldMember)) {
      const cause = change.newMember.is_active
        ? 'role "employee"'
        : 'the disabled account';
      report.addRow(row, 'refused', [
        `${cause} would leave no active administrator`,
      ]);
    } else {
      acceptedChanges.push(change);
      report.addRow(row, 'changed', describeChanges(change));
    }
  }
  return { additions, changes: acceptedChanges };
}
