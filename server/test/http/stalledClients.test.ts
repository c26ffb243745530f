import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../support/createTestServer';

const TIMEOUT_SCALE = 1 / 1000;
const PARTIAL_HEADERS = 'POST /auth/login HTTP/1.1\r\nHost: localhost\r\n';
const PARTIAL_BODY = `${PARTIAL_HEADERS}Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{`;

/** Scaling keeps a disabled timeout (0) disabled. */
async function connectWithScaledTimeout(timeoutName) {
  const { app } = await createTestServer();
  app.server[timeoutName] *= TIMEOUT_SCALE;
  app.server.headersTimeout = 0;
  app.server.connectionsCheckingInterval = 50;
  await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.server.address().port, '127.0.0.1');
  onTestFinished(() => socket.destroy());
  return socket;
}

it.each([
  ['headers', PARTIAL_HEADERS],
  ['body', PARTIAL_BODY],
])(
  'answers 408 and disconnects when a request stalls in its %s',
  async (_part, partialRequest) => {
    const socket = await connectWithScaledTimeout('requestTimeout');

    socket.write(partialRequest);

    expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
  },
);

it('closes a connection on which nothing is transferred', async () => {
  const socket = await connectWithScaledTimeout('timeout');

  expect(await text(socket)).toBe('');
});
