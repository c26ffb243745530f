import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { encryptBytes } from '../../src/encryption/cipher';
import { deliverApplePayloads } from '../support/payloadFiles';
import { editPolicy, VPN } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';
import { createUpgradedServer } from '../upgrade/upgradedServer';

async function getRecordByName(adminClient, path, name) {
  const { items } = await getData(adminClient.get(path));
  return items.find(item => item.name === name);
}

describe('a database of release 1.0', () => {
  async function previewEdit(changes) {
    const { adminClient } = await createUpgradedServer();
    const policy = await getRecordByName(
      adminClient,
      '/policies',
      'Every section',
    );
    return getData(
      adminClient.post(`/policies/${policy.id}/preview`, {
        ...policy,
        ...changes,
      }),
    );
  }

  it('finds no change in a policy that is written back', async () => {
    expect(await previewEdit({})).toMatchObject({ is_changed: false });
  });

  it('needs no install for a rename', async () => {
    const { all, changed } = await previewEdit({ name: 'Renamed' });

    expect(all.install_count).toBeGreaterThan(0);
    expect(changed.install_count).toBe(0);
  });

  it('lets a profile use a stored CA', async () => {
    const { adminClient } = await createUpgradedServer();
    adminClient.account = await getData(adminClient.get('/me'));
    const { id } = await getRecordByName(
      adminClient,
      '/certificates',
      'Company CA',
    );

    const [vpn] = await deliverApplePayloads(adminClient, {
      vpn: { ...VPN, shared_secret: null, ca_cert_id: id },
    });

    expect(vpn.IKEv2.ServerCertificateIssuerCommonName).toBe('Example Root CA');
  });

  it('asks for the file of a stored identity before a profile uses it', async () => {
    const { adminClient } = await createUpgradedServer();
    const { id } = await getRecordByName(
      adminClient,
      '/certificates',
      'VPN identity',
    );

    const response = await adminClient.post('/policies', {
      name: 'Gateway',
      vpn: { ...VPN, shared_secret: null, identity_cert_id: id },
    });

    expect(response.data.field_errors['vpn.identity_cert_id']).toContain(
      'Add its file again',
    );
  });
});

describe('a stored policy with values that are now refused', () => {
  const PASSWORD = 'Lager-Köln-£2027';
  const SERVER = '192.168.1';

  async function createOutdatedPolicy() {
    const { adminClient, context, policy, device } = await createPolicyScenario(
      { vpn: VPN },
    );
    await context.db
      .updateTable('policies')
      .set({
        vpn: sql`vpn || ${{ server: SERVER }}`,
        encrypted_wifi_password: encryptBytes(
          context.config.encryptionKey,
          Buffer.from(PASSWORD),
        ),
      })
      .where('id', '=', policy.id)
      .execute();
    return {
      adminClient,
      device,
      policy: await getRecordByName(adminClient, '/policies', policy.name),
    };
  }

  it('is listed', async () => {
    const { policy } = await createOutdatedPolicy();

    expect(policy.vpn.server).toBe(SERVER);
  });

  it('reaches its tablet', async () => {
    const { device } = await createOutdatedPolicy();

    expect((await device.checkIn()).policies).toMatchObject([
      { vpn: { server: SERVER } },
    ]);
  });

  it('names the value that an edit must correct', async () => {
    const { adminClient, policy } = await createOutdatedPolicy();

    const response = await adminClient.put(`/policies/${policy.id}`, {
      ...policy,
      name: 'Renamed',
    });

    expect(Object.keys(response.data.field_errors)).toEqual(['vpn.server']);
  });

  it('keeps its stored password through the correction', async () => {
    const { adminClient, policy, device } = await createOutdatedPolicy();

    await editPolicy(adminClient, policy, { vpn: null });

    const [{ payload }] = (await device.checkIn()).action_items;
    expect(
      await getData(device.client.get(`/payloads/${payload.id}/file`)),
    ).toContain(PASSWORD);
  });
});
