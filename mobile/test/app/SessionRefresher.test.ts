import { listPolicies } from '../../src/api/policies';
import {
  useSession,
  useSessionActions,
} from '../../src/context/SessionContext';
import { buildErrorResponse, NOT_FOUND } from '../fakes/standIn/http';
import { actAndFlush } from '../support/actAndFlush';
import { renderSessionHook } from '../support/renderSessionHook';
import { returnToApp } from '../support/returnToApp';

jest.useFakeTimers();

describe('while signed in', () => {
  it('does not read the account with scheduled check-ins', async () => {
    const { server } = await renderSessionHook(useSession);

    await actAndFlush(() => jest.advanceTimersByTimeAsync(60 * 60_000));

    expect(server.getRequests('GET /me')).toHaveLength(1);
  });

  it('does not read the account on reconnect', async () => {
    const { server, services } = await renderSessionHook(useSession);
    await actAndFlush(() => services.networkMonitor.setOnline(false));

    await actAndFlush(() => services.networkMonitor.setOnline(true));

    expect(server.getRequests('GET /me')).toHaveLength(1);
  });

  it('reads a promotion on foreground', async () => {
    const app = await renderSessionHook(useSession);
    app.member.role = 'admin';

    await returnToApp();

    expect(app.getResult().isAdmin).toBe(true);
  });

  it('reads a demotion after a 403', async () => {
    const app = await renderSessionHook(useSession, {
      session: 'enrolled_admin',
    });
    app.member.role = 'employee';
    app.server.setFault(
      'GET /policies',
      buildErrorResponse(403, 'forbidden', 'Only an administrator can do this'),
    );

    await actAndFlush(() =>
      expect(
        listPolicies(app.getResult().connection.api, {}),
      ).rejects.toThrow(),
    );

    expect(app.getResult().isAdmin).toBe(false);
  });
});

describe('after a sign-out', () => {
  async function signOut({ isOnline = true, fault } = {}) {
    const app = await renderSessionHook(useSessionActions);
    await actAndFlush(() => app.services.networkMonitor.setOnline(isOnline));
    if (fault) {
      app.server.setFault('POST /auth/logout', fault, 1);
    }
    await actAndFlush(app.getResult().signOut);
    await actAndFlush();
    return { ...app, serverSession: app.server.state.sessions[0] };
  }

  it('revokes the tokens', async () => {
    const { serverSession } = await signOut();

    expect(serverSession.isRevoked).toBe(true);
  });

  it('revokes the tokens on reconnect', async () => {
    const { services, serverSession } = await signOut({ isOnline: false });

    await actAndFlush(() => services.networkMonitor.setOnline(true));

    expect(serverSession.isRevoked).toBe(true);
  });

  it('revokes the tokens on reconnect after a reset and a restart', async () => {
    const app = await signOut({ isOnline: false });
    await actAndFlush(app.getResult().resetApp);
    await app.restartApp();

    await actAndFlush(() => app.services.networkMonitor.setOnline(true));

    expect(app.serverSession.isRevoked).toBe(true);
  });

  it('revokes tokens that expired meanwhile at the next launch', async () => {
    const app = await signOut({ fault: 500 });
    app.server.state.expireAccessTokens();

    await app.restartApp();

    expect(app.serverSession.isRevoked).toBe(true);
  });

  it('revokes the tokens after another sign-in', async () => {
    const { server, member, getResult, serverSession } = await signOut({
      fault: 500,
    });

    await actAndFlush(() =>
      getResult().signIn({ ...member, serverUrl: server.url, code: null }),
    );
    await actAndFlush();

    expect(serverSession.isRevoked).toBe(true);
  });

  it('deletes the tokens once the server has refused them', async () => {
    const { services } = await signOut({ fault: 'lost_response' });

    await returnToApp();

    expect(services.secureStore.secret).not.toMatch(/access-|refresh-/);
  });

  it('clears a tablet that is retired while Sign-in stays open', async () => {
    const { server, services } = await signOut();
    server.state.closeEnrollments();

    await actAndFlush(() => jest.advanceTimersByTimeAsync(15 * 60_000));

    expect(services.secureStore.secret).toBeNull();
  });
});

it('revokes the tokens of a session that a reset ends', async () => {
  const { server, getResult } = await renderSessionHook(useSessionActions);

  await actAndFlush(getResult().resetApp);
  await actAndFlush();

  expect(server.state.sessions[0].isRevoked).toBe(true);
});

describe('after the tokens were revoked', () => {
  async function renderWithRevokedTokens() {
    const app = await renderSessionHook(useSession);
    app.server.state.revokeSessions();
    await returnToApp();
    return app;
  }

  it.each([
    ['foreground', returnToApp],
    ['launch', app => app.restartApp()],
  ])('clears a retired tablet at the next %s', async (_trigger, openApp) => {
    const app = await renderWithRevokedTokens();
    app.server.state.closeEnrollments();

    await openApp(app);

    const { secureStore, keyValueStore } = app.services;
    expect(app.getResult().status).toBe('signed_out');
    expect(secureStore.secret).toBeNull();
    expect([...keyValueStore.items.keys()]).toEqual(['installation']);
  });

  it.each([
    ['an unknown enrollment', NOT_FOUND],
    ['a server error', 500],
    ['a timeout', 'timeout'],
    ['a captive portal', 'captive_portal'],
  ])('keeps the enrollment after %s', async (_cause, fault) => {
    const app = await renderWithRevokedTokens();
    app.server.setFault('*', fault);

    await app.restartApp();

    expect(app.getResult()).toMatchObject({
      status: 'sign_in_required',
      isEnrolled: true,
    });
  });

  it('keeps no token', async () => {
    const { services } = await renderWithRevokedTokens();

    expect(services.secureStore.secret).not.toMatch(/access-|refresh-/);
  });
});
