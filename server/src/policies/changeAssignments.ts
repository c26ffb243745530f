import type { AssignmentChange, AssignmentResult } from '@tabard/contract';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { lockTargetDevices } from '../devices/lockDevices';
import { applyPolicies } from './applyPolicies';
import {
  assignPolicies,
  lockPolicies,
  unassignPolicies,
} from './assignPolicies';

export function changeAssignments(
  { db, clock }: ServerContext,
  { orgId, userId }: Session,
  { add_policy_ids, remove_policy_ids, ...target }: AssignmentChange,
): Promise<AssignmentResult> {
  return db.transaction().execute(async transaction => {
    await lockPolicies(transaction, orgId, [
      ...add_policy_ids,
      ...remove_policy_ids,
    ]);
    const deviceIds = await lockTargetDevices(
      transaction,
      orgId,
      target,
      clock.now(),
    );
    // Read after the locks are held, so that no reason is resolved before it started.
    const now = clock.now();
    const removedCount = await unassignPolicies(
      transaction,
      deviceIds,
      remove_policy_ids,
      userId,
      now,
    );
    const addedCount = await assignPolicies(
      transaction,
      deviceIds,
      add_policy_ids,
      userId,
      now,
    );
    if (addedCount + removedCount > 0) {
      await applyPolicies(transaction, deviceIds, now);
    }
    return {
      device_count: deviceIds.length,
      added_count: addedCount,
      removed_count: removedCount,
    };
  });
}
