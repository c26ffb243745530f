import type { Page } from '@playwright/test';
import type { Group } from '@tabard/contract';
import { expect, test } from './support/fixtures';
import { enrollTablet, signInAsAdmin } from './support/flows';

const INVENTORY = { name: 'Bay 2 scanner', os_version: '18.1' };

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

test.describe('Retire a device', () => {
  test.beforeEach(async ({ page, tablet, openTablet, organisation }) => {
    const { code } = await organisation.createEnrollmentCode();
    await enrollTablet(tablet, await organisation.createMember(), code);
    const adminTablet = await openTablet();
    await signInAsAdmin(adminTablet, organisation.admin);

    await pressButton(adminTablet.page, /Test Employee/);
    await pressButton(adminTablet.page, 'Retire device');
    await pressButton(adminTablet.page, 'Retire');
    await adminTablet.page.getByText('Retirement is queued').waitFor();
    await pressButton(page, 'Check in now');
  });

  test('returns the tablet to Welcome', async ({ page }) => {
    await expect(
      page.getByRole('button', { name: 'Scan enrollment code' }),
    ).toBeVisible();
  });

  test('lists the device as retired', async ({ adminClient }) => {
    await expect
      .poll(() => adminClient.get('/devices?status=retired'))
      .toMatchObject({ items: [{ status: 'retired' }] });
  });
});

test('the retire dialog names the credentials to rotate', async ({
  page,
  tablet,
  organisation,
}) => {
  const policy = await organisation.createPolicy();
  const device = await organisation.createEnrolledDevice({
    inventory: INVENTORY,
    policyIds: [policy.id],
  });
  await device.installPendingItems((await device.checkIn()).action_items);
  await signInAsAdmin(tablet, organisation.admin);

  await pressButton(page, /Bay 2 scanner/);
  await pressButton(page, 'Retire device');

  await expect(page.getByRole('alertdialog')).toContainText(
    'Wi-Fi profile: Warehouse',
  );
});

test('a forced retirement needs no check-in', async ({
  page,
  tablet,
  organisation,
}) => {
  await organisation.createEnrolledDevice({ inventory: INVENTORY });
  await signInAsAdmin(tablet, organisation.admin);
  await pressButton(page, /Bay 2 scanner/);

  await pressButton(page, 'Retire device');
  await page.getByRole('switch', { name: 'Do not wait' }).click();
  await pressButton(page, 'Retire now');

  await expect(
    page.getByText('This tablet is no longer managed'),
  ).toBeVisible();
});

test('moving a tablet to a group gives it the policies of that group', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const group = await adminClient.post<Group>('/groups', { name: 'Leeds' });
  const policy = await organisation.createPolicy();
  await adminClient.put(`/policies/${policy.id}/scope`, {
    includes_all_devices: false,
    group_ids: [group.id],
  });
  await organisation.createEnrolledDevice({ inventory: INVENTORY });
  await signInAsAdmin(tablet, organisation.admin);
  await pressButton(page, /Bay 2 scanner/);

  await pressButton(page, 'Group: None');
  await page.getByRole('radio', { name: 'Leeds' }).click();
  await pressButton(page, 'Move');

  await expect(
    page.getByRole('button', { name: /Warehouse.*From the group Leeds/ }),
  ).toBeVisible();
});

test('declining an unenroll request keeps the tablet enrolled and tells the employee', async ({
  page,
  tablet,
  organisation,
}) => {
  const device = await organisation.createEnrolledDevice({
    inventory: INVENTORY,
  });
  await device.client.post('/unenroll-request');
  await signInAsAdmin(tablet, organisation.admin);

  await pressButton(page, /Bay 2 scanner/);
  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline request');

  await expect(page.getByText('asked to unenroll this tablet')).toBeHidden();
  expect(await device.checkIn()).toMatchObject({
    device: { status: 'enrolled' },
    messages: [{ title: 'Unenroll request declined' }],
  });
});

test('What changed on this tablet?', async ({ page, tablet, organisation }) => {
  const device = await organisation.createEnrolledDevice({
    inventory: INVENTORY,
  });
  device.updateInventory({ os_version: '18.2' });
  await device.checkIn();
  await signInAsAdmin(tablet, organisation.admin);

  await pressButton(page, /Bay 2 scanner/);
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByLabel('OS version from 18.1 to 18.2')).toBeVisible();
});

test('Who has used this tablet?', async ({ page, tablet, organisation }) => {
  for (const display_name of ['Jörg Weber', 'Amara Okafor']) {
    await organisation.createEnrolledDevice({
      member: await organisation.createMember({ display_name }),
      inventory: INVENTORY,
      serial: 'TB7K2Q01',
    });
  }
  await signInAsAdmin(tablet, organisation.admin);

  await pressButton(page, /Bay 2 scanner/);
  await page.getByRole('tab', { name: 'History' }).click();

  const usersSection = page
    .getByRole('heading', { name: 'Used by' })
    .locator('..');
  await expect(usersSection).toContainText(/Amara Okafor.*Since.*Jörg Weber/);
});

test('Who sent this command, did it arrive, and what came of it?', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const device = await organisation.createEnrolledDevice({
    inventory: INVENTORY,
  });
  await adminClient.post('/commands', {
    type: 'inventory',
    device_ids: [device.id],
  });
  device.updateInventory({ os_version: '18.2' });
  const { commands } = await device.checkIn();
  await device.checkIn({
    acked_command_ids: commands.map(command => command.id),
  });
  await signInAsAdmin(tablet, organisation.admin);

  await pressButton(page, /Bay 2 scanner/);
  await page.getByRole('tab', { name: 'Commands' }).click();

  await expect(page.getByText('Sent by Test Admin')).toBeVisible();
  await expect(page.getByLabel(/^Delivered: .*\d\d:\d\d$/)).toBeVisible();
  await expect(page.getByLabel('OS version from 18.1 to 18.2')).toBeVisible();
});

test('"Request inventory" queues a command for the device', async ({
  page,
  tablet,
  organisation,
}) => {
  const device = await organisation.createEnrolledDevice({
    inventory: INVENTORY,
  });
  await signInAsAdmin(tablet, organisation.admin);
  await pressButton(page, /Bay 2 scanner/);

  await pressButton(page, 'Request inventory');
  await pressButton(page, 'Request');

  await expect
    .poll(() => device.checkIn())
    .toMatchObject({ commands: [{ type: 'inventory' }] });
});

test('switching segments keeps the scroll position', async ({
  page,
  tablet,
  organisation,
}) => {
  await organisation.createEnrolledDevice({ inventory: INVENTORY });
  await signInAsAdmin(tablet, organisation.admin);
  await pressButton(page, /Bay 2 scanner/);
  await page.setViewportSize({ width: 320, height: 400 });
  const historyTab = page.getByRole('tab', { name: 'History' });

  await historyTab.click();

  await expect(page.getByText('Used by')).toBeVisible();
  await expect(historyTab).toBeInViewport({ ratio: 1 });
});
