import { chromium } from '@playwright/test';
import { registerCleanup, runWithCleanup } from '../bench/cleanup';
import { getChromiumLaunchOptions } from '../e2e/support/chromium';
import { startTestServer } from '../e2e/support/startTestServer';
import { Tablet } from '../e2e/support/Tablet';
import { getDemoEnrollmentCode } from '../seed/getDemoEnrollmentCode';
import { TEST_ADMIN } from '../seed/members';
import { seedCompany } from '../seed/seedCompany';
import { ApiClient } from '../simulation/ApiClient';
import { servePreviewBuild } from '../stack/servePreviewBuild';
import { captureAgentScreens, captureConsoleScreens } from './captureScreens';

await runWithCleanup(async () => {
  const server = await startTestServer();
  registerCleanup(server.stop);
  const orgId = await seedCompany(server.context);
  const enrollmentCode = await getDemoEnrollmentCode(server.context, orgId);
  const preview = await servePreviewBuild();
  registerCleanup(preview.stop);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  registerCleanup(() => browser.close());

  async function openTablet(): Promise<Tablet> {
    const page = await browser.newPage({
      baseURL: preview.url,
      viewport: { width: 1180, height: 820 },
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      reducedMotion: 'reduce',
    });
    return Tablet.open(page, { defaultServerUrl: server.url });
  }

  await captureConsoleScreens(await openTablet());
  const adminClient = await ApiClient.logIn(server, TEST_ADMIN);
  await captureAgentScreens(await openTablet(), enrollmentCode, adminClient);
});
