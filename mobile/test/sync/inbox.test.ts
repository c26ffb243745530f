import { NOT_FOUND } from '../fakes/standIn/http';
import { buildInboxMessage } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

async function launchWithMessages(messageCount) {
  const messages = Array.from({ length: messageCount }, () =>
    buildInboxMessage(),
  );
  const app = await launchHeadlessApp({ view: { messages } });

  async function receiveMessage() {
    messages.unshift(buildInboxMessage());
    await app.checkIn();
  }

  return { ...app, messages, receiveMessage };
}

it('sends the stored cursor after a restart', async () => {
  const firstRun = await launchWithMessages(1);

  const { server } = await launchHeadlessApp(firstRun);

  expect(server.getLastBody('POST /checkin').inbox_cursor).toBe(
    firstRun.messages[0].id,
  );
});

it('puts a new message before the cached ones', async () => {
  const app = await launchWithMessages(2);

  await app.receiveMessage();

  expect(app.getView().messages).toEqual(app.messages);
});

it('keeps the newest 1,000 messages', async () => {
  const app = await launchWithMessages(1000);

  await app.receiveMessage();

  expect(app.getView().messages).toEqual(app.messages.slice(0, 1000));
});

it('receives a message whose first response was lost', async () => {
  const app = await launchWithMessages(1);
  app.server.setFault('POST /checkin', 'lost_response', 1);
  await app.receiveMessage();

  await app.checkIn();

  expect(app.getView().messages).toEqual(app.messages);
});

it('lists a message once when the server does not know the cursor and sends it again', async () => {
  const app = await launchWithMessages(2);
  app.messages.shift();

  await app.checkIn();

  expect(app.getView().messages).toHaveLength(2);
});

it('keeps the read mark of a message that the server has lost', async () => {
  const app = await launchWithMessages(1);
  app.server.setFault('POST /messages/:id/read', NOT_FOUND);

  await app.getAgent().actions.markMessageRead(app.messages[0].id);
  await flushPromises();

  expect(app.getView().messages[0].read_at).not.toBeNull();
});
