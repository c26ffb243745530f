import { sql } from 'kysely';
import { runAdminWrite, type Actor } from '../audit/adminWrite';
import type { ServerContext } from '../context';
import { lockAssignments } from '../deviceState/locks';
import { selectPolicyDeviceIds } from '../deviceState/reconciliationQueue';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { deletePayloadFiles } from '../payloads/payloadStorage';

export async function deletePolicy(
  context: ServerContext,
  actor: Actor,
  policyId: string,
): Promise<void> {
  await runAdminWrite(
    context,
    actor,
    { action: 'policy.delete' },
    async ({ transaction, orgId }) => {
      await lockAssignments(transaction, orgId);
      const { name, isInUse } = await transaction
        .selectFrom('policies')
        .select([
          'name',
          sql<boolean>`EXISTS (${selectPolicyDeviceIds(policyId)})`.as(
            'isInUse',
          ),
        ])
        .where('org_id', '=', orgId)
        .where('id', '=', policyId)
        .executeTakeFirstOrThrow(() => createNotFoundError('Policy'));
      if (isInUse) {
        throw new ApiError('policy_in_use', 'Policy in use');
      }
      // The remaining assignments are those of retired devices.
      await transaction
        .deleteFrom('policy_assignments')
        .where('policy_id', '=', policyId)
        .execute();
      await deletePayloadFiles(transaction, 'policy_id', policyId);
      await transaction
        .deleteFrom('policies')
        .where('id', '=', policyId)
        .execute();
      return { result: null, subject: { type: 'policy', id: policyId, name } };
    },
  );
}
