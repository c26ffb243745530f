import type { PolicyEditPreview, PolicyUpdate } from '@tabard/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { listDeliveries, type Delivery } from '../deviceState/delivery';
import { listEffectivePolicies } from '../deviceState/effectivePolicies';
import { loadFacts } from '../deviceState/facts';
import {
  lockPolicyStore,
  saveNextVersion,
  type PolicyStore,
} from './policyStorage';
import { resolveEdit } from './writePolicies';

/** Devices that have the same platform and policies, and so get the same payloads. */
interface Cohort {
  sampleDeviceId: string;
  deviceCount: number;
}

type RequeueCounts = PolicyEditPreview['all'];

async function listCohorts(
  db: Database,
  orgId: string,
  policyId: string,
): Promise<Cohort[]> {
  const { rows } = await sql<Cohort>`
    SELECT (array_agg(device_id))[1] AS "sampleDeviceId", count(*) AS "deviceCount"
    FROM (
      SELECT device_id, platform, array_agg(policy_id ORDER BY assigned_at, sequence_number) AS policy_ids
      FROM intended_policies JOIN devices ON devices.id = device_id
      WHERE org_id = ${orgId} AND status <> 'retired'
      GROUP BY device_id, platform
    ) AS assignments
    WHERE ${policyId} = ANY(policy_ids)
    GROUP BY platform, policy_ids
  `.execute(db);
  return rows;
}

/** Returns the payloads that each cohort is offered, by its `sampleDeviceId`. */
async function loadOffers(
  { transaction, now }: PolicyStore,
  cohorts: Cohort[],
): Promise<Map<string, Delivery[]>> {
  const deviceIds = cohorts.map(cohort => cohort.sampleDeviceId);
  const { devices, sharedFacts } = await loadFacts(transaction, deviceIds, now);
  return new Map(
    devices.map(device => [
      device.id,
      listDeliveries(
        device,
        listEffectivePolicies(device, sharedFacts),
        now,
      ).filter(delivery => delivery.exclusion === null),
    ]),
  );
}

function countInstalls(
  cohorts: Cohort[],
  listInstalls: (deviceId: string) => Delivery[],
): RequeueCounts {
  const counts = { install_count: 0, device_count: 0 };
  const payloadNames = new Set<string>();
  for (const { sampleDeviceId, deviceCount } of cohorts) {
    const payloads = listInstalls(sampleDeviceId).map(({ payload }) => payload);
    counts.install_count +=
      deviceCount * new Set(payloads.map(({ id }) => id)).size;
    counts.device_count += payloads.length > 0 ? deviceCount : 0;
    payloads.forEach(({ name }) => payloadNames.add(name));
  }
  return { ...counts, payload_names: [...payloadNames].sort() };
}

async function simulateEdit(
  store: PolicyStore,
  policyId: string,
  update: PolicyUpdate,
  cohorts: Cohort[],
): Promise<PolicyEditPreview> {
  const { storedPolicy, fields, isChanged } = await resolveEdit(
    store,
    policyId,
    update,
  );
  const oldOffers = await loadOffers(store, cohorts);
  await saveNextVersion(store, storedPolicy, fields, 'changed');
  const newOffers = await loadOffers(store, cohorts);

  function countRequeue(requeue: PolicyUpdate['requeue']): RequeueCounts {
    return countInstalls(cohorts, deviceId => {
      const oldPayloadIds = new Set(
        oldOffers.get(deviceId)?.map(({ payload }) => payload.id),
      );
      return (newOffers.get(deviceId) ?? []).filter(
        ({ policy, payload }) =>
          !oldPayloadIds.has(payload.id) ||
          (isChanged && requeue === 'all' && policy.id === policyId),
      );
    });
  }
  return {
    is_changed: isChanged,
    all: countRequeue('all'),
    changed: countRequeue('changed'),
  };
}

/** Saves the edit and rolls it back, so that the counts follow the real delivery rules. */
export async function previewEdit(
  context: ServerContext,
  orgId: string,
  policyId: string,
  update: PolicyUpdate,
): Promise<PolicyEditPreview> {
  const { db, clock } = context;
  const cohorts = await listCohorts(db, orgId, policyId);
  return db.transaction().execute(async transaction => {
    const store = await lockPolicyStore(context, {
      transaction,
      orgId,
      now: clock.now(),
    });
    await sql`SAVEPOINT before_edit`.execute(transaction);
    const preview = await simulateEdit(store, policyId, update, cohorts);
    await sql`ROLLBACK TO before_edit`.execute(transaction);
    return preview;
  });
}
