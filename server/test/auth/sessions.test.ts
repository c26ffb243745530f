import { describe, expect, it } from 'vitest';
import { deleteExpiredSessions } from '../../src/auth/sessions';
import { DAY_MS, HOUR_MS } from '../../src/time';
import { createTestServer } from '../support/createTestServer';
import { createServerWithDevice } from '../support/devices';
import { getData, TestClient } from '../support/TestClient';

it('refuses an access token after one hour', async () => {
  const { adminClient, clock } = await createTestServer();
  clock.advanceTime(HOUR_MS);

  const response = await adminClient.get('/me');

  expect(response.status).toBe(401);
});

it('accepts a refresh token again after its response was lost', async () => {
  const { adminClient, anonymousClient } = await createTestServer();
  await anonymousClient.post('/auth/refresh', adminClient.tokens);

  const response = await anonymousClient.post(
    '/auth/refresh',
    adminClient.tokens,
  );

  expect(response.status).toBe(200);
});

it('counts the 90 days of a refresh token from its last use', async () => {
  const { adminClient, anonymousClient, clock } = await createTestServer();
  clock.advanceTime(89 * DAY_MS);
  await adminClient.refreshTokens();
  clock.advanceTime(89 * DAY_MS);

  const response = await anonymousClient.post(
    '/auth/refresh',
    adminClient.tokens,
  );

  expect(response.status).toBe(200);
});

it('refuses a refresh token that was unused for 90 days', async () => {
  const { adminClient, anonymousClient, clock } = await createTestServer();
  clock.advanceTime(90 * DAY_MS);

  const response = await anonymousClient.post(
    '/auth/refresh',
    adminClient.tokens,
  );

  expect(response.status).toBe(401);
});

it('gives each of several concurrent requests its own session', async () => {
  const { adminClient, device } = await createServerWithDevice();
  const unknownClient = new TestClient(adminClient.server, {
    access_token: 'unknown',
  });

  const responses = await Promise.all(
    [device.client, unknownClient, adminClient, device.client].map(client =>
      client.get('/me'),
    ),
  );

  expect(responses).toMatchObject([
    { data: { role: 'employee', enrollment_id: device.enrollmentId } },
    { status: 401 },
    { data: { role: 'admin', enrollment_id: null } },
    { data: { role: 'employee', enrollment_id: device.enrollmentId } },
  ]);
});

it('refreshes one session while another of its batch waits for a lock', async () => {
  const { adminClient, device, context } = await createServerWithDevice();
  let pendingRefresh;

  await context.db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('enrollment_id', '=', device.enrollmentId)
      .forUpdate()
      .execute();
    pendingRefresh = device.client.refreshTokens();
    await adminClient.refreshTokens();
  });
  await pendingRefresh;

  expect((await adminClient.get('/me')).status).toBe(200);
  expect((await device.client.get('/me')).status).toBe(200);
});

it('leaves an enrollment one live session after concurrent sign-ins', async () => {
  const { device } = await createServerWithDevice();
  const { client } = device;
  const login = { ...client.credentials, enrollment_id: device.enrollmentId };
  const tokenPairs = await Promise.all(
    Array.from({ length: 5 }, () => getData(client.post('/auth/login', login))),
  );

  const responses = await Promise.all(
    [client.tokens, ...tokenPairs].map(tokens =>
      new TestClient(client.server, tokens).get('/me'),
    ),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

it('revokes both tokens on logout', async () => {
  const { adminClient } = await createTestServer();

  const logoutResponse = await adminClient.post('/auth/logout');

  expect(logoutResponse.status).toBe(204);
  expect((await adminClient.get('/me')).status).toBe(401);
  expect(
    (await adminClient.post('/auth/refresh', adminClient.tokens)).status,
  ).toBe(401);
});

describe('deleteExpiredSessions', () => {
  function listSessions({ server, account }) {
    return server.context.db
      .selectFrom('sessions')
      .select('id')
      .where('user_id', '=', account.user_id)
      .execute();
  }

  it.each([
    [90 * DAY_MS - 1, 1],
    [90 * DAY_MS, 0],
  ])(
    'after %i ms, leaves %i sessions that have no enrollment',
    async (elapsedMs, expectedCount) => {
      const { adminClient, context, clock } = await createTestServer();
      clock.advanceTime(elapsedMs);

      await deleteExpiredSessions(context);

      expect(await listSessions(adminClient)).toHaveLength(expectedCount);
    },
  );

  it('keeps the expired session of an enrollment', async () => {
    const { device, context, clock } = await createServerWithDevice();
    clock.advanceTime(90 * DAY_MS);

    await deleteExpiredSessions(context);

    expect(await listSessions(device.client)).toHaveLength(1);
  });
});
