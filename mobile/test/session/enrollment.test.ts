import { buildInboxMessage } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

async function launchAtConsent(codeOverrides = {}) {
  const app = await launchHeadlessApp({ session: 'signed_out' });
  await app.signIn(app.server.state.addCode(codeOverrides).code);
  return app;
}

it('enrolls and checks in when consent is accepted', async () => {
  const app = await launchAtConsent();

  await app.actions.acceptConsent();
  await flushPromises();

  expect(app.getSession()).toMatchObject({
    status: 'signed_in',
    isEnrolled: true,
  });
  expect(app.getView()).toMatchObject(app.server.state.view);
});

it('signs out without enrolling when consent is declined', async () => {
  const app = await launchAtConsent();

  await app.actions.signOut();

  expect(app.getSession().status).toBe('signed_out');
  expect(app.server.state.enrollments).toEqual([]);
});

it.each([
  ['unknown', 'platform-7', 'platform_id'],
  ['0123456789ABCDEF', 'platform-7', 'platform_id'],
  ['', 'platform-7', 'platform_id'],
  ['TB7K2Q01', 'TB7K2Q01', 'hardware'],
])(
  'identifies a tablet with hardware serial %j as %s',
  async (hardwareSerial, serial, source) => {
    const app = await launchAtConsent();
    app.services.inventoryCollector.identifiers = {
      hardwareSerial,
      platformId: 'platform-7',
    };

    await app.actions.acceptConsent();

    expect(app.server.getLastBody('POST /enroll')).toMatchObject({
      serial,
      serial_source: source,
    });
  },
);

it.each([
  [true, 1],
  [false, 0],
])(
  'with isLocationEnabled %s, prompts for location %i times',
  async (isLocationEnabled, expectedCount) => {
    const app = await launchAtConsent({ isLocationEnabled });

    await app.actions.acceptConsent();

    expect(app.services.locationTracker.permissionRequestCount).toBe(
      expectedCount,
    );
  },
);

it('prompts for notifications once, after consent', async () => {
  const app = await launchAtConsent();

  await app.actions.acceptConsent();

  expect(app.services.notifier.permissionRequestCount).toBe(1);
});

it('resumes at consent after a restart', async () => {
  const app = await launchHeadlessApp(await launchAtConsent());

  expect(app.getSession().status).toBe('awaiting_consent');
});

it.each(['timeout', 'lost_response'])(
  'enrolls once on a one-use code after a %s and a restart',
  async fault => {
    const firstRun = await launchAtConsent();
    firstRun.server.setFault('POST /enroll', fault, 1);
    await expect(firstRun.actions.acceptConsent()).rejects.toThrow();
    const app = await launchHeadlessApp(firstRun);

    await app.actions.acceptConsent();

    expect(app.getSession().status).toBe('signed_in');
    expect(app.server.state.enrollments).toHaveLength(1);
  },
);

it('stays enrolled when terminated before the first check-in', async () => {
  const firstRun = await launchAtConsent();
  firstRun.server.setFault('POST /checkin', 'timeout', 1);
  await firstRun.actions.acceptConsent();
  await flushPromises();

  const app = await launchHeadlessApp(firstRun);

  expect(app.getView()).toMatchObject(app.server.state.view);
});

it('lets a signed-in admin enroll without signing in again', async () => {
  const app = await launchHeadlessApp({ session: 'admin' });

  await app.actions.startEnrollment(app.server.state.addCode().code);
  await app.actions.acceptConsent();

  expect(app.getSession()).toMatchObject({ isAdmin: true, isEnrolled: true });
  expect(app.server.getRequests('POST /auth/login')).toEqual([]);
});

it("discards the previous member's outbox when another member enrolls", async () => {
  const message = buildInboxMessage();
  const app = await launchHeadlessApp({ view: { messages: [message] } });
  app.server.setFault('POST /messages/:id/read', 500);
  await app.getAgent().actions.markMessageRead(message.id);
  await app.actions.signOut();
  app.server.clearRequests();

  await app.signIn(
    app.server.state.addCode().code,
    app.server.state.addMember(),
  );
  await app.actions.acceptConsent();
  await app.checkIn();

  expect(app.server.getRequests('POST /messages/:id/read')).toEqual([]);
});

it('schedules the check-in reminder after the notification prompt is answered', async () => {
  const { actions, services } = await launchAtConsent();
  let answerPrompt;
  jest.spyOn(services.notifier, 'requestPermission').mockReturnValue(
    new Promise(resolve => {
      answerPrompt = resolve;
    }),
  );
  await actions.acceptConsent();
  await flushPromises();
  services.notifier.scheduledNotifications = [];

  answerPrompt();
  await flushPromises();

  expect(services.notifier.scheduledNotifications).toHaveLength(1);
});

it('prompts for notifications after termination during the location prompt', async () => {
  const firstRun = await launchAtConsent({ isLocationEnabled: true });
  jest
    .spyOn(firstRun.services.locationTracker, 'requestPermission')
    .mockReturnValue(new Promise(() => {}));
  await firstRun.actions.acceptConsent();

  const app = await launchHeadlessApp(firstRun);

  expect(app.services.notifier.permissionRequestCount).toBe(1);
});

it('does not repeat an answered notification prompt after a restart', async () => {
  const firstRun = await launchAtConsent();
  await firstRun.actions.acceptConsent();
  await flushPromises();

  const app = await launchHeadlessApp(firstRun);

  expect(app.services.notifier.permissionRequestCount).toBe(1);
});
