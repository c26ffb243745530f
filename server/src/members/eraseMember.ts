import type { Member } from '@tabard/contract';
import { sql } from 'kysely';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { lockDevices } from '../deviceState/locks';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { ApiError } from '../http/ApiError';
import { eraseMentions, getErasureScope } from './eraseMentions';
import { lockMembership } from './lastAdmin';
import { ERASED_NAME } from './namePatterns';
import { getMember, lockMember } from './readMembers';

function assertErasable(member: Member): void {
  if (member.is_active) {
    throw new ApiError('conflict', 'Deactivate this member first.');
  }
  if (member.device_count > 0) {
    throw new ApiError(
      'conflict',
      "Retire this member's devices or hand them over first.",
    );
  }
}

async function deleteLocationsAndNetworkDetails(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await sql`
    DELETE FROM location_samples
    WHERE enrollment_id IN (SELECT id FROM enrollments WHERE user_id = ${userId})
  `.execute(transaction);
  await transaction
    .updateTable('devices')
    .set({ connection_type: null, wifi_ssid: null, ip: null, carrier: null })
    .where('user_id', '=', userId)
    .execute();
  // The result of an inventory request has the old and new network details.
  await sql`
    UPDATE commands SET result = jsonb_set(result, '{changes}', jsonb_path_query_array(
      result, '$.changes[*] ? (!(@.field like_regex "^(connection_type|wifi_ssid|ip|carrier)$"))'
    ))
    FROM enrollments
    WHERE enrollments.user_id = ${userId} AND commands.device_id = enrollments.device_id
      AND commands.created_at BETWEEN started_at AND ended_at AND result ? 'changes'
  `.execute(transaction);
}

async function erasePersonalData(
  write: AdminWrite,
  userId: string,
): Promise<void> {
  const { transaction } = write;
  const scope = await getErasureScope(write, userId);
  await lockDevices(transaction, scope.deviceIds);
  await eraseMentions(write, userId, scope);
  await deleteLocationsAndNetworkDetails(transaction, userId);
  await transaction
    .updateTable('members')
    .set({
      display_name: ERASED_NAME,
      email: `${userId}@erased.invalid`,
      password_hash: '',
      former_names: [],
      is_erased: true,
    })
    .where('user_id', '=', userId)
    .execute();
  // An active device may have been renamed.
  await queueReconciliation(write, scope.deviceIds);
}

/** Keeps the member's row, so that history still refers to one former member. Repeating it does nothing. */
export async function eraseMember(
  context: ServerContext,
  actor: Actor,
  userId: string,
): Promise<Member> {
  await runAdminWrite(
    context,
    actor,
    { action: 'member.erase' },
    async write => {
      const { transaction, orgId } = write;
      await lockMembership(transaction, orgId);
      const { is_erased: isErased } = await lockMember(
        transaction,
        orgId,
        userId,
      );
      if (!isErased) {
        assertErasable(await getMember(transaction, orgId, userId));
        await erasePersonalData(write, userId);
      }
      return {
        result: null,
        subject: { type: 'member', id: userId, name: ERASED_NAME },
        isUnchanged: isErased,
      };
    },
  );
  return getMember(context.db, actor.orgId, userId);
}
