import { parseEnrollmentLink } from '@tabard/contract';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { createAdminClient, createMemberClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { createEnrollmentCode } from '../support/devices';
import { createPolicy } from '../support/policies';

const START_TIME = '2026-03-02T09:00:00.000Z';
const ONE_MINUTE_LATER = '2026-03-02T09:01:00.000Z';

describe('managing codes', () => {
  it('creates an unused code of 8 unambiguous characters', async () => {
    const { adminClient } = await createTestServer({ startTime: START_TIME });

    const response = await adminClient.post('/enrollment-codes', {
      expires_at: '2026-03-02T10:01:00+01:00',
      max_uses: 3,
    });

    expect(response.status).toBe(201);
    expect(response.data).toMatchObject({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      expires_at: ONE_MINUTE_LATER,
      max_uses: 3,
      used: 0,
      state: 'active',
    });
  });

  it('puts PUBLIC_URL and the code into the enrollment link', async () => {
    const { adminClient, environment } = await createTestServer();

    const { code, enrollment_url } = await createEnrollmentCode(adminClient);

    expect(parseEnrollmentLink(enrollment_url)).toEqual({
      serverUrl: environment.PUBLIC_URL,
      code,
    });
  });

  it.each([
    ['expires_at', '2026-03-02T08:59:59Z'],
    ['expires_at', 'tomorrow'],
    ['max_uses', 0],
  ])('refuses %s of %s with a field error', async (field, value) => {
    const { adminClient } = await createTestServer({ startTime: START_TIME });

    const response = await adminClient.post('/enrollment-codes', {
      expires_at: ONE_MINUTE_LATER,
      max_uses: 1,
      [field]: value,
    });

    expect(response.status).toBe(422);
    expect(Object.keys(response.data.field_errors)).toEqual([field]);
  });

  it('names each policy once, in the chosen order', async () => {
    const { adminClient } = await createTestServer();
    const office = await createPolicy(adminClient, { name: 'Office' });
    const yard = await createPolicy(adminClient, { name: 'Yard' });

    const code = await createEnrollmentCode(adminClient, {
      policy_ids: [yard.id, office.id, yard.id],
    });

    expect(code.policy_names).toEqual(['Yard', 'Office']);
  });

  it('lists codes newest first, across pages', async () => {
    const { adminClient } = await createTestServer();
    const olderCode = await createEnrollmentCode(adminClient);
    const newerCode = await createEnrollmentCode(adminClient);

    const firstPage = await adminClient.get('/enrollment-codes', { limit: 1 });
    const secondPage = await adminClient.get('/enrollment-codes', {
      cursor: firstPage.data.next_cursor,
    });

    expect(firstPage.data.items).toEqual([newerCode]);
    expect(secondPage.data).toEqual({ items: [olderCode], next_cursor: null });
  });

  it('revokes a code', async () => {
    const { adminClient } = await createTestServer();
    const { code } = await createEnrollmentCode(adminClient);

    const response = await adminClient.post(`/enrollment-codes/${code}/revoke`);

    expect(response.data).toMatchObject({ revoked: true, state: 'revoked' });
  });

  it("does not revoke another organisation's code", async () => {
    const server = await createTestServer();
    const { code } = await createEnrollmentCode(server.adminClient);
    const foreignAdminClient = await createAdminClient(server);

    const response = await foreignAdminClient.post(
      `/enrollment-codes/${code}/revoke`,
    );

    const codes = await server.adminClient.get('/enrollment-codes');
    expect(response.status).toBe(404);
    expect(codes.data.items).toMatchObject([{ state: 'active' }]);
  });
});

describe('validating a code', () => {
  it('accepts lower case and consumes nothing', async () => {
    const { adminClient } = await createTestServer();
    const { code } = await createEnrollmentCode(adminClient);

    const response = await adminClient.post('/enrollment-codes/validate', {
      code: code.toLowerCase(),
    });

    const codes = await adminClient.get('/enrollment-codes');
    expect(response.status).toBe(200);
    expect(codes.data.items).toMatchObject([{ used: 0 }]);
  });

  it.each([
    [true, 15],
    [false, null],
  ])(
    'reports location_enabled %s for a policy interval of %s',
    async (expectedValue, intervalMin) => {
      const { adminClient } = await createTestServer();
      const policy = await createPolicy(adminClient, {
        location_interval_min: intervalMin,
      });
      const { code } = await createEnrollmentCode(adminClient, {
        policy_ids: [policy.id],
      });

      const response = await adminClient.post('/enrollment-codes/validate', {
        code,
      });

      expect(response.data).toEqual({
        organisation_name: adminClient.account.organisation.name,
        location_enabled: expectedValue,
      });
    },
  );
});

describe.each(['/enrollment-codes/validate', '/enroll'])('POST %s', path => {
  const INVALID_CODE_RESPONSE = {
    status: 422,
    data: { code: 'invalid', message: 'Code invalid or expired' },
  };

  function submitCode(client, code) {
    return client.post(path, { code, serial: 'TB7K2Q01' });
  }

  function submitCodeRepeatedly(client, code) {
    return Promise.all(
      Array.from({ length: 20 }, () => submitCode(client, code)),
    );
  }

  it.each(['ABCD2345', 'ABC', ''])(
    'refuses the unknown code "%s"',
    async code => {
      const { adminClient } = await createTestServer();

      const response = await submitCode(adminClient, code);

      expect(response).toMatchObject(INVALID_CODE_RESPONSE);
    },
  );

  it('refuses a revoked code', async () => {
    const { adminClient } = await createTestServer();
    const { code } = await createEnrollmentCode(adminClient);
    await adminClient.post(`/enrollment-codes/${code}/revoke`);

    const response = await submitCode(adminClient, code);

    expect(response).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it('accepts a code at its expiry time', async () => {
    const { adminClient, clock } = await createTestServer();
    const { code, expires_at } = await createEnrollmentCode(adminClient);
    clock.setTime(expires_at);
    await adminClient.refreshTokens();

    const response = await submitCode(adminClient, code);

    expect(response.status).toBe(200);
  });

  it('refuses an expired code', async () => {
    const { adminClient, clock } = await createTestServer({
      startTime: START_TIME,
    });
    const { code } = await createEnrollmentCode(adminClient, {
      expires_at: ONE_MINUTE_LATER,
    });
    clock.advanceTime(MINUTE_MS + 1);

    const response = await submitCode(adminClient, code);

    expect(response).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it('refuses a used-up code and creates no device', async () => {
    const { adminClient } = await createTestServer();
    const { code } = await createEnrollmentCode(adminClient);
    await adminClient.post('/enroll', { code, serial: 'FIRST001' });

    const response = await submitCode(adminClient, code);

    const devices = await adminClient.get('/devices');
    expect(response).toMatchObject(INVALID_CODE_RESPONSE);
    expect(devices.data.items).toMatchObject([{ serial: 'FIRST001' }]);
  });

  it("refuses another organisation's code", async () => {
    const server = await createTestServer();
    const { code } = await createEnrollmentCode(
      await createAdminClient(server),
    );

    const response = await submitCode(server.adminClient, code);

    expect(response).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it('refuses even a valid code after 20 failed attempts', async () => {
    const { adminClient } = await createTestServer();
    const { code } = await createEnrollmentCode(adminClient);
    await submitCodeRepeatedly(adminClient, 'ABCD2345');

    const response = await submitCode(adminClient, code);

    expect(response.status).toBe(429);
  });

  it("does not count one member's failures against another", async () => {
    const { adminClient } = await createTestServer();
    const { code } = await createEnrollmentCode(adminClient);
    await submitCodeRepeatedly(
      await createMemberClient(adminClient),
      'ABCD2345',
    );

    const response = await submitCode(adminClient, code);

    expect(response.status).toBe(200);
  });

  it('does not count a revoked code as a failure', async () => {
    const { adminClient } = await createTestServer();
    const { code: revokedCode } = await createEnrollmentCode(adminClient);
    await adminClient.post(`/enrollment-codes/${revokedCode}/revoke`);
    await submitCodeRepeatedly(adminClient, revokedCode);
    const { code } = await createEnrollmentCode(adminClient);

    const response = await submitCode(adminClient, code);

    expect(response.status).toBe(200);
  });
});
