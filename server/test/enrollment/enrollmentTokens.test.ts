import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time';
import { forceRetireDevice } from '../support/commands';
import { createServerWithDevice } from '../support/devices';

describe('signing in with an enrollment_id', () => {
  function logIn(device, credentials) {
    return device.client.post('/auth/login', {
      ...credentials,
      enrollment_id: device.enrollmentId,
    });
  }

  it('resumes the enrollment without a code', async () => {
    const { device } = await createServerWithDevice();
    await device.client.post('/auth/logout');

    const response = await logIn(device, device.client.credentials);

    device.client.tokens = response.data;
    expect((await device.checkIn()).device.id).toBe(device.id);
  });

  it("returns 404 for another member's enrollment", async () => {
    const { adminClient, device } = await createServerWithDevice();

    const response = await logIn(device, adminClient.credentials);

    expect(response.status).toBe(404);
  });

  it('returns 410 for a closed enrollment', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await forceRetireDevice(adminClient, device.id);

    const response = await logIn(device, device.client.credentials);

    expect(response.status).toBe(410);
  });
});

describe("a closed enrollment's tokens", () => {
  it.each(['/checkin', '/auth/refresh'])(
    'get 410 from %s even after they have expired',
    async path => {
      const { adminClient, device, clock } = await createServerWithDevice();
      await forceRetireDevice(adminClient, device.id);
      clock.advanceTime(91 * DAY_MS);

      const response = await device.client.post(path, {
        ...device.client.tokens,
        inventory: {},
      });

      expect(response.status).toBe(410);
    },
  );
});
