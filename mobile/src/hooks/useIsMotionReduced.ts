import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { logError } from '../utils/logError';

/** The system's setting when the component mounted. */
export function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled()
      .then(isEnabled => isEnabled && setIsReduced(true))
      .catch(logError);
  }, []);

  return isReduced;
}
