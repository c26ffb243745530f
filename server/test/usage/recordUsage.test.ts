import { describe, expect, it } from 'vitest';
import { forceRetireDevice } from '../support/commands';
import { createServerWithDataLimit, enterUsage } from '../support/usage';

const TOTALS = { home_mb: 850, roaming_mb: 20 };
const REPORT = { ...TOTALS, period_start: '2027-03-01' };

describe('a report at check-in', () => {
  it('replaces the totals of the period', async () => {
    const { device } = await createServerWithDataLimit();
    await device.checkIn({ usage: { ...REPORT, home_mb: 100 } });

    const { usage } = await device.checkIn({ usage: REPORT });

    expect(usage).toMatchObject({ ...REPORT, source: 'device' });
  });

  it('dates unchanged totals by the latest report', async () => {
    const { clock, device } = await createServerWithDataLimit();
    await device.checkIn({ usage: REPORT });
    clock.setTime('2027-03-26T12:00:00Z');

    const { usage } = await device.checkIn({ usage: REPORT });

    expect(usage.recorded_at).toBe('2027-03-26T12:00:00.000Z');
  });

  it('is ignored when it is for another period', async () => {
    const { device } = await createServerWithDataLimit();

    const { usage } = await device.checkIn({
      usage: { ...REPORT, period_start: '2027-02-01' },
    });

    expect(usage).toMatchObject({ period_start: '2027-03-01', home_mb: null });
  });

  it.each([
    [850, false],
    [999, false],
    [1000, true],
    [799, true],
  ])(
    'of %i MB after 850 MB changes the view: %s',
    async (home_mb, isChangeExpected) => {
      const { device } = await createServerWithDataLimit();
      const { sync_version } = await device.checkIn({ usage: REPORT });

      const view = await device.checkIn({ usage: { ...REPORT, home_mb } });

      expect(view.sync_version > sync_version).toBe(isChangeExpected);
    },
  );
});

describe('PUT /devices/:id/usage', () => {
  it('returns the totals with their source and limits', async () => {
    const { adminClient, clock, device } = await createServerWithDataLimit();

    const usage = await enterUsage(adminClient, device, TOTALS);

    expect(usage).toMatchObject({
      ...REPORT,
      home_limit_mb: 1000,
      source: 'admin',
      recorded_at: clock.now().toISOString(),
    });
  });

  it("changes the device's view", async () => {
    const { adminClient, device } = await createServerWithDataLimit();
    const { sync_version } = await device.checkIn();

    const usage = await enterUsage(adminClient, device, TOTALS);

    expect((await device.checkIn({ sync_version })).usage).toEqual(usage);
  });

  it.each([-1, 1.5, 2 ** 31, '850'])(
    'returns 422 for home_mb %j',
    async home_mb => {
      const { adminClient, device } = await createServerWithDataLimit();

      const request = enterUsage(adminClient, device, { home_mb });

      await expect(request).rejects.toThrow('got 422');
    },
  );

  it('returns 409 for a retired device', async () => {
    const { adminClient, device } = await createServerWithDataLimit();
    await forceRetireDevice(adminClient, device.id);

    const request = enterUsage(adminClient, device, TOTALS);

    await expect(request).rejects.toThrow('got 409');
  });
});
