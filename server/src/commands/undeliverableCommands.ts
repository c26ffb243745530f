import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { ScheduledJob } from '../jobs/startJobs';
import { matchSignedOut } from './retirement';

/** Ends the open commands that no check-in will ever receive. */
export async function closeUndeliverableCommands({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  // These were queued while their enrollment was closing.
  await sql`
    UPDATE commands SET state = 'cancelled', done_at = ${now}, cancellation_reason = 'The enrollment had ended'
    FROM enrollments
    WHERE done_at IS NULL AND enrollments.id = enrollment_id AND ended_at IS NOT NULL
  `.execute(db);
  // These tablets signed out after their retirement was queued. Reconciliation completes a forced command.
  await sql`
    WITH forced AS (
      UPDATE commands SET result = '{"is_forced": true}'
      WHERE done_at IS NULL AND type = 'retire' AND result IS NULL AND ${matchSignedOut('commands.enrollment_id', now)}
      RETURNING device_id
    )
    INSERT INTO reconciliation_queue (device_id) SELECT device_id FROM forced
  `.execute(db);
}

export const COMMAND_CLEANUP_JOB: ScheduledJob = {
  name: 'close-undeliverable-commands',
  cron: '* * * * *',
  run: closeUndeliverableCommands,
};
