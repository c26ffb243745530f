import { enrollWithPolicy } from './support/enrollWithPolicy';
import { expect, test } from './support/fixtures';
import {
  enrollTablet,
  enterCode,
  signOut,
  submitSignIn,
} from './support/flows';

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

test('lists location at a hand-over when the tablet keeps a location policy', async ({
  tablet,
  page,
  organisation,
}) => {
  await enrollWithPolicy(tablet, organisation, { location_interval_min: 15 });
  const { code } = await organisation.createEnrollmentCode();
  await signOut(tablet);
  await submitSignIn(tablet, await organisation.createMember());

  await page.getByLabel('Enrollment code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText('Location uses the battery')).toBeVisible();
});

test('continues as enrolled when Decline follows an Accept whose response was lost', async ({
  tablet,
  page,
  organisation,
}) => {
  await enterCode(tablet, (await organisation.createEnrollmentCode()).code);
  await submitSignIn(tablet, await organisation.createMember());
  await page.route('**/enroll', async route => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();

  await page.getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByText('Compliant', { exact: true })).toBeVisible();
});

test('links the asset whose tag is scanned at consent', async ({
  tablet,
  page,
  organisation,
  adminClient,
}) => {
  await adminClient.post('/assets', { asset_tag: 'AW-0042' });
  await enterCode(tablet, (await organisation.createEnrollmentCode()).code);
  await submitSignIn(tablet, await organisation.createMember());
  await page.getByRole('button', { name: 'Scan asset tag' }).click();
  await tablet.scanCode('AW-0042');

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect
    .poll(() => adminClient.get('/devices'))
    .toMatchObject({ items: [{ asset_tag: 'AW-0042' }] });
});
