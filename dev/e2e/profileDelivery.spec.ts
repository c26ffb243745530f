import type { Certificate, DeviceDetail } from '@tabard/contract';
import { generateCertificatePem } from '@tabard/server/test/support/generateCertificatePem';
import { completeSetup } from './support/completeSetup';
import { enrollWithPolicy } from './support/enrollWithPolicy';
import { expect, test } from './support/fixtures';
import { enrollTablet, openTab, signInAsAdmin } from './support/flows';

const PROFILE_NAME = "Wi-Fi profile 'Warehouse'";

test('Deliver a Wi-Fi profile', async ({
  page,
  tablet,
  openTablet,
  organisation,
}) => {
  await organisation.createPolicy();
  const { code } = await organisation.createEnrollmentCode();
  await enrollTablet(tablet, await organisation.createMember(), code);
  const adminTablet = await openTablet();
  const adminPage = adminTablet.page;
  await signInAsAdmin(adminTablet, organisation.admin);

  await adminPage.getByRole('button', { name: 'Test Employee' }).click();
  await adminPage
    .getByRole('button', { name: 'Assign policy', exact: true })
    .click();
  await adminPage.getByRole('checkbox', { name: 'Warehouse' }).click();
  await adminPage.getByRole('button', { name: 'Save' }).click();
  await expect(adminPage.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Check in now' }).click();

  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await openTab(tablet, 'Actions');
  await expect(page.getByText('0 of 1 installed')).toBeVisible();
  await expect(page.getByRole('button', { name: PROFILE_NAME })).toBeVisible();
});

test('Reject a damaged file', async ({ page, tablet, organisation }) => {
  await enrollWithPolicy(tablet, organisation);
  await tablet.updateSettings({ isDownloadCorrupted: true });
  await openTab(tablet, 'Actions');

  await page.getByRole('button', { name: PROFILE_NAME }).click();

  await expect(page.getByText('This did not work')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: PROFILE_NAME })).toContainText(
    'Failed',
  );
  await openTab(tablet, 'Home');
  await expect(page.getByText('Non-compliant')).toBeVisible();
  await expect(
    page.getByText(`${PROFILE_NAME} failed: File damaged, retry`),
  ).toBeVisible();
  expect(await tablet.listHandOffs()).toEqual([]);
});

test('Confirm an installed profile', async ({ page, tablet, organisation }) => {
  await enrollWithPolicy(tablet, organisation);
  await openTab(tablet, 'Actions');
  await page.getByRole('button', { name: PROFILE_NAME }).click();
  await page.getByRole('button', { name: 'Open in browser' }).click();

  await page.getByRole('button', { name: 'I installed it' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: PROFILE_NAME })).toContainText(
    'Installed',
  );
  await openTab(tablet, 'Home');
  await expect(page.getByText('Compliant', { exact: true })).toBeVisible();
});

test('an iPad opens a URL that serves the profile without a token', async ({
  page,
  request,
  tablet,
  organisation,
}) => {
  await enrollWithPolicy(tablet, organisation);
  await page.getByRole('button', { name: 'Start setup' }).click();

  await page.getByRole('button', { name: 'Open in browser' }).click();
  await page.getByRole('button', { name: 'I installed it' }).waitFor();

  const [handOff] = await tablet.listHandOffs();
  const response = await request.get(String(handOff?.detail));
  expect(await response.text()).toContain('com.apple.wifi.managed');
});

for (const platform of ['ios', 'android'] as const) {
  test(`the guided setup makes a tablet compliant on ${platform}`, async ({
    tablet,
    organisation,
    adminClient,
  }) => {
    const ca = await adminClient.post<Certificate>('/certificates', {
      name: 'Company CA',
      content_base64: btoa(generateCertificatePem({ expiresAt: '2049-01-01' })),
    });
    await tablet.updateSettings({ platform });
    const deviceId = await enrollWithPolicy(tablet, organisation, {
      passcode_required: true,
      cert_ids: [ca.id],
      vpn: { server: 'vpn.example.com', type: 'IKEv2' },
      mail: { server: 'imap.example.com', port: 993 },
    });

    await completeSetup(tablet);

    await expect
      .poll(() => adminClient.get<DeviceDetail>(`/devices/${deviceId}`))
      .toMatchObject({ compliance: 'compliant' });
  });
}

test.describe('on Android', () => {
  test.use({ tabletSettings: { platform: 'android' } });

  test("the system's dialog confirms a Wi-Fi profile", async ({
    page,
    tablet,
    organisation,
    adminClient,
  }) => {
    const deviceId = await enrollWithPolicy(tablet, organisation);

    await page.getByRole('button', { name: PROFILE_NAME }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByText('Compliant', { exact: true })).toBeVisible();
    expect(await tablet.listHandOffs()).toEqual([
      { title: 'Add Wi-Fi network', detail: 'Warehouse' },
    ]);
    const device = await adminClient.get<DeviceDetail>(`/devices/${deviceId}`);
    expect(device.action_items).toMatchObject([
      { state: 'installed', confirmed_by: 'system' },
    ]);
  });

  test('retirement deletes the VPN', async ({
    page,
    tablet,
    organisation,
    adminClient,
  }) => {
    const deviceId = await enrollWithPolicy(tablet, organisation, {
      wifi: null,
      vpn: { server: 'vpn.example.com', type: 'IKEv2' },
    });
    await completeSetup(tablet);
    await adminClient.post('/commands', {
      type: 'retire',
      device_ids: [deviceId],
    });

    await page.reload();

    await expect
      .poll(() => tablet.listHandOffs())
      .toEqual([{ title: 'Delete VPN', detail: 'vpn.example.com' }]);
  });
});
