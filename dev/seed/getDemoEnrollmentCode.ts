import { MAX_PAGE_SIZE } from '@tabard/contract';
import type { ServerContext } from '@tabard/server/src/context';
import { createCode } from '@tabard/server/src/enrollment/createCode';
import { listCodes } from '@tabard/server/src/enrollment/listCodes';
import { addMilliseconds, DAY_MS } from '@tabard/server/src/time';
import { STANDARD_POLICY_NAME } from './policies';

// Bypasses the routes, because the test admin's password may have been changed since the seed.
async function createStandardCode(
  context: ServerContext,
  orgId: string,
): Promise<string> {
  const { db, clock } = context;
  const admin = await db
    .selectFrom('members')
    .select('user_id')
    .where('org_id', '=', orgId)
    .where('role', '=', 'admin')
    .executeTakeFirstOrThrow();
  const policies = await db
    .selectFrom('policies')
    .select('id')
    .where('org_id', '=', orgId)
    .where('name', '=', STANDARD_POLICY_NAME)
    .execute();
  const { code } = await createCode(
    context,
    { orgId, userId: admin.user_id },
    {
      expires_at: addMilliseconds(clock.now(), 30 * DAY_MS).toISOString(),
      max_uses: 100,
      policy_ids: policies.map(policy => policy.id),
    },
  );
  return code;
}

/** Returns an active code that assigns the standard policy, and creates one when none is left. */
export async function getDemoEnrollmentCode(
  context: ServerContext,
  orgId: string,
): Promise<string> {
  const { items } = await listCodes(context, orgId, { limit: MAX_PAGE_SIZE });
  const activeCode = items.find(
    ({ state, policy_names }) =>
      state === 'active' && policy_names.includes(STANDARD_POLICY_NAME),
  );
  return activeCode?.code ?? createStandardCode(context, orgId);
}
