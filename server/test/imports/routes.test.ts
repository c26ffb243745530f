import { MAX_IMPORT_FILE_BYTES, MAX_PREVIEW_ROWS } from '@tabard/contract';
import { expect, it } from 'vitest';
import { IMPORT_PASSWORD_JOB } from '../../src/imports/members/passwords';
import { MINUTE_MS } from '../../src/time';
import { createAsset, listAssets } from '../assets/assetRequests';
import { generateCredentials } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import { dumpDatabase } from '../support/dumpDatabase';
import { getData, TestClient } from '../support/TestClient';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries';
import { applyImport, buildImportBody, previewImport } from './importRequests';

const PARTLY_VALID_LINES = [
  'asset_tag,purchase_date',
  'TAB-1,2026-03-25',
  'TAB-2,soon',
];

const BLOCKED_PROGRESS = {
  label: 'Importing rows',
  done_count: 1000,
  total_count: 1001,
};

async function getProgress(client) {
  return (await getData(client.get('/imports/status'))).progress;
}

function listTags(tagCount) {
  return Array.from({ length: tagCount }, (_value, index) => `NEW-${index}`);
}

/** Runs `action` while an import has written its first batch and waits for the asset TAB-7. */
async function runDuringImport({ adminClient, context }, firstRows, action) {
  const { id } = await createAsset(adminClient);
  const lines = [
    'asset_tag,cost_centre',
    ...firstRows,
    ...listTags(1000),
    'TAB-7,Sales',
  ];
  let pendingImport;
  const result = await context.db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('assets')
      .select('id')
      .where('id', '=', id)
      .forUpdate()
      .execute();
    pendingImport = applyImport(adminClient, 'assets', lines);
    await waitForBlockedQueries(context, 1);
    return action();
  });
  await pendingImport;
  return result;
}

it('writes nothing in a preview', async () => {
  const { adminClient } = await createTestServer();

  await previewImport(adminClient, 'assets', ['asset_tag', 'TAB-1']);

  expect(await listAssets(adminClient)).toEqual([]);
});

it('counts every row of a preview and lists the first ones', async () => {
  const { adminClient } = await createTestServer();

  const preview = await previewImport(adminClient, 'assets', [
    'asset_tag',
    ...listTags(150),
  ]);

  expect(preview.counts.added).toBe(150);
  expect(preview.rows).toHaveLength(MAX_PREVIEW_ROWS);
});

it('imports no row when one is refused', async () => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.post(
    '/imports',
    buildImportBody('assets', PARTLY_VALID_LINES),
  );

  expect(response.status).toBe(422);
  expect(response.data.message).toContain('Line 3: purchase_date "soon"');
  expect(await listAssets(adminClient)).toEqual([]);
});

it('imports the other rows when asked to skip the refused ones', async () => {
  const { adminClient } = await createTestServer();

  await applyImport(adminClient, 'assets', PARTLY_VALID_LINES, {
    skips_refused_rows: true,
  });

  expect(await listAssets(adminClient)).toMatchObject([{ asset_tag: 'TAB-1' }]);
});

it('imports nothing when the effect is no longer the previewed one', async () => {
  const { adminClient } = await createTestServer();
  const lines = ['asset_tag,cost_centre', 'TAB-7,Sales'];
  const { counts } = await previewImport(adminClient, 'assets', lines);
  await createAsset(adminClient, { cost_centre: 'Logistics' });

  const response = await adminClient.post(
    '/imports',
    buildImportBody('assets', lines, { expected_counts: counts }),
  );

  expect(response.data.code).toBe('target_changed');
  expect(await listAssets(adminClient)).toMatchObject([
    { cost_centre: 'Logistics' },
  ]);
});

it('refuses a file above the size limit', async () => {
  const { adminClient } = await createTestServer();

  const result = previewImport(
    adminClient,
    'assets',
    Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1, 'a'),
  );

  await expect(result).rejects.toThrow('larger than 15 MB');
});

it('returns the first result and its passwords to a repeated request', async () => {
  const { adminClient } = await createTestServer();
  const lines = ['email,name', `${generateCredentials().email},Ada`];
  const { counts } = await previewImport(adminClient, 'members', lines);
  const options = { request_id: 'first', expected_counts: counts };
  const expectedResult = await applyImport(
    adminClient,
    'members',
    lines,
    options,
  );

  const result = await applyImport(adminClient, 'members', lines, options);

  expect(result).toEqual(expectedResult);
  expect(result.passwords).toHaveLength(1);
});

it('stores generated passwords encrypted', async () => {
  const { adminClient, context } = await createTestServer();

  const { passwords } = await applyImport(adminClient, 'members', [
    'email,name',
    `${generateCredentials().email},Ada`,
  ]);

  expect(await dumpDatabase(context.config.databaseUrl)).not.toContain(
    passwords[0].password,
  );
});

it('deletes generated passwords after an hour', async () => {
  const { adminClient, context, clock } = await createTestServer();
  await applyImport(adminClient, 'members', [
    'email,name',
    `${generateCredentials().email},Ada`,
  ]);
  clock.advanceTime(60 * MINUTE_MS);

  await IMPORT_PASSWORD_JOB.run(context);

  expect(
    await context.db.selectFrom('import_passwords').selectAll().execute(),
  ).toEqual([]);
});

it('reports the progress of a running import on another server process', async () => {
  const server = await createTestServer();
  const client = new TestClient(
    await createTestServer(),
    server.adminClient.tokens,
  );

  await runDuringImport(server, [], () =>
    expect.poll(() => getProgress(client)).toEqual(BLOCKED_PROGRESS),
  );
});

it('reports no progress once an import has failed', async () => {
  const { adminClient } = await createTestServer();

  await adminClient.post(
    '/imports',
    buildImportBody('assets', PARTLY_VALID_LINES),
  );

  expect(await getProgress(adminClient)).toBeNull();
});

it('reports no progress that is a minute old', async () => {
  const server = await createTestServer();
  const { adminClient, clock } = server;

  const progress = await runDuringImport(server, [], async () => {
    await expect.poll(() => getProgress(adminClient)).toEqual(BLOCKED_PROGRESS);
    clock.advanceTime(MINUTE_MS);
    return getProgress(adminClient);
  });

  expect(progress).toBeNull();
});

it('lets a tablet check in with a new name while an import holds its asset', async () => {
  const server = await createTestServer();
  const device = await createEnrolledDevice(server.adminClient);
  await server.adminClient.patch(`/devices/${device.id}`, {
    asset_tag: 'TAB-1',
  });

  const view = await runDuringImport(server, ['TAB-1,Sales'], () =>
    device.checkIn({ inventory: { ...device.inventory, name: 'Kiosk' } }),
  );

  expect(view.device.name).toBe('Kiosk');
});
