import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { enrollTablet, openTab, signInAsAdmin } from './support/flows';
import type { Tablet } from './support/Tablet';
import type { TestOrganisation } from './support/TestOrganisation';

interface Credentials {
  email: string;
  password: string;
}

function generateCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

async function fillNewMember(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByRole('button', { name: 'New member' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Ana Silva');
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password').fill(password);
}

async function openEmployee(
  tablet: Tablet,
  organisation: TestOrganisation,
): Promise<void> {
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Members');
  await tablet.page.getByRole('button', { name: /Test Employee/ }).click();
}

test('opens the console for an admin without enrolling the tablet', async ({
  tablet,
  page,
  organisation,
  adminClient,
}) => {
  await signInAsAdmin(tablet, organisation.admin);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeHidden();
  expect(await adminClient.get('/devices/count')).toEqual({ device_count: 0 });
});

test('adds a member who can then enroll', async ({
  tablet,
  page,
  openTablet,
  organisation,
  adminClient,
}) => {
  const member = generateCredentials();
  const { code } = await organisation.createEnrollmentCode();
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Members');

  await fillNewMember(page, member);
  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByText('Ana Silva added').waitFor();
  await enrollTablet(await openTablet(), member, code);

  expect(await adminClient.get('/members?search=Silva')).toMatchObject({
    items: [{ email: member.email, device_count: 1 }],
  });
});

test("retires a leaver's tablet after deactivating them", async ({
  tablet,
  page,
  organisation,
  adminClient,
}) => {
  const device = await organisation.createEnrolledDevice();
  await openEmployee(tablet, organisation);
  await page.getByRole('button', { name: 'Deactivate' }).click();
  const dialog = page.getByRole('alertdialog');

  await dialog.getByRole('button', { name: 'Deactivate' }).click();
  await dialog.getByRole('button', { name: 'Retire tablet' }).click();
  await dialog.getByRole('button', { name: /^Retire( now)?$/ }).click();

  await expect
    .poll(() => adminClient.get(`/devices/${device.id}`))
    .toMatchObject({ status: 'retired' });
});

test("erases a former member's name from Activity", async ({
  tablet,
  page,
  organisation,
  adminClient,
}) => {
  await organisation.createMember({ is_active: false });
  await openEmployee(tablet, organisation);

  await page.getByRole('button', { name: 'Erase personal data' }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await page.getByText('Personal data erased').waitFor();

  expect(JSON.stringify(await adminClient.get('/audit-events'))).not.toContain(
    'Test Employee',
  );
});

test.describe('while another admin edits the same member', () => {
  async function saveName(page: Page, name: string): Promise<void> {
    await page.getByLabel('Name', { exact: true }).fill(name);
    await page.getByRole('button', { name: 'Save' }).click();
  }

  let memberPath: string;

  test.beforeEach(async ({ tablet, page, organisation }) => {
    memberPath = `/members/${(await organisation.createMember()).user_id}`;
    await openEmployee(tablet, organisation);
    await page.getByRole('button', { name: 'Edit name and e-mail' }).click();
  });

  test('keeps their change to another field', async ({ page, adminClient }) => {
    const email = `${randomUUID()}@example.com`;
    await adminClient.patch(memberPath, { email });

    await saveName(page, 'Ana Silva');

    await expect
      .poll(() => adminClient.get(memberPath))
      .toMatchObject({ email, display_name: 'Ana Silva' });
  });

  test('shows their change to the same field', async ({
    page,
    adminClient,
  }) => {
    await adminClient.patch(memberPath, { display_name: 'Ana Costa' });

    await saveName(page, 'Ana Silva');

    await expect(page.getByRole('alert')).toContainText('"Ana Costa"');
  });
});

test('adds a member once when the response is lost and the admin retries', async ({
  tablet,
  page,
  organisation,
}) => {
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Members');
  await fillNewMember(page, generateCredentials());
  await page.route('**/members', async route => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Add member' }).click();
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await retryButton.waitFor();
  await page.unrouteAll({ behavior: 'wait' });

  await retryButton.click();

  await expect(page.getByText('Ana Silva added')).toBeVisible();
});
