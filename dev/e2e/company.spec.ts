import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { Group } from '@tabard/contract';
import { completeSetup } from './support/completeSetup';
import { test as baseTest, expect } from './support/fixtures';
import {
  enrollTablet,
  openTab,
  signInAsAdmin,
  submitSignIn,
} from './support/flows';
import type { Tablet } from './support/Tablet';
import { generateIdentityBase64, TestCompany } from './support/TestCompany';

interface CompanyFixtures {
  company: TestCompany;
  /** The console in another tab. */
  adminTablet: Tablet;
}

const test = baseTest.extend<CompanyFixtures>({
  company: async ({ organisation }, use) => {
    await use(await TestCompany.create(organisation));
  },
  adminTablet: async ({ openTablet, organisation }, use) => {
    const adminTablet = await openTablet();
    await signInAsAdmin(adminTablet, organisation.admin);
    await use(adminTablet);
  },
});

// Most of these tests run two apps, and several install a whole setup.
test.describe.configure({ timeout: 120_000 });

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** The rows of the Actions tab. */
function getActionItems({ page }: Tablet): Locator {
  return getButton(page, /^(Wi-Fi|VPN|Mail) profile/);
}

async function enrollAtDepot(
  tablet: Tablet,
  { organisation }: TestCompany,
  depot: Group | null,
): Promise<void> {
  const { code } = await organisation.createEnrollmentCode({
    group_id: depot?.id,
  });
  await enrollTablet(tablet, await organisation.createMember(), code);
}

async function checkIn(tablet: Tablet): Promise<void> {
  await openTab(tablet, 'Home');
  await Promise.all([
    tablet.page.waitForResponse('**/checkin'),
    getButton(tablet.page, 'Check in now').click(),
  ]);
}

async function openPolicy(adminTablet: Tablet, name: string): Promise<void> {
  await openTab(adminTablet, 'Policies');
  await getButton(adminTablet.page, new RegExp(`^${name} Version`)).click();
}

async function saveOnlyWhatChanged({ page }: Tablet): Promise<void> {
  await getButton(page, 'Save for 1 device').click();
  await page.getByRole('radio', { name: 'Only what changed' }).click();
  await getButton(page, 'Save').click();
  await page.getByText('Saved as version 2').waitFor();
}

async function fillEnterpriseWifi({ page }: Tablet): Promise<void> {
  await page.getByRole('switch', { name: 'Wi-Fi' }).click();
  await page.getByLabel('Network name (SSID)').fill('Company');
  await page.getByRole('radio', { name: 'PEAP' }).click();
  await getButton(page, 'Choose a CA certificate').click();
  await page.getByRole('radio', { name: 'Company root' }).click();
  await page.getByLabel('RADIUS server names').fill('radius.example.com');
}

async function fillCertificateVpn(adminTablet: Tablet): Promise<void> {
  const { page } = adminTablet;
  const password = randomUUID();
  const identityFile = Buffer.from(generateIdentityBase64(password), 'base64');
  await page.getByRole('switch', { name: 'VPN' }).click();
  await page.getByLabel('VPN server').fill('vpn.example.com');
  await page.getByRole('radio', { name: 'Certificate' }).click();
  await getButton(page, 'Choose an identity certificate').click();
  await getButton(page, 'Add a certificate').click();
  await adminTablet.chooseFile(
    getButton(page, 'Choose file'),
    'tablets.p12',
    identityFile,
  );
  await page.getByLabel('File password').fill(password);
  await getButton(page, 'Add certificate').click();
  await getButton(page, 'Company tablets').waitFor();
}

