import { expect, it } from 'vitest';
import { runAdminWrite } from '../../src/audit/adminWrite';
import { issueRetirement } from '../../src/commands/retirement';
import { getDeviceDetail } from '../support/consoleQueries';
import { createServerWithDevice } from '../support/devices';

it('answers 410 to an unenroll request while a forced retirement is in the queue', async () => {
  const { adminClient, context, device } = await createServerWithDevice();
  const { org_id: orgId, user_id: userId } = adminClient.account;
  await runAdminWrite(
    context,
    { orgId, userId },
    { action: 'command.retire' },
    async write => ({
      // Without afterCommit the entry stays queued, as it does for more than 1,000 devices.
      result: await issueRetirement(
        { ...write, afterCommit() {} },
        [device.id],
        true,
      ),
      subject: { type: 'device', id: device.id, name: 'Test tablet' },
    }),
  );

  const response = await device.client.post('/unenroll-request');

  expect((await getDeviceDetail(adminClient, device.id)).status).toBe(
    'retired',
  );
  expect(response.status).toBe(410);
});
