import { describe, expect, it } from 'vitest';
import { MAX_REQUESTS_PER_MINUTE } from '../../src/auth/requestLimits';
import { createSession, MAX_STORED_SESSIONS } from '../../src/auth/sessions';
import { MINUTE_MS } from '../../src/time';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';

/** The tablet is the admin's, and has sent no request in the current minute. */
async function createServerWithAdminDevice() {
  const server = await createTestServer();
  const { adminClient, clock } = server;
  const device = await createEnrolledDevice(adminClient, {
    memberClient: adminClient,
  });
  clock.advanceTime(MINUTE_MS);
  return { ...server, device };
}

describe('an enrollment that has sent 300 requests in a minute', () => {
  async function createServerAtLimit() {
    const server = await createServerWithAdminDevice();
    const responses = await Promise.all(
      Array.from({ length: MAX_REQUESTS_PER_MINUTE }, () =>
        server.device.client.get('/me'),
      ),
    );
    return { ...server, responses };
  }

  it('gets 429 only for the next one', async () => {
    const { device, responses } = await createServerAtLimit();

    const response = await device.client.get('/me');

    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
    expect(response).toMatchObject({
      status: 429,
      data: { code: 'rate_limited' },
    });
  });

  it('gets 429 for a check-in', async () => {
    const { device } = await createServerAtLimit();

    await expect(device.checkIn()).rejects.toThrow('got 429');
  });

  it('gets 429 for a token refresh', async () => {
    const { device } = await createServerAtLimit();

    await expect(device.client.refreshTokens()).rejects.toThrow('got 429');
  });

  it('is served again a minute later', async () => {
    const { device, clock } = await createServerAtLimit();

    clock.advanceTime(MINUTE_MS);

    expect((await device.client.get('/me')).status).toBe(200);
  });

  it("does not limit the member's other tablets", async () => {
    const { adminClient } = await createServerAtLimit();

    const { client } = await createEnrolledDevice(adminClient, {
      memberClient: adminClient,
    });

    expect((await client.get('/me')).status).toBe(200);
  });

  it('can still use the console', async () => {
    const { device } = await createServerAtLimit();

    expect((await device.client.get('/members')).status).toBe(200);
  });
});

describe.each([
  ['with an enrollment', device => device.enrollmentId],
  ['without an enrollment', () => null],
])('a sign-in loop %s', (_title, getEnrollmentId) => {
  async function createServerWithSessions(sessionCount) {
    const server = await createServerWithAdminDevice();
    const { adminClient, context, clock, device } = server;
    const owner = {
      userId: adminClient.account.user_id,
      enrollmentId: getEnrollmentId(device),
    };
    await context.agentDb.transaction().execute(async transaction => {
      for (let index = 0; index < sessionCount; index += 1) {
        await createSession(transaction, owner, clock.now());
      }
    });
    return { ...server, owner };
  }

  it('gets 429 after 300 sign-ins in a minute', async () => {
    const { adminClient, owner } = await createServerWithSessions(
      MAX_REQUESTS_PER_MINUTE - 1,
    );
    const login = {
      ...adminClient.credentials,
      enrollment_id: owner.enrollmentId,
    };

    const responseAtLimit = await adminClient.post('/auth/login', login);
    const responsePastLimit = await adminClient.post('/auth/login', login);

    expect(responseAtLimit.status).toBe(200);
    expect(responsePastLimit.status).toBe(429);
  });

  it('stores a bounded number of sessions', async () => {
    const { context, owner } = await createServerWithSessions(
      MAX_STORED_SESSIONS + 5,
    );

    const sessions = await context.db
      .selectFrom('sessions')
      .select('id')
      .where('user_id', '=', owner.userId)
      .where('enrollment_id', 'is not distinct from', owner.enrollmentId)
      .execute();

    expect(sessions).toHaveLength(MAX_STORED_SESSIONS);
  });
});
