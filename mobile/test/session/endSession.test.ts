import {
  buildAgentCommand,
  buildAssignedPolicy,
  buildInboxMessage,
} from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

const NO_LOCAL_DATA = {
  secret: null,
  storageKeys: ['installation'],
  fileCount: 0,
  notifications: [],
  trackingIntervalMs: null,
};

async function launchWithLocalData() {
  const message = buildInboxMessage({ title: 'Payroll query' });
  const policy = buildAssignedPolicy({ location_interval_min: 5 });
  const app = await launchHeadlessApp({
    view: { messages: [message], policies: [policy] },
  });
  await app.getAgent().actions.requestLocationPermission();
  await flushPromises();
  app.services.fileDownloader.files.set('/downloads/wifi.json', '{}');
  return { ...app, message };
}

function getLocalData({
  secureStore,
  keyValueStore,
  fileDownloader,
  notifier,
  locationTracker,
}) {
  return {
    secret: secureStore.secret,
    storageKeys: [...keyValueStore.items.keys()],
    fileCount: fileDownloader.files.size,
    notifications: [
      ...notifier.shownNotifications,
      ...notifier.scheduledNotifications,
    ],
    trackingIntervalMs: locationTracker.intervalMs,
  };
}

describe('signing out', () => {
  const SIGNED_OUT_DATA = {
    ...NO_LOCAL_DATA,
    secret: expect.stringContaining('"login":null'),
    storageKeys: expect.not.arrayContaining(['deviceView']),
  };

  it('clears the login, cache, files, notifications and tracking', async () => {
    const app = await launchWithLocalData();

    await app.actions.signOut();

    expect(getLocalData(app.services)).toEqual(SIGNED_OUT_DATA);
  });

  it('clears cached console data', async () => {
    const app = await launchHeadlessApp({ session: 'admin' });
    app.queryClient.setQueryData(['memberList'], ['Dana Okafor']);

    await app.actions.signOut();

    expect(app.queryClient.getQueryData(['memberList'])).toBeUndefined();
  });

  it('keeps the outbox for the next sign-in', async () => {
    const app = await launchWithLocalData();
    app.server.setFault('POST /messages/:id/read', 500);
    await app.getAgent().actions.markMessageRead(app.message.id);
    await app.actions.signOut();
    app.server.clearFaults();

    await app.signIn();

    expect(app.server.state.view.messages[0].read_at).not.toBeNull();
  });

  it('ignores a check-in response that arrives afterwards', async () => {
    const app = await launchWithLocalData();
    app.server.state.view.messages.push(buildInboxMessage());
    const releaseResponses = app.server.holdResponses('POST /checkin');
    const checkin = app.checkIn();
    await flushPromises();
    await app.actions.signOut();

    releaseResponses();
    await checkin;

    expect(getLocalData(app.services)).toEqual(SIGNED_OUT_DATA);
    expect(app.toasts).toEqual([]);
  });
});

describe('retirement', () => {
  it('clears everything on a retire command', async () => {
    const app = await launchWithLocalData();
    app.server.state.commands = [buildAgentCommand({ type: 'retire' })];

    await app.checkIn();

    expect(app.getSession().status).toBe('signed_out');
    expect(getLocalData(app.services)).toEqual(NO_LOCAL_DATA);
  });

  it('clears a tablet that is retired after its user signed out', async () => {
    const app = await launchWithLocalData();
    await app.actions.signOut();
    app.server.state.closeEnrollments();

    await app.actions.refreshSession();

    expect(getLocalData(app.services)).toEqual(NO_LOCAL_DATA);
  });

  it('clears everything on the 410 that follows a lost retire command', async () => {
    const app = await launchWithLocalData();
    app.server.state.commands = [buildAgentCommand({ type: 'retire' })];
    app.server.setFault('POST /checkin', 'lost_response', 1);
    await app.checkIn();

    await launchHeadlessApp(app);

    expect(getLocalData(app.services)).toEqual(NO_LOCAL_DATA);
  });

  it.each([
    ['secureStore', 'deleteSecret'],
    ['keyValueStore', 'removeItem'],
    ['fileDownloader', 'deleteAllFiles'],
    ['notifier', 'cancelAllNotifications'],
  ])(
    'finishes at the next launch when terminated during %s.%s',
    async (serviceName, methodName) => {
      const app = await launchWithLocalData();
      jest
        .spyOn(app.services[serviceName], methodName)
        .mockReturnValueOnce(new Promise(() => {}));
      app.server.state.closeEnrollments();
      await app.checkIn();

      await launchHeadlessApp(app);

      expect(getLocalData(app.services)).toEqual(NO_LOCAL_DATA);
    },
  );
});
