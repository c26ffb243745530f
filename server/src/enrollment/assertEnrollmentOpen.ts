import { createEnrollmentClosedError } from '../auth/authenticateToken';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/ApiError';

/** Throws 404 when no enrollment matches `columns`, and 410 when it is closed. */
export async function assertEnrollmentOpen(
  db: Database,
  columns: { id: string; user_id?: string },
): Promise<void> {
  const enrollment = await db
    .selectFrom('enrollments')
    .select('ended_at')
    .where(eb => eb.and(columns))
    .executeTakeFirstOrThrow(() => createNotFoundError('Enrollment'));
  if (enrollment.ended_at !== null) {
    throw createEnrollmentClosedError();
  }
}
