import type { Certificate, Policy } from '@tabard/contract';
import { addMilliseconds, DAY_MS } from '@tabard/server/src/time';
import { expect, test } from './support/fixtures';
import { openTab, signInAsAdmin } from './support/flows';
import { generateRootPem } from './support/TestCompany';
import type { TestOrganisation } from './support/TestOrganisation';

/** A policy whose only payload is the certificate "Old root", which expires in 10 days. */
async function createExpiringPolicy(
  organisation: TestOrganisation,
): Promise<Policy> {
  const pem = generateRootPem(addMilliseconds(new Date(), 10 * DAY_MS));
  const { id } = await organisation.adminClient.post<Certificate>(
    '/certificates',
    { name: 'Old root', content_base64: btoa(pem) },
  );
  return organisation.createPolicy({ wifi: null, cert_ids: [id] });
}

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

test('does not count a certificate that expired before its installation as installed', async ({
  page,
  tablet,
  organisation,
  server,
}) => {
  const policy = await createExpiringPolicy(organisation);
  await organisation.createEnrolledDevice({ policyIds: [policy.id] });
  server.setClockOffset(11 * DAY_MS);
  await server.runJobs();

  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Policies');

  await expect(page.getByText('Old root has expired')).toBeVisible();
  await expect(page.getByLabel('Installed: 0')).toBeVisible();
});

test("replaces an expiring certificate from its policy's warning", async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const policy = await createExpiringPolicy(organisation);
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Policies');

  await page.getByRole('button', { name: 'Old root expires soon' }).click();
  await page.getByRole('button', { name: 'Replace in all policies' }).click();
  await page.getByRole('button', { name: 'Add a certificate' }).click();
  await tablet.chooseFile(
    page.getByRole('button', { name: 'Choose file' }),
    'root.pem',
    generateRootPem(),
  );
  await page.getByRole('button', { name: 'Add certificate' }).click();
  await page.getByRole('button', { name: 'Replace', exact: true }).click();

  await expect(page.getByText('Replaced in 1 policy')).toBeVisible();
  expect(await adminClient.get(`/policies/${policy.id}`)).toMatchObject({
    certificates: [{ name: 'Company root' }],
  });
});
