import { getAccount } from '../../src/api/auth';
import { requestUnenrollment } from '../../src/api/enrollment';
import { downloadPayloadFile } from '../../src/api/payloads';
import { buildInboxMessage } from '../support/builders';
import { createTablet } from '../support/createTablet';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { offerPayload } from '../support/payloads';

async function sendAgentRequests() {
  const message = buildInboxMessage();
  const tablet = await createTablet({
    session: 'signed_out',
    view: { messages: [message] },
  });
  const { server, services } = tablet;
  services.buildConfig.requestTimeoutMs = 30_000;
  const item = offerPayload(server, '{}');
  const app = await launchHeadlessApp(tablet);
  await app.signIn(server.state.addCode().code);
  await app.actions.acceptConsent();
  const { setActionState, markMessageRead } = app.getAgent().actions;
  await downloadPayloadFile(
    app.getApi(),
    services.fileDownloader,
    item.payload,
  );
  await setActionState(item.id, { state: 'downloaded' });
  await markMessageRead(message.id);
  await requestUnenrollment(app.getApi());
  await getAccount(app.getApi());
  server.state.expireAccessTokens();
  await app.checkIn();
  return server;
}

it.each([
  'POST /enroll',
  'POST /checkin',
  'POST /auth/refresh',
  'GET /payloads/:id/file',
  'POST /actions/:id/state',
  'POST /messages/:id/read',
  'POST /unenroll-request',
])(
  'sets a 90-second timeout on %s, which a fleet-wide write can block',
  async route => {
    const server = await sendAgentRequests();

    expect(server.getRequests(route)[0].timeoutMs).toBe(90_000);
  },
);

it.each(['POST /auth/login', 'GET /me'])(
  'sets the default timeout on %s',
  async route => {
    const server = await sendAgentRequests();

    expect(server.getRequests(route)[0].timeoutMs).toBe(30_000);
  },
);
