import { enrollWithPolicy } from './support/enrollWithPolicy';
import { expect, test } from './support/fixtures';
import { openTab } from './support/flows';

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
  await page.getByRole('button', { name: 'Check in now' }).click();

  await openTab(tablet, 'Data use');

  await expect(
    page.getByRole('progressbar', { name: 'Home data' }),
  ).toHaveAttribute('aria-valuenow', '85');
  await expect(page.getByText('Near limit', { exact: true })).toBeVisible();
});

test('Location permission denied', async ({ page, tablet, organisation }) => {
  const deviceId = await enrollWithPolicy(tablet, organisation, { wifi: null });
  const policy = await organisation.createPolicy({
    name: 'Vans',
    wifi: null,
    location_interval_min: 15,
  });
  await organisation.assignPolicy(policy.id, deviceId);
  await page.getByRole('button', { name: 'Check in now' }).click();
  await expect(page.getByText('drain the battery')).toBeVisible();

  await tablet.updateSettings({ isLocationAllowed: false });
  await page.getByRole('button', { name: 'Turn on location' }).click();

  await expect(page.getByText('Non-compliant')).toBeVisible();
  await openTab(tablet, 'Device');
  await expect(page.getByRole('heading', { name: 'Hardware' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Location off – permission denied' }),
  ).toBeVisible();
});

test('Offline check-in', async ({ page, tablet, organisation }) => {
  const deviceId = await enrollWithPolicy(tablet, organisation, { wifi: null });
  await expect(page.getByText('Compliant', { exact: true })).toBeVisible();
  await tablet.updateSettings({ isAirplaneMode: true });

  await page.getByRole('button', { name: 'Check in now' }).click();

  await expect(page.getByText('Check-in queued')).toBeVisible();
  await expect(page.getByText('Last synced')).toBeVisible();
  await expect(page.getByText('Compliant', { exact: true })).toBeVisible();

  const policy = await organisation.createPolicy({ name: 'Depot' });
  await organisation.assignPolicy(policy.id, deviceId);
  await tablet.updateSettings({ isAirplaneMode: false });

  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(page.getByText('Check-in queued')).toBeHidden();
});
