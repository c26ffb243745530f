import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { DAY_MS } from '@tabard/server/src/time';
import { expect, test } from './support/fixtures';
import { signInAsAdmin } from './support/flows';

/** Every device in this file has a name that starts with "Tablet". */
function getDeviceRows(page: Page) {
  return page.getByRole('button', { name: /^Tablet / });
}

test('Which tablets are non-compliant, why, since when, and what fixes each?', async ({
  page,
  tablet,
  organisation,
  server,
}) => {
  server.setClockOffset(-10 * DAY_MS);
  await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet overdue' },
  });
  server.setClockOffset(0);
  await server.runJobs();
  const policy = await organisation.createPolicy();
  const failedDevice = await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet failed' },
    policyIds: [policy.id],
  });
  for (const item of (await failedDevice.checkIn()).action_items) {
    await failedDevice.setActionState(item.id, {
      state: 'failed',
      failure_reason: 'hash_mismatch',
    });
  }
  await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet compliant' },
  });
  await signInAsAdmin(tablet, organisation.admin);

  await page.getByRole('button', { name: 'Non-compliant: 2' }).click();

  await expect(getDeviceRows(page)).toHaveText([
    /Tablet failed.*Wi-Fi profile 'Warehouse' failed: File damaged, retry.*Since \d+ \w+ \d{4}.*Fix: Download it again/,
    /Tablet overdue.*No check-in for more than 7 days.*Since \d+ \w+ \d{4}.*Fix: Connect the tablet/,
  ]);
});

test('Which still run an old OS version, are short of storage, or have not checked in for a month?', async ({
  page,
  tablet,
  organisation,
  server,
}) => {
  server.setClockOffset(-31 * DAY_MS);
  await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet overdue' },
  });
  server.setClockOffset(0);
  await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet outdated', os_version: '15.8' },
  });
  await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet full', storage_free_mb: 900 },
  });
  await signInAsAdmin(tablet, organisation.admin);

  await page.getByRole('button', { name: 'Overview' }).click();

  for (const [barName, expectedRow] of [
    [/Older/, /Tablet outdated/],
    [/^Low storage: 1 device/, /Tablet full.*Only 900 MB free/],
    [/^Not seen for 30 days: 1 device/, /Tablet overdue.*31 days ago/],
  ] as const) {
    await page.getByRole('button', { name: barName }).click();
    await expect(getDeviceRows(page)).toHaveText([expectedRow]);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('What did the fleet look like on the last day of last quarter?', async ({
  page,
  tablet,
  organisation,
  server,
}) => {
  server.setClockOffset(Date.parse('2026-03-31T12:00:00Z') - Date.now());
  const { serial } = await organisation.createEnrolledDevice({
    member: await organisation.createMember({ display_name: 'Jörg Weber' }),
    inventory: { name: 'Tablet reassigned', os_version: '17.5' },
  });
  const exportTimeMs = Date.parse('2026-04-01T00:00:00Z');
  server.setClockOffset(exportTimeMs - Date.now());
  await page.clock.setSystemTime(exportTimeMs);
  await organisation.createEnrolledDevice({
    serial,
    inventory: { name: 'Tablet reassigned', os_version: '18.2' },
  });
  await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet new' },
  });
  await signInAsAdmin(tablet, organisation.admin);
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'End of last quarter' }).click();

  const download = await downloadEvent;
  const csvText = await readFile(await download.path(), 'utf8');
  expect(csvText.trim().split('\n').slice(1)).toEqual([
    expect.stringMatching(
      /Tablet reassigned.*Jörg Weber.*Enrolled,Compliant.*17\.5/,
    ),
  ]);
});

test('requesting inventory from all that match reaches no other device', async ({
  page,
  tablet,
  organisation,
}) => {
  const devices = [
    await organisation.createEnrolledDevice({
      inventory: { name: 'Tablet Köln 1' },
    }),
    await organisation.createEnrolledDevice({
      inventory: { name: 'Tablet Köln 2' },
    }),
    await organisation.createEnrolledDevice({
      inventory: { name: 'Tablet Leeds' },
    }),
  ];
  await signInAsAdmin(tablet, organisation.admin);
  await page.getByRole('searchbox').fill('koln');

  await page.getByRole('button', { name: 'Select devices' }).click();
  await page.getByRole('checkbox', { name: 'Select all 2' }).click();
  await page.getByRole('button', { name: 'Manage' }).click();
  await page.getByRole('button', { name: 'Request inventory' }).click();
  await expect(
    page.getByText('Request inventory from 2 devices?'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Request', exact: true }).click();

  await expect(
    page.getByRole('button', { name: 'Select devices' }),
  ).toBeVisible();
  const views = await Promise.all(devices.map(device => device.checkIn()));
  expect(views.map(view => view.commands)).toMatchObject([
    [{ type: 'inventory' }],
    [{ type: 'inventory' }],
    [],
  ]);
});
