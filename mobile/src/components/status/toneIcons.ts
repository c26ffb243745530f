import type { Tone } from '../../theme';
import type { IconName } from '../icons/Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  neutral: 'time',
  danger: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
};
