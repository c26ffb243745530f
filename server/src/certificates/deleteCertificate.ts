import type { Database } from '../db/database';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { deletePayloadFiles } from '../payloads/payloadStorage';

export function deleteCertificate(
  db: Database,
  orgId: string,
  certificateId: string,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('certificates')
      .select('id')
      .where('org_id', '=', orgId)
      .where('id', '=', certificateId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Certificate'));
    const references = await transaction
      .selectFrom('policy_certificates')
      .select('policy_id')
      .where('certificate_id', '=', certificateId)
      .execute();
    if (references.length > 0) {
      throw new ApiError('certificate_in_use', 'Certificate in use');
    }
    await deletePayloadFiles(transaction, 'certificate_id', certificateId);
    await transaction
      .deleteFrom('certificates')
      .where('id', '=', certificateId)
      .execute();
  });
}
