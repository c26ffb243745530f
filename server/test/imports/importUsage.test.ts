import { describe, expect, it } from 'vitest';
import { listRefusals } from '../../src/imports/ImportReport';
import { MINUTE_MS } from '../../src/time';
import { editDevice } from '../assets/assetRequests';
import { createAdminClient } from '../support/accounts';
import { forceRetireDevice } from '../support/commands';
import { listAlerts } from '../support/consoleQueries';
import { createEnrolledDevice } from '../support/devices';
import { createServerWithDataLimit, enterUsage } from '../support/usage';
import { applyImport, previewImport } from './importRequests';

const HEADER = 'Serial Number,Home (MB),Roaming (MB)';

function importUsage(adminClient, lines, options) {
  return applyImport(adminClient, 'usage', lines, options);
}

async function listUsageRefusals(adminClient, lines) {
  return listRefusals(await previewImport(adminClient, 'usage', lines));
}

async function getUsage(device) {
  return (await device.checkIn()).usage;
}

describe('totals', () => {
  it("sets those of each device's own current period", async () => {
    const { adminClient, device } = await createServerWithDataLimit({
      period_start_day: 25,
    });
    const otherDevice = await createEnrolledDevice(adminClient, {
      serial: 'TB7K2Q01',
    });

    await importUsage(adminClient, [
      HEADER,
      `${device.serial},850,20`,
      ' tb7k2q01 ,5,0',
    ]);

    expect(await getUsage(device)).toMatchObject({
      period_start: '2027-02-25',
      home_mb: 850,
      roaming_mb: 20,
      source: 'import',
    });
    expect(await getUsage(otherDevice)).toMatchObject({
      period_start: '2027-03-01',
      home_mb: 5,
    });
  });

  it('alerts the admins when one reaches a limit', async () => {
    const { adminClient, device } = await createServerWithDataLimit();

    await importUsage(adminClient, [HEADER, `${device.serial},1000,0`]);

    expect(await listAlerts(adminClient)).toMatchObject([
      { type: 'limit_reached', device_id: device.id },
    ]);
  });

  it('changes nothing when the same file is imported again', async () => {
    const { adminClient, clock, device } = await createServerWithDataLimit();
    const lines = [HEADER, `${device.serial},1200,0`];
    await importUsage(adminClient, lines);
    const { sync_version, usage } = await device.checkIn();
    clock.advanceTime(MINUTE_MS);

    const { counts } = await importUsage(adminClient, lines);

    expect(counts.changed).toBe(0);
    expect(await device.checkIn()).toMatchObject({ sync_version, usage });
  });

  it('keeps the roaming total when the file has no such column', async () => {
    const { adminClient, device } = await createServerWithDataLimit();
    await enterUsage(adminClient, device, { roaming_mb: 40 });

    await importUsage(adminClient, [
      'serial,Data Usage (MB)',
      `${device.serial},850`,
    ]);

    expect(await getUsage(device)).toMatchObject({
      home_mb: 850,
      roaming_mb: 40,
    });
  });
});

describe('amounts', () => {
  it.each([
    ['the other column', [HEADER, 'SERIAL,850.375,0.000']],
    ['another row', [HEADER, 'SERIAL,"850,375",0', 'OTHER,"1850,5",0']],
    [
      "the carrier's heading",
      ['Device ID,Cycle to Date Usage (MB)', 'SERIAL,850.375'],
    ],
    [
      'an empty roaming cell and a total',
      [HEADER, 'SERIAL,850.5,', 'Total,850.5,0'],
    ],
  ])('reads 850 MB with %s', async (_title, lines) => {
    const { adminClient, device } = await createServerWithDataLimit();
    await createEnrolledDevice(adminClient, { serial: 'OTHER' });

    await importUsage(
      adminClient,
      lines.map(line => line.replace('SERIAL', device.serial)),
    );

    expect(await getUsage(device)).toMatchObject({
      home_mb: 850,
      roaming_mb: 0,
    });
  });

  it('asks for the separator when nothing settles it', async () => {
    const { adminClient, device } = await createServerWithDataLimit();

    const preview = await previewImport(adminClient, 'usage', [
      HEADER,
      `${device.serial},1.234,0`,
    ]);

    expect(preview).toMatchObject({
      counts: { refused: 1 },
      missing_options: ['decimal_separator'],
    });
  });

  it('uses the separator that the admin chose', async () => {
    const { adminClient, device } = await createServerWithDataLimit();

    await importUsage(adminClient, [HEADER, `${device.serial},1.234,0`], {
      decimal_separator: 'comma',
    });

    expect((await getUsage(device)).home_mb).toBe(1234);
  });

  it.each([
    'Home (GB),roaming_mb',
    'home_kb,roaming_mb',
    'Home,roaming_mb',
    'home_mb,Roaming (GB)',
  ])('refuses the columns %j, whose unit is not MB', async headings => {
    const { adminClient, device } = await createServerWithDataLimit();

    const result = importUsage(adminClient, [
      `serial,${headings}`,
      `${device.serial},2,1`,
    ]);

    await expect(result).rejects.toThrow('The unit must be MB');
  });
});

