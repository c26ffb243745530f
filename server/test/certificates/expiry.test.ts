import { describe, expect, it } from 'vitest';
import { alertExpiringCertificates } from '../../src/certificates/jobs';
import { drainReconciliationQueue } from '../../src/deviceState/reconciliationQueue';
import { addMilliseconds, DAY_MS } from '../../src/time';
import { createCertificate } from '../support/certificates';
import { getDeviceDetail, listAlerts } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import {
  editPolicy,
  installActionItem,
  setActionState,
} from '../support/policies';
import { createCertificateScenario } from '../support/policyScenario';

it('does not offer a certificate that has already expired', async () => {
  const { device } = await createCertificateScenario(-DAY_MS);

  const view = await device.checkIn();

  expect(view).toMatchObject({
    action_items: [],
    device: { compliance: 'compliant' },
  });
});

it('stops offering a certificate at its expiry, before the job has run', async () => {
  const { clock, device } = await createCertificateScenario(DAY_MS);
  clock.advanceTime(DAY_MS);

  const view = await device.checkIn();

  expect(view.action_items).toEqual([]);
  expect(view.device.compliance).toBe('compliant');
});

it('offers a 90-day certificate to a tablet whose clock is 400 days ahead', async () => {
  const { app, clock, device, item } = await createCertificateScenario(
    90 * DAY_MS,
  );
  const tabletTime = addMilliseconds(clock.now(), 400 * DAY_MS);

  const response = await app.inject({
    method: 'POST',
    url: '/checkin',
    headers: {
      authorization: `Bearer ${device.client.tokens.access_token}`,
      date: tabletTime.toUTCString(),
    },
    body: { inventory: { ...device.inventory, last_checkin: tabletTime } },
  });

  expect(response.json()).toMatchObject({
    action_items: [item],
    device: { last_checkin: clock.now().toISOString() },
  });
});

describe('drainReconciliationQueue', () => {
  it.each(['pending', 'failed'])(
    'resolves the reason of a %s item without a check-in',
    async state => {
      const { adminClient, context, clock, device, item } =
        await createCertificateScenario(DAY_MS);
      await setActionState(device, item.id, state);
      clock.advanceTime(DAY_MS);

      await drainReconciliationQueue(context);

      expect((await getDeviceDetail(adminClient, device.id)).compliance).toBe(
        'compliant',
      );
    },
  );

  it('changes sync_version at the expiry of each installed certificate, and not between them', async () => {
    const { adminClient, context, clock, policy, device, certificate } =
      await createCertificateScenario(DAY_MS);
    const laterCertificate = await createCertificate(adminClient, {
      expiresAt: addMilliseconds(clock.now(), 3 * DAY_MS),
    });
    await editPolicy(adminClient, policy, {
      cert_ids: [certificate.id, laterCertificate.id],
    });
    for (const item of (await device.checkIn()).action_items) {
      await installActionItem(device, item.id);
    }

    const dailyResponses = [];
    for (let day = 1; day <= 3; day++) {
      const { sync_version } = await device.checkIn();
      clock.advanceTime(DAY_MS);
      await drainReconciliationQueue(context);
      dailyResponses.push(await device.checkIn({ sync_version }));
    }

    expect(dailyResponses).toMatchObject([
      {
        action_items: [
          { payload: { expires_at: laterCertificate.expires_at } },
        ],
      },
      { is_unchanged: true },
      { action_items: [] },
    ]);
  });
});

describe('alertExpiringCertificates', () => {
  it('raises one alert from 30 days before the expiry, however often it runs', async () => {
    const { adminClient, context, certificate } =
      await createCertificateScenario(30 * DAY_MS);

    await alertExpiringCertificates(context);
    await alertExpiringCertificates(context);

    expect(await listAlerts(adminClient)).toMatchObject([
      { type: 'certificate_expiring', certificate_id: certificate.id },
    ]);
  });

  it('raises no alert earlier than that', async () => {
    const { adminClient, context } = await createCertificateScenario(
      30 * DAY_MS + 1000,
    );

    await alertExpiringCertificates(context);

    expect(await listAlerts(adminClient)).toEqual([]);
  });

  it("names the expiry date in the organisation's time zone", async () => {
    const { adminClient, context } = await createTestServer({
      timeZone: 'America/Chicago',
      startTime: '2030-03-20T00:00:00Z',
    });
    await createCertificate(adminClient, { expiresAt: '2030-04-01T04:30:00Z' });

    await alertExpiringCertificates(context);

    const [alert] = await listAlerts(adminClient);
    expect(alert.body).toContain("'Company CA' expires on 31 March 2030");
  });
});
