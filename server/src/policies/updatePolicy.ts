import { isDeepStrictEqual } from 'node:util';
import type { Policy, PolicyUpdate } from '@tabard/contract';
import { runAdminWrite, type Actor } from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import { selectPolicySettings } from '../deviceState/deviceView';
import { lockAssignments } from '../deviceState/locks';
import {
  queueReconciliation,
  selectPolicyDeviceIds,
} from '../deviceState/reconciliationQueue';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { decodePolicyColumns, encodePolicyColumns } from './policyColumns';
import { getPolicy } from './readPolicies';
import { replacePolicyPayloads } from './replacePolicyPayloads';
import { resolvePolicyInput } from './resolvePolicyInput';

/** Saves a new version and queues its payloads on every assigned device. An unchanged save does neither. */
export async function updatePolicy(
  context: ServerContext,
  actor: Actor,
  policyId: string,
  { version, ...input }: PolicyUpdate,
): Promise<Policy> {
  const { encryptionKey } = context.config;
  await runAdminWrite(
    context,
    actor,
    { action: 'policy.update' },
    async write => {
      const { transaction, orgId, now } = write;
      await lockAssignments(transaction, orgId);
      const storedRow = await selectPolicySettings(transaction)
        .select(['encrypted_wifi_password', 'encrypted_vpn_shared_secret'])
        .where('org_id', '=', orgId)
        .where('id', '=', policyId)

        .executeTakeFirstOrThrow(() => createNotFoundError('Policy'));
      if (storedRow.version !== version) {
        throw new ApiError(
          'version_conflict',
          'This policy has changed since you opened it. Reload it and try again.',
        );
      }
      const storedFields = decodePolicyColumns(encryptionKey, storedRow);
      const fields = resolvePolicyInput(input, storedFields);
      if (!isDeepStrictEqual(fields, storedFields)) {
        const row = await transaction
          .updateTable('policies')
          .set({
            ...encodePolicyColumns(encryptionKey, fields),
            version: version + 1,
            requeued_version: version + 1,
            updated_at: now,
          })
          .where('id', '=', policyId)
          .returning(['id', 'org_id', 'version'])
          .executeTakeFirstOrThrow();
        await replacePolicyPayloads(transaction, encryptionKey, {
          ...fields,
          ...row,
        });
        await queueReconciliation(
          write,
          selectPolicyDeviceIds(policyId),
          policyId,
        );
      }
      return {
        result: null,
        subject: { type: 'policy', id: policyId, name: fields.name },
        changes: listChanges(storedFields, fields),
      };
    },
  );
  return getPolicy(context.db, actor.orgId, policyId);
}
