import { expect } from 'vitest';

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
