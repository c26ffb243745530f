import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/time';
import { createCertificate } from '../support/certificates';
import { editPolicy } from '../support/policies';
import { createCertificateScenario } from '../support/policyScenario';

it.each([
  [30 * DAY_MS + 1000, 'valid'],
  [30 * DAY_MS, 'expiring'],
  [1000, 'expiring'],
  [0, 'expired'],
])(
  'lists a certificate with %i ms left as %s',
  async (lifetimeMs, validity) => {
    const { adminClient } = await createCertificateScenario(lifetimeMs);

    const response = await adminClient.get('/certificates');

    expect(response.data.items).toMatchObject([{ validity }]);
  },
);

it('lists certificates by name with the number of policies that use each', async () => {
  const { adminClient } = await createCertificateScenario();
  await createCertificate(adminClient, { name: 'annex CA' });

  const response = await adminClient.get('/certificates');

  expect(response.data.items).toMatchObject([
    { name: 'annex CA', policy_count: 0 },
    { name: 'Company CA', policy_count: 1 },
  ]);
});

it('refuses to delete a certificate that a policy uses', async () => {
  const { adminClient, certificate } = await createCertificateScenario();

  const response = await adminClient.delete(`/certificates/${certificate.id}`);

  expect(response.status).toBe(409);
  expect(response.data.code).toBe('certificate_in_use');
});

it('deletes a delivered certificate once no policy uses it', async () => {
  const { adminClient, certificate, policy } =
    await createCertificateScenario();
  await editPolicy(adminClient, policy, { cert_ids: [] });

  const response = await adminClient.delete(`/certificates/${certificate.id}`);

  expect(response.status).toBe(204);
  expect((await adminClient.get('/certificates')).data.items).toEqual([]);
});
