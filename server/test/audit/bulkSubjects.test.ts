import { expect, it } from 'vitest';
import { enrollTablet } from '../assets/assetRequests';
import { listAuditEvents } from '../support/consoleQueries';
import { createServerWithDevice } from '../support/devices';
import { createGroup } from '../support/groups';
import { createPolicy } from '../support/policies';
import { getData } from '../support/TestClient';

it.each([
  ['/asset-state-changes', async () => ({ asset_state: 'lost' })],
  [
    '/group-assignments',
    async adminClient => ({ group_id: (await createGroup(adminClient)).id }),
  ],
  [
    '/policy-assignments',
    async adminClient => ({
      add_policy_ids: [(await createPolicy(adminClient)).id],
    }),
  ],
])(
  'leaves the devices that %s did not change out of its subject',
  async (path, createFields) => {
    const { adminClient, device } = await createServerWithDevice();
    const fields = await createFields(adminClient);
    await getData(
      adminClient.post(path, { device_ids: [device.id], ...fields }),
    );
    const { id, name } = await enrollTablet(adminClient);

    await getData(adminClient.post(path, { filter: {}, ...fields }));

    const [event] = await listAuditEvents(adminClient);
    expect(event.subject).toEqual({ type: 'device', id, name });
  },
);
