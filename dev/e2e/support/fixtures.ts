import { test as baseTest, expect } from '@playwright/test';
import type { TabletSettings } from '../../preview/tablet/TabletControls';
import type { ApiClient } from '../../simulation/ApiClient';
import { collectBrowserErrors } from './collectBrowserErrors';
import { startTestServer, type TestServer } from './startTestServer';
import { Tablet } from './Tablet';
import { TestOrganisation } from './TestOrganisation';

interface TestFixtures {
  server: TestServer;
  organisation: TestOrganisation;
  adminClient: ApiClient;
  /** The initial settings of `tablet`. Set them with `test.use`. */
  tabletSettings: Partial<TabletSettings>;
  /** The app, freshly installed, in `page`. */
  tablet: Tablet;
  /** Opens another tablet in a new tab. */
  openTablet(): Promise<Tablet>;
}

interface WorkerFixtures {
  workerServer: TestServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  // A worker runs one test at a time, so a test may shift the clock of its worker's server.
  workerServer: [
    // Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, use) => {
    workerServer.setClockOffset(0);
    await use(workerServer);
  },
  organisation: async ({ server }, use) => {
    await use(await TestOrganisation.create(server));
  },
  adminClient: async ({ organisation }, use) => {
    await use(organisation.adminClient);
  },

  baseURL: process.env.PREVIEW_URL,
  context: async ({ context, server }, use) => {
    const errorMessages = collectBrowserErrors(context, server.url);
    await use(context);
    expect(errorMessages, 'page errors and console warnings').toEqual([]);
  },
  tabletSettings: [{}, { option: true }],
  tablet: async ({ page, server, tabletSettings }, use) => {
    await use(
      await Tablet.open(page, {
        defaultServerUrl: server.url,
        ...tabletSettings,
      }),
    );
  },
  openTablet: async ({ context, server }, use) => {
    await use(async () =>
      Tablet.open(await context.newPage(), { defaultServerUrl: server.url }),
    );
  },
});

export { expect };
