import type { Certificate, Page, PageQuery } from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db/database';
import { selectJsonArray } from '../db/jsonSelections';
import { listPageByName } from '../db/listPage';
import { getValidity } from '../deviceState/certificateExpiry';
import { createNotFoundError } from '../http/ApiError';

type CertificateRow = Omit<Certificate, 'validity' | 'policy_count'>;

export function addValidity<
  Row extends Pick<Certificate, 'valid_from' | 'expires_at'>,
>(row: Row, now: Date): Row & Pick<Certificate, 'validity'> {
  const isInFuture = row.valid_from !== null && new Date(row.valid_from) > now;
  return {
    ...row,
    validity: isInFuture ? 'not_yet_valid' : getValidity(row.expires_at, now),
  };
}

function buildCertificate(row: CertificateRow, now: Date): Certificate {
  return { ...addValidity(row, now), policy_count: row.policies.length };
}

function selectCertificates(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'certificates', CertificateRow> {
  const policies = selectJsonArray<Certificate['policies'][number]>(sql`
    SELECT id, name FROM policy_certificates JOIN policies ON policies.id = policy_id
    WHERE certificate_id = certificates.id ORDER BY name COLLATE natural_order
  `);
  return db
    .selectFrom('certificates')
    .selectAll()
    .select(policies.as('policies'))
    .where('org_id', '=', orgId);
}

export async function getCertificate(
  db: Database,
  orgId: string,
  certificateId: string,
  now: Date,
): Promise<Certificate> {
  const row = await selectCertificates(db, orgId)
    .where('id', '=', certificateId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Certificate'));
  return buildCertificate(row, now);
}

export async function listCertificates(
  { db, clock }: ServerContext,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<Certificate>> {
  const page = await listPageByName(selectCertificates(db, orgId), pageQuery);
  return {
    ...page,
    items: page.items.map(row => buildCertificate(row, clock.now())),
  };
}

/** Activity's label for each id. It has the expiry, because a renewed certificate often keeps its name. */
export async function loadCertificateLabels(
  db: Database,
  orgId: string,
): Promise<Map<string, string>> {
  const certificates = await db
    .selectFrom('certificates')
    .innerJoin('organisations', 'organisations.id', 'certificates.org_id')
    .select([
      'certificates.id',
      'certificates.name',
      sql<string>`to_char(expires_at AT TIME ZONE time_zone, 'FMDD Mon YYYY')`.as(
        'expiryDate',
      ),
    ])
    .where('org_id', '=', orgId)
    .execute();
  return new Map(
    certificates.map(({ id, name, expiryDate }) => [
      id,
      `${name} (until ${expiryDate})`,
    ]),
  );
}