for (const platform of ['ios', 'android'] as const) {
  test.describe(`on ${platform}`, () => {
    test.use({ tabletSettings: { platform } });

    test('the first roll-out installs enterprise Wi-Fi, Microsoft 365 and a certificate VPN', async ({
      tablet,
      adminTablet,
      company,
    }) => {
      const { page } = adminTablet;
      await enrollAtDepot(tablet, company, null);

      await openTab(adminTablet, 'Policies');
      await getButton(page, 'New policy').click();
      await page.getByLabel('Policy name').fill('Company');
      await fillEnterpriseWifi(adminTablet);
      await fillCertificateVpn(adminTablet);
      await page.getByRole('switch', { name: 'Mail' }).click();
      await page.getByRole('radio', { name: 'Microsoft 365' }).click();
      await getButton(page, 'Create policy').click();
      await getButton(page, /^Groups or all devices/).click();
      await page.getByRole('checkbox', { name: 'All devices' }).click();
      await getButton(page, 'Save').click();
      await page.getByText('Assignment saved').waitFor();
      await checkIn(tablet);
      await completeSetup(tablet);

      await expect(getActionItems(tablet)).toHaveText([
        /Wi-Fi.*Installed/,
        /VPN.*Installed/,
        /Mail.*Installed/,
      ]);
    });

    test("a new depot's code gives a tablet that depot's network alone", async ({
      tablet,
      adminTablet,
      company,
      organisation,
    }) => {
      const { page } = adminTablet;
      await company.createDepot('Leeds');
      await company.createNetworkPolicy('Bristol');

      await openTab(adminTablet, 'Policies');
      await page.getByRole('tab', { name: 'Groups' }).click();
      await getButton(page, 'New group').click();
      await page.getByLabel('Group name').fill('Bristol');
      await getButton(page, 'Create group').click();
      await getButton(page, /^Policies/).click();
      await page.getByRole('checkbox', { name: 'Bristol network' }).click();
      await getButton(page, 'Save').click();
      await getButton(page, /^Create an enrollment code/).click();
      await getButton(page, 'Create code').click();
      const code = await page
        .getByRole('dialog')
        .getByText(/^\w{4}-\w{4}$/)
        .innerText();
      await enrollTablet(tablet, await organisation.createMember(), code);

      await openTab(tablet, 'Actions');
      await expect(getActionItems(tablet)).toHaveText([/Bristol/]);
    });

    test("a joiner gets what all devices have, beside the depot's network", async ({
      tablet,
      company,
    }) => {
      await company.createCompanyPolicy();
      const leeds = await company.createDepot('Leeds');

      await enrollAtDepot(tablet, company, leeds);

      await openTab(tablet, 'Actions');
      await expect(getActionItems(tablet)).toHaveText([/Leeds/, /VPN/, /Mail/]);
    });

    test("a hand-over between depots replaces the first depot's network", async ({
      page,
      tablet,
      company,
      organisation,
    }) => {
      await enrollAtDepot(tablet, company, await company.createDepot('Leeds'));
      await completeSetup(tablet);
      const bristol = await company.createDepot('Bristol');
      const { code } = await organisation.createEnrollmentCode({
        group_id: bristol.id,
      });

      await getButton(page, 'Account').click();
      await getButton(page, 'Sign out').click();
      await page.getByRole('alertdialog').getByLabel('Sign out').click();
      await submitSignIn(tablet, await organisation.createMember());
      await page.getByLabel('Enrollment code', { exact: true }).fill(code);
      await getButton(page, 'Sign in').click();
      await getButton(page, 'Accept').click();

      await openTab(tablet, 'Actions');
      await expect(getActionItems(tablet)).toHaveText([/Bristol/]);
    });

    test('renaming a policy asks for no reinstall', async ({
      tablet,
      adminTablet,
      company,
    }) => {
      await company.createCompanyPolicy();
      await enrollAtDepot(tablet, company, null);
      await completeSetup(tablet);

      await openPolicy(adminTablet, 'Company');
      await adminTablet.page.getByLabel('Policy name').fill('Everyone');
      await saveOnlyWhatChanged(adminTablet);
      await checkIn(tablet);

      await openTab(tablet, 'Device');
      await tablet.page.getByText('Everyone').first().waitFor();
      await openTab(tablet, 'Actions');
      await expect(getActionItems(tablet)).toHaveText([
        /VPN.*Installed/,
        /Mail.*Installed/,
      ]);
    });

    test('rotating a Wi-Fi password asks for that one reinstall', async ({
      page,
      tablet,
      adminTablet,
      company,
    }) => {
      const depot = await company.createDepot('Yard', {
        wifi: { ssid: 'Yard', security: 'WPA2', password: randomUUID() },
        mail: { type: 'exchange', server: 'outlook.office365.com' },
      });
      await enrollAtDepot(tablet, company, depot);
      await completeSetup(tablet);

      await openPolicy(adminTablet, 'Yard network');
      await adminTablet.page.getByLabel('Wi-Fi password').fill(randomUUID());
      await saveOnlyWhatChanged(adminTablet);
      await checkIn(tablet);

      await openTab(tablet, 'Actions');
      await expect(
        page.getByRole('heading', { name: '1 of 2 installed' }),
      ).toBeVisible();
      await expect(getButton(page, /^Mail profile/)).toContainText('Installed');
    });

    test('four taps from Policies remind only the tablets that lag', async ({
      page,
      tablet,
      adminTablet,
      company,
      organisation,
    }) => {
      await company.createCompanyPolicy();
      await enrollAtDepot(tablet, company, null);
      await organisation.createEnrolledDevice();
      const installedDevice = await organisation.createEnrolledDevice();
      await installedDevice.installPendingItems(
        (await installedDevice.checkIn()).action_items,
      );
      await openTab(adminTablet, 'Policies');

      for (const name of ['Pending: 2', 'Remind 2', 'Send message', 'Send']) {
        await getButton(adminTablet.page, name).click();
      }

      await adminTablet.page.getByText('Sent to 2 devices').waitFor();
      await checkIn(tablet);
      await expect(
        page.getByText('Finish setting up your tablet'),
      ).toBeVisible();
      expect((await installedDevice.checkIn()).messages).toEqual([]);
    });
  });
}
