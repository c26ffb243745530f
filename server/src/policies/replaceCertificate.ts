import {
  PAYLOAD_TYPE_LABELS,
  type Certificate,
  type CertificateReplacement,
  type ReplacementResult,
} from '@tabard/contract';
import { runAdminWrite, type Actor } from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import { closeExpiryAlert } from '../certificates/jobs';
import {
  getCertificate,
  loadCertificateLabels,
} from '../certificates/readCertificates';
import type { ServerContext } from '../context';
import { queuePolicyDevices } from '../deviceState/reconciliationQueue';
import { ApiError, createInvalidInputError } from '../http/ApiError';
import {
  loadPolicy,
  lockPolicyStore,
  saveNextVersion,
  type PolicyStore,
} from './policyStorage';
import { mapCertificateIds } from './profiles';

function createReplacementError(message: string): ApiError {
  return createInvalidInputError({ replacement_id: message });
}

function assertValidReplacement(
  certificate: Certificate,
  replacement: Certificate,
): void {
  if (replacement.id === certificate.id) {
    throw createReplacementError(
      'This is the same certificate. Choose the renewed one.',
    );
  }
  if (replacement.type !== certificate.type) {
    throw createReplacementError(
      `Choose one of the same kind: ${PAYLOAD_TYPE_LABELS[certificate.type]}`,
    );
  }
  if (replacement.validity === 'expired') {
    throw createReplacementError('This certificate has expired');
  }
  if (replacement.validity === 'not_yet_valid') {
    throw createReplacementError('This certificate is not valid yet');
  }
}

async function replaceInPolicy(
  store: PolicyStore,
  policyId: string,
  certificateId: string,
  replacementId: string,
): Promise<void> {
  const policy = await loadPolicy(store, policyId);
  const fields = mapCertificateIds(policy.fields, id =>
    id === certificateId ? replacementId : id,
  );
  try {
    await saveNextVersion(store, policy, fields, 'changed');
  } catch (error) {
    // The request has none of the policy's fields, so their errors move to `replacement_id`.
    const fieldErrors = error instanceof ApiError && error.body.field_errors;
    throw fieldErrors
      ? createReplacementError(
          `'${fields.name}' cannot use it. ${Object.values(fieldErrors).join(' ')}`,
        )
      : error;
  }
}

/** Edits every policy that uses the certificate, and queues only the payloads that carry it. */
export function replaceCertificate(
  context: ServerContext,
  actor: Actor,
  certificateId: string,
  {
    replacement_id: replacementId,
    request_id: requestId,
  }: CertificateReplacement,
): Promise<ReplacementResult> {
  return runAdminWrite(
    context,
    actor,
    { action: 'certificate.replace', requestId },
    async write => {
      const { transaction, orgId, now } = write;
      const store = await lockPolicyStore(context, write);
      const certificate = await getCertificate(
        transaction,
        orgId,
        certificateId,
        now,
      );
      assertValidReplacement(
        certificate,
        await getCertificate(transaction, orgId, replacementId, now),
      );
      const policyIds = certificate.policies.map(policy => policy.id);
      for (const policyId of policyIds) {
        await replaceInPolicy(store, policyId, certificateId, replacementId);
        await queuePolicyDevices(write, policyId);
      }
      await closeExpiryAlert(transaction, certificateId, now);
      const labelsById = await loadCertificateLabels(transaction, orgId);
      return {
        result: { policy_count: policyIds.length },
        subject: {
          type: 'certificate',
          id: certificateId,
          name: certificate.name,
        },
        changes: listChanges(
          { certificate: labelsById.get(certificateId) },
          {
            certificate: labelsById.get(replacementId),
            policies: certificate.policies.map(policy => policy.name),
          },
        ),
        relatedIds: [replacementId, ...policyIds],
        isUnchanged: policyIds.length === 0,
      };
    },
  );
}
