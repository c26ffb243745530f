import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { forceRetireDevice } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';

it('returns 204 without a token for the open enrollment of a signed-out tablet', async () => {
  const { anonymousClient, device } = await createServerWithDevice();
  await device.client.post('/auth/logout');

  const response = await anonymousClient.get(
    `/enrollments/${device.enrollmentId}/status`,
  );

  expect(response.status).toBe(204);
});

it.each([
  ['is retired', (adminClient, { id }) => forceRetireDevice(adminClient, id)],
  [
    're-enrolls',
    (adminClient, { serial }) => createEnrolledDevice(adminClient, { serial }),
  ],
])('returns 410 once the device %s', async (_cause, closeEnrollment) => {
  const { adminClient, anonymousClient, device } =
    await createServerWithDevice();
  await closeEnrollment(adminClient, device);

  const response = await anonymousClient.get(
    `/enrollments/${device.enrollmentId}/status`,
  );

  expect(response).toMatchObject({
    status: 410,
    data: { code: 'enrollment_closed' },
  });
});

it('returns 404 for an unknown enrollment', async () => {
  const { anonymousClient } = await createTestServer();

  const response = await anonymousClient.get(
    `/enrollments/${randomUUID()}/status`,
  );

  expect(response.status).toBe(404);
});
