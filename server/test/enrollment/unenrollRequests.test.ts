import { describe, expect, it } from 'vitest';
import { sendCommand } from '../support/commands';
import { listAlerts, listEvents } from '../support/consoleQueries';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';

describe('requesting', () => {
  it('sets the status to retire_requested', async () => {
    const { device, syncVersion } = await createServerWithDevice();

    const response = await device.client.post('/unenroll-request');

    const view = await device.checkIn({ sync_version: syncVersion });
    expect(response.status).toBe(204);
    expect(view.device.status).toBe('retire_requested');
  });

  it('alerts the admins once, however often it is repeated', async () => {
    const { adminClient, device } = await createServerWithDevice();

    await device.client.post('/unenroll-request');
    await device.client.post('/unenroll-request');

    expect(await listAlerts(adminClient)).toMatchObject([
      {
        type: 'unenroll_requested',
        body: 'Test Employee asked to unenroll Test tablet.',
      },
    ]);
  });
});

describe('declining', () => {
  function declineRequest(adminClient, device) {
    return adminClient.delete(`/devices/${device.id}/unenroll-request`);
  }

  it('restores the status and tells the employee', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await device.client.post('/unenroll-request');

    await declineRequest(adminClient, device);

    expect(await device.checkIn()).toMatchObject({
      device: { status: 'enrolled' },
      messages: [{ title: 'Unenroll request declined' }],
    });
  });

  it('records who asked and who declined', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await device.client.post('/unenroll-request');

    await declineRequest(adminClient, device);

    const events = await listEvents(adminClient, device.id, {
      limit: 2,
    });
    expect(events).toMatchObject([
      { new_value: 'enrolled', actor: { display_name: 'Test Admin' } },
      {
        new_value: 'retire_requested',
        actor: { display_name: 'Test Employee' },
      },
    ]);
  });

  it('returns 409 when there is no request', async () => {
    const { adminClient, device } = await createServerWithDevice();

    const response = await declineRequest(adminClient, device);

    expect(response.status).toBe(409);
  });

  it('returns 409 while a retire command is queued', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await device.client.post('/unenroll-request');
    await sendCommand(adminClient, device, 'retire');

    const response = await declineRequest(adminClient, device);

    expect(response.status).toBe(409);
  });
});

describe('the alert', () => {
  const CLOSED_ALERTS = [
    { type: 'unenroll_requested', read_at: expect.any(String) },
  ];

  it('is closed when the request is declined', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await device.client.post('/unenroll-request');

    await adminClient.delete(`/devices/${device.id}/unenroll-request`);

    expect(await listAlerts(adminClient)).toMatchObject(CLOSED_ALERTS);
  });

  it('is closed when the tablet is enrolled again', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await device.client.post('/unenroll-request');

    await createEnrolledDevice(adminClient, {
      serial: device.serial,
      memberClient: device.client,
    });

    expect(await listAlerts(adminClient)).toMatchObject(CLOSED_ALERTS);
  });

  it('is closed by a retirement that was queued before the request', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await sendCommand(adminClient, device, 'retire');
    await device.client.post('/unenroll-request');

    await device.checkIn();

    expect(await listAlerts(adminClient)).toMatchObject(CLOSED_ALERTS);
  });
});
