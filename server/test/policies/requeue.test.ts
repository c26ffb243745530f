import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCertificate } from '../support/certificates';
import { createEnrolledDevice } from '../support/devices';
import {
  assignPolicy,
  createPolicy,
  editPolicy,
  listPendingTypes,
  MAIL,
  VPN,
  WIFI,
} from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';
import { createInstalledPolicy } from './installedPolicy';

const ROTATED_WIFI = { ...WIFI, password: 'new-passphrase' };

function previewEdit(adminClient, policy, changes) {
  return adminClient.post(`/policies/${policy.id}/preview`, {
    ...policy,
    ...changes,
  });
}

it('queues every payload after a rename by default', async () => {
  const { adminClient, policy, device } = await createInstalledPolicy();

  await editPolicy(adminClient, policy, { name: 'Renamed' });

  expect(await listPendingTypes(device)).toHaveLength(5);
});

describe('requeue: changed', () => {
  it.each([
    [{ name: 'Renamed' }, []],
    [{ home_limit_mb: 500, min_ios_version: '17' }, []],
    [{ mail: null }, []],
    [{ min_passcode_len: 8 }, ['passcode']],
    [{ wifi: WIFI }, ['wifi']],
    [{ mail: { ...MAIL, port: 143 } }, ['mail']],
    [{ vpn: { ...VPN, shared_secret: 'new-secret' } }, ['vpn']],
  ])('after %j queues %j', async (changes, expectedTypes) => {
    const { adminClient, policy, device } = await createInstalledPolicy();

    await editPolicy(adminClient, policy, { ...changes, requeue: 'changed' });

    expect(await listPendingTypes(device)).toEqual(expectedTypes);
  });

  it('queues only the added certificate', async () => {
    const { adminClient, policy, device } = await createInstalledPolicy();
    const { id } = await createCertificate(adminClient);

    await editPolicy(adminClient, policy, {
      cert_ids: [...policy.cert_ids, id],
      requeue: 'changed',
    });

    expect(await listPendingTypes(device)).toEqual(['ca_certificate']);
  });

  it('shows the new name on the passcode item that it keeps', async () => {
    const { adminClient, policy, device, item } = await createPolicyScenario({
      wifi: null,
      passcode_required: true,
    });

    await editPolicy(adminClient, policy, {
      name: 'Renamed',
      requeue: 'changed',
    });

    expect((await device.checkIn()).action_items).toMatchObject([
      { id: item.id, payload: { name: "Passcode profile 'Renamed'" } },
    ]);
  });

  it('keeps serving the file of an item that it keeps', async () => {
    const { adminClient, policy, device, item } = await createPolicyScenario();

    await editPolicy(adminClient, policy, {
      name: 'Renamed',
      requeue: 'changed',
    });

    const { bytes } = await device.client.get(
      `/payloads/${item.payload.id}/file`,
    );
    expect(hash('sha256', bytes)).toBe(item.payload.sha256);
  });
});

describe('the preview of an edit', () => {
  it('counts the installs of both choices', async () => {
    const { adminClient, policy } = await createInstalledPolicy();
    await createEnrolledDevice(adminClient, { policyIds: [policy.id] });

    const response = await previewEdit(adminClient, policy, { wifi: WIFI });

    expect(response.data).toMatchObject({
      is_changed: true,
      all: { install_count: 10, device_count: 2 },
      changed: {
        install_count: 2,
        device_count: 2,
        payload_names: ["Wi-Fi profile 'Warehouse'"],
      },
    });
  });

  it('counts no changed install for a rename', async () => {
    const { adminClient, policy } = await createInstalledPolicy();

    const response = await previewEdit(adminClient, policy, {
      name: 'Renamed',
    });

    expect(response.data.changed).toEqual({
      install_count: 0,
      device_count: 0,
      payload_names: [],
    });
  });

  it('counts nothing without a change', async () => {
    const { adminClient, policy } = await createInstalledPolicy();

    const response = await previewEdit(adminClient, policy, {});

    expect(response.data).toMatchObject({
      is_changed: false,
      all: { install_count: 0 },
    });
  });

  it('leaves out a payload that the platform cannot install', async () => {
    const { adminClient, policy } = await createPolicyScenario(
      {},
      { platform: 'android' },
    );

    const response = await previewEdit(adminClient, policy, {
      vpn: { ...VPN, type: 'IPSec' },
    });

    expect(response.data.changed.install_count).toBe(0);
  });

  it('leaves out a network that a later policy overrides', async () => {
    const { adminClient, policy, device } = await createPolicyScenario();
    await assignPolicy(
      adminClient,
      (await createPolicy(adminClient)).id,
      device.id,
    );

    const response = await previewEdit(adminClient, policy, {
      wifi: ROTATED_WIFI,
    });

    expect(response.data.all.install_count).toBe(0);
  });

  it('saves nothing', async () => {
    const { adminClient, policy, device } = await createPolicyScenario();
    const { policies, action_items } = await device.checkIn();

    await getData(previewEdit(adminClient, policy, { wifi: ROTATED_WIFI }));

    expect(await device.checkIn()).toMatchObject({ policies, action_items });
  });

  it('answers 409 for an older version', async () => {
    const { adminClient, policy } = await createPolicyScenario();
    await editPolicy(adminClient, policy, { name: 'Renamed' });

    const response = await previewEdit(adminClient, policy, {
      wifi: ROTATED_WIFI,
    });

    expect(response.data.code).toBe('version_conflict');
  });
});
