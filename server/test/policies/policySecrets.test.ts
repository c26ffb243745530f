import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { decryptBytes } from '../../src/encryption/cipher';
import { createCertificate } from '../support/certificates';
import { getDeviceDetail } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { createPolicy, editPolicy, VPN, WIFI } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';

async function readStoredFiles({ db, config }) {
  const files = await db
    .selectFrom('payload_files')
    .select('encrypted_content')
    .execute();
  return files
    .map(file => decryptBytes(config.encryptionKey, file.encrypted_content))
    .join('\n');
}

it.each([WIFI.password, VPN.shared_secret])(
  'returns %s in no response',
  async secret => {
    const { adminClient, policy, device } = await createPolicyScenario({
      vpn: VPN,
    });

    const responses = [
      policy,
      await editPolicy(adminClient, policy, { name: 'Renamed' }),
      await getData(adminClient.get('/policies')),
      await getDeviceDetail(adminClient, device.id),
      await device.checkIn(),
    ];

    expect(JSON.stringify(responses)).not.toContain(secret);
  },
);

it('keeps only the current Wi-Fi password in the stored files', async () => {
  const { adminClient, context } = await createTestServer();
  const [oldPassword, newPassword] = [randomUUID(), randomUUID()];
  const policy = await createPolicy(adminClient, {
    wifi: { ...WIFI, password: oldPassword },
  });

  await editPolicy(adminClient, policy, {
    wifi: { ...WIFI, password: newPassword },
  });

  const storedText = await readStoredFiles(context);
  expect(storedText).toContain(newPassword);
  expect(storedText).not.toContain(oldPassword);
});

it('deletes the stored files with their policy', async () => {
  const { adminClient, context } = await createTestServer();
  const password = randomUUID();
  const policy = await createPolicy(adminClient, {
    wifi: { ...WIFI, password },
  });

  await adminClient.delete(`/policies/${policy.id}`);

  expect(await readStoredFiles(context)).not.toContain(password);
});

it('deletes the stored files with their certificate', async () => {
  const { adminClient, context } = await createTestServer();
  const certificate = await createCertificate(adminClient);

  await adminClient.delete(`/certificates/${certificate.id}`);

  expect(await readStoredFiles(context)).not.toContain(certificate.id);
});

it.each([
  { type: 'IKEv2', shared_secret: undefined, isKept: true },
  { type: 'IKEv2', shared_secret: null, isKept: false },
  { type: 'IPSec', shared_secret: undefined, isKept: true },
  { type: 'IPSec', shared_secret: null, isKept: false },
])(
  'sets has_shared_secret to $isKept when $type is saved with $shared_secret',
  async ({ isKept, ...changes }) => {
    const { adminClient } = await createTestServer();
    const policy = await createPolicy(adminClient, { vpn: VPN });

    const { vpn } = await editPolicy(adminClient, policy, {
      vpn: { ...VPN, ...changes },
    });

    expect(vpn.has_shared_secret).toBe(isKept);
  },
);

it('requires a password when an open network becomes WPA2', async () => {
  const { adminClient } = await createTestServer();
  const policy = await createPolicy(adminClient, {
    wifi: { ssid: 'Guest', security: 'open' },
  });

  const response = await adminClient.put(`/policies/${policy.id}`, {
    ...policy,
    wifi: { ssid: 'Guest', security: 'WPA2' },
  });

  expect(response.data.field_errors).toEqual({
    'wifi.password': 'Use 8 to 63 characters',
  });
});
