import type { AssignedPolicy } from '@tabard/contract';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { selectPolicySettings } from './policySettings';

/** Returns the devices' policies in assignment order, oldest first. */
export function listAssignedPolicies(
  db: Database,
  deviceIds: readonly string[],
): Promise<(AssignedPolicy & { device_id: string })[]> {
  return selectPolicySettings(db)
    .innerJoin('policy_assignments', 'policy_id', 'policies.id')
    .select(['device_id', 'assigned_at'])
    .where(matchAnyId('device_id', deviceIds))
    .orderBy('sequence_number')
    .execute();
}
