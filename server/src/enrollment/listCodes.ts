import {
  formatEnrollmentLink,
  type EnrollmentCode,
  type Page,
  type PageQuery,
} from '@tabard/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Tables } from '../db/database';
import { listPageNewestFirst } from '../db/listPage';
import { createNotFoundError } from '../http/ApiError';
import { selectCodeState } from './codeState';

type CodeRow = Omit<EnrollmentCode, 'enrollment_url'> & {
  sequence_number: number;
};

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
    ])
    .where('org_id', '=', orgId);
}

function addEnrollmentUrl(row: CodeRow, serverUrl: string): EnrollmentCode {
  return {
    ...row,
    enrollment_url: formatEnrollmentLink({ serverUrl, code: row.code }),
  };
}

export async function getCode(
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
