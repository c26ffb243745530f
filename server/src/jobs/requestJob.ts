import type { Pool } from 'pg';
import PgBoss from 'pg-boss';

/** Has one server process run the scheduled job `name` within about a second, or after its current run. */
export async function requestJob(pool: Pool, name: string): Promise<void> {
  // Without pg-boss's schema no server has started yet, and the first one to start runs every job.
  const { rowCount } = await pool.query(
    "SELECT FROM pg_namespace WHERE nspname = 'pgboss'",
  );
  if (rowCount === 1) {
    const boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
    });
    await boss.send(name, {});
  }
}
