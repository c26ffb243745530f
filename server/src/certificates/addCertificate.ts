import type { Certificate, NewCertificate } from '@tabard/contract';
import type { ServerContext } from '../context';
import { getValidity } from '../deviceState/certificateExpiry';
import { storePayload } from '../payloads/payloadStorage';
import { renderCertificate } from '../payloads/renderPayloads';
import { parseCertificate } from './parseCertificate';

/** `input.password` only opens a PKCS#12 file to read its certificate. It is not stored. */
export async function addCertificate(
  { db, clock, config }: ServerContext,
  orgId: string,
  input: NewCertificate,
): Promise<Certificate> {
  const now = clock.now();
  const { content, ...fields } = await parseCertificate(
    Buffer.from(input.content_base64, 'base64'),
    input.password ?? '',
  );
  return db.transaction().execute(async transaction => {
    const certificate = await transaction
      .insertInto('certificates')
      .values({ ...fields, org_id: orgId, name: input.name, created_at: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    const { id, expires_at } = certificate;
    await storePayload(
      transaction,
      config.encryptionKey,
      { org_id: orgId, certificate_id: id, expires_at },
      renderCertificate(certificate, content),
    );
    return {
      ...certificate,
      validity: getValidity(expires_at, now),
      policy_count: 0,
    };
  });
}
