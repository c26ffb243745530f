import { createTestServer } from './createTestServer';
import { createEnrolledDevice } from './devices';
import { getData } from './TestClient';

export const MESSAGE_TEXT = { title: 'Fire drill', body: 'Meet in the yard.' };

/** Sends to every device unless `fields` has a target. */
export function sendMessage(adminClient, fields = { filter: {} }) {
  return getData(adminClient.post('/messages', { ...MESSAGE_TEXT, ...fields }));
}

export async function listSentMessages(adminClient) {
  return (await getData(adminClient.get('/messages'))).items;
}

/** The server has one device and one message that is not delivered yet. */
export async function createServerWithMessage() {
  const server = await createTestServer();
  const device = await createEnrolledDevice(server.adminClient);
  return { ...server, device, message: await sendMessage(server.adminClient) };
}
