import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { enrollTablet, openTab, signInAsAdmin } from './support/flows';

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
  const member = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  const { code } = await organisation.createEnrollmentCode();
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Members');

  await page.getByRole('button', { name: 'New member' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Ana Silva');
  await page.getByLabel('Work e-mail').fill(member.email);
  await page.getByLabel('Password').fill(member.password);
  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByText('Ana Silva added').waitFor();
  await enrollTablet(await openTablet(), member, code);

  expect(await adminClient.get('/members?search=Silva')).toMatchObject({
    items: [{ email: member.email, device_count: 1 }],
  });
});
