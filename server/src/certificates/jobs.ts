import { createAlerts } from '../alerts/createAlerts';
import { updateDevicesInBatches } from '../compliance/updateDevicesInBatches';
import type { ServerContext } from '../context';
import { matchCertificateWarning } from '../devices/matchWarning';
import type { ScheduledJob } from '../jobs/startJobs';
import { applyPolicies } from '../policies/applyPolicies';

export async function cancelExpiredItems(
  context: ServerContext,
): Promise<void> {
  const rows = await context.db
    .selectFrom('action_items')
    .select('device_id')
    .distinct()
    .where('payload_expires_at', '<=', context.clock.now().toISOString())
    .where('state', '<>', 'cancelled')
    .execute();
  await updateDevicesInBatches(
    context,
    rows.map(row => row.device_id),
    applyPolicies,
  );
}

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
      .where(matchCertificateWarning('certificate_expiring', now))
      .forKeyShare('certificates')
      .execute();
    await createAlerts(
      transaction,
      certificates.map(({ id, org_id, name, expires_at, time_zone }) => ({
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

export const CERTIFICATE_JOBS: readonly ScheduledJob[] = [
  { name: 'cancel-expired-items', cron: '* * * * *', run: cancelExpiredItems },
  {
    name: 'alert-expiring-certificates',
    cron: '* * * * *',
    run: alertExpiringCertificates,
  },
];
