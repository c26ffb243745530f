import type { EnrollmentCode } from '@tabard/contract';
import type { ServerContext } from '../context';
import { getCode } from './listCodes';

export async function revokeCode(
  context: ServerContext,
  orgId: string,
  code: string,
): Promise<EnrollmentCode> {
  await context.db
    .updateTable('enrollment_codes')
    .set({ revoked: true })
    .where('org_id', '=', orgId)
    .where('code', '=', code)
    .execute();
  return getCode(context, orgId, code);
}
