import type { Locator, Page } from '@playwright/test';
import { openTab } from './flows';
import type { Tablet } from './Tablet';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true, disabled: false });
}

async function fillIfVisible(
  page: Page,
  label: RegExp,
  text: string,
): Promise<void> {
  const input = page.getByLabel(label);
  if (await input.isVisible()) {
    await input.fill(text);
  }
}

/** Does what the open item asks of the user, until it is installed. */
async function installOpenItem(page: Page): Promise<void> {
  const mainButton = getButton(
    page,
    /^(Open in browser|I installed it|Set up (Wi-Fi|VPN)|Install again)$/,
  );
  const label = await mainButton.getAttribute('aria-label');
  if (label === 'Install again') {
    return;
  }
  if (label === 'Open in browser') {
    await mainButton.click();
    await getButton(page, 'I installed it').waitFor();
  }
  if (await getButton(page, 'Open settings').isVisible()) {
    await getButton(page, 'Open settings').click();
  }
  await fillIfVisible(page, /user name$/, 'employee');
  await fillIfVisible(page, / password$/, 'typed-on-the-tablet');
  await mainButton.click();
  await getButton(page, 'Install again').waitFor();
}

/** Installs every open item, from a tab's first screen to Actions. */
export async function completeSetup(tablet: Tablet): Promise<void> {
  const { page } = tablet;
  await openTab(tablet, 'Actions');
  await getButton(page, 'Start setup').click();
  await installOpenItem(page);
  while (await page.getByText('Setup complete').isHidden()) {
    await getButton(page, 'Install next').click();
    await installOpenItem(page);
  }
  await getButton(page, 'Done').click();
}
