import { isDeepStrictEqual } from 'node:util';
import type { Policy, PolicyUpdate } from '@tabard/contract';
import { cancelActionItems } from '../actions/cancelActionItems';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { lockDevices } from '../devices/lockDevices';
import { ApiError, createNotFoundError } from '../http/ApiError';
import type { Clock } from '../time';
import { applyPolicies } from './applyPolicies';
import { decodePolicyColumns, encodePolicyColumns } from './policyColumns';
import { selectPolicySettings } from './policySettings';
import { getPolicy } from './readPolicies';
import { replacePolicyPayloads } from './replacePolicyPayloads';
import { resolvePolicyInput } from './resolvePolicyInput';

async function requeuePayloads(
  transaction: DatabaseTransaction,
  policyId: string,
  clock: Clock,
): Promise<void> {
  // Retired devices are locked too, so that a concurrent re-enrollment ends with the new version.
  const assignments = await transaction
    .selectFrom('policy_assignments')
    .select('device_id')
    .where('policy_id', '=', policyId)
    .execute();
  const deviceIds = assignments.map(assignment => assignment.device_id);
  await lockDevices(transaction, deviceIds);
  const now = clock.now();

  // A certificate keeps its payload across policy versions, so reconciling alone would keep its item.
  const certificatePayloads = await transaction
    .selectFrom('policy_certificates')
    .innerJoin(
      'payloads',
      'payloads.certificate_id',
      'policy_certificates.certificate_id',
    )
    .select('payloads.id')
    .where('policy_certificates.policy_id', '=', policyId)
    .execute();
  const payloadIds = certificatePayloads.map(payload => payload.id);
  await cancelActionItems(transaction, deviceIds, now, payloadIds);
  await applyPolicies(transaction, deviceIds, now);
}

/** Saves a new version and queues its payloads on every assigned device. An unchanged save does neither. */
export function updatePolicy(
  { db, clock, config: { encryptionKey } }: ServerContext,
  orgId: string,
  policyId: string,
  { version, ...input }: PolicyUpdate,
): Promise<Policy> {
  return db.transaction().execute(async transaction => {
    const storedRow = await selectPolicySettings(transaction)
      .select(['encrypted_wifi_password', 'encrypted_vpn_shared_secret'])
      .where('org_id', '=', orgId)
      .where('id', '=', policyId)
      .forNoKeyUpdate()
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
          updated_at: clock.now(),
        })
        .where('id', '=', policyId)
        .returning(['id', 'org_id', 'version'])
        .executeTakeFirstOrThrow();
      await replacePolicyPayloads(transaction, encryptionKey, {
        ...fields,
        ...row,
      });
      await requeuePayloads(transaction, policyId, clock);
    }
    return getPolicy(transaction, orgId, policyId);
  });
}
