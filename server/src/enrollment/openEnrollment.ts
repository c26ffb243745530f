import type { EnrollRequest } from '@tabard/contract';
import { sql } from 'kysely';
import type { Session } from '../auth/Session';
import type { DatabaseTransaction } from '../db/database';
import { recordDeviceEvents } from '../deviceState/deviceEvents';
import { lockAssignments } from '../deviceState/locks';
import { reconcileDevices } from '../deviceState/reconcileDevices';
import { enrollAsset, lockRegisterForTagClaim } from './enrollAsset';
import { assignCodeGroup } from './redeemCode';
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

/** The admin who created `code` counts as having assigned its policies. */
async function assignCodePolicies(
  transaction: DatabaseTransaction,
  deviceId: string,
  code: string,
  now: Date,
): Promise<void> {
  await sql`
    INSERT INTO policy_assignments (device_id, policy_id, assigned_at, assigned_by)
    SELECT ${deviceId}, policy_id, ${now}, created_by
    FROM enrollment_code_policies JOIN enrollment_codes USING (code)
    WHERE code = ${code}
    ORDER BY policy_index
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}

export async function openEnrollment(
  transaction: DatabaseTransaction,
  { orgId, userId }: Session,
  request: EnrollRequest,
  now: Date,
): Promise<Enrollment> {
  await lockRegisterForTagClaim(transaction, orgId, request);
  await lockAssignments(transaction, orgId, 'shared');
  const member = await lockMember(transaction, userId);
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
  await transaction
    .updateTable('devices')
    .set({ enrollment_id: enrollment.id })
    .where('id', '=', deviceId)
    .execute();
  await recordDeviceEvents(
    transaction,
    [
      {
        device_id: deviceId,
        type: 'enrolled',
        subject: member.displayName,
        actor_user_id: userId,
      },
    ],
    now,
  );
  await enrollAsset(
    { ...member, transaction, now },
    deviceId,
    request.asset_tag || null,
  );
  await assignCodePolicies(transaction, deviceId, request.code, now);
  await assignCodeGroup(transaction, deviceId, request.code, now);
  await reconcileDevices(transaction, [deviceId], now);
  return enrollment;
}
