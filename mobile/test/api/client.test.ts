import { onlineManager } from '@tanstack/react-query';
import { markAllAlertsRead } from '../../src/api/alerts';
import { getAccount } from '../../src/api/auth';
import { createCommands } from '../../src/api/commands';
import { listPolicies } from '../../src/api/policies';
import { buildErrorResponse, buildHtmlResponse } from '../fakes/standIn/http';
import { MINUTE_MS } from '../support/durations';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

const launchConsole = () => launchHeadlessApp({ session: 'admin' });

describe('requests', () => {
  it('sends the bearer token and the configured timeout', async () => {
    const { server, services, getApi } = await launchConsole();

    await getAccount(getApi());

    expect(server.getRequests('GET /me')).toMatchObject([
      {
        accessToken: server.state.sessions[0].tokens.access_token,
        timeoutMs: services.buildConfig.requestTimeoutMs,
      },
    ]);
  });

  it('sets a two-minute timeout on a bulk write', async () => {
    const { server, getApi } = await launchConsole();
    server.setResponse('POST /commands', { created_count: 3 });

    await createCommands(getApi(), { type: 'inventory', filter: {} });

    expect(server.getRequests('POST /commands')[0].timeoutMs).toBe(120_000);
  });

  it('sends nothing while offline', async () => {
    const { server, getApi } = await launchConsole();
    onlineManager.setOnline(false);

    await expect(getAccount(getApi())).rejects.toThrow('You are offline');

    expect(server.getRequests()).toEqual([]);
  });
});

describe('errors', () => {
  it("exposes the server's code, message and field errors", async () => {
    const { server, getApi } = await launchConsole();
    const fieldErrors = { 'wifi.password': 'Use 8 to 63 characters' };
    server.setFault(
      '*',
      buildErrorResponse(422, 'invalid_input', 'Check the form', fieldErrors),
    );

    await expect(getAccount(getApi())).rejects.toMatchObject({
      status: 422,
      code: 'invalid_input',
      message: 'Check the form',
      fieldErrors,
    });
  });

  it.each([
    [409, 'conflict'],
    [500, 'internal_error'],
    ['timeout', 'network'],
    ['silence', 'network'],
    ['captive_portal', 'network'],
  ])('reports the fault %s with code %s', async (fault, code) => {
    const { server, getApi } = await launchConsole();
    server.setFault('*', fault);

    await expect(getAccount(getApi())).rejects.toMatchObject({ code });
  });

  it("reports a proxy's 502 page as an unavailable server", async () => {
    const { server, getApi } = await launchConsole();
    server.setFault('*', buildHtmlResponse(502));

    await expect(getAccount(getApi())).rejects.toThrow(
      'The server is unavailable. Try again.',
    );
  });

  it('rejects a 200 where the route returns 204', async () => {
    const { server, getApi } = await launchConsole();
    server.setFault('*', 'captive_portal');

    await expect(markAllAlertsRead(getApi())).rejects.toMatchObject({
      code: 'network',
    });
  });

  it.each([401, 403, 410])(
    "stays signed in after a captive portal's %i page",
    async status => {
      const app = await launchHeadlessApp();
      app.server.setFault('*', buildHtmlResponse(status));

      await app.checkIn();

      expect(app.getSession()).toMatchObject({
        status: 'signed_in',
        isEnrolled: true,
      });
    },
  );
});

describe('an access token whose lifetime has passed', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function launchAnHourLater() {
    const firstRun = await launchHeadlessApp();
    firstRun.server.state.expireAccessTokens();
    firstRun.server.clearRequests();
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    return launchHeadlessApp(firstRun);
  }

  it('is refreshed before the check-in is sent', async () => {
    const { server } = await launchAnHourLater();

    expect(server.getRequests().map(({ path }) => path)).toEqual([
      '/auth/refresh',
      '/checkin',
    ]);
  });

  it('is not refreshed again at the next launch', async () => {
    const { server } = await launchHeadlessApp(await launchAnHourLater());

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('requires sign-in when its refresh is refused', async () => {
    const app = await launchHeadlessApp();
    app.server.state.revokeSessions();
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);

    await app.checkIn();

    expect(app.getSession().status).toBe('sign_in_required');
  });
});

describe('token refresh after a 401', () => {
  it('shares one refresh between concurrent requests', async () => {
    const { server, getApi } = await launchConsole();
    server.state.expireAccessTokens();

    await Promise.all([getAccount(getApi()), listPolicies(getApi(), {})]);

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const { server, getApi } = await launchConsole();
    server.state.expireAccessTokens();
    const releaseResponses = server.holdResponses('GET /policies');
    const slowRequest = listPolicies(getApi(), {});
    await getAccount(getApi());

    releaseResponses();
    await slowRequest;

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('repeats the request with the same body', async () => {
    const { server, getApi } = await launchConsole();
    server.setResponse('POST /commands', { created_count: 3 });
    server.state.expireAccessTokens();
    const body = { type: 'inventory', filter: {} } as const;

    await createCommands(getApi(), body);

    expect(server.getRequests('POST /commands')).toMatchObject([
      { body },
      { body },
    ]);
  });

  it('keeps the new token across a restart', async () => {
    const app = await launchHeadlessApp();
    app.server.state.expireAccessTokens();
    await app.checkIn();

    await launchHeadlessApp(app);

    expect(app.server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it.each(['timeout', 'lost_response', 'captive_portal', 500])(
    'recovers after a refresh fails with %s',
    async fault => {
      const { server, member, getApi } = await launchConsole();
      server.state.expireAccessTokens();
      server.setFault('POST /auth/refresh', fault, 1);
      await expect(getAccount(getApi())).rejects.toThrow();

      const account = await getAccount(getApi());

      expect(account.user_id).toBe(member.user_id);
    },
  );

  it('requires sign-in when the refresh is refused', async () => {
    const app = await launchHeadlessApp();
    app.server.state.revokeSessions();

    await app.checkIn();

    expect(app.getSession()).toEqual({
      status: 'sign_in_required',
      serverUrl: app.server.url,
      isEnrolled: true,
    });
  });

  it('requires sign-in when the refreshed token is refused too', async () => {
    const { server, getApi, getSession } = await launchConsole();
    server.setFault('GET /me', 401);

    await expect(getAccount(getApi())).rejects.toThrow();
    await flushPromises();

    expect(server.getRequests('GET /me')).toHaveLength(2);
    expect(getSession().status).toBe('sign_in_required');
  });
});
