import type { UsageReport } from '@tabard/contract';
import { finishCommands, type CommandOutcome } from '../commands/commandQueue';
import { collectInventoryChanges } from '../commands/inventoryResults';
import { updateRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import type { DeviceRow } from '../deviceState/facts';
import {
  getVolatileColumns,
  hasTrackedChange,
  saveTrackedInventory,
} from '../deviceState/inventory';
import { isThresholdCrossed } from '../deviceState/usageLimits';
import type { LockedCheckin } from './lockCheckins';

/** Null for totals of another period, which the tablet measured before it learned of the current one. */
function getCurrentUsage({
  device,
  report,
}: LockedCheckin): UsageReport | null {
  return report.usage?.period_start === device.usage_period_start
    ? report.usage
    : null;
}

/** Whether the check-in changes a fact from which the device's state is derived. */
export function isFactChanged(checkin: LockedCheckin): boolean {
  const { device, report } = checkin;
  const usage = getCurrentUsage(checkin);
  return (
    device.is_overdue ||
    device.passcode_confirmation === 'after_checkin' ||
    (report.location_permission !== null &&
      report.location_permission !== device.location_permission) ||
    hasTrackedChange({ device, inventory: report.inventory }) ||
    (usage !== null && isThresholdCrossed(device, usage))
  );
}

async function saveVolatileColumns(
  transaction: DatabaseTransaction,
  checkins: LockedCheckin[],
  isoNow: string,
): Promise<void> {
  const rowsWithUsage: Partial<DeviceRow>[] = [];
  const rowsWithoutUsage: Partial<DeviceRow>[] = [];
  for (const checkin of checkins) {
    const { device, report } = checkin;
    const row: Partial<DeviceRow> = {
      id: device.id,
      last_checkin: isoNow,
      location_permission:
        report.location_permission ?? device.location_permission,
      passcode_confirmation: device.passcode_confirmation && 'before_checkin',
      ...getVolatileColumns(report.inventory),
    };
    const usage = getCurrentUsage(checkin);
    if (usage) {
      const { home_mb, roaming_mb } = usage;
      rowsWithUsage.push({
        home_mb,
        roaming_mb,
        usage_source: 'device',
        usage_recorded_at: isoNow,
        ...row,
      });
    } else {
      rowsWithoutUsage.push(row);
    }
  }
  await updateRows(transaction, 'devices', ['id'], rowsWithUsage);
  await updateRows(transaction, 'devices', ['id'], rowsWithoutUsage);
}

function listCommandOutcomes({
  device,
  report,
}: LockedCheckin): CommandOutcome[] {
  const acks = report.acked_command_ids.map((id): CommandOutcome => ({
    id,
    device_id: device.id,
    state: 'done',
    failure_reason: null,
  }));
  const failures = report.failed_commands.map(
    ({ id, reason }): CommandOutcome => ({
      id,
      device_id: device.id,
      state: 'failed',
      failure_reason: reason,
    }),
  );
  return [...acks, ...failures];
}

/** Stores what the tablets uploaded, except for their locations. */
export async function saveReports(
  transaction: DatabaseTransaction,
  checkins: LockedCheckin[],
  now: Date,
): Promise<void> {
  const requestedInventories = checkins
    .filter(({ device }) => device.open_command_types.includes('inventory'))
    .map(({ device, report }) => [device.id, report.inventory] as const);
  await collectInventoryChanges(transaction, new Map(requestedInventories));
  await finishCommands(transaction, checkins.flatMap(listCommandOutcomes), now);
  await saveVolatileColumns(transaction, checkins, now.toISOString());
  await saveTrackedInventory(
    transaction,
    checkins.map(({ device, report }) => ({
      device,
      inventory: report.inventory,
    })),
    now,
  );
}
