import { expect, it } from 'vitest';
import { getEffectiveSettings, newPolicySchema } from '../src';

function buildPolicy(name, fields = {}) {
  return newPolicySchema.parse({ name, ...fields });
}

it('returns null for each setting that no policy sets', () => {
  expect(getEffectiveSettings([buildPolicy('Empty')])).toEqual({
    minPasscodeLength: null,
    homeLimitMb: null,
    roamingLimitMb: null,
    periodStartDay: null,
    locationIntervalMin: null,
  });
});

it.each([
  ['home_limit_mb', 'homeLimitMb'],
  ['roaming_limit_mb', 'roamingLimitMb'],
  ['location_interval_min', 'locationIntervalMin'],
])('takes the lowest %s and names its policy', (field, settingName) => {
  const settings = getEffectiveSettings([
    buildPolicy('Office', { [field]: 100 }),
    buildPolicy('Depot', { [field]: 20 }),
    buildPolicy('Sales', { [field]: 200 }),
    buildPolicy('Empty'),
  ]);

  expect(settings[settingName]).toEqual({ value: 20, policyName: 'Depot' });
});

it('treats a limit of 0 as the strictest, not as unlimited', () => {
  const settings = getEffectiveSettings([
    buildPolicy('Sales', { roaming_limit_mb: 500 }),
    buildPolicy('No roaming', { roaming_limit_mb: 0 }),
  ]);

  expect(settings.roamingLimitMb).toEqual({
    value: 0,
    policyName: 'No roaming',
  });
});

it('takes the longest passcode among the policies that require one', () => {
  const settings = getEffectiveSettings([
    buildPolicy('Finance', { passcode_required: true, min_passcode_len: 10 }),
    buildPolicy('Office', { passcode_required: true, min_passcode_len: 6 }),
    buildPolicy('Kiosk', { passcode_required: false, min_passcode_len: 16 }),
  ]);

  expect(settings.minPasscodeLength).toEqual({
    value: 10,
    policyName: 'Finance',
  });
});

it('takes the period start day from the latest assigned policy that sets a limit', () => {
  const settings = getEffectiveSettings([
    buildPolicy('Office', { home_limit_mb: 100, period_start_day: 5 }),
    buildPolicy('Sales', { roaming_limit_mb: 0, period_start_day: 15 }),
    buildPolicy('Unlimited', { period_start_day: 25 }),
  ]);

  expect(settings.periodStartDay).toEqual({ value: 15, policyName: 'Sales' });
});
