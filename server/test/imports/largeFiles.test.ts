import { expect, it } from 'vitest';
import {
  enrollTablet,
  enrollTaggedTablet,
  listAssets,
} from '../assets/assetRequests';
import { forceRetireDevice } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';
import { applyImport, previewImport } from './importRequests';

it('writes every batch', async () => {
  const { adminClient } = await createTestServer();
  const tags = Array.from({ length: 1501 }, (_value, index) => `TAB-${index}`);

  await applyImport(adminClient, 'assets', ['asset_tag', ...tags]);

  expect((await getData(adminClient.get('/assets/summary'))).total).toBe(1501);
});

it('writes no batch when a row of a later batch is refused', async () => {
  const { adminClient } = await createTestServer();
  const tags = Array.from({ length: 1500 }, (_value, index) => `TAB-${index}`);

  const result = applyImport(adminClient, 'assets', [
    'asset_tag',
    ...tags,
    'TAB-0',
  ]);

  await expect(result).rejects.toThrow('is already on line 2');
  expect(await listAssets(adminClient)).toEqual([]);
});

it('has the previewed effect when a link replaces the device of a much later row', async () => {
  const { adminClient } = await createTestServer();
  const { device: oldDevice } = await enrollTaggedTablet(adminClient);
  await forceRetireDevice(adminClient, oldDevice.id);
  const newDevice = await enrollTablet(adminClient);
  const lines = [
    'serial,asset_tag',
    `${newDevice.serial},TAB-7`,
    ...Array.from({ length: 1500 }, (_value, index) => `,NEW-${index}`),
    `${oldDevice.serial},TAB-7`,
  ];
  const preview = await previewImport(adminClient, 'assets', lines);

  const { counts } = await applyImport(adminClient, 'assets', lines);

  expect(counts).toEqual(preview.counts);
});
