import { useLayoutEffect, useState } from 'react';

/** From the start of one touch until a second one counts as deliberate. */
export const DOUBLE_TAP_WINDOW_MS = 600;

let lastTouchTimeMs = -Infinity;

export function recordTouch(): void {
  lastTouchTimeMs = Date.now();
}

/**
 * True while a button must refuse presses: it appeared, or took `label`, so soon after
 * a touch that a press would be the second half of a double tap on what was there before.
 */
export function useIsDoubleTapGuarded(label: string): boolean {
  const [isGuarded, setIsGuarded] = useState(false);

  useLayoutEffect(() => {
    const elapsedMs = Date.now() - lastTouchTimeMs;
    // It is negative after the tablet's clock is set back.
    if (elapsedMs < 0 || elapsedMs >= DOUBLE_TAP_WINDOW_MS) {
      return;
    }
    setIsGuarded(true);
    const timer = setTimeout(
      () => setIsGuarded(false),
      DOUBLE_TAP_WINDOW_MS - elapsedMs,
    );
    return () => {
      clearTimeout(timer);
      setIsGuarded(false);
    };
  }, [label]);

  return isGuarded;
}
