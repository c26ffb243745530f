import assert from 'node:assert';
import {
  MAX_CERTIFICATE_NAME_LENGTH,
  type CertificateUpload,
  type NewCertificate,
} from '@tabard/contract';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import { lockAssignments } from '../deviceState/locks';
import { ApiError } from '../http/ApiError';
import { deletePayloadFiles, storePayload } from '../payloads/payloadStorage';
import { renderCertificate } from './certificatePayloads';
import type { CertificateDescription } from './describeCertificate';
import {
  parseCertificateFile,
  type ParsedCertificate,
} from './parseCertificateFile';
import { getCertificate } from './readCertificates';

interface SavedCertificate {
  id: string;
  name: string;
  is_new: boolean;
}

/** The certificates of one file share `enteredName`, so their common names tell them apart. */
function buildCertificateName(
  { common_name, subject }: CertificateDescription,
  enteredName: string | undefined,
  certificateCount: number,
): string {
  if (enteredName && certificateCount === 1) {
    return enteredName;
  }
  const ownName = common_name ?? (subject || 'Certificate');
  const name = enteredName ? `${ownName} (${enteredName})` : ownName;
  return [...name].slice(0, MAX_CERTIFICATE_NAME_LENGTH).join('');
}

function getAuditFields({
  subject,
  fingerprint,
  expires_at,
}: Pick<
  CertificateDescription,
  'subject' | 'fingerprint' | 'expires_at'
>): object {
  return { subject, fingerprint, expires_at };
}

/** Returns the existing record for a duplicate. */
async function saveCertificate(
  { transaction, orgId, now }: AdminWrite,
  encryptionKey: Buffer,
  { content, ...columns }: ParsedCertificate,
  name: string,
): Promise<SavedCertificate> {
  const duplicate = await transaction
    .selectFrom('certificates')
    .select(['id', 'name'])
    .where('org_id', '=', orgId)
    .where('source_sha256', '=', columns.source_sha256)
    .executeTakeFirst();
  if (duplicate) {
    return { ...duplicate, is_new: false };
  }
  const { id } = await transaction
    .insertInto('certificates')
    .values({ ...columns, org_id: orgId, name, created_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await storePayload(
    transaction,
    encryptionKey,
    { org_id: orgId, certificate_id: id },
    renderCertificate({ ...columns, id, name, content }),
  );
  return { id, name, is_new: true };
}

/** `input.password` only converts a PKCS#12 file. It is not stored. */
export async function addCertificates(
  context: ServerContext,
  actor: Actor,
  input: NewCertificate,
): Promise<CertificateUpload> {
  const { db, clock, config } = context;
  const parsedCertificates = await parseCertificateFile(
    Buffer.from(input.content_base64, 'base64'),
    input.password ?? '',
  );
  const savedCertificates = await runAdminWrite(
    context,
    actor,
    { action: 'certificate.create', requestId: input.request_id },
    async write => {
      await lockAssignments(write.transaction, write.orgId);
      const certificates: SavedCertificate[] = [];
      for (const parsed of parsedCertificates) {
        const name = buildCertificateName(
          parsed,
          input.name,
          parsedCertificates.length,
        );
        certificates.push(
          await saveCertificate(write, config.encryptionKey, parsed, name),
        );
      }
      return {
        result: certificates.map(({ id, is_new }) => ({ id, is_new })),
        subject: {
          type: 'certificate',
          id: certificates[0]?.id ?? null,
          name: certificates.map(({ name }) => name).join(', '),
        },
        changes: parsedCertificates
          .filter((_parsed, index) => certificates[index]?.is_new)
          .flatMap(parsed => listChanges(null, getAuditFields(parsed))),
        relatedIds: certificates.map(({ id }) => id),
        isUnchanged: !certificates.some(({ is_new }) => is_new),
      };
    },
  );
  const certificates = [];
  for (const { id, is_new } of savedCertificates) {
    certificates.push({
      ...(await getCertificate(db, actor.orgId, id, clock.now())),
      is_new,
    });
  }
  assert(certificates[0], 'parseCertificateFile returned no certificate');
  return { ...certificates[0], certificates };
}

export async function deleteCertificate(
  context: ServerContext,
  actor: Actor,
  certificateId: string,
  requestId: string | undefined,
): Promise<void> {
  await runAdminWrite(
    context,
    actor,
    { action: 'certificate.delete', requestId },
    async ({ transaction, orgId, now }) => {
      await lockAssignments(transaction, orgId);
      const certificate = await getCertificate(
        transaction,
        orgId,
        certificateId,
        now,
      );
      if (certificate.policy_count > 0) {
        throw new ApiError('certificate_in_use', 'Certificate in use');
      }
      await deletePayloadFiles(transaction, { certificate_id: certificateId });
      await transaction
        .deleteFrom('certificates')
        .where('id', '=', certificateId)
        .execute();
      return {
        result: null,
        subject: {
          type: 'certificate',
          id: certificateId,
          name: certificate.name,
        },
        changes: listChanges(getAuditFields(certificate), null),
      };
    },
  );
}
