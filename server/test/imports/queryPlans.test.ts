import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { matchRows } from '../../src/imports/assets/matchAssets';
import { createAdminClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';

const ASSET_COUNT = 5000;

async function insertAssets(db, orgId) {
  await sql`
    INSERT INTO assets (org_id, asset_tag, hardware_serial)
    SELECT ${orgId}, 'TAB-' || number, 'S' || number FROM generate_series(1, ${ASSET_COUNT}) AS number
  `.execute(db);
}

async function countAssetsRead(transaction) {
  const { rows } = await sql`
    SELECT seq_tup_read + idx_tup_fetch AS row_count FROM pg_stat_xact_user_tables WHERE relname = 'assets'
  `.execute(transaction);
  return rows[0].row_count;
}

it('matches a batch without scanning a register that is newer than the statistics', async () => {
  const server = await createTestServer();
  const { db } = server.context;
  await insertAssets(db, server.adminClient.account.org_id);
  await sql`ANALYZE assets`.execute(db);
  const orgId = (await createAdminClient(server)).account.org_id;
  await insertAssets(db, orgId);
  const rows = Array.from({ length: 500 }, (_value, index) => ({
    fields: { asset_tag: `TAB-${index}`, hardware_serial: `S${index}` },
  }));

  const readCount = await db.transaction().execute(async transaction => {
    const earlierCount = await countAssetsRead(transaction);
    await matchRows(transaction, orgId, rows);
    return (await countAssetsRead(transaction)) - earlierCount;
  });

  expect(readCount).toBeGreaterThan(0);
  expect(readCount).toBeLessThan(ASSET_COUNT);
});
