import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsMotionReduced } from './useIsMotionReduced';

const TRANSITION_DURATION_MS = 220;

interface AnimationOptions {
  initialValue?: number;
  onFinish?: () => void;
}

/** Eases to `targetValue` whenever it changes. It can drive only opacity and transforms. */
export function useAnimatedNumber(
  targetValue: number,
  { initialValue = targetValue, onFinish }: AnimationOptions = {},
): Animated.Value {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useIsMotionReduced();
  const notifyFinish = useEffectEvent(() => onFinish?.());

  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && notifyFinish());
    return () => animation.stop();
  }, [animatedValue, isMotionReduced, targetValue]);

  return animatedValue;
}
