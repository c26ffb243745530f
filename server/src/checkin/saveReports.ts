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

/** The columns that every check-in writes. */
function getReportedColumns(
  checkin: LockedCheckin,
  isoNow: string,
): Partial<DeviceRow> {
  const { device, report } = checkin;
  const usage = getCurrentUsage(checkin);
  return {
    id: device.id,
    last_checkin: isoNow,
    location_permission:
      report.location_permission ?? device.location_permission,
    passcode_confirmation: device.passcode_confirmation && 'before_checkin',
    home_mb: (usage ?? device).home_mb,
    roaming_mb: (usage ?? device).roaming_mb,
    usage_source: usage ? 'device' : device.usage_source,
    usage_recorded_at: usage ? isoNow : device.usage_recorded_at,
    ...getVolatileColumns(report.inventory),
  };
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

/** Whether a command is still open once the report is saved. */
export function hasUnfinishedCommand(checkin: LockedCheckin): boolean {
  const outcomes = listCommandOutcomes(checkin);
  return checkin.device.open_commands.some(
    ({ id, state }) =>
      state !== 'delivered' || !outcomes.some(outcome => outcome.id === id),
  );
}

/** Stores what the tablets uploaded, except for their locations. */
export async function saveReports(
  transaction: DatabaseTransaction,
  checkins: LockedCheckin[],
  now: Date,
): Promise<void> {
  const requestedInventories = checkins
    .filter(({ device }) =>
      device.open_commands.some(({ type }) => type === 'inventory'),
    )
    .map(({ device, report }) => [device.id, report.inventory] as const);
  await collectInventoryChanges(transaction, new Map(requestedInventories));
  await finishCommands(transaction, checkins.flatMap(listCommandOutcomes), now);
  const isoNow = now.toISOString();
  await updateRows(
    transaction,
    'devices',
    ['id'],
    checkins.map(checkin => getReportedColumns(checkin, isoNow)),
  );
  await saveTrackedInventory(
    transaction,
    checkins.map(({ device, report }) => ({
      device,
      inventory: report.inventory,
    })),
    now,
  );
}
