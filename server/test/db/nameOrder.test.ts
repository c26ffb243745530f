import { expect, it } from 'vitest';
import { createAsset } from '../assets/assetRequests';
import { createMemberClient } from '../support/accounts';
import { createCertificate } from '../support/certificates';
import { listAllPages } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import { createGroup } from '../support/groups';
import { createPolicy } from '../support/policies';

const SORTED_NAMES = ['Étage', 'Van 1', 'van 2', 'Van 10', 'Zone'];

it.each([
  [
    '/members',
    (client, name) => createMemberClient(client, { display_name: name }),
  ],
  [
    '/devices',
    (client, name) => createEnrolledDevice(client, { inventory: { name } }),
  ],
  ['/assets', (client, name) => createAsset(client, { asset_tag: name })],
  ['/policies', (client, name) => createPolicy(client, { name })],
  ['/certificates', (client, name) => createCertificate(client, { name })],
  ['/groups', createGroup],
])(
  'pages through %s with numbers by value and accents with their letter',
  async (path, createRecord) => {
    const { adminClient } = await createTestServer();
    for (const name of SORTED_NAMES.toReversed()) {
      await createRecord(adminClient, name);
    }

    const items = await listAllPages(adminClient, path);

    const names = items.map(item => item.name ?? item.display_name);
    expect(names.filter(name => name !== 'Test Admin')).toEqual(SORTED_NAMES);
  },
);
