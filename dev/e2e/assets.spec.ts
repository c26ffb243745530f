import type { Locator, Page } from '@playwright/test';
import { DAY_MS } from '@tabard/server/src/time';
import { expect, test } from './support/fixtures';
import { signInAsAdmin } from './support/flows';

/** In this file, every device's name starts with "Van" and every asset's tag with "AS-". */
function getRows(page: Page) {
  return page.getByRole('button', { name: /^(Van |AS-)/ });
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getBounds(locator: Locator) {
  return locator.evaluate(element => {
    const { top, bottom } = element.getBoundingClientRect();
    return { top, bottom };
  });
}

function formatFutureDate(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

test('Which tablets have we bought but never enrolled?', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  await adminClient.post('/assets', { asset_tag: 'AS-1' });
  await adminClient.post('/assets', { asset_tag: 'AS-2', model: 'ET40' });
  await organisation.createEnrolledDevice({ assetTag: 'AS-1' });
  await signInAsAdmin(tablet, organisation.admin);

  await getButton(page, 'Assets').click();

  await expect(getRows(page)).toHaveText([/AS-2.*Never enrolled.*ET40/]);
});

test('Whose warranty ends soon?', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  for (const dayCount of [30, 90]) {
    await adminClient.post('/assets', {
      asset_tag: `AS-${dayCount}`,
      warranty_end_date: formatFutureDate(dayCount),
    });
    await organisation.createEnrolledDevice({ assetTag: `AS-${dayCount}` });
  }
  await signInAsAdmin(tablet, organisation.admin);

  await getButton(page, 'Assets').click();
  await page.getByRole('radio', { name: 'Warranty ending · 1' }).click();

  await expect(getRows(page)).toHaveText([
    /AS-30.*Test Employee.*Warranty to \d+ \w+ \d{4}/,
  ]);
});

for (const [state, chipName, expectedRow] of [
  ['lost', 'Lost · 1', /AS-1.*Test Employee.*Lost/],
  ['in repair', 'In repair · 1', /AS-2.*In repair/],
] as const) {
  test(`What is ${state}?`, async ({
    page,
    tablet,
    organisation,
    adminClient,
  }) => {
    await adminClient.post('/assets', { asset_tag: 'AS-1' });
    await adminClient.post('/assets', {
      asset_tag: 'AS-2',
      asset_state: 'in_repair',
    });
    await adminClient.post('/assets', { asset_tag: 'AS-3' });
    const { id } = await organisation.createEnrolledDevice({
      assetTag: 'AS-1',
    });
    await adminClient.post('/commands', {
      type: 'retire',
      force: true,
      is_lost: true,
      device_ids: [id],
    });
    await signInAsAdmin(tablet, organisation.admin);
    await getButton(page, 'Assets').click();

    await page.getByRole('radio', { name: chipName }).click();

    await expect(getRows(page)).toHaveText([expectedRow]);
  });
}

test('Which tablets do leavers still hold?', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const member = await organisation.createMember({ display_name: 'Li Wei' });
  await organisation.createEnrolledDevice({
    member,
    inventory: { name: 'Van 1' },
  });
  await organisation.createEnrolledDevice({ inventory: { name: 'Van 2' } });
  await adminClient.patch(`/members/${member.user_id}`, { is_active: false });
  await signInAsAdmin(tablet, organisation.admin);

  await getButton(page, 'Overview').click();
  await getButton(page, /^User deactivated/).click();

  await expect(getRows(page)).toHaveText([/Van 1.*Li Wei is deactivated/]);
});

test('Who is below the minimum OS?', async ({ page, tablet, organisation }) => {
  const policy = await organisation.createPolicy({
    wifi: null,
    min_ios_version: '17.10',
  });
  for (const os_version of ['17.9', '17.10']) {
    await organisation.createEnrolledDevice({
      inventory: { name: `Van ${os_version}`, os_version },
      policyIds: [policy.id],
    });
  }
  await signInAsAdmin(tablet, organisation.admin);

  await getButton(page, 'Overview').click();
  await getButton(page, /^Below minimum OS/).click();

  await expect(getRows(page)).toHaveText([/Van 17\.9.*17\.9.*17\.10/]);
});

