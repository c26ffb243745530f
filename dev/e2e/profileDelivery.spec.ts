import type { Locator, Page } from '@playwright/test';
import type { Certificate, DeviceDetail } from '@tabard/contract';
import { generateCertificatePem } from '@tabard/server/test/support/generateCertificatePem';
import { completeSetup } from './support/completeSetup';
import { enrollWithPolicy } from './support/enrollWithPolicy';
import { expect, test } from './support/fixtures';
import { enrollTablet, openTab, signInAsAdmin } from './support/flows';

const PROFILE_NAME = "Wi-Fi profile 'Warehouse'";

function getProfileRow(page: Page): Locator {
  return page.getByRole('button', { name: PROFILE_NAME });
}

test.describe('Deliver a Wi-Fi profile', () => {
  test.beforeEach(async ({ page, tablet, openTablet, organisation }) => {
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
  });

  test('makes the tablet Pending', async ({ page }) => {
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  });

  test('lists the profile in Actions', async ({ page, tablet }) => {
    await openTab(tablet, 'Actions');

    await expect(page.getByText('0 of 1 installed')).toBeVisible();
    await expect(getProfileRow(page)).toBeVisible();
  });
});

test.describe('Reject a damaged file', () => {
  test.beforeEach(async ({ page, tablet, organisation }) => {
    await enrollWithPolicy(tablet, organisation);
    await tablet.updateSettings({ isDownloadCorrupted: true });
    await openTab(tablet, 'Actions');

    await getProfileRow(page).click();
    await page.getByText('This did not work').waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  test('marks the item as failed', async ({ page }) => {
    await expect(getProfileRow(page)).toContainText('Failed');
  });

  test('makes the tablet Non-compliant, with the reason', async ({
    page,
    tablet,
  }) => {
    await openTab(tablet, 'Home');

    await expect(page.getByText('Non-compliant')).toBeVisible();
    await expect(
      page.getByText(`${PROFILE_NAME} failed: File damaged, retry`),
    ).toBeVisible();
  });

  test('passes nothing to the system', async ({ tablet }) => {
    expect(await tablet.listHandOffs()).toEqual([]);
  });
});

test.describe('Confirm an installed profile', () => {
  test.beforeEach(async ({ page, tablet, organisation }) => {
    await enrollWithPolicy(tablet, organisation);
    await openTab(tablet, 'Actions');
    await getProfileRow(page).click();
    await page.getByRole('button', { name: 'Open in browser' }).click();

    await page.getByRole('button', { name: 'I installed it' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
  });

  test('marks the item as installed', async ({ page }) => {
    await expect(getProfileRow(page)).toContainText('Installed');
  });

  test('makes the tablet Compliant', async ({ page, tablet }) => {
    await openTab(tablet, 'Home');

    await expect(page.getByText('Compliant', { exact: true })).toBeVisible();
  });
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

  test.describe('a Wi-Fi profile', () => {
    let deviceId: string;

    test.beforeEach(async ({ page, tablet, organisation }) => {
      deviceId = await enrollWithPolicy(tablet, organisation);

      await getProfileRow(page).click();
      await page.getByRole('button', { name: 'Done' }).click();
      await page.getByText('Compliant', { exact: true }).waitFor();
    });

    test("is passed to the system's dialog", async ({ tablet }) => {
      expect(await tablet.listHandOffs()).toEqual([
        { title: 'Add Wi-Fi network', detail: 'Warehouse' },
      ]);
    });

    test('is confirmed by the system', async ({ adminClient }) => {
      await expect
        .poll(() => adminClient.get<DeviceDetail>(`/devices/${deviceId}`))
        .toMatchObject({
          action_items: [{ state: 'installed', confirmed_by: 'system' }],
        });
    });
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
