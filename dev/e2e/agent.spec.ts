import type { Page } from '@playwright/test';
import { enrollWithPolicy } from './support/enrollWithPolicy';
import { expect, test } from './support/fixtures';
import { openTab, signOut } from './support/flows';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('Data use warning', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const deviceId = await enrollWithPolicy(tablet, organisation, {
    home_limit_mb: 1000,
  });
  await adminClient.put(`/devices/${deviceId}/usage`, {
    home_mb: 850,
    roaming_mb: 0,
  });
  await pressButton(page, 'Check in now');

  await openTab(tablet, 'Data use');

  await expect(
    page.getByRole('progressbar', { name: 'Home data' }),
  ).toHaveAttribute('aria-valuenow', '85');
  await expect(page.getByText('Near limit', { exact: true })).toBeVisible();
});

test.describe('a location policy that is assigned after enrollment', () => {
  test.beforeEach(async ({ page, tablet, organisation }) => {
    const deviceId = await enrollWithPolicy(tablet, organisation, {
      wifi: null,
    });
    const policy = await organisation.createPolicy({
      name: 'Vans',
      wifi: null,
      location_interval_min: 15,
    });
    await organisation.assignPolicy(policy.id, deviceId);
    await pressButton(page, 'Check in now');
  });

  test('keeps the tablet Pending until it is answered', async ({ page }) => {
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
    await expect(page.getByText('Next: turn on location')).toBeVisible();
  });

  test('Location permission denied', async ({ page, tablet, adminClient }) => {
    await tablet.updateSettings({ isLocationAllowed: false });
    await openTab(tablet, 'Device');

    await pressButton(page, 'Turn on location');

    await expect(
      page.getByRole('button', { name: 'Location off – permission denied' }),
    ).toBeVisible();
    await expect
      .poll(() => adminClient.get('/devices'))
      .toMatchObject({ items: [{ compliance: 'noncompliant' }] });
  });
});

test.describe('Offline check-in', () => {
  let deviceId: string;

  test.beforeEach(async ({ page, tablet, organisation }) => {
    deviceId = await enrollWithPolicy(tablet, organisation, { wifi: null });
    await page.getByText('Compliant', { exact: true }).waitFor();
    await tablet.updateSettings({ isAirplaneMode: true });
    await pressButton(page, 'Check in now');
  });

  test('keeps the cached data, with a queued notice', async ({ page }) => {
    await expect(page.getByText('Check-in queued')).toBeVisible();
    await expect(page.getByText('Last synced')).toBeVisible();
    await expect(page.getByText('Compliant', { exact: true })).toBeVisible();
  });

  test('succeeds on reconnect', async ({ page, tablet, organisation }) => {
    const policy = await organisation.createPolicy({ name: 'Depot' });
    await organisation.assignPolicy(policy.id, deviceId);

    await tablet.updateSettings({ isAirplaneMode: false });

    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
    await expect(page.getByText('Check-in queued')).toBeHidden();
  });
});

test('keeps earlier messages when a check-in brings only the new one', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const deviceId = await enrollWithPolicy(tablet, organisation, { wifi: null });

  for (const title of ['First note', 'Second note']) {
    await adminClient.post('/messages', {
      device_ids: [deviceId],
      title,
      body: 'See the rota.',
    });
    await pressButton(page, 'Check in now');
    await page.getByText(title).waitFor();
  }

  await expect(page.getByText(/ note$/)).toHaveText([
    'Second note',
    'First note',
  ]);
});

test('clears a tablet that is retired after it signed out offline', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const deviceId = await enrollWithPolicy(tablet, organisation, { wifi: null });
  await tablet.updateSettings({ isAirplaneMode: true });
  await signOut(tablet);
  await Promise.all([
    page.waitForResponse('**/auth/logout'),
    tablet.updateSettings({ isAirplaneMode: false }),
  ]);

  await adminClient.post('/commands', {
    type: 'retire',
    device_ids: [deviceId],
  });
  await page.reload();

  await expect(page.getByLabel('Enter code manually')).toBeVisible();
});
