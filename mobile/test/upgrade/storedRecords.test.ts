import { flushPromises } from '../support/flushPromises';
import { createTablet } from '../support/createTablet';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
// The keystore entry and the AsyncStorage items as Tabard 1.0.0 wrote them. Never regenerate them.
import awaitingConsent from './fixtures/awaitingConsent.json';
import enrolled from './fixtures/enrolled.json';
import signedOut from './fixtures/signedOut.json';

const { enrollmentId, login } = JSON.parse(enrolled.keystore).value;
const { view } = JSON.parse(enrolled.asyncStorage.deviceView).value.data;
const [commandEntry, locationEntry, actionEntry, receiptEntry] = JSON.parse(
  enrolled.asyncStorage.outbox,
).value.data;

/** The server holds the view in its 1.0.0 form too. */
async function launchOnRecords(records, { isOnline }) {
  const tablet = await createTablet({ session: 'signed_out' });
  const { server, services } = tablet;
  const member = server.state.addMember(login.account);
  const enrollment = server.state.addEnrollment(member);
  enrollment.id = enrollmentId;
  server.state.addSession(
    member,
    records === enrolled ? enrollment : null,
  ).tokens = login.tokens;
  server.state.view = JSON.parse(JSON.stringify(view));
  services.secureStore.secret = records.keystore;
  for (const [key, value] of Object.entries(records.asyncStorage)) {
    services.keyValueStore.items.set(key, value);
  }
  services.buildConfig.appVersion = '1.1.0';
  services.networkMonitor.setOnline(isOnline);
  return launchHeadlessApp({ ...tablet, member });
}

describe('an enrolled tablet, offline after the update', () => {
  const launchOffline = () => launchOnRecords(enrolled, { isOnline: false });

  it('stays signed in', async () => {
    const app = await launchOffline();

    expect(app.getSession()).toMatchObject({
      status: 'signed_in',
      isEnrolled: true,
      account: login.account,
    });
  });

  it('keeps its whole view, with the unsent changes', async () => {
    const app = await launchOffline();

    const [confirmedItem, ...otherItems] = view.action_items;
    const [urgentMessage, readMessage, oldestMessage] = view.messages;
    const { compliance_details, compliance_reasons, ...device } = view.device;
    expect(app.getView()).toMatchObject({
      device,
      policies: view.policies,
      usage: view.usage,
      action_items: [
        { ...confirmedItem, ...actionEntry.update },
        ...otherItems,
      ],
      messages: [
        urgentMessage,
        { ...readMessage, read_at: receiptEntry.readAt },
        oldestMessage,
      ],
    });
  });

  it('keeps its last-synced time', async () => {
    const app = await launchOffline();

    expect(app.getAgent().lastSyncedAt.getState()).toBe(
      '2026-03-10T09:30:00.000Z',
    );
  });

  it('keeps the identifier that it enrolled with', async () => {
    const { services } = await launchOffline();

    expect(services.inventoryCollector.isPlatformIdStored).toBe(true);
  });

  it('keeps reporting location', async () => {
    const app = await launchOffline();

    expect(app.getAgent().locationStatus.getState()).toBe('on');
  });
});

describe('an enrolled tablet, online after the update', () => {
  const launchOnline = () => launchOnRecords(enrolled, { isOnline: true });

  it('sends its queued ack and location', async () => {
    const { server } = await launchOnline();

    expect(server.getRequests('POST /checkin')[0].body).toMatchObject({
      acked_command_ids: [commandEntry.commandId],
      locations: [locationEntry.sample],
    });
  });

  it('fetches the whole view, for the fields that 1.0.0 dropped', async () => {
    const { server } = await launchOnline();

    expect(server.getRequests('POST /checkin')[0].body.sync_version).toBeNull();
  });

  it('sends its queued confirmation', async () => {
    const { server } = await launchOnline();

    expect(server.state.view.action_items[0].state).toBe('installed');
  });

  it('sends its queued read receipt', async () => {
    const { server } = await launchOnline();

    expect(server.state.view.messages[1].read_at).not.toBeNull();
  });

  it('repeats no notification', async () => {
    const { services } = await launchOnline();

    expect(services.notifier.shownNotifications).toEqual([]);
  });

  it('checks in with a 1.0.0 server', async () => {
    const app = await launchOnline();
    app.server.setResponse('POST /checkin', {
      ...view,
      server_time: app.server.state.getTimestamp(),
      sync_version: 7,
      is_unchanged: false,
      commands: [],
    });

    await app.checkIn();

    expect(app.getAgent().schedulerStatus.getState().errorMessage).toBeNull();
  });
});

it('sends the outbox of a signed-out tablet after the next sign-in', async () => {
  const app = await launchOnRecords(signedOut, { isOnline: true });

  await app.signIn();

  expect(app.server.state.view.action_items[0].state).toBe('installed');
});

it('enrolls with the code and request id of a tablet that was at consent', async () => {
  const app = await launchOnRecords(awaitingConsent, { isOnline: true });
  const { code, requestId } = JSON.parse(awaitingConsent.keystore).value.login
    .pendingEnrollment;
  app.server.state.addCode({ code });

  await app.actions.acceptConsent();
  await flushPromises();

  expect(app.server.getLastBody('POST /enroll')).toMatchObject({
    code,
    request_id: requestId,
  });
});
