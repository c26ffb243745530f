import { sql } from 'kysely';
import { expect } from 'vitest';
import { createMemberClient } from './accounts';
import { createEnrollmentCode } from './devices';
import { getData } from './TestClient';

/** Waits until exactly `expectedCount` queries in the test's database are waiting for a lock. */
export async function waitForBlockedQueries({ pool }, expectedCount) {
  async function countBlockedQueries() {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount;
  }
  await expect
    .poll(countBlockedQueries, { timeout: 30_000 })
    .toBe(expectedCount);
}

/** Starts each request once the previous one is blocked, and then releases the lock that `lockStatement` took. */
export async function runOverlappingRequests(
  context,
  lockStatement,
  ...requests
) {
  const pendingResponses = [];
  await context.db.transaction().execute(async transaction => {
    await lockStatement.execute(transaction);
    for (const sendRequest of requests) {
      pendingResponses.push(sendRequest());
      await waitForBlockedQueries(context, pendingResponses.length);
    }
  });
  return Promise.all(pendingResponses);
}

/** Starts `sendRequest` while another member's enrollment of `device` is about to commit. */
export async function runDuringEnrollment(
  { adminClient, context, device },
  sendRequest,
) {
  const { code } = await createEnrollmentCode(adminClient);
  const memberClient = await createMemberClient(adminClient);
  await runOverlappingRequests(
    context,
    sql`SELECT FROM enrollment_codes WHERE code = ${code} FOR UPDATE`,
    () =>
      getData(memberClient.post('/enroll', { code, serial: device.serial })),
    sendRequest,
  );
}
