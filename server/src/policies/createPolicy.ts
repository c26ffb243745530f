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
  return db.transaction().execute(async transaction => {
    const row = await transaction
      .insertInto('policies')
      .values({
        ...encodePolicyColumns(encryptionKey, fields),
        org_id: orgId,
        updated_at: clock.now(),
      })
      .returning(['id', 'org_id', 'version'])
      .executeTakeFirstOrThrow();
    await replacePolicyPayloads(transaction, encryptionKey, {
      ...fields,
      ...row,
    });
    return getPolicy(transaction, orgId, row.id);
  });
}
