import { stringify } from 'csv-stringify/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { listRefusals } from '../../src/imports/ImportReport';
import {
  createAsset,
  enrollTablet,
  enrollTaggedTablet,
  listAssets,
} from '../assets/assetRequests';
import { exportRecords, listDeviceNames } from '../fleet/fixtures';
import { listEvents } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { applyImport, previewImport } from './importRequests';

const ASSET_FIELDS = {
  asset_tag: '0007',
  hardware_serial: 'DMPX7',
  model: 'iPad Air 11-inch',
  purchase_date: '2026-03-25',
  warranty_end_date: '2029-03-04',
  cost_centre: 'Logistics',
  phone_number: '+44 7700 900147',
  asset_state: 'in_repair',
};
const ASSET_LINES = [
  Object.keys(ASSET_FIELDS).join(),
  Object.values(ASSET_FIELDS).join(),
];

let adminClient;

beforeEach(async () => {
  ({ adminClient } = await createTestServer());
});

function importAssets(content, options) {
  return applyImport(adminClient, 'assets', content, options);
}

function previewAssets(content) {
  return previewImport(adminClient, 'assets', content);
}

async function editExport(cellsByHeading) {
  const records = await exportRecords(adminClient);
  return [
    stringify(
      records.map(record => ({ ...record, ...cellsByHeading })),
      { header: true },
    ),
  ];
}

describe("a company's spreadsheet", () => {
  it('adds an asset with every field', async () => {
    await importAssets(ASSET_LINES);

    expect(await listAssets(adminClient)).toMatchObject([ASSET_FIELDS]);
  });

  it('reads other headings and spellings', async () => {
    await importAssets([
      'Asset No.;Serial Number;Model Name;Purchased;Warranty Expires;Cost Center;Mobile;Status',
      '="0007";DMPX7;iPad Air 11-inch;25/03/2026;04/03/2029;Logistics;\'+44 7700 900147;Out for Repair',
    ]);

    expect(await listAssets(adminClient)).toMatchObject([ASSET_FIELDS]);
  });

  it('changes nothing the second time', async () => {
    await importAssets(ASSET_LINES);

    const { counts } = await importAssets(ASSET_LINES);

    expect(counts).toEqual({ added: 0, changed: 0, unchanged: 1, refused: 0 });
  });

  it('keeps a field whose cell is empty or a placeholder', async () => {
    await importAssets(ASSET_LINES);

    await importAssets(['asset_tag,cost_centre,phone_number', '0007,,n/a']);

    expect(await listAssets(adminClient)).toMatchObject([ASSET_FIELDS]);
  });

  it('gives a new tag to the asset with the hardware serial', async () => {
    await importAssets(ASSET_LINES);

    await importAssets(['asset_tag,hardware_serial', 'TAB-8,DMPX7']);

    expect(await listAssets(adminClient)).toMatchObject([
      { ...ASSET_FIELDS, asset_tag: 'TAB-8' },
    ]);
  });

  it('previews the old and new value of a change', async () => {
    await importAssets(ASSET_LINES);

    const { rows } = await previewAssets([
      'asset_tag,cost_centre',
      '0007,Sales',
    ]);

    expect(rows).toEqual([
      {
        line_number: 2,
        outcome: 'changed',
        name: '0007',
        details: ['Cost centre: Logistics → Sales'],
      },
    ]);
  });

  it('ignores a State column that holds addresses', async () => {
    const preview = await previewAssets(['Tag,State', 'TAB-1,Ohio']);

    expect(preview).toMatchObject({
      counts: { added: 1 },
      ignored_columns: ['State'],
    });
  });

  it('gives the reason for each refused row', async () => {
    await createAsset(adminClient, { asset_tag: 'TAB-1' });
    await createAsset(adminClient, {
      asset_tag: 'TAB-2',
      hardware_serial: 'S2',
    });

    const preview = await previewAssets([
      'asset_tag,hardware_serial,phone_number,asset_state',
      'TAB-1,S2,,',
      'TAB-3,,,',
      'tab-3,,,',
      ',,,lost',
      'TAB-4,,4.47701E+11,sold',
    ]);

    expect(listRefusals(preview)).toEqual([
      "Line 2: its tag and serial name different tablets: the asset 'TAB-1' and the asset 'TAB-2'",
      'Line 4: the tag or serial of "tab-3" is already on line 3',
      'Line 5: Enter an asset tag or a hardware serial',
      expect.stringContaining(
        'Line 6: phone_number "4.47701E+11": A spreadsheet has rounded it',
      ),
      'Line 6: asset_state "sold": Choose in use, in stock, in repair or lost',
    ]);
  });

  it('refuses a second row about a device without a tag', async () => {
    const { serial } = await enrollTablet(adminClient);

    const preview = await previewAssets([
      'serial,asset_tag',
      `${serial},TAB-1`,
      `${serial},TAB-2`,
    ]);

    expect(listRefusals(preview)).toEqual([
      'Line 3: the tag or serial of "TAB-2" is already on line 2',
    ]);
  });
});

