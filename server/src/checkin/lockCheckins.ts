import type { CheckinRequest, CommandType } from '@tabard/contract';
import { sql } from 'kysely';
import { createEnrollmentClosedError } from '../auth/authenticateToken';
import type { AgentSession } from '../auth/Session';
import { OPEN_COMMAND_TYPES } from '../commands/commandQueue';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import type { DeviceRow } from '../deviceState/facts';
import { TRACKED_COLUMNS } from '../deviceState/inventory';
import { matchStaleState } from '../deviceState/reconciliationQueue';
import { ApiError } from '../http/ApiError';

const DEVICE_COLUMNS = [
  ...TRACKED_COLUMNS,
  'id',
  'enrollment_id',
  'sync_version',
  'custom_name',
  'last_readable_inventory',
  'location_permission',
  'passcode_confirmation',
  'usage_period_start',
  'home_mb',
  'roaming_mb',
  'usage_source',
  'usage_recorded_at',
  'home_limit_mb',
  'roaming_limit_mb',
] as const;

export interface Checkin {
  session: AgentSession;
  report: CheckinRequest;
}

interface LockedDevice extends Pick<
  DeviceRow,
  (typeof DEVICE_COLUMNS)[number]
> {
  is_stale: boolean;
  is_overdue: boolean;
  open_command_types: CommandType[];
}

export interface LockedCheckin extends Checkin {
  /** As it was before the check-in. */
  device: LockedDevice;
}

/** `busy`: another transaction, or an earlier check-in of the batch, holds the device. */
export type Refusal = ApiError | 'busy';

export function isLocked(
  result: LockedCheckin | Refusal,
): result is LockedCheckin {
  return result !== 'busy' && !(result instanceof ApiError);
}

/** Returns one result per check-in. SKIP LOCKED keeps a batch from waiting while it holds a connection. */
export async function lockCheckins(
  transaction: DatabaseTransaction,
  checkins: readonly Checkin[],
  now: Date,
): Promise<(LockedCheckin | Refusal)[]> {
  const deviceIds = checkins.map(({ session }) => session.deviceId);
  const { rows } = await sql<LockedDevice>`
    SELECT ${sql.raw(DEVICE_COLUMNS.join(', '))},
      ${matchStaleState(now)} AS is_stale,
      'checkin_overdue' = ANY(reason_codes) AS is_overdue,
      ${OPEN_COMMAND_TYPES} AS open_command_types
    FROM devices WHERE ${matchAnyId('id', deviceIds)}
    FOR NO KEY UPDATE SKIP LOCKED
  `.execute(transaction);
  const availableDevices = new Map(rows.map(device => [device.id, device]));
  return checkins.map(({ session, report }) => {
    const device = availableDevices.get(session.deviceId);
    availableDevices.delete(session.deviceId);
    if (!device) {
      return 'busy';
    }
    return device.enrollment_id === session.enrollmentId
      ? { session, report, device }
      : createEnrollmentClosedError();
  });
}
