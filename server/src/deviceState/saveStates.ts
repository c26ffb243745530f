import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import {
  buildInsert,
  buildUpdate,
  executeWrites,
  selectRows,
  updateRows,
  type Write,
} from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { getCompliance, getResolution } from './compliance';
import type { DeviceState } from './deriveState';
import type { DeviceRow, StoredPolicy } from './facts';

// Each table gets the difference between its stored and its derived rows.

/** The step is random, so that a database restored from a backup does not reissue a version that a tablet holds. */
const MAX_SYNC_VERSION_STEP = 1_000_000;

export function listRemovedPolicies({
  device,
  policies,
}: DeviceState): StoredPolicy[] {
  return device.storedPolicies.filter(
    row => !policies.some(({ stored }) => stored === row),
  );
}

function listPolicyWrites(states: DeviceState[]): Write[] {
  const addedRows = [];
  const changedRows = [];
  for (const { device, policies } of states) {
    for (const { policy, intent, stored, rolloutState } of policies) {
      const row = {
        device_id: device.id,
        policy_id: policy.id,
        policy_version: policy.version,
        source: intent.source,
        rollout_state: rolloutState,
      };
      if (!stored) {
        addedRows.push({ assigned_at: intent.assigned_at, ...row });
      } else if (
        stored.policy_version !== row.policy_version ||
        stored.source !== row.source ||
        stored.rollout_state !== row.rollout_state
      ) {
        changedRows.push(row);
      }
    }
  }
  const removedRows = states.flatMap(state =>
    listRemovedPolicies(state).map(({ policy_id }) => ({
      device_id: state.device.id,
      policy_id,
    })),
  );
  const removal = sql`
    DELETE FROM device_policies WHERE (device_id, policy_id) IN (
      SELECT device_id, policy_id FROM ${selectRows('device_policies', removedRows)}
    )
  `;
  return [
    buildInsert('device_policies', addedRows),
    buildUpdate('device_policies', ['device_id', 'policy_id'], changedRows),
    removedRows.length > 0 ? removal : null,
  ];
}

function cancelObsoleteItems(
  transaction: DatabaseTransaction,
  states: DeviceState[],
  updated_at: string,
): Promise<void> {
  const rows = states.flatMap(({ device, items }) =>
    device.storedItems
      .filter(({ id }) => !items.some(item => item.id === id))
      .map(({ id }) => ({ id, state: 'cancelled', updated_at }) as const),
  );
  return updateRows(transaction, 'action_items', ['id'], rows);
}

function listItemWrites(states: DeviceState[], updated_at: string): Write[] {
  const addedRows = [];
  const changedRows = [];
  for (const { device, items } of states) {
    for (const { id, payload_id, state, failure_reason } of items) {
      const storedItem = device.storedItems.find(item => item.id === id);
      if (!storedItem) {
        addedRows.push({ id, device_id: device.id, payload_id, updated_at });
      } else if (storedItem.state !== state) {
        changedRows.push({
          id,
          state,
          failure_reason,
          confirmed_by: null,
          updated_at,
        });
      }
    }
  }
  return [
    buildInsert('action_items', addedRows),
    buildUpdate('action_items', ['id'], changedRows),
  ];
}

function listReasonWrites(states: DeviceState[], isoNow: string): Write[] {
  const resolvedRows = [];
  const addedRows = [];
  const changedRows = [];
  for (const { device, requirements } of states) {
    const device_id = device.id;
    for (const reason of device.openReasons) {
      const resolution = getResolution(device, reason, requirements);
      if (resolution) {
        resolvedRows.push({
          device_id,
          id: reason.id,
          resolution,
          resolved_at: isoNow,
        });
      }
    }
    for (const { subject, violation } of requirements) {
      if (!violation) {
        continue;
      }
      const {
        code,
        message,
        remediation,
        action_item_id = null,
        started_at = isoNow,
      } = violation;
      const reason = device.openReasons.find(
        open => open.code === code && open.subject === subject,
      );
      const description = { message, remediation, action_item_id };
      if (!reason) {
        addedRows.push({
          device_id,
          code,
          subject,
          started_at,
          ...description,
        });
      } else if (
        reason.message !== message ||
        reason.remediation !== remediation ||
        reason.action_item_id !== action_item_id
      ) {
        changedRows.push({ device_id, id: reason.id, ...description });
      }
    }
  }
  const keyColumns = ['device_id', 'id'] as const;
  return [
    buildUpdate('compliance_reasons', keyColumns, resolvedRows),
    buildInsert('compliance_reasons', addedRows),
    buildUpdate('compliance_reasons', keyColumns, changedRows),
  ];
}

async function archiveEndedPeriods(
  transaction: DatabaseTransaction,
  states: DeviceState[],
): Promise<void> {
  const deviceIds = states
    .filter(
      ({ device, usage }) =>
        usage.hasPeriodEnded && device.usage.home_mb !== null,
    )
    .map(({ device }) => device.id);
  if (deviceIds.length > 0) {
    await sql`
      INSERT INTO usage_samples (device_id, period_start, home_mb, roaming_mb, source, recorded_at)
      SELECT id, usage_period_start, home_mb, roaming_mb, usage_source, usage_recorded_at
      FROM devices WHERE ${matchAnyId('id', deviceIds)}
      ON CONFLICT (device_id, period_start) DO UPDATE SET (home_mb, roaming_mb, source, recorded_at) =
        (excluded.home_mb, excluded.roaming_mb, excluded.source, excluded.recorded_at)
    `.execute(transaction);
  }
}

function getDeviceColumns(state: DeviceState): Partial<DeviceRow> {
  const { device, requirements, warnings, usage } = state;
  const reasonCodes = requirements.flatMap(
    ({ violation }) => violation?.code ?? [],
  );
  return {
    id: device.id,
    sync_version: device.sync_version + randomInt(1, MAX_SYNC_VERSION_STEP),
    compliance: getCompliance(reasonCodes),
    reason_codes: [...new Set(reasonCodes)].sort(),
    warning_codes: [...new Set(warnings.map(warning => warning.code))].sort(),
    location_enabled: state.isLocationEnabled,
    reconcile_at: state.reconcileAt?.toISOString() ?? null,
    usage_period_start: usage.period.start_date,
    reached_limits: usage.reachedLimits.map(limit => limit.limitColumn),
    ...usage.limits,
    ...usage.totals,
  };
}

export async function saveStates(
  transaction: DatabaseTransaction,
  states: DeviceState[],
  now: Date,
): Promise<void> {
  const isoNow = now.toISOString();
  // A re-queued certificate keeps its payload, so its old item must leave the unique index first.
  await cancelObsoleteItems(transaction, states, isoNow);
  await archiveEndedPeriods(transaction, states);
  await executeWrites(transaction, [
    ...listPolicyWrites(states),
    ...listItemWrites(states, isoNow),
    ...listReasonWrites(states, isoNow),
    buildUpdate('devices', ['id'], states.map(getDeviceColumns)),
  ]);
}
