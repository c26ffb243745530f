import { expect, test } from './support/fixtures';
import { openTab, signInAsAdmin } from './support/flows';

test('Block deleting an assigned policy', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const policy = await organisation.createPolicy();
  await organisation.createEnrolledDevice({ policyIds: [policy.id] });
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Policies');
  await page.getByRole('button', { name: /^Warehouse/ }).click();

  await page.getByRole('button', { name: 'Delete policy' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Policy in use')).toBeVisible();
  expect(await adminClient.get(`/policies/${policy.id}`)).toMatchObject({
    device_count: 1,
  });
});

test('scrolls to the first error, whichever section was switched on first', async ({
  page,
  tablet,
  organisation,
}) => {
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Policies');
  await page.getByRole('button', { name: 'New policy' }).click();
  await page.getByLabel('Policy name').fill('Warehouse');
  for (const name of ['VPN', 'Mail', 'Wi-Fi', 'Data limits', 'Location']) {
    await page.getByRole('switch', { name }).click();
  }

  await page.getByRole('button', { name: 'Create policy' }).click();

  await expect(page.getByLabel('Network name (SSID)')).toBeFocused();
  await expect(page.getByText('Enter the network name')).toBeInViewport();
});
