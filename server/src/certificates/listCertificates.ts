import type { Certificate, Page, PageQuery } from '@tabard/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { listPageByName } from '../db/listPage';
import { getValidity } from '../deviceState/certificateExpiry';

export async function listCertificates(
  { db, clock }: ServerContext,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<Certificate>> {
  const query = db
    .selectFrom('certificates')
    .selectAll()
    .select(
      sql<number>`(SELECT count(*) FROM policy_certificates WHERE certificate_id = certificates.id)`.as(
        'policy_count',
      ),
    )
    .where('org_id', '=', orgId);
  const { items, next_cursor } = await listPageByName(query, pageQuery);
  return {
    items: items.map(item => ({
      ...item,
      validity: getValidity(item.expires_at, clock.now()),
    })),
    next_cursor,
  };
}
