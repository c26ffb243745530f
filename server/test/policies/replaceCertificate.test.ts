import { expect, it } from 'vitest';
import { alertExpiringCertificates } from '../../src/certificates/jobs';
import { addFixture, createCertificate } from '../support/certificates';
import { createTestServer } from '../support/createTestServer';
import { createPolicy, listPendingTypes, VPN } from '../support/policies';
import { createCertificateScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';
import { createInstalledPolicy } from './installedPolicy';

function replaceCertificate(adminClient, certificateId, replacementId) {
  return adminClient.post(`/certificates/${certificateId}/replace`, {
    replacement_id: replacementId,
    request_id: 'renewal',
  });
}

it('replaces the certificate in every policy and profile', async () => {
  const { adminClient, certificate } = await createInstalledPolicy();
  await createPolicy(adminClient, {
    name: 'Gateway',
    vpn: { ...VPN, shared_secret: null, ca_cert_id: certificate.id },
  });
  const { id } = await createCertificate(adminClient);

  const response = await replaceCertificate(adminClient, certificate.id, id);

  expect(response.data).toEqual({ policy_count: 2 });
  expect((await adminClient.get('/policies')).data.items).toMatchObject([
    {
      version: 2,
      certificates: [{ id }],
      vpn: { ca_cert_id: id },
      cert_ids: [],
    },
    {
      version: 2,
      certificates: [{ id }],
      wifi: { eap: { ca_cert_id: id } },
      cert_ids: [id],
    },
  ]);
});

it('queues only the payloads that carry the certificate', async () => {
  const { adminClient, certificate, device } = await createInstalledPolicy();
  const { id } = await createCertificate(adminClient);

  await replaceCertificate(adminClient, certificate.id, id);

  expect(await listPendingTypes(device)).toEqual(['ca_certificate', 'wifi']);
});

it("closes the old certificate's expiry alert", async () => {
  const { adminClient, context, certificate } =
    await createCertificateScenario();
  await alertExpiringCertificates(context);
  const { id } = await createCertificate(adminClient);

  await replaceCertificate(adminClient, certificate.id, id);

  expect((await adminClient.get('/alerts')).data).toMatchObject({
    items: [{ certificate_id: certificate.id }],
    unread_count: 0,
  });
});

it('lists the replacement once in a policy that had both', async () => {
  const { adminClient } = await createTestServer();
  const { id: oldId } = await createCertificate(adminClient);
  const { id: newId } = await createCertificate(adminClient);
  await createPolicy(adminClient, { cert_ids: [oldId, newId] });

  await replaceCertificate(adminClient, oldId, newId);

  expect((await adminClient.get('/policies')).data.items).toMatchObject([
    { cert_ids: [newId] },
  ]);
});

it('returns the first result for a repeated request_id', async () => {
  const { adminClient, certificate } = await createInstalledPolicy();
  const { id } = await createCertificate(adminClient);
  await getData(replaceCertificate(adminClient, certificate.id, id));

  const response = await replaceCertificate(adminClient, certificate.id, id);

  expect(response.data).toEqual({ policy_count: 1 });
});

it.each([
  [{ isCa: false }, 'same kind'],
  [{ expiresAt: '2001-01-01' }, 'has expired'],
  [{ validFrom: '2098-01-01', expiresAt: '2099-01-01' }, 'not valid yet'],
])('refuses a replacement with %j', async (options, cause) => {
  const { adminClient } = await createTestServer();
  const certificate = await createCertificate(adminClient);
  const { id } = await createCertificate(adminClient, options);

  const response = await replaceCertificate(adminClient, certificate.id, id);

  expect(response.data.field_errors.replacement_id).toContain(cause);
});

it('names a policy that cannot use the replacement, and changes none', async () => {
  const { adminClient } = await createTestServer();
  const rsaId = await addFixture(adminClient, 'rsa-aes.p12');
  await createPolicy(adminClient, { name: 'Browser', cert_ids: [rsaId] });
  await createPolicy(adminClient, {
    name: 'Gateway',
    vpn: { ...VPN, shared_secret: null, identity_cert_id: rsaId },
  });

  const response = await replaceCertificate(
    adminClient,
    rsaId,
    await addFixture(adminClient, 'ec-chain.p12'),
  );

  expect(response.data.field_errors.replacement_id).toContain(
    "'Gateway' cannot use it",
  );
  expect((await adminClient.get('/policies')).data.items).toMatchObject([
    { version: 1 },
    { version: 1 },
  ]);
});
