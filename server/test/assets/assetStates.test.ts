import { describe, expect, it } from 'vitest';
import { advanceDays, listDeviceNames } from '../fleet/fixtures';
import {
  getDeviceDetail,
  listAlerts,
  listAuditEvents,
  listEvents,
} from '../support/consoleQueries';
import { createServerWithDevice } from '../support/devices';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';
import { runDuringEnrollment } from '../support/waitForBlockedQueries';
import { editDevice, enrollTablet, sendEnrollment } from './assetRequests';

function changeStates(adminClient, asset_state) {
  return getData(
    adminClient.post('/asset-state-changes', { filter: {}, asset_state }),
  );
}

function retireAsLost(adminClient, device) {
  return getData(
    adminClient.post('/commands', {
      type: 'retire',
      force: true,
      is_lost: true,
      device_ids: [device.id],
    }),
  );
}

describe('a bulk change', () => {
  it('counts only the assets that had another state', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await editDevice(adminClient, device, { asset_state: 'in_repair' });
    await enrollTablet(adminClient);

    expect(await changeStates(adminClient, 'in_repair')).toEqual({
      device_count: 2,
      changed_count: 1,
    });
  });

  it('is listed in Activity with the old and the new state', async () => {
    const { adminClient } = await createServerWithDevice();

    await changeStates(adminClient, 'in_stock');

    const [event] = await listAuditEvents(adminClient);
    expect(event.changes).toEqual([
      { field: 'asset_state', old_value: 'in_use', new_value: 'in_stock' },
    ]);
  });

  it("is recorded in each device's history", async () => {
    const { adminClient, device } = await createServerWithDevice();

    await changeStates(adminClient, 'in_stock');

    const [event] = await listEvents(adminClient, device.id);
    expect(event).toMatchObject({
      field: 'asset_state',
      old_value: 'in_use',
      new_value: 'in_stock',
    });
  });

  it('records the old state that a concurrent enrollment set', async () => {
    const server = await createServerWithDevice();
    const { adminClient, device } = server;
    await changeStates(adminClient, 'in_stock');

    await runDuringEnrollment(server, () => changeStates(adminClient, 'lost'));

    const [event] = await listEvents(adminClient, device.id);
    expect(event).toMatchObject({ old_value: 'in_use', new_value: 'lost' });
  });
});

describe.each(['in_stock', 'in_repair'])('a tablet that is %s', asset_state => {
  it('is listed under that state only', async () => {
    const { adminClient } = await createServerWithDevice();

    await editDevice(adminClient, await enrollTablet(adminClient), {
      asset_state,
    });

    expect(await listDeviceNames(adminClient, { asset_state })).toEqual([
      'Van 7',
    ]);
    expect(
      await listDeviceNames(adminClient, { asset_state: 'in_use' }),
    ).toEqual(['Test tablet']);
  });

  it('is not overdue', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await changeStates(adminClient, asset_state);

    await advanceDays(adminClient, 8);

    expect((await getDeviceDetail(adminClient, device.id)).compliance).toBe(
      'compliant',
    );
  });

  it('is overdue once it is back in use', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await advanceDays(adminClient, 8);
    await changeStates(adminClient, asset_state);

    const detail = await editDevice(adminClient, device, {
      asset_state: 'in_use',
    });

    expect(detail.compliance_details).toMatchObject([
      { code: 'checkin_overdue' },
    ]);
  });

  it('goes back in use when it enrolls', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await changeStates(adminClient, asset_state);

    await enrollTablet(adminClient, { serial: device.serial });

    expect((await getDeviceDetail(adminClient, device.id)).asset_state).toBe(
      'in_use',
    );
  });
});

describe('a lost tablet', () => {
  it('cannot enroll again', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await retireAsLost(adminClient, device);

    const response = await sendEnrollment(adminClient, {
      serial: device.serial,
    });

    expect(response.status).toBe(403);
    expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
      status: 'retired',
      asset_state: 'lost',
    });
  });

  it('raises an alert when it tries to', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await retireAsLost(adminClient, device);

    await sendEnrollment(adminClient, { serial: device.serial });

    expect(await listAlerts(adminClient)).toMatchObject([
      { type: 'lost_device_enrollment', device_id: device.id },
    ]);
  });

  it('enrolls once it is marked as found', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await retireAsLost(adminClient, device);
    await editDevice(adminClient, device, { asset_state: 'in_stock' });

    const response = await sendEnrollment(adminClient, {
      serial: device.serial,
    });

    expect(response.status).toBe(200);
  });

  it('keeps the list of the credentials that it downloaded', async () => {
    const { adminClient, device, item } = await createPolicyScenario();
    await device.client.get(`/payloads/${item.payload.id}/file`);

    await retireAsLost(adminClient, device);

    expect(
      (await getDeviceDetail(adminClient, device.id)).downloaded_credentials,
    ).toEqual([{ type: 'wifi', subject: 'Warehouse' }]);
  });

  it('gets no profile while it is still enrolled', async () => {
    const { adminClient, device, item } = await createPolicyScenario();
    await changeStates(adminClient, 'lost');

    const response = await device.client.get(
      `/payloads/${item.payload.id}/file`,
    );

    expect(response.status).toBe(403);
  });

  it('is not retired as lost without force', async () => {
    const { adminClient, device } = await createServerWithDevice();

    const response = await adminClient.post('/commands', {
      type: 'retire',
      is_lost: true,
      device_ids: [device.id],
    });

    expect(response.data.field_errors).toHaveProperty('is_lost');
  });
});

it('lists no Activity for a state that every asset already had', async () => {
  const { adminClient } = await createServerWithDevice();

  await changeStates(adminClient, 'in_use');

  expect(await listAuditEvents(adminClient, { kind: 'asset' })).toEqual([]);
});
