import { isDeepStrictEqual } from 'node:util';
import type {
  AuditChange,
  NewPolicy,
  Policy,
  PolicyInput,
  PolicyUpdate,
} from '@tabard/contract';
import { sql } from 'kysely';
import { runAdminWrite, type Actor } from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import { loadCertificateLabels } from '../certificates/readCertificates';
import type { ServerContext } from '../context';
import { queuePolicyDevices } from '../deviceState/reconciliationQueue';
import { ApiError } from '../http/ApiError';
import { deletePayloadFiles } from '../payloads/payloadStorage';
import {
  insertPolicy,
  loadPolicy,
  lockPolicyStore,
  saveNextVersion,
  type PolicyStore,
  type PolicyVersion,
} from './policyStorage';
import { mapCertificateIds } from './profiles';
import { getPolicy } from './readPolicies';
import { resolveMail } from './sections/mail';
import type { PolicyFields } from './sections/PolicySection';
import { resolveVpn } from './sections/vpn';
import { resolveWifi } from './sections/wifi';

interface PolicyEdit {
  storedPolicy: PolicyVersion;
  fields: PolicyFields;
  isChanged: boolean;
}

function resolveInput(
  { wifi, mail, vpn, cert_ids, ...input }: PolicyInput,
  storedFields?: PolicyFields,
): PolicyFields {
  return {
    ...input,
    wifi: wifi && resolveWifi(wifi, storedFields?.wifi),
    mail: mail && resolveMail(mail),
    vpn: vpn && resolveVpn(vpn, storedFields?.vpn),
    cert_ids: [...new Set(cert_ids)].sort(),
  };
}

/** Throws 409 when `version` is not the stored one. */
export async function resolveEdit(
  store: PolicyStore,
  policyId: string,
  { version, requeue, request_id, ...input }: PolicyUpdate,
): Promise<PolicyEdit> {
  const storedPolicy = await loadPolicy(store, policyId);
  if (storedPolicy.version !== version) {
    throw new ApiError(
      'version_conflict',
      'This policy has changed since you opened it. Reload it and try again.',
    );
  }
  const fields = resolveInput(input, storedPolicy.fields);
  return {
    storedPolicy,
    fields,
    isChanged: !isDeepStrictEqual(fields, storedPolicy.fields),
  };
}

async function listPolicyChanges(
  { transaction, orgId }: PolicyStore,
  oldFields: PolicyFields | null,
  newFields: PolicyFields | null,
): Promise<AuditChange[]> {
  const labelsById = await loadCertificateLabels(transaction, orgId);
  const getLabel = (id: string): string => labelsById.get(id) ?? id;
  return listChanges(
    oldFields && mapCertificateIds(oldFields, getLabel),
    newFields && mapCertificateIds(newFields, getLabel),
  );
}

export async function createPolicy(
  context: ServerContext,
  actor: Actor,
  { request_id: requestId, ...input }: NewPolicy,
): Promise<Policy> {
  const policyId = await runAdminWrite(
    context,
    actor,
    { action: 'policy.create', requestId },
    async write => {
      const store = await lockPolicyStore(context, write);
      const fields = resolveInput(input);
      const id = await insertPolicy(store, fields);
      return {
        result: id,
        subject: { type: 'policy', id, name: fields.name },
        changes: await listPolicyChanges(store, null, fields),
      };
    },
  );
  return getPolicy(context, actor.orgId, policyId);
}

/** Saves a new version and queues it for the policy's devices. An unchanged save does neither. */
export async function updatePolicy(
  context: ServerContext,
  actor: Actor,
  policyId: string,
  update: PolicyUpdate,
): Promise<Policy> {
  await runAdminWrite(
    context,
    actor,
    { action: 'policy.update', requestId: update.request_id },
    async write => {
      const store = await lockPolicyStore(context, write);
      const { storedPolicy, fields, isChanged } = await resolveEdit(
        store,
        policyId,
        update,
      );
      if (isChanged) {
        await saveNextVersion(store, storedPolicy, fields, update.requeue);
        await queuePolicyDevices(write, policyId);
      }
      return {
        result: null,
        subject: { type: 'policy', id: policyId, name: fields.name },
        changes: await listPolicyChanges(store, storedPolicy.fields, fields),
        isUnchanged: !isChanged,
      };
    },
  );
  return getPolicy(context, actor.orgId, policyId);
}

async function assertPolicyUnused(
  { transaction }: PolicyStore,
  policyId: string,
): Promise<void> {
  const { rows } = await sql`
    SELECT WHERE EXISTS (SELECT FROM policy_scopes WHERE policy_id = ${policyId})
      OR EXISTS (
        SELECT device_id FROM intended_policies WHERE policy_id = ${policyId}
        UNION ALL SELECT device_id FROM device_policies WHERE policy_id = ${policyId}
        EXCEPT SELECT id FROM devices WHERE status = 'retired'
      )
  `.execute(transaction);
  if (rows.length > 0) {
    throw new ApiError('policy_in_use', 'Policy in use');
  }
}

export async function deletePolicy(
  context: ServerContext,
  actor: Actor,
  policyId: string,
  requestId: string | undefined,
): Promise<void> {
  await runAdminWrite(
    context,
    actor,
    { action: 'policy.delete', requestId },
    async write => {
      const { transaction } = write;
      const store = await lockPolicyStore(context, write);
      const { version, fields } = await loadPolicy(store, policyId);
      await assertPolicyUnused(store, policyId);
      // The remaining assignments are those of retired devices.
      await transaction
        .deleteFrom('policy_assignments')
        .where('policy_id', '=', policyId)
        .execute();
      await deletePayloadFiles(transaction, {
        policy_id: policyId,
        policy_version: version,
      });
      await transaction
        .deleteFrom('policies')
        .where('id', '=', policyId)
        .execute();
      return {
        result: null,
        subject: { type: 'policy', id: policyId, name: fields.name },
        changes: await listPolicyChanges(store, fields, null),
      };
    },
  );
}
