import type { HapticFeedback, Haptics } from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly triggeredFeedback: HapticFeedback[] = [];

  triggerFeedback(feedback: HapticFeedback): void {
    this.triggeredFeedback.push(feedback);
  }
}
