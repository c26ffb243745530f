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

for (const { question, inventory, offlineDayCount, barName, expectedRow } of [
  {
    question: 'Which tablets still run an old OS version?',
    inventory: { os_version: '15.8' },
    barName: /Older/,
    expectedRow: /Tablet affected/,
  },
  {
    question: 'Which tablets are short of storage?',
    inventory: { storage_free_mb: 900 },
    barName: /^Low storage: 1 device/,
    expectedRow: /Tablet affected.*Only 900 MB free/,
  },
  {
    question: 'Which tablets have not checked in for a month?',
    offlineDayCount: 31,
    barName: /^Not seen for 30 days: 1 device/,
    expectedRow: /Tablet affected.*31 days ago/,
  },
]) {
  test(question, async ({ page, tablet, organisation, server }) => {
    server.setClockOffset(-(offlineDayCount ?? 0) * DAY_MS);
    await organisation.createEnrolledDevice({
      inventory: { name: 'Tablet affected', ...inventory },
    });
    server.setClockOffset(0);
    await organisation.createEnrolledDevice({
      inventory: { name: 'Tablet other' },
    });
    await signInAsAdmin(tablet, organisation.admin);

    await page.getByRole('button', { name: 'Overview' }).click();
    await page.getByRole('button', { name: barName }).click();

    await expect(getDeviceRows(page)).toHaveText([expectedRow]);
  });
}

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

test('a tablet that starts to match while the retire dialog is open stays enrolled', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  for (const name of ['Tablet Köln 1', 'Tablet Köln 2']) {
    await organisation.createEnrolledDevice({ inventory: { name } });
  }
  await signInAsAdmin(tablet, organisation.admin);
  await page.getByRole('button', { name: 'Select devices' }).click();
  await page.getByRole('checkbox', { name: 'Select all 2' }).click();
  await page.getByRole('button', { name: 'Manage' }).click();
  await page.getByRole('button', { name: 'Retire 2 devices' }).click();
  await page.getByText('Tablet Köln 1, Tablet Köln 2').waitFor();

  await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet Köln 3' },
  });
  await page.getByRole('switch', { name: 'Lost or stolen' }).click();
  await page.getByRole('button', { name: 'Retire now' }).click();

  await expect(page.getByText('2 devices retired')).toBeVisible();
  expect(await adminClient.get('/devices')).toMatchObject({
    items: [{ name: 'Tablet Köln 3' }],
  });
});

test("searching a retired tablet's tag leads to it", async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const { id } = await organisation.createEnrolledDevice({
    inventory: { name: 'Tablet retired' },
  });
  await adminClient.patch(`/devices/${id}`, { asset_tag: 'AS-1013' });
  await adminClient.post('/commands', {
    type: 'retire',
    force: true,
    device_ids: [id],
  });
  await signInAsAdmin(tablet, organisation.admin);

  await page.getByRole('searchbox').fill('AS-1013');
  await page.getByRole('button', { name: '1 retired device matches' }).click();

  await expect(
    page.getByRole('heading', { name: 'Tablet retired' }),
  ).toBeVisible();
});

test('a landscape tablet shows eight rows above the search field', async ({
  page,
  tablet,
  organisation,
}) => {
  const member = await organisation.createMember();
  const policy = await organisation.createPolicy();
  for (let index = 1; index <= 8; index += 1) {
    await organisation.createEnrolledDevice({
      member,
      inventory: { name: `Tablet ${index}` },
      policyIds: [policy.id],
    });
  }
  await page.setViewportSize({ width: 1180, height: 820 });

  await signInAsAdmin(tablet, organisation.admin);

  await page.getByRole('button', { name: 'Pending: 8' }).waitFor();
  const rowBottom = await getDeviceRows(page)
    .nth(7)
    .evaluate(row => row.getBoundingClientRect().bottom);
  const searchTop = await page
    .getByRole('searchbox')
    .evaluate(input => input.getBoundingClientRect().top);
  expect(rowBottom).toBeLessThan(searchTop);
});
