import type { Selectable } from 'kysely';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import type { DatabaseTransaction, Tables } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { groupBy } from '../groupBy';
import { deriveState, type DeviceState } from './deriveState';
import { recordDeviceEvents, type NewDeviceEvent } from './deviceEvents';
import { loadFacts, type SharedFacts } from './facts';
import { completeRetirements } from './lifecycle';
import { listRemovedPolicies, saveStates } from './saveStates';

type QueueEntry = Selectable<Tables['reconciliation_queue']>;

/** Deletes the devices' queue entries. The returned function lists those of one device, newest first. */
async function takeQueueEntries(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<(deviceId: string) => QueueEntry[]> {
  const entries = await transaction
    .deleteFrom('reconciliation_queue')
    .where(matchAnyId('device_id', deviceIds))
    .returningAll()
    .execute();
  entries.sort(
    (first, second) => second.sequence_number - first.sequence_number,
  );
  const entriesByDeviceId = groupBy(entries, entry => entry.device_id);
  return deviceId => entriesByDeviceId.get(deviceId) ?? [];
}

function listEvents(
  state: DeviceState,
  entries: QueueEntry[],
  { policiesById }: SharedFacts,
): NewDeviceEvent[] {
  const { device, policies, items } = state;
  const assignments = policies
    .filter(({ stored }) => !stored)
    .map(({ policy, intent }): NewDeviceEvent => ({
      device_id: device.id,
      type: 'policy_assigned',
      subject: policy.name,
      actor_user_id: intent.assigned_by,
    }));
  const removals = listRemovedPolicies(state).map(
    ({ policy_id }): NewDeviceEvent => {
      const cause =
        entries.find(entry => entry.policy_id === policy_id) ?? entries[0];
      return {
        device_id: device.id,
        type: 'policy_unassigned',
        subject: policiesById.get(policy_id)?.name ?? null,
        actor_user_id: cause?.actor_user_id ?? null,
      };
    },
  );
  const failures = items
    .filter(item => item.state === 'failed')
    .filter(item =>
      device.storedItems.some(
        ({ id, state: storedState }) =>
          id === item.id && storedState !== 'failed',
      ),
    )
    .map((item): NewDeviceEvent => ({
      device_id: device.id,
      type: 'payload_failed',
      subject: item.payload.name,
      new_value: item.failure_reason,
      actor_user_id: null,
    }));
  return [...removals, ...assignments, ...failures];
}

function listAlerts({ device, usage }: DeviceState): NewAlert[] {
  return usage.reachedLimits
    .filter(limit => limit.isNew && device.status !== 'retired')
    .map(limit => ({
      org_id: device.org_id,
      device_id: device.id,
      type: 'limit_reached',
      title: limit.title,
      body: `${device.name} has used ${limit.amountText} in this period.`,
    }));
}

/**
 * The only writer of derived state. Turns what admins asked for and what the tablets reported into
 * policies, items, reasons, warnings and a new `sync_version`. The caller has locked `deviceIds`.
 */
export async function reconcileDevices(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  if (deviceIds.length === 0) {
    return;
  }
  // Precedes the reads, so that a change which they do not see keeps its entry.
  const listEntries = await takeQueueEntries(transaction, deviceIds);
  await completeRetirements(transaction, deviceIds, now);
  const { devices, sharedFacts } = await loadFacts(transaction, deviceIds, now);
  const states = devices.map(device => {
    const usageEntry = listEntries(device.id).find(
      entry => entry.supplied_usage,
    );
    return deriveState(device, sharedFacts, usageEntry?.supplied_usage ?? null);
  });
  await saveStates(transaction, states, now);
  await recordDeviceEvents(
    transaction,
    states.flatMap(state =>
      listEvents(state, listEntries(state.device.id), sharedFacts),
    ),
    now,
  );
  await createAlerts(transaction, states.flatMap(listAlerts), now);
}
