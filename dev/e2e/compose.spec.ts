import { expect, test } from './support/fixtures';
import { enrollTablet, openTab, signInAsAdmin } from './support/flows';

test('Send an urgent message', async ({
  page,
  tablet,
  openTablet,
  organisation,
  adminClient,
}) => {
  const { code } = await organisation.createEnrollmentCode();
  const employeeTablet = await openTablet();
  const employeePage = employeeTablet.page;
  await enrollTablet(employeeTablet, await organisation.createMember(), code);
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Compose');

  await page.getByRole('button', { name: 'Choose devices' }).click();
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Title').fill('Gate 4 is closed');
  await page.getByLabel('Message', { exact: true }).fill('Use gate 2.');
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByText('Sent to 1 device').waitFor();
  await employeePage.getByRole('button', { name: 'Check in now' }).click();

  const message = employeePage.getByRole('button', {
    name: 'Gate 4 is closed',
  });
  await expect(message).toContainText('Urgent message');
  await openTab(employeeTablet, 'Messages');
  await expect(message.getByLabel('Unread')).toBeVisible();
  await message.click();
  await expect
    .poll(() => adminClient.get('/messages'))
    .toMatchObject({ items: [{ read_count: 1 }] });
});
