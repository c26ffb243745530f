import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { enrollTaggedTablet } from '../assets/assetRequests';
import { buildImportBody } from '../imports/importRequests';
import { createMemberClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { createEnrollmentCode } from '../support/devices';
import { runOverlappingRequests } from '../support/waitForBlockedQueries';

/** The two tablets are in the order of their assets' ids, which is the order of a bulk change's locks. */
async function createServerWithTaggedTablets() {
  const server = await createTestServer();
  const tablets = [
    await enrollTaggedTablet(server.adminClient, { asset_tag: 'TAB-1' }),
    await enrollTaggedTablet(server.adminClient, { asset_tag: 'TAB-2' }),
  ].sort((first, second) => (first.asset.id < second.asset.id ? -1 : 1));
  return { ...server, tablets };
}

/** Returns a function that sends the request. */
async function prepareEnrollment(adminClient, { serial }, { asset_tag }) {
  const { code } = await createEnrollmentCode(adminClient);
  const memberClient = await createMemberClient(adminClient);
  return () => memberClient.post('/enroll', { code, serial, asset_tag });
}

function changeStates(adminClient, assets) {
  return adminClient.patch('/assets', {
    asset_ids: assets.map(asset => asset.id),
    asset_state: 'in_repair',
  });
}

function importCostCentres(adminClient, assets) {
  return adminClient.post(
    '/imports',
    buildImportBody('assets', [
      'asset_tag,cost_centre',
      ...assets.map(asset => `${asset.asset_tag},Logistics`),
    ]),
  );
}

it.each([
  ['a bulk state change', changeStates],
  ['an import', importCostCentres],
])(
  "enrolls a tablet again with another asset's tag during %s of both assets",
  async (_title, changeAssets) => {
    const { adminClient, context, tablets } =
      await createServerWithTaggedTablets();
    const [first, second] = tablets;

    const responses = await runOverlappingRequests(
      context,
      sql`SELECT FROM assets WHERE id = ${first.asset.id} FOR UPDATE`,
      () => changeAssets(adminClient, [first.asset, second.asset]),
      await prepareEnrollment(adminClient, second.device, first.asset),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200]);
  },
);

it("enrolls two tablets again with each other's tags at once", async () => {
  const { adminClient, context, tablets } =
    await createServerWithTaggedTablets();
  const [first, second] = tablets;

  const responses = await runOverlappingRequests(
    context,
    sql`SELECT FROM assets WHERE id = ${first.asset.id} FOR UPDATE`,
    await prepareEnrollment(adminClient, first.device, second.asset),
    await prepareEnrollment(adminClient, second.device, first.asset),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});
