import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../db/database';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { deletePayloadFiles } from '../payloads/payloadStorage';

/** The lock re-reads `status`, so a device that re-enrolls meanwhile keeps its assignment. */
async function unassignRetiredDevices(
  transaction: DatabaseTransaction,
  policyId: string,
): Promise<void> {
  await sql`
    DELETE FROM policy_assignments
    WHERE policy_id = ${policyId} AND device_id IN (
      SELECT devices.id
      FROM devices
      JOIN policy_assignments ON policy_assignments.device_id = devices.id
      WHERE policy_assignments.policy_id = ${policyId} AND devices.status = 'retired'
      ORDER BY devices.id
      FOR NO KEY UPDATE OF devices
    )
  `.execute(transaction);
}

export function deletePolicy(
  db: Database,
  orgId: string,
  policyId: string,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('policies')
      .select('id')
      .where('org_id', '=', orgId)
      .where('id', '=', policyId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Policy'));
    await unassignRetiredDevices(transaction, policyId);
    const assignment = await transaction
      .selectFrom('policy_assignments')
      .select('device_id')
      .where('policy_id', '=', policyId)
      .limit(1)
      .executeTakeFirst();
    if (assignment) {
      throw new ApiError('policy_in_use', 'Policy in use');
    }
    await deletePayloadFiles(transaction, 'policy_id', policyId);
    await transaction
      .deleteFrom('policies')
      .where('id', '=', policyId)
      .execute();
  });
}