describe('finding the device', () => {
  it.each([
    ['Wireless Number', '312-555-0147', { phone_number: '+1 312 555 0147' }],
    ['MSISDN', '13125550147', { phone_number: '(312) 555-0147' }],
    ['Mobile number', '07700 900147', { phone_number: '+44 (0)7700 900147' }],
    ['Asset tag', 'tab-7', { asset_tag: 'TAB-7' }],
    ['Serial', 'DMPX7', { hardware_serial: 'DMPX7' }],
  ])('uses the %s %j', async (heading, cell, assetFields) => {
    const { adminClient, device } = await createServerWithDataLimit();
    await editDevice(adminClient, device, assetFields);

    await importUsage(adminClient, [
      `${heading}\tData Usage (MB)\tData Roaming (MB)`,
      `${cell}\t850.75\t0`,
    ]);

    expect((await getUsage(device)).home_mb).toBe(850);
  });

  it('does not match a phone number that only ends alike', async () => {
    const { adminClient, device } = await createServerWithDataLimit();
    await editDevice(adminClient, device, { phone_number: '+1 312 555 0147' });

    const refusals = await listUsageRefusals(adminClient, [
      'MSISDN,home_mb',
      '14155550147,850',
    ]);

    expect(refusals).toEqual([
      'Line 2: MSISDN "14155550147" matches no device',
    ]);
  });

  it('refuses a phone number that two active devices have', async () => {
    const { adminClient, device } = await createServerWithDataLimit();
    const phone_number = '312 555 0147';
    await editDevice(adminClient, device, { phone_number });
    await editDevice(adminClient, await createEnrolledDevice(adminClient), {
      phone_number,
    });

    const refusals = await listUsageRefusals(adminClient, [
      'phone_number,home_mb',
      `${phone_number},850`,
    ]);

    expect(refusals).toEqual([expect.stringContaining('matches both')]);
  });

  it('gives the reason for each refused row', async () => {
    const { adminClient, device } = await createServerWithDataLimit();
    const retiredDevice = await createEnrolledDevice(adminClient, {
      serial: 'TB2',
    });
    await forceRetireDevice(adminClient, retiredDevice.id);
    const validRow = `${device.serial},850,0`;

    const refusals = await listUsageRefusals(adminClient, [
      HEADER,
      validRow,
      'TB1,5,0',
      'TB2,5,0',
      '7.70012E+18,5,0',
      validRow,
    ]);

    expect(refusals).toEqual([
      'Line 3: Serial Number "TB1" matches no device',
      'Line 4: Serial Number "TB2" belongs to a retired device',
      expect.stringContaining(
        'Line 5: Serial Number "7.70012E+18": A spreadsheet has rounded it',
      ),
      `Line 6: Serial Number "${device.serial}" is already on line 2`,
    ]);
  });

  it("does not match another organisation's device", async () => {
    const { device } = await createServerWithDataLimit();
    const otherAdminClient = await createAdminClient(device.client.server);

    const refusals = await listUsageRefusals(otherAdminClient, [
      HEADER,
      `${device.serial},850,0`,
    ]);

    expect(refusals).toEqual([expect.stringContaining('matches no device')]);
  });
});
