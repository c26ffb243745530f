import { useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type GestureResponderHandlers,
} from 'react-native';

const MIN_SWIPE_DISTANCE = 80;

interface SwipeDown {
  /** Follows the finger, and springs back to 0 on release. */
  dragOffset: Animated.Value;
  responderHandlers: GestureResponderHandlers;
}

export function useSwipeDown(onSwipe: () => void): SwipeDown {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);

  function getDistance(event: GestureResponderEvent): number {
    return Math.max(event.nativeEvent.pageY - startYRef.current, 0);
  }

  function resetOffset(): void {
    Animated.spring(dragOffset, {
      toValue: 0,
      bounciness: 0,
      useNativeDriver: true,
    }).start();
  }

  return {
    dragOffset,
    responderHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: event => {
        startYRef.current = event.nativeEvent.pageY;
      },
      onResponderMove: event => dragOffset.setValue(getDistance(event)),
      onResponderTerminate: resetOffset,
      onResponderRelease: event => {
        resetOffset();
        if (getDistance(event) >= MIN_SWIPE_DISTANCE) {
          onSwipe();
        }
      },
    },
  };
}
