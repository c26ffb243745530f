import { randomInt } from 'node:crypto';
import {
  ENROLLMENT_CODE_LENGTH,
  formatEnrollmentLink,
  type EnrollmentCode,
  type NewEnrollmentCode,
  type Page,
  type PageQuery,
} from '@tabard/contract';
import {
  sql,
  type Insertable,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import { runAdminWrite, type Actor } from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { insertRows } from '../db/bulkWrites';
import type { DatabaseTransaction, Tables } from '../db/database';
import { listPageNewestFirst } from '../db/listPage';
import { lockAssignments } from '../deviceState/locks';
import { getGroupName } from '../groups/groupAssignments';
import { createInvalidInputError, createNotFoundError } from '../http/ApiError';
import { listPolicyNames } from '../policies/assignments';
import { addMilliseconds, MINUTE_MS } from '../time';

/** Omits 0, O, 1, I and L, which are misread as each other. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

type CodeRow = Omit<EnrollmentCode, 'enrollment_url'> & {
  sequence_number: number;
};

/** The state of the enclosing query's `enrollment_codes` row. */
export function selectCodeState(
  now: Date,
): RawBuilder<EnrollmentCode['state']> {
  return sql`get_code_state(enrollment_codes, ${now})`;
}

function selectPolicyValues(column: 'id' | 'name'): RawBuilder<string[]> {
  return sql`ARRAY(
    SELECT ${sql.id('policies', column)}
    FROM enrollment_code_policies
    JOIN policies ON policies.id = enrollment_code_policies.policy_id
    WHERE enrollment_code_policies.code = enrollment_codes.code
    ORDER BY enrollment_code_policies.policy_index
  )`;
}

function selectCodes(
  { db, clock }: ServerContext,
  orgId: string,
): SelectQueryBuilder<Tables, 'enrollment_codes', CodeRow> {
  return db
    .selectFrom('enrollment_codes')
    .selectAll()
    .select([
      selectCodeState(clock.now()).as('state'),
      selectPolicyValues('id').as('policy_ids'),
      selectPolicyValues('name').as('policy_names'),
      sql<EnrollmentCode['group']>`(
        SELECT json_build_object('id', id, 'name', name) FROM groups WHERE id = group_id
      )`.as('group'),
    ])
    .where('org_id', '=', orgId);
}

function addEnrollmentUrl(row: CodeRow, serverUrl: string): EnrollmentCode {
  return {
    ...row,
    enrollment_url: formatEnrollmentLink({ serverUrl, code: row.code }),
  };
}

async function getCode(
  context: ServerContext,
  orgId: string,
  code: string,
): Promise<EnrollmentCode> {
  const row = await selectCodes(context, orgId)
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => createNotFoundError('Enrollment code'));
  return addEnrollmentUrl(row, context.config.publicUrl);
}

export async function listCodes(
  context: ServerContext,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<EnrollmentCode>> {
  const page = await listPageNewestFirst(
    selectCodes(context, orgId),
    'sequence_number',
    pageQuery,
  );
  return {
    ...page,
    items: page.items.map(row =>
      addEnrollmentUrl(row, context.config.publicUrl),
    ),
  };
}

function generateCode(): string {
  return Array.from({ length: ENROLLMENT_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Generates another code when the first collides with an existing one. */
async function insertCode(
  transaction: DatabaseTransaction,
  columns: Omit<Insertable<Tables['enrollment_codes']>, 'code'>,
): Promise<string> {
  const row = await transaction
    .insertInto('enrollment_codes')
    .values({ ...columns, code: generateCode() })
    .onConflict(conflict => conflict.doNothing())
    .returning('code')
    .executeTakeFirst();
  return row?.code ?? insertCode(transaction, columns);
}

function getExpiry(
  { expires_at, lifetime_min = 0 }: NewEnrollmentCode,
  now: Date,
): Date {
  const expiresAt = expires_at
    ? new Date(expires_at)
    : addMilliseconds(now, lifetime_min * MINUTE_MS);
  if (expiresAt <= now) {
    throw createInvalidInputError({
      expires_at: 'Choose a time in the future',
    });
  }
  return expiresAt;
}

export async function createCode(
  context: ServerContext,
  session: Pick<Session, 'orgId' | 'userId'>,
  input: NewEnrollmentCode,
): Promise<EnrollmentCode> {
  const { max_uses, group_id, request_id: requestId } = input;
  const policyIds = [...new Set(input.policy_ids)];
  const newCode = await runAdminWrite(
    context,
    session,
    { action: 'enrollment_code.create', requestId },
    async ({ transaction, orgId, now }) => {
      const expires_at = getExpiry(input, now).toISOString();
      await lockAssignments(transaction, orgId, 'shared');
      const policies = await listPolicyNames(transaction, orgId, policyIds);
      const group =
        group_id && (await getGroupName(transaction, orgId, group_id));
      const code = await insertCode(transaction, {
        org_id: orgId,
        expires_at,
        max_uses,
        group_id,
        created_by: session.userId,
        created_at: now,
      });
      await insertRows(
        transaction,
        'enrollment_code_policies',
        policyIds.map((policyId, index) => ({
          code,
          policy_id: policyId,
          policy_index: index,
        })),
      );
      return {
        result: code,
        subject: { type: 'enrollment_code', id: code, name: code },
        changes: listChanges(null, { expires_at, max_uses, policies, group }),
      };
    },
  );
  return getCode(context, session.orgId, newCode);
}

export async function revokeCode(
  context: ServerContext,
  actor: Actor,
  code: string,
): Promise<EnrollmentCode> {
  await runAdminWrite(
    context,
    actor,
    { action: 'enrollment_code.revoke' },
    async ({ transaction, orgId }) => {
      const storedFields = await transaction
        .selectFrom('enrollment_codes')
        .select('revoked')
        .where('org_id', '=', orgId)
        .where('code', '=', code)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => createNotFoundError('Enrollment code'));
      await transaction
        .updateTable('enrollment_codes')
        .set({ revoked: true })
        .where('code', '=', code)
        .execute();
      return {
        result: null,
        subject: { type: 'enrollment_code', id: code, name: code },
        changes: listChanges(storedFields, { revoked: true }),
        isUnchanged: storedFields.revoked,
      };
    },
  );
  return getCode(context, actor.orgId, code);
}
