import { expect, it } from 'vitest';
import { createCertificate } from '../support/certificates';
import { createTestServer } from '../support/createTestServer';
import { createPolicy, MAIL, WIFI } from '../support/policies';

it('creates version 1 with defaults from a name alone', async () => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.post('/policies', { name: 'Baseline' });

  expect(response.status).toBe(201);
  expect(response.data).toMatchObject({
    name: 'Baseline',
    version: 1,
    passcode_required: false,
    wifi: null,
    mail: null,
    vpn: null,
    cert_ids: [],
    home_limit_mb: null,
    period_start_day: 1,
    location_interval_min: null,
    device_count: 0,
  });
});

it('returns every stored field when the policy is read', async () => {
  const { adminClient } = await createTestServer();
  const certificate = await createCertificate(adminClient);
  const fields = {
    name: 'Field team',
    passcode_required: true,
    min_passcode_len: 8,
    wifi: { ssid: ' Guest ', security: 'open' },
    mail: { ...MAIL, outgoing_server: 'smtp.example.com', outgoing_port: 465 },
    vpn: {
      server: '192.0.2.1',
      type: 'IKEv2',
      remote_identifier: 'gateway',
      local_identifier: 'tablets',
    },
    cert_ids: [certificate.id],
    home_limit_mb: 1000,
    roaming_limit_mb: 0,
    period_start_day: 28,
    location_interval_min: 15,
  };
  const { id } = await createPolicy(adminClient, fields);

  const response = await adminClient.get(`/policies/${id}`);

  expect(response.data).toMatchObject(fields);
});

it('reports each invalid field by its path', async () => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.post('/policies', {
    name: ' ',
    wifi: { ...WIFI, password: 'short' },
  });

  expect(response.status).toBe(422);
  expect(response.data.field_errors).toEqual({
    name: 'Enter a name',
    'wifi.password': 'Use 8 to 63 characters',
  });
});

it('discards the password of an open network', async () => {
  const { adminClient } = await createTestServer();

  const policy = await createPolicy(adminClient, {
    wifi: { ...WIFI, security: 'open' },
  });

  expect(policy.wifi.has_password).toBe(false);
});

it('stores a repeated certificate id once', async () => {
  const { adminClient } = await createTestServer();
  const { id } = await createCertificate(adminClient);

  const policy = await createPolicy(adminClient, { cert_ids: [id, id] });

  expect(policy.cert_ids).toEqual([id]);
});
