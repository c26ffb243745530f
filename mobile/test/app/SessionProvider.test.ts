import { screen } from '@testing-library/react-native';
import { useSession } from '../../src/context/SessionContext';
import {
  useAgentActions,
  useDeviceView,
  useSyncStatus,
} from '../../src/hooks/agentHooks';
import { useIsOnline } from '../../src/hooks/useIsOnline';
import { actAndFlush } from '../support/actAndFlush';
import { buildAssignedPolicy, buildInboxMessage } from '../support/builders';
import { createTablet } from '../support/createTablet';
import { renderSessionHook } from '../support/renderSessionHook';

jest.useFakeTimers();

function useAgentScreen() {
  return { session: useSession(), view: useDeviceView(), ...useAgentActions() };
}

it('renders the cached view before any request', async () => {
  const tablet = await createTablet();
  const onRender = jest.fn();
  const { server, restartApp } = await renderSessionHook(function useProbe() {
    onRender(useDeviceView(), tablet.server.getRequests());
  }, tablet);
  server.clearRequests();
  onRender.mockClear();

  await restartApp();

  expect(onRender).toHaveBeenNthCalledWith(
    1,
    expect.objectContaining(server.state.view),
    [],
  );
});

it('does not re-render a reader of the view for an unchanged check-in', async () => {
  const app = await renderSessionHook(useAgentScreen, {
    view: { messages: [buildInboxMessage()] },
  });
  const renderCount = app.getRenderCount();

  await actAndFlush(app.getResult().checkIn);

  expect(app.server.getRequests('POST /checkin')).toHaveLength(2);
  expect(app.getRenderCount()).toBe(renderCount);
});

it('exposes the queued check-in after a server error', async () => {
  const app = await renderSessionHook(useSyncStatus);
  app.server.setFault('POST /checkin', 500);

  await app.restartApp();

  expect(app.getResult()).toEqual({
    isSyncing: false,
    lastSyncedAt: expect.any(String),
    nextRetryAt: expect.any(String),
    errorMessage: 'The server had a problem. Try again.',
  });
});

it('exposes a loss of connectivity', async () => {
  const app = await renderSessionHook(useIsOnline);

  await actAndFlush(() => app.services.networkMonitor.setOnline(false));

  expect(app.getResult()).toBe(false);
});

it('reads a role change at a manual check-in', async () => {
  const app = await renderSessionHook(useAgentScreen);
  app.member.role = 'admin';

  await actAndFlush(app.getResult().checkIn);

  expect(app.getResult().session.isAdmin).toBe(true);
});

it.each([
  ['enrolled_admin', { status: 'signed_in', isAdmin: false }],
  ['admin', { status: 'signed_out' }],
])(
  'removes console access from a demoted %s',
  async (session, expectedSession) => {
    const tablet = await createTablet({ session });
    tablet.member.role = 'employee';

    const app = await renderSessionHook(useSession, tablet);

    expect(app.getResult()).toMatchObject(expectedSession);
  },
);

it.each([
  ['revokeSessions', 'Your session has ended. Sign in again.'],
  ['closeEnrollments', 'This tablet is no longer enrolled.'],
])(
  'explains why the session ended after %s',
  async (methodName, expectedMessage) => {
    const tablet = await createTablet();
    tablet.server.state[methodName]();

    const app = await renderSessionHook(useSession, tablet);

    expect(app.getToast()).toEqual({ message: expectedMessage, tone: 'info' });
  },
);

it('uploads a location that was recorded while the React tree was unmounted', async () => {
  const app = await renderSessionHook(useAgentActions, {
    view: { policies: [buildAssignedPolicy({ location_interval_min: 5 })] },
  });
  await actAndFlush(app.getResult().requestLocationPermission);
  screen.unmount();
  await actAndFlush();
  app.services.locationTracker.emitPosition({
    latitude: 51.5,
    longitude: -0.1,
    accuracyMeters: 12,
    timestampMs: Date.now(),
  });

  await app.mountApp();

  expect(app.server.getLastBody('POST /checkin').locations).toHaveLength(1);
});
