import assert from 'node:assert';
import type { CheckinRequest } from '@tabard/contract';
import { sql } from 'kysely';
import { requireEnrollment } from '../auth/accessControl';
import {
  assertTokenValid,
  createEnrollmentClosedError,
  selectTokenSessions,
  type TokenStatus,
} from '../auth/authenticateToken';
import type { EnrollmentIds, Session } from '../auth/Session';
import { OPEN_COMMANDS, type OpenCommand } from '../commands/commandQueue';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { selectJsonArray } from '../db/jsonSelections';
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
  accessToken: string;
  report: CheckinRequest;
  /** An earlier batch has counted the request toward its rate limit. */
  isRetry?: boolean;
}

interface LockedDevice extends Pick<
  DeviceRow,
  (typeof DEVICE_COLUMNS)[number]
> {
  is_stale: boolean;
  is_overdue: boolean;
  open_commands: OpenCommand[];
}

interface LockRow extends TokenStatus, Pick<Session, keyof EnrollmentIds> {
  device: LockedDevice | null;
}

export interface LockedCheckin {
  enrollmentId: string;
  report: CheckinRequest;
  /** As it was before the check-in. */
  device: LockedDevice;
}

/** Another transaction, or an earlier check-in of the batch, holds the device. */
export class BusyDevice {
  constructor(readonly id: string) {}
}

export type Refusal = ApiError | BusyDevice;

export function isLocked(
  result: LockedCheckin | Refusal,
): result is LockedCheckin {
  return 'device' in result;
}

/** One row per check-in, in order. SKIP LOCKED keeps a batch from waiting while it holds a connection. */
async function lockSessionDevices(
  transaction: DatabaseTransaction,
  checkins: readonly Checkin[],
  now: Date,
): Promise<LockRow[]> {
  const tokens = checkins.map(checkin => checkin.accessToken);
  const { rows } = await sql<LockRow>`
    SELECT "enrollmentId", "deviceId", "isValid", "isEnrollmentClosed", to_json(device) AS device
    FROM (${selectTokenSessions('access', tokens, now)}) AS session
    LEFT JOIN LATERAL (
      SELECT ${sql.raw(DEVICE_COLUMNS.join(', '))},
        ${matchStaleState(now)} AS is_stale,
        'checkin_overdue' = ANY(reason_codes) AS is_overdue,
        ${selectJsonArray(OPEN_COMMANDS)} AS open_commands
      FROM devices WHERE devices.id = "deviceId" AND "isValid"
      FOR NO KEY UPDATE SKIP LOCKED
    ) AS device ON true
    ORDER BY index
  `.execute(transaction);
  return rows;
}

/** Authenticates the check-ins and locks their devices. Returns one result per check-in. */
export async function lockCheckins(
  { limitRequestRate }: ServerContext,
  transaction: DatabaseTransaction,
  checkins: readonly Checkin[],
  now: Date,
): Promise<(LockedCheckin | Refusal)[]> {
  const rows = await lockSessionDevices(transaction, checkins, now);
  const claimedDeviceIds = new Set<string>();

  function claimDevice(
    { report, isRetry }: Checkin,
    row: LockRow,
  ): LockedCheckin | BusyDevice {
    assertTokenValid(row);
    const { enrollmentId, deviceId } = requireEnrollment(row);
    if (!isRetry) {
      limitRequestRate(row);
    }
    const { device } = row;
    if (!device || claimedDeviceIds.has(deviceId)) {
      return new BusyDevice(deviceId);
    }
    if (device.enrollment_id !== enrollmentId) {
      throw createEnrollmentClosedError();
    }
    claimedDeviceIds.add(deviceId);
    return { enrollmentId, report, device };
  }

  return checkins.map((checkin, index) => {
    const row = rows[index];
    assert(row, `No row for the check-in at index ${index}`);
    try {
      return claimDevice(checkin, row);
    } catch (error) {
      if (error instanceof ApiError) {
        return error;
      }
      throw error;
    }
  });
}
