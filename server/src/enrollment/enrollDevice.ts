import type { EnrollRequest, EnrollResponse } from '@tabard/contract';
import { sql } from 'kysely';
import { createAlerts } from '../alerts/alerts';
import { createEnrollmentClosedError } from '../auth/authenticateToken';
import type { Session } from '../auth/Session';
import { bindSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { getDeviceView } from '../deviceState/deviceView';
import { LostDeviceError } from './enrollAsset';
import { openEnrollment, type Enrollment } from './openEnrollment';
import { assertCodeActive, consumeCode, getEnteredCode } from './redeemCode';

/** Concurrent repeats of `requestId` wait for the advisory lock and then find the first one's row. */
async function findEnrollmentByRequestId(
  transaction: DatabaseTransaction,
  userId: string,
  requestId: string,
): Promise<Enrollment | undefined> {
  const lockName = `enroll:${userId}:${requestId}`;
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
    transaction,
  );
  const enrollment = await transaction
    .selectFrom('enrollments')
    .select(['id', 'device_id', 'ended_at'])
    .where('user_id', '=', userId)
    .where('request_id', '=', requestId)
    .executeTakeFirst();
  if (enrollment?.ended_at) {
    throw createEnrollmentClosedError();
  }
  return enrollment;
}

async function startSession(
  transaction: DatabaseTransaction,
  session: Session,
  enrollment: Enrollment,
  now: Date,
): Promise<EnrollResponse> {
  await bindSession(transaction, session.id, enrollment.id, now);
  const { device } = await getDeviceView(transaction, enrollment.device_id);
  return { enrollment_id: enrollment.id, device };
}

export async function enrollDevice(
  context: ServerContext,
  session: Session,
  request: EnrollRequest,
): Promise<EnrollResponse> {
  const { db, clock } = context;
  const enteredCode = await getEnteredCode(context, session, request.code);
  try {
    return await db.transaction().execute(async transaction => {
      const earlierEnrollment =
        request.request_id &&
        (await findEnrollmentByRequestId(
          transaction,
          session.userId,
          request.request_id,
        ));
      const now = clock.now();
      if (earlierEnrollment) {
        return startSession(transaction, session, earlierEnrollment, now);
      }
      assertCodeActive(enteredCode);
      const enrollment = await openEnrollment(
        transaction,
        session,
        request,
        now,
      );
      const response = await startSession(
        transaction,
        session,
        enrollment,
        now,
      );
      await consumeCode(transaction, request.code, now);
      return response;
    });
  } catch (error) {
    if (error instanceof LostDeviceError) {
      await db
        .transaction()
        .execute(transaction =>
          createAlerts(transaction, [error.alert], clock.now()),
        );
    }
    throw error;
  }
}
