import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  triggerFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
