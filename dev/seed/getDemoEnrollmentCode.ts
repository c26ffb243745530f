import { MAX_PAGE_SIZE } from '@tabard/contract';
import type { ServerContext } from '@tabard/server/src/context';
import { createCode, listCodes } from '@tabard/server/src/enrollment/codes';
import { addMilliseconds, DAY_MS } from '@tabard/server/src/time';
import { DEMO_CODE_GROUP_NAME } from './teams';

// Bypasses the routes, because the test admin's password may have been changed since the seed.
async function createDemoCode(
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
  const group = await db
    .selectFrom('groups')
    .select('id')
    .where('org_id', '=', orgId)
    .where('name', '=', DEMO_CODE_GROUP_NAME)
    .executeTakeFirst();
  const { code } = await createCode(
    context,
    { orgId, userId: admin.user_id },
    {
      expires_at: addMilliseconds(clock.now(), 30 * DAY_MS).toISOString(),
      max_uses: 100,
      policy_ids: [],
      group_id: group?.id,
    },
  );
  return code;
}

/** Returns an active code of the demo group, and creates one when none is left. */
export async function getDemoEnrollmentCode(
  context: ServerContext,
  orgId: string,
): Promise<string> {
  const { items } = await listCodes(context, orgId, { limit: MAX_PAGE_SIZE });
  const activeCode = items.find(
    ({ state, group }) =>
      state === 'active' && group?.name === DEMO_CODE_GROUP_NAME,
  );
  return activeCode?.code ?? createDemoCode(context, orgId);
}
