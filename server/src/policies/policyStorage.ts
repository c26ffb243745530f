import type { PayloadType, PolicyUpdate } from '@tabard/contract';
import type { Insertable } from 'kysely';
import type { AdminWrite } from '../audit/adminWrite';
import { loadCertificateFiles } from '../certificates/certificatePayloads';
import type { ServerContext } from '../context';
import { insertRows } from '../db/bulkWrites';
import type { Tables } from '../db/database';
import { selectPolicySettings } from '../deviceState/deviceView';
import { lockAssignments } from '../deviceState/locks';
import { decryptBytes, encryptBytes } from '../encryption/cipher';
import { createNotFoundError } from '../http/ApiError';
import { deletePayloadFiles, storePayload } from '../payloads/payloadStorage';
import {
  listCertificateIds,
  listUnchangedSections,
  renderProfiles,
} from './profiles';
import type { PolicyFields } from './sections/PolicySection';

/** A transaction that holds `lockAssignments`. */
export interface PolicyStore extends Pick<
  AdminWrite,
  'transaction' | 'orgId' | 'now'
> {
  encryptionKey: Buffer;
}

export interface PolicyVersion {
  id: string;
  version: number;
  fields: PolicyFields;
}

export async function lockPolicyStore(
  { config }: ServerContext,
  { transaction, orgId, now }: Omit<PolicyStore, 'encryptionKey'>,
): Promise<PolicyStore> {
  await lockAssignments(transaction, orgId);
  return { transaction, orgId, now, encryptionKey: config.encryptionKey };
}

function encryptSecret(
  encryptionKey: Buffer,
  secret: string | null | undefined,
): Buffer | null {
  return secret ? encryptBytes(encryptionKey, Buffer.from(secret)) : null;
}

function decryptSecret(
  encryptionKey: Buffer,
  encryptedSecret: Buffer | null,
): string | null {
  return (
    encryptedSecret && decryptBytes(encryptionKey, encryptedSecret).toString()
  );
}

function omitKey<Value extends object, Key extends keyof Value>(
  value: Value,
  key: Key,
): Omit<Value, Key> {
  const { [key]: _omitted, ...rest } = value;
  return rest;
}

/** Moves the secrets out of `wifi` and `vpn` into their encrypted columns. */
function buildColumns(
  { encryptionKey, orgId, now }: PolicyStore,
  { wifi, vpn, cert_ids, ...columns }: PolicyFields,
): Insertable<Tables['policies']> {
  return {
    ...columns,
    org_id: orgId,
    updated_at: now,
    wifi: wifi && {
      ...omitKey(wifi, 'password'),
      has_password: wifi.password !== null,
    },
    vpn: vpn && {
      ...omitKey(vpn, 'shared_secret'),
      has_shared_secret: vpn.shared_secret !== null,
    },
    encrypted_wifi_password: encryptSecret(encryptionKey, wifi?.password),
    encrypted_vpn_shared_secret: encryptSecret(
      encryptionKey,
      vpn?.shared_secret,
    ),
  };
}

/** Applies no input rule, because a stored value can be older than the rule. Throws 404. */
export async function loadPolicy(
  { transaction, orgId, encryptionKey }: PolicyStore,
  policyId: string,
): Promise<PolicyVersion> {
  const {
    id,
    org_id,
    version,
    wifi,
    vpn,
    encrypted_wifi_password,
    encrypted_vpn_shared_secret,
    ...settings
  } = await selectPolicySettings(transaction)
    .select(['encrypted_wifi_password', 'encrypted_vpn_shared_secret'])
    .where('org_id', '=', orgId)
    .where('id', '=', policyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Policy'));
  const fields = {
    ...settings,
    wifi: wifi && {
      ...omitKey(wifi, 'has_password'),
      password: decryptSecret(encryptionKey, encrypted_wifi_password),
    },
    vpn: vpn && {
      ...omitKey(vpn, 'has_shared_secret'),
      shared_secret: decryptSecret(encryptionKey, encrypted_vpn_shared_secret),
    },
  };
  return { id, version, fields };
}

/** A profile of `keptTypes` keeps its payload and file, and with them the devices' items. */
async function savePayloads(
  { transaction, orgId, encryptionKey }: PolicyStore,
  { id, version, fields }: PolicyVersion,
  keptTypes: readonly PayloadType[],
): Promise<void> {
  const certificateIds = listCertificateIds(fields);
  const certificates = await loadCertificateFiles(
    transaction,
    encryptionKey,
    orgId,
    certificateIds,
  );
  await transaction
    .deleteFrom('policy_certificates')
    .where('policy_id', '=', id)
    .execute();
  await insertRows(
    transaction,
    'policy_certificates',
    certificateIds.map(certificateId => ({
      policy_id: id,
      certificate_id: certificateId,
      is_standalone: fields.cert_ids.includes(certificateId),
    })),
  );

  const source = { org_id: orgId, policy_id: id, policy_version: version };
  const oldSource = { policy_id: id, policy_version: version - 1 };
  for (const profile of renderProfiles(id, fields, certificates)) {
    const { type, name, subject } = profile;
    if (keptTypes.includes(type)) {
      await transaction
        .updateTable('payloads')
        .set({ policy_version: version, name, subject })
        .where(eb => eb.and({ ...oldSource, type }))
        .execute();
    } else {
      await storePayload(transaction, encryptionKey, source, profile);
    }
  }
  await deletePayloadFiles(transaction, oldSource);
}

/** Returns the new policy's id. */
export async function insertPolicy(
  store: PolicyStore,
  fields: PolicyFields,
): Promise<string> {
  const { id, version } = await store.transaction
    .insertInto('policies')
    .values(buildColumns(store, fields))
    .returning(['id', 'version'])
    .executeTakeFirstOrThrow();
  await savePayloads(store, { id, version, fields }, []);
  return id;
}

export async function saveNextVersion(
  store: PolicyStore,
  storedPolicy: PolicyVersion,
  fields: PolicyFields,
  requeue: PolicyUpdate['requeue'],
): Promise<void> {
  const { id } = storedPolicy;
  const version = storedPolicy.version + 1;
  await store.transaction
    .updateTable('policies')
    .set({
      ...buildColumns(store, fields),
      version,
      ...(requeue === 'all' && { requeued_version: version }),
    })
    .where('id', '=', id)
    .execute();
  const keptTypes =
    requeue === 'all' ? [] : listUnchangedSections(storedPolicy.fields, fields);
  await savePayloads(store, { id, version, fields }, keptTypes);
}
