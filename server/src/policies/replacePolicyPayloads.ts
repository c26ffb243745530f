import type { PolicyInput, PolicySettings } from '@tabard/contract';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { createNotFoundError } from '../http/ApiError';
import { deletePayloadFiles, storePayload } from '../payloads/payloadStorage';
import { renderProfiles } from '../payloads/renderPayloads';

type PolicyWithSecrets = PolicyInput &
  Pick<PolicySettings, 'id' | 'org_id' | 'version'>;

async function replaceCertificates(
  transaction: DatabaseTransaction,
  { id, org_id, cert_ids }: PolicyWithSecrets,
): Promise<void> {
  await transaction
    .deleteFrom('policy_certificates')
    .where('policy_id', '=', id)
    .execute();
  // The lock skips a certificate that is being deleted, which would otherwise violate the foreign key.
  const { rows } = await sql`
    INSERT INTO policy_certificates (policy_id, certificate_id)
    SELECT ${id}, id FROM certificates WHERE org_id = ${org_id} AND ${matchAnyId('id', cert_ids)} FOR KEY SHARE
    RETURNING certificate_id
  `.execute(transaction);
  if (rows.length < cert_ids.length) {
    throw createNotFoundError('Certificate');
  }
}

/** Replaces what a policy delivers with the certificates and profiles of its new version. */
export async function replacePolicyPayloads(
  transaction: DatabaseTransaction,
  encryptionKey: Buffer,
  policy: PolicyWithSecrets,
): Promise<void> {
  const { id, org_id, version } = policy;
  await replaceCertificates(transaction, policy);
  await deletePayloadFiles(transaction, 'policy_id', id);
  const source = { org_id, policy_id: id, policy_version: version };
  for (const profile of renderProfiles(id, policy)) {
    await storePayload(transaction, encryptionKey, source, profile);
  }
}
