import type { Locator } from '@playwright/test';
import type { Group, SentMessage } from '@tabard/contract';
import { expect, test } from './support/fixtures';
import { enrollTablet, openTab, signInAsAdmin } from './support/flows';
import type { Tablet } from './support/Tablet';

test.describe('Send an urgent message', () => {
  let employeeTablet: Tablet;
  let messageButton: Locator;

  test.beforeEach(async ({ page, tablet, openTablet, organisation }) => {
    const { code } = await organisation.createEnrollmentCode();
    employeeTablet = await openTablet();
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
    messageButton = employeePage.getByRole('button', {
      name: 'Gate 4 is closed',
    });
  });

  test('shows a banner on Home', async () => {
    await expect(messageButton).toContainText('Urgent message');
  });

  test('shows an unread dot in Messages', async () => {
    await openTab(employeeTablet, 'Messages');

    await expect(messageButton.getByLabel('Unread')).toBeVisible();
  });

  test('counts as read once it is opened', async ({ adminClient }) => {
    await openTab(employeeTablet, 'Messages');

    await messageButton.click();

    await expect
      .poll(() => adminClient.get('/messages'))
      .toMatchObject({ items: [{ read_count: 1 }] });
  });
});

test('sends a reminder to those who have not read a message', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const reader = await organisation.createEnrolledDevice();
  const recipient = await organisation.createEnrolledDevice();
  const { id } = await adminClient.post<SentMessage>('/messages', {
    filter: {},
    title: 'Stock count',
    body: 'Friday at noon.',
  });
  await reader.checkIn();
  await reader.client.post(`/messages/${id}/read`);
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Compose');
  // A tablet lists sent messages beside the form.
  if (test.info().project.name === 'phone') {
    await page.getByRole('tab', { name: 'Sent' }).click();
  }
  await page.getByRole('button', { name: /^Stock count/ }).click();

  await page.getByRole('button', { name: /^Message those/ }).click();
  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByText('Sent to 1 device').waitFor();

  expect((await recipient.checkIn()).messages).toHaveLength(2);
});

test('sends a message to one group', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  await organisation.createEnrolledDevice();
  const device = await organisation.createEnrolledDevice();
  const group = await adminClient.post<Group>('/groups', { name: 'Leeds' });
  await adminClient.post('/group-assignments', {
    device_ids: [device.id],
    group_id: group.id,
  });
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Compose');

  await page.getByRole('radio', { name: 'Group' }).click();
  await page.getByRole('button', { name: 'Choose group' }).click();
  await page.getByRole('radio', { name: /^Leeds/ }).click();
  await page.getByLabel('Title').fill('Gate 4 is closed');
  await page.getByLabel('Message', { exact: true }).fill('Use gate 2.');
  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(page.getByText('Sent to 1 device')).toBeVisible();
});

test('scrolls to an error that is out of view', async ({
  page,
  tablet,
  organisation,
}) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await signInAsAdmin(tablet, organisation.admin);
  await openTab(tablet, 'Compose');
  await page.getByLabel('Title').fill('Gate 4 is closed');
  await page.getByLabel('Message', { exact: true }).fill('Use gate 2.');
  await expect(page.getByText('Choose devices')).not.toBeInViewport();

  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(page.getByText('Choose at least one device')).toBeInViewport();
});
