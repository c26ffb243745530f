import type { Usage } from '@tabard/contract';
import { summarizeUsage } from '../../../components/device/summarizeUsage';
import type { Tone } from '../../../theme';

interface UsageHighlight {
  value: string;
  label: string;
  tone?: Tone;
}

/** Home or roaming use, whichever is nearer to its limit. */
export function getUsageHighlight(usage: Usage): UsageHighlight {
  if (usage.home_mb === null || usage.roaming_mb === null) {
    return { value: '–', label: 'No usage data yet' };
  }
  const home = summarizeUsage(usage.home_mb, usage.home_limit_mb);
  const roaming = summarizeUsage(usage.roaming_mb, usage.roaming_limit_mb);
  const isRoamingNearer = (roaming.percent ?? 0) > (home.percent ?? 0);
  const { headline, badge } = isRoamingNearer ? roaming : home;
  const name = isRoamingNearer ? 'Roaming data' : 'Home data';
  return {
    value: headline,
    label: badge ? `${name} · ${badge.label}` : `${name} used`,
    tone: badge?.tone,
  };
}
