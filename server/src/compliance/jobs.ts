import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { ScheduledJob } from '../jobs/startJobs';
import { isCheckinOverdue } from './expectedReasons';
import { recomputeCompliance } from './recomputeCompliance';
import { updateDevicesInBatches } from './updateDevicesInBatches';

export async function markOverdueDevices(
  context: ServerContext,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM devices WHERE status <> 'retired' AND ${isCheckinOverdue(context.clock.now())}
    EXCEPT
    SELECT device_id FROM compliance_reasons WHERE code = 'checkin_overdue' AND resolved_at IS NULL
  `.execute(context.db);
  await updateDevicesInBatches(
    context,
    rows.map(row => row.id),
    recomputeCompliance,
  );
}

export const COMPLIANCE_JOBS: readonly ScheduledJob[] = [
  { name: 'mark-overdue-devices', cron: '* * * * *', run: markOverdueDevices },
];
