import type { Page } from '@playwright/test';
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
