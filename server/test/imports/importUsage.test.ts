import { expect, it } from 'vitest';
import { importUsage } from '../../src/imports/importUsage';
import { MINUTE_MS } from '../../src/time';
import { createAdminClient } from '../support/accounts';
import { forceRetireDevice } from '../support/commands';
import { listAlerts } from '../support/consoleQueries';
import { createEnrolledDevice } from '../support/devices';
import { createServerWithDataLimit } from '../support/usage';
import { createImportRequest } from './createImportRequest';

const HEADER = 'Serial Number,Home (MB),Roaming (MB)';

function runImport(adminClient, lines, overrides) {
  return importUsage(
    adminClient.server.context,
    createImportRequest(adminClient, lines, overrides),
  );
}

it("sets the totals of each device's own current period", async () => {
  const { adminClient, device } = await createServerWithDataLimit({
    period_start_day: 25,
  });
  const otherDevice = await createEnrolledDevice(adminClient, {
    serial: 'TB7K2Q01',
  });

  await runImport(adminClient, [
    HEADER,
    `${device.serial},850,20`,
    ' tb7k2q01 ,5,0',
  ]);

  expect((await device.checkIn()).usage).toMatchObject({
    period_start: '2027-02-25',
    home_mb: 850,
    roaming_mb: 20,
    source: 'import',
  });
  expect((await otherDevice.checkIn()).usage).toMatchObject({
    period_start: '2027-03-01',
    home_mb: 5,
  });
});

it('alerts the admins when an imported total reaches a limit', async () => {
  const { adminClient, device } = await createServerWithDataLimit();

  await runImport(adminClient, [HEADER, `${device.serial},1000,0`]);

  expect(await listAlerts(adminClient)).toMatchObject([
    { type: 'limit_reached', device_id: device.id },
  ]);
});

it('changes nothing when the same file is imported again', async () => {
  const { adminClient, clock, device } = await createServerWithDataLimit();
  const lines = [HEADER, `${device.serial},1200,0`];
  await runImport(adminClient, lines);
  const { sync_version, usage } = await device.checkIn();
  clock.advanceTime(MINUTE_MS);

  const { changedCount } = await runImport(adminClient, lines);

  expect(changedCount).toBe(0);
  expect(await device.checkIn()).toMatchObject({ sync_version, usage });
});

it('writes nothing in a dry run', async () => {
  const { adminClient, device } = await createServerWithDataLimit();

  await runImport(adminClient, [HEADER, `${device.serial},850,0`], {
    isDryRun: true,
  });

  expect((await device.checkIn()).usage.home_mb).toBeNull();
});

it('reports every bad row and imports none of the good ones', async () => {
  const { adminClient, device } = await createServerWithDataLimit();
  const goodRow = `${device.serial},850,0`;

  const error = await runImport(adminClient, [
    HEADER,
    goodRow,
    'TB1,5,0',
    'TB2,1.234,0',
    goodRow,
  ]).catch(reason => reason);

  expect(error.message.split('\n')).toEqual([
    'Nothing was imported. Correct these rows:',
    'Line 3: serial "TB1" matches no device',
    expect.stringContaining('Line 4: home_mb "1.234": Ambiguous number'),
    `Line 5: serial "${device.serial}" is already on line 2`,
  ]);
  expect((await device.checkIn()).usage.home_mb).toBeNull();
});

it('matches no device to a serial that a spreadsheet rounded', async () => {
  const { adminClient } = await createServerWithDataLimit();
  await createEnrolledDevice(adminClient, { serial: '7700120000000000000' });

  const result = runImport(adminClient, [HEADER, '7.70012E+18,850,0']);

  await expect(result).rejects.toThrow(
    'Line 2: serial "7.70012E+18" matches no device: a spreadsheet has rounded it',
  );
});

it("does not match another organisation's device", async () => {
  const { device } = await createServerWithDataLimit();
  const otherAdminClient = await createAdminClient(device.client.server);

  const result = runImport(otherAdminClient, [
    HEADER,
    `${device.serial},850,0`,
  ]);

  await expect(result).rejects.toThrow('matches no device');
});

it('reports a retired device', async () => {
  const { adminClient, device } = await createServerWithDataLimit();
  await forceRetireDevice(adminClient, device.id);

  const result = runImport(adminClient, [HEADER, `${device.serial},850,0`]);

  await expect(result).rejects.toThrow('belongs to a retired device');
});

it.each(['Home (GB)', 'home_kb', 'Home MiB', 'Home'])(
  'refuses the column %j, whose unit is not MB',
  async heading => {
    const { adminClient, device } = await createServerWithDataLimit();

    const result = runImport(adminClient, [
      `serial,${heading},roaming_mb`,
      `${device.serial},2,0`,
    ]);

    await expect(result).rejects.toThrow(
      'no home_mb column. The unit must be MB',
    );
  },
);
