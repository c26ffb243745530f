import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/app';
import { openContext } from '../../src/context';
import { SCHEDULED_JOBS } from '../../src/jobList';
import { startJobs } from '../../src/jobs/startJobs';
import { sendCommand } from '../support/commands';
import { dumpDatabase } from '../support/dumpDatabase';
import { installActionItem } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { createTemporaryDatabase } from '../support/temporaryDatabase';

/** Starts the app on a new database that holds `dump`, with the same encryption key. */
async function restoreServer({ config, clock, logger }, dump) {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  execFileSync(
    'psql',
    [
      '--no-psqlrc',
      '--single-transaction',
      '--set=ON_ERROR_STOP=1',
      '--file=-',
      database.url,
    ],
    { input: dump },
  );
  const context = await openContext(
    { ...config, databaseUrl: database.url },
    clock,
    logger,
  );
  onTestFinished(() => context.close());
  return { app: await createApp(context), context, clock };
}

it('lets a tablet finish its open work on a restored database', async () => {
  const { context, adminClient, device, item } = await createPolicyScenario();
  const command = await sendCommand(adminClient, device, 'inventory');
  const dump = await dumpDatabase(context.config.databaseUrl);

  device.client.server = await restoreServer(context, dump);
  const { commands } = await device.checkIn();
  const file = await device.client.get(`/payloads/${item.payload.id}/file`);
  await installActionItem(device, item.id);
  const view = await device.checkIn({ acked_command_ids: [command.id] });

  expect(commands).toMatchObject([{ id: command.id }]);
  expect(hash('sha256', file.bytes)).toBe(item.payload.sha256);
  expect(view).toMatchObject({
    commands: [],
    device: { compliance: 'compliant' },
  });
});

it('gives the restored view to a tablet whose token and view are newer than the dump', async () => {
  const { context, device, item } = await createPolicyScenario();
  const dump = await dumpDatabase(context.config.databaseUrl);
  await device.client.refreshTokens();
  await installActionItem(device, item.id);
  const { sync_version } = await device.checkIn();

  device.client.server = await restoreServer(context, dump);
  const view = await device.checkIn({ sync_version });

  expect(view.action_items).toMatchObject([{ id: item.id, state: 'pending' }]);
});

it('does not mistake a change after the restore for the change that a tablet already has', async () => {
  const { context, adminClient, device } = await createPolicyScenario();
  const dump = await dumpDatabase(context.config.databaseUrl);
  await adminClient.patch(`/devices/${device.id}`, { name: 'Lost name' });
  const { sync_version } = await device.checkIn();
  adminClient.server = await restoreServer(context, dump);
  device.client.server = adminClient.server;

  await adminClient.patch(`/devices/${device.id}`, { name: 'New name' });
  const view = await device.checkIn({ sync_version });

  expect(view).toMatchObject({ device: { name: 'New name' } });
});

it('runs jobs on a restored job queue', async () => {
  const { context } = await createPolicyScenario();
  const stopJobs = await startJobs(context, SCHEDULED_JOBS);
  await stopJobs();
  const dump = await dumpDatabase(context.config.databaseUrl);
  const job = { name: 'probe', cron: '* * * * *', run: vi.fn(async () => {}) };

  const restoredServer = await restoreServer(context, dump);
  onTestFinished(
    await startJobs(restoredServer.context, [...SCHEDULED_JOBS, job]),
  );

  await expect.poll(() => job.run, { timeout: 30_000 }).toHaveBeenCalled();
});
