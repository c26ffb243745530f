import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import type { DeviceListItem, Page } from '@tabard/contract';
import sharp from 'sharp';
import { enrollTablet, openTab, signInAsAdmin } from '../e2e/support/flows';
import type { Tablet } from '../e2e/support/Tablet';
import { TEST_ADMIN, TEST_EMPLOYEE } from '../seed/members';
import type { ApiClient } from '../simulation/ApiClient';

const OUTPUT_DIRECTORY = new URL('../../docs/images/', import.meta.url);

const HOME_MESSAGES = [
  {
    title: 'Please install system updates this month',
    body: 'Leave your tablet charging on Wi-Fi.',
  },
  {
    title: 'Welcome to Alderway, and to your new work tablet',
    body: 'Setup takes about ten minutes.',
  },
];

async function saveScreenshot({ page }: Tablet, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  await page.evaluate(() => document.fonts.ready);
  const outputPath = fileURLToPath(new URL(`${name}.webp`, OUTPUT_DIRECTORY));
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(await page.screenshot())
    .webp({ lossless: true })
    .toFile(outputPath);
  console.log(outputPath);
}

export async function captureConsoleScreens(tablet: Tablet): Promise<void> {
  const { page } = tablet;
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  const overviewButton = page.getByRole('button', { name: 'Overview' });
  await signInAsAdmin(tablet, TEST_ADMIN);
  await overviewButton.waitFor();
  await saveScreenshot(tablet, 'devices');

  await overviewButton.click();
  await backButton.waitFor();
  await saveScreenshot(tablet, 'fleet-overview');

  await backButton.click();
  await openTab(tablet, 'Policies');
  await page
    .getByRole('button', { name: /Installed/ })
    .first()
    .waitFor();
  await saveScreenshot(tablet, 'policies');

  await openTab(tablet, 'Devices');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('searchbox', { name: 'Search devices' }).fill('Van 03');
  await page.getByRole('button', { name: /^Van 03/ }).click();
  await page.getByRole('button', { name: 'Retire device' }).waitFor();
  await saveScreenshot(tablet, 'device-detail');
}

/** A tablet that has just enrolled has no messages or usage, which Home summarises. */
async function addHomeContent(adminClient: ApiClient): Promise<void> {
  const filter = { search: TEST_EMPLOYEE.display_name };
  const { items } = await adminClient.get<Page<DeviceListItem>>(
    `/devices?${new URLSearchParams(filter)}`,
  );
  for (const { id } of items) {
    await adminClient.put(`/devices/${id}/usage`, {
      home_mb: 1800,
      roaming_mb: 60,
    });
  }
  for (const message of HOME_MESSAGES) {
    await adminClient.post('/messages', { ...message, filter });
  }
}

export async function captureAgentScreens(
  tablet: Tablet,
  enrollmentCode: string,
  adminClient: ApiClient,
): Promise<void> {
  await enrollTablet(tablet, TEST_EMPLOYEE, enrollmentCode);
  await addHomeContent(adminClient);
  await tablet.page.reload();
  await tablet.page.getByText('2 unread messages').waitFor();
  await saveScreenshot(tablet, 'home');

  await tablet.page.getByRole('button', { name: 'Start setup' }).click();
  await tablet.page.getByText('Read the steps first').waitFor();
  await saveScreenshot(tablet, 'setup');
}
