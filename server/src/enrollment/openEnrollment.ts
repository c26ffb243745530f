import type { EnrollRequest } from '@tabard/contract';
import { reconcileActionItems } from '../actions/reconcileActionItems';
import type { Session } from '../auth/Session';
import { recomputeCompliance } from '../compliance/recomputeCompliance';
import type { DatabaseTransaction } from '../db/database';
import { recordDeviceEvent } from '../devices/recordDeviceEvents';
import { assignPolicies } from '../policies/assignPolicies';
import { saveEnrolledDevice, type EnrollingMember } from './saveEnrolledDevice';

export interface Enrollment {
  id: string;
  device_id: string;
}

function lockMember(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<EnrollingMember> {
  return transaction
    .selectFrom('members')
    .select([
      'user_id as userId',
      'org_id as orgId',
      'display_name as displayName',
    ])
    .where('user_id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
}

/** Returns the policy ids in the order that the admin chose, without any that was deleted meanwhile. */
async function lockCodePolicies(
  transaction: DatabaseTransaction,
  code: string,
): Promise<string[]> {
  const policies = await transaction
    .selectFrom('enrollment_code_policies')
    .innerJoin('policies', 'policies.id', 'enrollment_code_policies.policy_id')
    .select(['id', 'policy_index'])
    .where('code', '=', code)
    .orderBy('id')
    .forShare('policies')
    .execute();
  return policies
    .sort((first, second) => first.policy_index - second.policy_index)
    .map(policy => policy.id);
}

export async function openEnrollment(
  transaction: DatabaseTransaction,
  { userId }: Session,
  request: EnrollRequest,
  now: Date,
): Promise<Enrollment> {
  const member = await lockMember(transaction, userId);
  const policyIds = await lockCodePolicies(transaction, request.code);
  const deviceId = await saveEnrolledDevice(transaction, member, request, now);
  const enrollment = await transaction
    .insertInto('enrollments')
    .values({
      device_id: deviceId,
      user_id: userId,
      request_id: request.request_id,
      consented_at: now,
      started_at: now,
    })
    .returning(['id', 'device_id'])
    .executeTakeFirstOrThrow();
  await recordDeviceEvent(
    transaction,
    [deviceId],
    { type: 'enrolled', subject: member.displayName },
    userId,
    now,
  );
  await assignPolicies(transaction, [deviceId], policyIds, userId, now);
  await reconcileActionItems(transaction, [deviceId], now);
  await recomputeCompliance(transaction, [deviceId], now);
  return enrollment;
}
