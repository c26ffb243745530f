import { expect, test } from '@playwright/test';
import {
  alertSchema,
  certificateSchema,
  commandStateSchema,
  enrollmentCodeSchema,
  type Account,
  type AssetSummary,
  type FleetSummary,
  type Page,
} from '@tabard/contract';
import { createApp } from '@tabard/server/src/app';
import type { ServerContext } from '@tabard/server/src/context';
import { openTemporaryContext } from '../../e2e/support/openTemporaryContext';
import { TestOrganisation } from '../../e2e/support/TestOrganisation';
import { getDemoEnrollmentCode } from '../../seed/getDemoEnrollmentCode';
import { TEST_ADMIN } from '../../seed/members';
import { seedDatabaseOnce } from '../../seed/seedDatabaseOnce';
import { ApiClient, type InProcessServer } from '../../simulation/ApiClient';

const FIXED_CLOCK = { now: () => new Date('2026-03-20T12:00:00Z') };

let server: InProcessServer;
let dropDatabase: () => Promise<void>;

async function openServer() {
  const { context, database } = await openTemporaryContext(FIXED_CLOCK);
  server = { context, app: await createApp(context) };
  dropDatabase = database.drop;
}

async function closeServer() {
  await server.context.close();
  await dropDatabase();
}

/** Makes a seed fail at its first enrollment code, after it wrote members and policies. */
async function runInterruptedSeed(context: ServerContext) {
  const logger = context.logger.child({}, { level: 'silent' });
  await context.pool.query(
    'ALTER TABLE enrollment_codes ADD CONSTRAINT reject_rows CHECK (false)',
  );
  await expect(seedDatabaseOnce({ ...context, logger })).rejects.toThrow(
    'returned 500',
  );
  await context.pool.query(
    'ALTER TABLE enrollment_codes DROP CONSTRAINT reject_rows',
  );
}

test.describe('with another organisation in the database', () => {
  test.beforeAll(openServer);
  test.afterAll(closeServer);

  test('adds no test login', async () => {
    await TestOrganisation.create(server);

    await seedDatabaseOnce(server.context);

    await expect(ApiClient.logIn(server, TEST_ADMIN)).rejects.toThrow(
      'invalid_credentials',
    );
  });
});

test.describe('after an interrupted seed and a complete one', () => {
  let adminClient: ApiClient;
  let orgId: string;

  test.beforeAll(async () => {
    await openServer();
    await runInterruptedSeed(server.context);
    await seedDatabaseOnce(server.context);
    adminClient = await ApiClient.logIn(server, TEST_ADMIN);
    orgId = (await adminClient.get<Account>('/me')).org_id;
  });
  test.afterAll(closeServer);

  test('keeps the company at the next start', async () => {
    expect(await seedDatabaseOnce(server.context)).toBe(orgId);
  });

  for (const grouping of [
    'by_compliance',
    'by_status',
    'by_reason',
    'by_last_seen',
  ] as const) {
    test(`has a device for every value of ${grouping}`, async () => {
      const summary = await adminClient.get<FleetSummary>('/devices/summary');

      expect(Object.values(summary[grouping])).not.toContain(0);
    });
  }

  test('has every warning except the one that its policy for all devices prevents', async () => {
    const summary = await adminClient.get<FleetSummary>('/devices/summary');

    const absentWarnings = Object.entries(summary.by_warning).filter(
      ([, deviceCount]) => deviceCount === 0,
    );
    expect(absentWarnings).toEqual([['no_policy_assigned', 0]]);
  });

  for (const [url, field, schema] of [
    ['/alerts', 'type', alertSchema.shape.type],
    ['/certificates', 'validity', certificateSchema.shape.validity],
    ['/enrollment-codes', 'state', enrollmentCodeSchema.shape.state],
  ] as const) {
    test(`has every ${field} in ${url}`, async () => {
      const { items } =
        await adminClient.get<Page<Record<string, unknown>>>(url);

      expect(new Set(items.map(item => item[field]))).toEqual(
        new Set(schema.options),
      );
    });
  }

  test('has an asset for every count of the asset summary', async () => {
    const { by_state, ...counts } =
      await adminClient.get<AssetSummary>('/assets/summary');

    expect(Object.values({ ...by_state, ...counts })).not.toContain(0);
  });

  test('has a command in every state', async () => {
    const commands = await server.context.db
      .selectFrom('commands')
      .select('state')
      .execute();

    expect(new Set(commands.map(command => command.state))).toEqual(
      new Set(commandStateSchema.options),
    );
  });

  test('reuses the enrollment code while it is active', async () => {
    const code = await getDemoEnrollmentCode(server.context, orgId);

    expect(await getDemoEnrollmentCode(server.context, orgId)).toBe(code);
  });

  test('replaces a revoked enrollment code', async () => {
    const code = await getDemoEnrollmentCode(server.context, orgId);
    await adminClient.post(`/enrollment-codes/${code}/revoke`);

    expect(await getDemoEnrollmentCode(server.context, orgId)).not.toBe(code);
  });
});
