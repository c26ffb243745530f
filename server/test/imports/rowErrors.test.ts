import { expect, it } from 'vitest';
import { listRefusals } from '../../src/imports/ImportReport';
import { createTestServer } from '../support/createTestServer';
import { previewImport } from './importRequests';

it.each([
  [
    'assets',
    ['Hardware serial,Device ID', 'DMPX1,TB1'],
    'Line 2: Device ID "TB1" matches no device',
  ],
  [
    'members',
    ['Mail,UPN,Name', 'ada@example.org,,Ada', ',ada@example.org,Ada'],
    'Line 3: UPN "ada@example.org" is already on line 2',
  ],
  [
    'usage',
    ['Asset No.,Wireless number,Data MB', 'TAB-7,4155550147,850'],
    'Line 2: Asset No. "TAB-7" with Wireless number "4155550147" matches no device',
  ],
  [
    'usage',
    ['Asset No.,Data MB', 'TAB-7,many'],
    'Line 2: Data MB "many": Enter an amount in MB as a plain number, such as 850 or 0',
  ],
])(
  "names a refused cell by the file's own heading when importing %s as %j",
  async (kind, lines, expectedRefusal) => {
    const { adminClient } = await createTestServer();

    const preview = await previewImport(adminClient, kind, lines);

    expect(listRefusals(preview)).toEqual([expectedRefusal]);
  },
);
