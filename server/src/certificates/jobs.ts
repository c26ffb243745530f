import { createAlerts } from '../alerts/alerts';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import type { ScheduledJob } from '../jobs/startJobs';
import { getValidity } from '../deviceState/certificateExpiry';

function formatDate(isoTime: string, timeZone: string): string {
  return new Date(isoTime).toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone,
  });
}

/** Raises one alert for each certificate that has entered its warning period. */
export async function alertExpiringCertificates({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  await db.transaction().execute(async transaction => {
    const certificates = await transaction
      .selectFrom('certificates')
      .innerJoin('organisations', 'organisations.id', 'certificates.org_id')
      .selectAll('certificates')
      .select('time_zone')
      .forKeyShare('certificates')
      .execute();
    await createAlerts(
      transaction,
      certificates
        .filter(({ expires_at }) => getValidity(expires_at, now) === 'expiring')
        .map(({ id, org_id, name, expires_at, time_zone }) => ({
          org_id,
          type: 'certificate_expiring',
          title: 'Certificate expiring',
          body: `'${name}' expires on ${formatDate(expires_at, time_zone)}. Replace it in the policies that use it.`,
          certificate_id: id,
          deduplication_key: `certificate_expiring:${id}`,
        })),
      now,
    );
  });
}

/** Marks the certificate's alert as read, once no policy needs the certificate. */
export async function closeExpiryAlert(
  transaction: DatabaseTransaction,
  certificateId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('alerts')
    .set({ read_at: now })
    .where('certificate_id', '=', certificateId)
    .where('read_at', 'is', null)
    .execute();
}

export const CERTIFICATE_ALERT_JOB: ScheduledJob = {
  name: 'alert-expiring-certificates',
  cron: '* * * * *',
  run: alertExpiringCertificates,
};
