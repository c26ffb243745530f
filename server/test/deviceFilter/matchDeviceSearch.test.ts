import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMemberClient } from '../support/accounts';
import { forceRetireDevice } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import { createNamedDevice, listDeviceNames } from '../fleet/fixtures';

const DEVICE_NAME = 'Søren’s iPad – Hauptstraße';

async function createSearchableDevice(adminClient) {
  const memberClient = await createMemberClient(adminClient, {
    display_name: "Jörg O'Neill",
    email: `logistics.lead@${randomUUID()}.example.com`,
  });
  const device = await createNamedDevice(adminClient, DEVICE_NAME, {
    serial: 'TB7K-2Q01',
    memberClient,
  });
  await adminClient.patch(`/devices/${device.id}`, { asset_tag: 'IT/0042' });
  return device;
}

it.each([
  ['another case', 'IPAD'],
  ['part of a word', 'haupt'],
  ['a plain letter for ø', 'soren'],
  ['ss for ß', 'hauptstrasse'],
  ['a straight apostrophe for a curly one', "Søren's"],
  ['a curly apostrophe for a straight one', 'O’Neill'],
  ['no apostrophe', 'oneill'],
  ['no accent', 'jorg'],
  ['a decomposed accent', 'Jo\u0308rg'],
  ['the serial without its hyphen', 'tb7k2q01'],
  ['the asset tag with other punctuation', 'it-0042'],
  ['the e-mail address', 'logistics.lead@'],
  ['words in another order', 'neill jörg'],
  ['words from several fields', 'jorg  ipad tb7k'],
  ['punctuation between words', 'ipad - hauptstraße'],
])('finds a device by %s', async (_description, search) => {
  const { adminClient } = await createTestServer();
  await createSearchableDevice(adminClient);
  await createNamedDevice(adminClient, 'Other');

  expect(await listDeviceNames(adminClient, { search })).toEqual([DEVICE_NAME]);
});

it.each([
  ['one word is absent', 'jorg galaxy'],
  ['% would be a wildcard', 'h%strasse'],
  ['_ would be a wildcard', 'ha_pt'],
  ['a word spans two fields', 'strassetb7k'],
  ['the term is %', '%'],
  ['the term is a backslash', '\\'],
  ['the term is only punctuation', '?! ...'],
])('finds nothing when %s', async (_description, search) => {
  const { adminClient } = await createTestServer();
  await createSearchableDevice(adminClient);

  expect(await listDeviceNames(adminClient, { search })).toEqual([]);
});

it.each([
  ['Склад 3', 'склад'],
  ['倉庫タブレット', '倉庫'],
  ['Packing 📦', '📦'],
  ['100% charged', '%'],
])('finds %s by %s', async (name, search) => {
  const { adminClient } = await createTestServer();
  await createNamedDevice(adminClient, name);
  await createNamedDevice(adminClient, 'Other');

  expect(await listDeviceNames(adminClient, { search })).toEqual([name]);
});

it('treats an empty search as no filter', async () => {
  const { adminClient } = await createTestServer();
  await createNamedDevice(adminClient, 'Dock 1');

  expect(await listDeviceNames(adminClient, { search: '' })).toEqual([
    'Dock 1',
  ]);
});

it('finds a device by the name that it last reported', async () => {
  const { adminClient } = await createTestServer();
  const device = await createSearchableDevice(adminClient);

  await device.checkIn({ inventory: { ...device.inventory, name: 'Kiosk' } });

  expect(await listDeviceNames(adminClient, { search: 'kiosk' })).toEqual([
    'Kiosk',
  ]);
});

it('follows a rename of the assigned user', async () => {
  const { adminClient } = await createTestServer();
  const device = await createSearchableDevice(adminClient);

  await adminClient.patch(`/members/${device.client.account.user_id}`, {
    display_name: 'Jörg Winter',
  });

  expect(await listDeviceNames(adminClient, { search: 'winter' })).toEqual([
    DEVICE_NAME,
  ]);
  expect(await listDeviceNames(adminClient, { search: 'neill' })).toEqual([]);
});

it('no longer finds a device by its previous user', async () => {
  const { adminClient } = await createTestServer();
  const { serial } = await createSearchableDevice(adminClient);

  await createNamedDevice(adminClient, DEVICE_NAME, { serial });

  expect(await listDeviceNames(adminClient, { search: 'neill' })).toEqual([]);
});

it('does not match a short word inside a system id', async () => {
  const { adminClient } = await createTestServer();
  const memberClient = await createMemberClient(adminClient, {
    email: 'driver@example.com',
  });
  for (const name of ['Van 7', 'Van 8', 'Van 17']) {
    await createNamedDevice(adminClient, name, {
      serial: `7${randomUUID()}`,
      memberClient,
    });
  }

  expect(await listDeviceNames(adminClient, { search: 'Van 7' })).toEqual([
    'Van 7',
    'Van 17',
  ]);
});

it('finds a whole serial that is short', async () => {
  const { adminClient } = await createTestServer();
  await createNamedDevice(adminClient, 'Tablet', { serial: 'Q1' });

  expect(await listDeviceNames(adminClient, { search: 'q1' })).toEqual([
    'Tablet',
  ]);
});

it('lists an exact name, tag or serial before other matches', async () => {
  const { adminClient } = await createTestServer();
  await createNamedDevice(adminClient, 'Airport Dock 1');
  await createNamedDevice(adminClient, 'Dock 1');
  await createNamedDevice(adminClient, 'Serial', { serial: 'DOCK1' });
  const device = await createNamedDevice(adminClient, 'Tag');
  await adminClient.patch(`/devices/${device.id}`, { asset_tag: 'DOCK-1' });

  expect(await listDeviceNames(adminClient, { search: 'dock 1' })).toEqual([
    'Dock 1',
    'Serial',
    'Tag',
    'Airport Dock 1',
  ]);
});

it('counts a retired device that matches by its tag', async () => {
  const { adminClient } = await createTestServer();
  const device = await createSearchableDevice(adminClient);
  await forceRetireDevice(adminClient, device.id);

  const { data } = await adminClient.get('/devices/count', {
    search: 'IT/0042',
    status: 'retired',
  });

  expect(data.device_count).toBe(1);
});
