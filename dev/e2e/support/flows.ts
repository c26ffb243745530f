import type { Locator, Page } from '@playwright/test';
import type { Tablet } from './Tablet';
import type { TestAccount } from './TestOrganisation';

type Credentials = Pick<TestAccount, 'email' | 'password'>;

const AGENT_TAB_LABELS = ['Home', 'Actions', 'Messages', 'Data use', 'Device'];

/** A tab's accessible name ends with its count, if it has one. */
function getTab(page: Page, label: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${label}(, .+)?$`) });
}

/** From Welcome to Sign-in. */
export async function enterCode({ page }: Tablet, code: string): Promise<void> {
  await page.getByLabel('Enter code manually').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function submitSignIn(
  { page }: Tablet,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** From Welcome to Home. */
export async function enrollTablet(
  tablet: Tablet,
  member: Credentials,
  code: string,
): Promise<void> {
  await enterCode(tablet, code);
  await submitSignIn(tablet, member);
  await tablet.page.getByRole('button', { name: 'Accept' }).click();
  await getTab(tablet.page, 'Home').waitFor();
}

/** From Welcome to the console's Devices tab, without enrolling. */
export async function signInAsAdmin(
  tablet: Tablet,
  admin: Credentials,
): Promise<void> {
  await tablet.page
    .getByRole('button', { name: 'Administrator sign-in' })
    .click();
  await submitSignIn(tablet, admin);
  await getTab(tablet.page, 'Devices').waitFor();
}

/** From a tab's first screen to Sign-in or Welcome. */
export async function signOut({ page }: Tablet): Promise<void> {
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByLabel('Sign out?')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

/** Switches between "This device" and "Console" if needed. A phone shows tabs only on a tab's first screen. */
export async function openTab({ page }: Tablet, label: string): Promise<void> {
  const isAgentTab = AGENT_TAB_LABELS.includes(label);
  await page.getByRole('tab').first().waitFor();
  const sectionSwitch = getTab(page, isAgentTab ? 'This device' : 'Console');
  if (await sectionSwitch.isVisible()) {
    await sectionSwitch.click();
  }
  // A screen's own segments can share a tab's label, but never the labels of a whole section.
  const firstTabLabel = isAgentTab ? 'Home' : 'Devices';
  await page
    .getByRole('tablist')
    .filter({ has: getTab(page, firstTabLabel) })
    .locator(getTab(page, label))
    .click();
}
