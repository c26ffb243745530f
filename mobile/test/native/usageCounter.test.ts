import { Linking } from 'react-native';
import { usageCounter } from '../../src/native/usageCounter';

jest.mock('../../specs/NativeDataUsage', () => ({
  __esModule: true,
  default: null,
}));

const spec = jest.requireMock('../../specs/NativeDataUsage');

describe('on iPadOS', () => {
  beforeEach(() => {
    spec.default = null;
  });

  it('reports the counters as unsupported', async () => {
    expect(await usageCounter.getAccess()).toBe('unsupported');
  });

  it('rejects a reading', async () => {
    await expect(usageCounter.readUsageSince(0)).rejects.toThrow(
      'only on Android',
    );
  });
});

describe('on Android', () => {
  const dataUsage = { hasUsageAccess: jest.fn(), readMobileUsage: jest.fn() };

  beforeEach(() => {
    spec.default = dataUsage;
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('reports access as %s', async (expected, hasAccess) => {
    dataUsage.hasUsageAccess.mockResolvedValue(hasAccess);

    expect(await usageCounter.getAccess()).toBe(expected);
  });

  it('reads home and roaming bytes from the start time', async () => {
    dataUsage.readMobileUsage.mockResolvedValue({
      homeBytes: 850,
      roamingBytes: 12,
    });

    const usage = await usageCounter.readUsageSince(1_700_000_000_000);

    expect(dataUsage.readMobileUsage).toHaveBeenLastCalledWith(
      1_700_000_000_000,
    );
    expect(usage).toEqual({ homeBytes: 850, roamingBytes: 12 });
  });

  it('opens the usage access settings', async () => {
    await usageCounter.openAccessSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.USAGE_ACCESS_SETTINGS',
    );
  });
});
