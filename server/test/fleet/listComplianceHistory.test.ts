import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { setActionState } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';

it('lists resolved and open reasons with their times, newest first', async () => {
  const { adminClient, clock, device, item } = await createPolicyScenario();
  const queuedAt = clock.now().toISOString();
  clock.advanceTime(MINUTE_MS);
  const { updated_at: failedAt } = await setActionState(
    device,
    item.id,
    'failed',
  );

  const response = await adminClient.get(
    `/devices/${device.id}/compliance-history`,
  );

  expect(response.data.items).toMatchObject([
    { code: 'payload_failed', started_at: failedAt, resolved_at: null },
    { code: 'action_pending', started_at: queuedAt, resolved_at: failedAt },
  ]);
});

it('continues from the cursor', async () => {
  const { adminClient, device, item } = await createPolicyScenario();
  await setActionState(device, item.id, 'failed');
  const path = `/devices/${device.id}/compliance-history`;
  const { next_cursor } = await getData(adminClient.get(path, { limit: 1 }));

  const response = await adminClient.get(path, { cursor: next_cursor });

  expect(response.data).toMatchObject({
    items: [{ code: 'action_pending' }],
    next_cursor: null,
  });
});
