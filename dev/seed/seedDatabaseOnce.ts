import type { ServerContext } from '@tabard/server/src/context';
import type { Database } from '@tabard/server/src/db/database';
import { sql } from 'kysely';
import { COMPANY_NAME } from './members';
import { seedCompany } from './seedCompany';

// The seed spans thousands of transactions. This table exists from before the first until after the last.
const MARKER_TABLE = 'unfinished_seed';

async function isSeedUnfinished(db: Database): Promise<boolean> {
  const { rows } =
    await sql`SELECT FROM pg_tables WHERE tablename = ${MARKER_TABLE}`.execute(
      db,
    );
  return rows.length > 0;
}

async function seedUnlessPopulated(
  context: ServerContext,
): Promise<string | undefined> {
  const { db } = context;
  const organisations = await db
    .selectFrom('organisations')
    .select(['id', 'name'])
    .execute();
  const demoOrgId = organisations.find(({ name }) => name === COMPANY_NAME)?.id;
  if (demoOrgId && !(await isSeedUnfinished(db))) {
    return demoOrgId;
  }
  if (organisations.some(({ id }) => id !== demoOrgId)) {
    return undefined;
  }

  console.log(`Seeding ${COMPANY_NAME}...`);
  await sql`CREATE TABLE IF NOT EXISTS ${sql.table(MARKER_TABLE)} ()`.execute(
    db,
  );
  if (demoOrgId) {
    await sql`TRUNCATE organisations CASCADE`.execute(db);
  }
  const orgId = await seedCompany(context);
  await db.schema.dropTable(MARKER_TABLE).execute();
  return orgId;
}

/**
 * Returns the demo company's organisation id, after seeding it or redoing an interrupted seed.
 * A database that holds another organisation is never seeded, which returns undefined.
 */
export async function seedDatabaseOnce(
  context: ServerContext,
): Promise<string | undefined> {
  const lockClient = await context.pool.connect();
  try {
    // Without the lock, a second process would treat a running seed as interrupted.
    await lockClient.query('SELECT pg_advisory_lock(hashtext($1))', [
      MARKER_TABLE,
    ]);
    return await seedUnlessPopulated(context);
  } finally {
    // `true` closes the connection, which releases its lock.
    lockClient.release(true);
  }
}
