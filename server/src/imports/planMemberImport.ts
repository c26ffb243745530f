import {
  displayNameSchema,
  emailSchema,
  roleSchema,
  type Member,
} from '@tabard/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../db/database';
import type { CsvColumn } from './findCsvHeader';
import { readCsv, type CsvRow } from './readCsv';
import {
  assertNoRowErrors,
  findDuplicateRows,
  type RowError,
} from './rowErrors';

const MEMBER_COLUMNS: readonly CsvColumn[] = [
  { name: 'email', aliases: ['e-mail address', 'work e-mail', 'mail'] },
  { name: 'display_name', aliases: ['full name', 'employee name', 'name'] },
  { name: 'role', aliases: [], isOptional: true },
];

const memberRowSchema = z.object({
  email: emailSchema,
  display_name: z
    .string()
    .transform(cell => cell.normalize().replace(/\s+/g, ' '))
    .pipe(displayNameSchema),
  role: z
    .string()
    .toLowerCase()
    .transform(cell => (cell === 'administrator' ? 'admin' : cell || undefined))
    .pipe(roleSchema.optional())
    .optional(),
});

type MemberRow = CsvRow<z.infer<typeof memberRowSchema>>;

export type MemberFields = Pick<Member, 'email' | 'display_name' | 'role'>;

export interface MemberImportPlan {
  additions: MemberFields[];
  updates: MemberFields[];
  unchangedCount: number;
}

type StoredMembers = Map<
  string,
  MemberFields & Pick<Member, 'org_id' | 'is_active'>
>;

/** Returns the members that `rows` name and the organisation's admins, by e-mail address. */
async function findStoredMembers(
  db: Database,
  orgId: string,
  rows: readonly MemberRow[],
): Promise<StoredMembers> {
  const emails = rows.map(row => row.email);
  const members = await db
    .selectFrom('members')
    .select(['email', 'display_name', 'role', 'org_id', 'is_active'])
    .where(
      sql<boolean>`email = ANY(${emails}::text[]) OR (org_id = ${orgId} AND role = 'admin')`,
    )
    .execute();
  return new Map(members.map(member => [member.email, member]));
}

function findLastAdminErrors(
  rows: readonly MemberRow[],
  storedMembers: StoredMembers,
): RowError[] {
  const demotedRows = rows.filter(
    row =>
      row.role === 'employee' && storedMembers.get(row.email)?.role === 'admin',
  );
  const demotedEmails = new Set(demotedRows.map(row => row.email));
  const hasRemainingAdmin = [...storedMembers.values(), ...rows].some(
    ({ email, role }) =>
      role === 'admin' &&
      !demotedEmails.has(email) &&
      storedMembers.get(email)?.is_active !== false,
  );
  if (hasRemainingAdmin) {
    return [];
  }
  return demotedRows.map(({ lineNumber }) => ({
    lineNumber,
    message: 'role "employee" would leave no active administrator',
  }));
}

/** Throws an error that lists every bad row. A row without a role leaves an existing member's role as it is. */
export async function planMemberImport(
  db: Database,
  orgId: string,
  csvBytes: Uint8Array,
): Promise<MemberImportPlan> {
  const { rows, errors } = readCsv(csvBytes, MEMBER_COLUMNS, memberRowSchema);
  const storedMembers = await findStoredMembers(db, orgId, rows);
  const plan: MemberImportPlan = {
    additions: [],
    updates: [],
    unchangedCount: 0,
  };
  for (const { lineNumber, ...row } of rows) {
    const member = storedMembers.get(row.email);
    const fields = { ...row, role: row.role ?? member?.role ?? 'employee' };
    if (!member) {
      plan.additions.push(fields);
    } else if (member.org_id !== orgId) {
      errors.push({
        lineNumber,
        message: `email "${row.email}" belongs to another organisation`,
      });
    } else if (
      member.display_name !== fields.display_name ||
      member.role !== fields.role
    ) {
      plan.updates.push(fields);
    } else {
      plan.unchangedCount += 1;
    }
  }
  assertNoRowErrors([
    ...errors,
    ...findDuplicateRows(rows, 'email'),
    ...findLastAdminErrors(rows, storedMembers),
  ]);
  return plan;
}
