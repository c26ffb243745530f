import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { enrollTablet, openTab, signInAsAdmin } from './support/flows';
import type { Tablet } from './support/Tablet';

async function createWifiPolicy({ page }: Tablet): Promise<void> {
  await page.getByRole('button', { name: 'New policy' }).click();
  await page.getByLabel('Policy name').fill('Warehouse');
  await page.getByRole('switch', { name: 'Wi-Fi' }).click();
  await page.getByLabel('Network name (SSID)').fill('Warehouse');
  await page.getByLabel('Wi-Fi password').fill(randomUUID());
  await page.getByRole('button', { name: 'Create policy' }).click();
}

/** Returns the code as the screen shows it. */
async function createCodeForNewPolicy({ page }: Tablet): Promise<string> {
  await page.getByRole('button', { name: 'Create an enrollment code' }).click();
  await page.getByRole('button', { name: 'Create code' }).click();
  return page
    .getByRole('dialog')
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
}

async function installWifiProfile({ page }: Tablet): Promise<void> {
  await page.getByRole('button', { name: 'Start setup' }).click();
  await page.getByRole('button', { name: 'Open in browser' }).click();
  await page.getByRole('button', { name: 'I installed it' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('takes a tablet from a new policy and code to Compliant, through the screens alone', async ({
  tablet: adminTablet,
  openTablet,
  organisation,
}) => {
  const employee = await organisation.createMember();
  const employeeTablet = await openTablet();
  await signInAsAdmin(adminTablet, organisation.admin);

  await openTab(adminTablet, 'Policies');
  await createWifiPolicy(adminTablet);
  const code = await createCodeForNewPolicy(adminTablet);
  await enrollTablet(employeeTablet, employee, code);
  await installWifiProfile(employeeTablet);

  await expect(
    employeeTablet.page.getByText('Compliant', { exact: true }),
  ).toBeVisible();
  await adminTablet.page.getByRole('button', { name: 'Close' }).click();
  await adminTablet.page
    .getByRole('button', { name: 'Back', exact: true })
    .click();
  await openTab(adminTablet, 'Devices');
  await expect(
    adminTablet.page.getByRole('button', { name: employee.display_name }),
  ).toContainText('Compliant');
});