test('relinking a reset tablet retires its old device', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  await adminClient.post('/assets', { asset_tag: 'AS-1' });
  for (const name of ['Van before', 'Van after']) {
    await organisation.createEnrolledDevice({
      assetTag: 'AS-1',
      inventory: { name },
    });
  }
  await signInAsAdmin(tablet, organisation.admin);
  await getButton(page, /^Van after/).click();

  await getButton(page, 'Link it').click();
  await getButton(page, 'Link and retire').click();

  await expect(getButton(page, 'Asset tag: AS-1')).toBeVisible();
  expect(await adminClient.get('/devices?status=retired')).toMatchObject({
    items: [{ name: 'Van before' }],
  });
});

test('a mistyped tag can be ignored', async ({
  page,
  tablet,
  organisation,
}) => {
  await organisation.createEnrolledDevice({
    assetTag: 'SA-1',
    inventory: { name: 'Van 1' },
  });
  await signInAsAdmin(tablet, organisation.admin);
  await getButton(page, /^Van 1/).click();

  await getButton(page, 'Ignore').click();

  await expect(page.getByText('Is this tablet SA-1?')).toBeHidden();
});

test('a tag conflict names the other device', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  await adminClient.post('/assets', { asset_tag: 'AS-1' });
  await organisation.createEnrolledDevice({
    assetTag: 'AS-1',
    inventory: { name: 'Van 1' },
  });
  await organisation.createEnrolledDevice({ inventory: { name: 'Van 2' } });
  await signInAsAdmin(tablet, organisation.admin);
  await getButton(page, /^Van 2/).click();

  await getButton(page, 'Asset tag: None').click();
  await page.getByRole('textbox', { name: 'Asset tag' }).fill('as-1');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Van 1');
});

test('a tablet that was retired as lost keeps its credentials listed', async ({
  page,
  tablet,
  organisation,
}) => {
  const policy = await organisation.createPolicy();
  const device = await organisation.createEnrolledDevice({
    inventory: { name: 'Van 1' },
    policyIds: [policy.id],
  });
  await device.installPendingItems((await device.checkIn()).action_items);
  await signInAsAdmin(tablet, organisation.admin);
  await getButton(page, /^Van 1/).click();

  await getButton(page, 'Retire device').click();
  await page.getByRole('switch', { name: 'Lost or stolen' }).click();
  await getButton(page, 'Retire now').click();

  await getButton(page, 'Mark as found').waitFor();
  await expect(page.getByText('Wi-Fi profile: Warehouse')).toBeVisible();
});

test('an asset that is added in the app is listed as never enrolled', async ({
  page,
  tablet,
  organisation,
}) => {
  await signInAsAdmin(tablet, organisation.admin);
  await getButton(page, 'Assets').click();

  await getButton(page, 'Add asset').click();
  await page.getByRole('textbox', { name: 'Asset tag' }).fill('AS-1');
  await page.getByLabel('Warranty end date').pressSequentially('20300131');
  await getButton(page, 'Add').click();

  await expect(getRows(page)).toHaveText([/AS-1.*Warranty to 31 Jan 2030/]);
});

test('An admin sends assets that never enrolled for repair together', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  for (const asset_tag of ['AS-1', 'AS-2', 'AS-3']) {
    await adminClient.post('/assets', { asset_tag });
  }
  await signInAsAdmin(tablet, organisation.admin);
  await getButton(page, 'Assets').click();

  await getButton(page, 'Select assets').click();
  await page.getByRole('checkbox', { name: 'Select all 3' }).click();
  await page.getByRole('checkbox', { name: /^AS-2/ }).click();
  await getButton(page, 'Set state').click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^In repair/ })
    .click();
  await getButton(page, 'Save').click();

  await expect(getRows(page)).toHaveText([
    /AS-1.*In repair/,
    /AS-2.*In stock/,
    /AS-3.*In repair/,
  ]);
});

test("the Retry toast leaves a tall sheet's title uncovered", async ({
  page,
  tablet,
  organisation,
}) => {
  await signInAsAdmin(tablet, organisation.admin);
  await getButton(page, 'Assets').click();
  await getButton(page, 'Add asset').click();
  await page.getByRole('textbox', { name: 'Asset tag' }).fill('AS-1');
  await tablet.updateSettings({ isAirplaneMode: true });

  await getButton(page, 'Add').click();

  const toastMessage = page.getByRole('alert');
  const title = page.getByRole('heading', { name: 'New asset' });
  await expect(async () => {
    const toastBounds = await getBounds(toastMessage);
    expect((await getBounds(title)).top).toBeGreaterThan(toastBounds.bottom);
  }).toPass();
});
