import type { Policy, PolicyInput } from '@tabard/contract';
import type { ServerContext } from '../context';
import { encodePolicyColumns } from './policyColumns';
import { getPolicy } from './readPolicies';
import { replacePolicyPayloads } from './replacePolicyPayloads';
import { resolvePolicyInput } from './resolvePolicyInput';

export async function createPolicy(
  { db, clock, config: { encryptionKey } }: ServerContext,
  orgId: string,
  input: PolicyInput,
): Promise<Policy> {
  const fields = resolvePolicyInput(input, null);
  return db.transaction().execute(async tx => {
    const row = await tx
      .insertInto('policies')
      .values({
        ...encodePolicyColumns(encryptionKey, fields),
        org_id: orgId,
        updated_at: clock.now(),
      })
      .returning(['id', 'org_id', 'version'])
      .executeTakeFirstOrThrow();
    await replacePolicyPayloads(tx, encryptionKey, { ...fields, ...row });
    return getPolicy(tx, orgId, row.id);
  });
}
