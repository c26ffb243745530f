import type { Page } from '@playwright/test';
import { enrollWithPolicy } from './support/enrollWithPolicy';
import { expect, test } from './support/fixtures';

async function reloadWithControlPanel(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Simulator' }).click();
}

test('keeps the settings of a tablet after a reload', async ({ tablet }) => {
  await tablet.updateSettings({ isAirplaneMode: true });

  await reloadWithControlPanel(tablet.page);

  await expect(tablet.page.getByLabel('Airplane mode')).toBeChecked();
});

test('treats a second tab as another tablet', async ({
  tablet,
  openTablet,
}) => {
  await tablet.updateSettings({ isAirplaneMode: true });

  const otherTablet = await openTablet();
  await reloadWithControlPanel(otherTablet.page);

  await expect(otherTablet.page.getByLabel('Airplane mode')).not.toBeChecked();
});

test('opens an enrollment link in the app', async ({ tablet: { page } }) => {
  await reloadWithControlPanel(page);
  await page.getByLabel('Enter code manually').waitFor();

  await page.getByLabel('Enrollment link').fill('ABCD2345');
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('opens a message from its notification', async ({
  page,
  tablet,
  organisation,
  adminClient,
}) => {
  await enrollWithPolicy(tablet, organisation);
  await reloadWithControlPanel(page);
  await adminClient.post('/messages', {
    title: 'Stocktake',
    body: 'First line\nSecond line',
    filter: {},
  });
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  await panel.getByRole('button', { name: 'Return to the app' }).click();

  await panel.getByRole('button', { name: 'Stocktake' }).click();

  await expect(page.locator('#app').getByText('Second line')).toBeVisible();
});
