import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openTab, signInAsAdmin } from './support/flows';

async function openFleetActivity(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Activity/ }).click();
}

test('answers who changed a policy, and from what', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const policy = await organisation.createPolicy({ home_limit_mb: 1000 });
  await adminClient.put(`/policies/${policy.id}`, {
    ...policy,
    home_limit_mb: 2500,
  });
  await signInAsAdmin(tablet, organisation.admin);

  await openTab(tablet, 'Policies');
  await page.getByRole('button', { name: /^Warehouse/ }).click();
  await page.getByRole('button', { name: /^Activity/ }).click();

  await expect(page.getByText(/· Test Admin$/).first()).toBeVisible();
  await expect(
    page.getByLabel('Home limit from 1,000 MB to 2,500 MB'),
  ).toBeVisible();
});

test('shows a rotated password only as changed', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const policy = await organisation.createPolicy();
  await adminClient.put(`/policies/${policy.id}`, {
    ...policy,
    wifi: { ...policy.wifi, password: 'rotated-password' },
  });
  await signInAsAdmin(tablet, organisation.admin);

  await openFleetActivity(page);

  await expect(
    page.getByLabel('Wi-Fi password: changed').first(),
  ).toBeVisible();
  await expect(page.getByText('rotated-password')).toBeHidden();
});

test('lists a bulk command once, with its counts', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  await organisation.createEnrolledDevice();
  await organisation.createEnrolledDevice();
  await adminClient.post('/commands', { filter: {}, type: 'inventory' });
  await signInAsAdmin(tablet, organisation.admin);
  await openFleetActivity(page);

  await page.getByRole('button', { name: 'Kind' }).click();
  await page.getByRole('radio', { name: 'Commands' }).click();

  await expect(page.getByText('Requested inventory: 2 devices')).toBeVisible();
  await expect(page.getByText('2 queued')).toBeVisible();
});

test('exports Activity as CSV', async ({ page, tablet, organisation }) => {
  await organisation.createPolicy({ name: 'Drivers' });
  await signInAsAdmin(tablet, organisation.admin);
  await openFleetActivity(page);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export as CSV' }).click();

  const csvPath = await (await download).path();
  expect(await readFile(csvPath, 'utf8')).toContain('Drivers');
});