describe('date order', () => {
  it.each([
    ['25/03/2026', '2026-03-04'],
    ['03/25/2026', '2026-04-03'],
  ])('is settled by a later cell %s', async (laterCell, expectedDate) => {
    await importAssets([
      'asset_tag,purchase_date',
      'A,04/03/2026',
      `B,${laterCell}`,
    ]);

    const [asset] = await listAssets(adminClient);
    expect(asset.purchase_date).toBe(expectedDate);
  });

  it.each([
    ['no cell settles it', []],
    ['cells disagree', ['B,25/03/2026', 'C,03/25/2026']],
  ])('is asked for when %s', async (_title, otherRows) => {
    const preview = await previewAssets([
      'asset_tag,purchase_date',
      'A,04/03/2026',
      ...otherRows,
    ]);

    expect(preview).toMatchObject({
      counts: { refused: 1 },
      missing_options: ['date_order'],
    });
  });

  it('can be chosen by the admin', async () => {
    await importAssets(['asset_tag,purchase_date', 'A,04/03/2026'], {
      date_order: 'month_first',
    });

    expect(await listAssets(adminClient)).toMatchObject([
      { purchase_date: '2026-04-03' },
    ]);
  });
});

describe("Tabard's own export", () => {
  it('changes nothing as it is', async () => {
    await enrollTaggedTablet(adminClient, ASSET_FIELDS);
    await enrollTablet(adminClient);
    const { bytes } = await adminClient.get('/devices/export');

    const { counts } = await importAssets(bytes);

    expect(counts).toEqual({ added: 0, changed: 0, unchanged: 2, refused: 0 });
  });

  it('changes nothing after a spreadsheet has dropped zeros and signs', async () => {
    await enrollTaggedTablet(adminClient, ASSET_FIELDS);

    const { counts } = await importAssets(
      await editExport({ 'Asset tag': '7', 'Phone number': '447700900147' }),
    );

    expect(counts.unchanged).toBe(1);
  });

  it("records an edited cell in the device's history", async () => {
    const { device } = await enrollTaggedTablet(adminClient, ASSET_FIELDS);

    await importAssets(await editExport({ 'Cost centre': 'Sales' }));

    const [event] = await listEvents(adminClient, device.id);
    expect(event).toMatchObject({
      field: 'cost_centre',
      old_value: 'Logistics',
      new_value: 'Sales',
      actor: { display_name: 'Test Admin' },
    });
  });

  it('makes a device searchable by the tag that was filled in', async () => {
    await enrollTablet(adminClient);

    await importAssets(await editExport({ 'Asset tag': 'TAB-9' }));

    expect(await listDeviceNames(adminClient, { search: 'TAB-9' })).toEqual([
      'Van 7',
    ]);
  });

  it('links a device to the purchased asset whose tag was filled in', async () => {
    const asset = await createAsset(adminClient, ASSET_FIELDS);
    const device = await enrollTablet(adminClient);

    await importAssets(await editExport({ 'Asset tag': asset.asset_tag }));

    expect(await listAssets(adminClient)).toMatchObject([
      {
        ...ASSET_FIELDS,
        id: asset.id,
        asset_state: 'in_use',
        device: { id: device.id },
      },
    ]);
  });
});
