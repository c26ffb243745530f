import { randomUUID } from 'node:crypto';
import { ApiClient } from '../simulation/ApiClient';
import { expect, test } from './support/fixtures';
import { openTab, signInAsAdmin } from './support/flows';
import type { Tablet } from './support/Tablet';

async function previewFile(
  tablet: Tablet,
  kindLabel: string,
  content: string,
): Promise<void> {
  const { page } = tablet;
  await openTab(tablet, 'Members');
  await page.getByRole('button', { name: 'Import members' }).click();
  await page.getByRole('tab', { name: kindLabel }).last().click();
  await tablet.chooseFile(
    page.getByRole('button', { name: 'Choose a file' }),
    'file.csv',
    content,
  );
}

test.beforeEach(({ tablet, organisation }) =>
  signInAsAdmin(tablet, organisation.admin),
);

test('imports the valid rows of an asset spreadsheet', async ({
  page,
  tablet,
  adminClient,
}) => {
  await previewFile(
    tablet,
    'Assets',
    'Asset tag,Purchase date\nAW-1,2026-03-14\nAW-2,soon\n',
  );

  await page.getByRole('button', { name: 'Import 1 row, skip 1' }).click();

  await expect(page.getByText('1 added, 1 skipped')).toBeVisible();
  expect(await adminClient.get('/assets')).toMatchObject({
    items: [{ asset_tag: 'AW-1', purchase_date: '2026-03-14' }],
  });
});

test('reads ambiguous dates in the order that the admin chooses', async ({
  page,
  tablet,
  adminClient,
}) => {
  await previewFile(
    tablet,
    'Assets',
    'Asset tag,Purchase date\nAW-1,03/04/2026\n',
  );

  await page.getByRole('radio', { name: '1 February' }).click();
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await page.getByText('Import finished').waitFor();

  expect(await adminClient.get('/assets')).toMatchObject({
    items: [{ purchase_date: '2026-04-03' }],
  });
});

test('gives an imported member a password that signs in', async ({
  page,
  tablet,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;
  await previewFile(tablet, 'Members', `Name,E-mail\nAna Silva,${email}\n`);
  await page.getByRole('button', { name: 'Import 1 row' }).click();

  await page.getByRole('button', { name: 'Share passwords' }).click();

  const [handOff] = await tablet.listHandOffs();
  const password = handOff?.detail?.split('\t')[1] ?? '';
  const memberClient = await ApiClient.logIn(server, { email, password });
  expect(await memberClient.get('/me')).toMatchObject({
    display_name: 'Ana Silva',
  });
});

test("imports a carrier's data use", async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  const device = await organisation.createEnrolledDevice({ serial: 'DMPX1' });
  await previewFile(
    tablet,
    'Data use',
    'serial,home_mb,roaming_mb\nDMPX1,850,0\n',
  );

  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await page.getByText('Import finished').waitFor();

  expect(await adminClient.get(`/devices/${device.id}`)).toMatchObject({
    usage: { home_mb: 850 },
  });
});
