import { expect, test } from './support/fixtures';
import { enrollTablet, enterCode, submitSignIn } from './support/flows';

test('Enroll with a valid code', async ({
  tablet,
  page,
  organisation,
  adminClient,
}) => {
  const employee = await organisation.createMember();
  const { code, enrollment_url } = await organisation.createEnrollmentCode({
    max_uses: 1,
  });

  await page.getByRole('button', { name: 'Scan enrollment code' }).click();
  await tablet.scanCode(enrollment_url);
  await submitSignIn(tablet, employee);
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('Compliant', { exact: true })).toBeVisible();
  expect(await adminClient.get('/enrollment-codes')).toMatchObject({
    items: [{ code, used: 1 }],
  });
});

test('Enroll with a used-up code', async ({
  tablet,
  openTablet,
  organisation,
  adminClient,
}) => {
  const { code } = await organisation.createEnrollmentCode({ max_uses: 1 });
  await enrollTablet(tablet, await organisation.createMember(), code);
  const secondTablet = await openTablet();

  await enterCode(secondTablet, code);
  await submitSignIn(secondTablet, await organisation.createMember());

  await expect(
    secondTablet.page.getByText('Code invalid or expired'),
  ).toBeVisible();
  expect(await adminClient.get('/devices/count')).toEqual({ device_count: 1 });
});

test('focuses the manual field when the camera is denied', async ({
  tablet,
  page,
}) => {
  await tablet.updateSettings({ isCameraAllowed: false });

  await page.getByRole('button', { name: 'Scan enrollment code' }).click();

  await expect(page.getByLabel('Enter code manually')).toBeFocused();
});
