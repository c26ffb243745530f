export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  triggerFeedback(feedback: HapticFeedback): void;
}
