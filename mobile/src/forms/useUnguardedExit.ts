import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface UnguardedExit {
  /** While it is true, the screen must not render its `DiscardGuard`. */
  isExiting: boolean;
  exitScreen(): void;
}

/** Removes the calling screen from its stack, in the render after the guard has unmounted. */
export function useUnguardedExit(): UnguardedExit {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const [isExiting, setIsExiting] = useState(false);

  useEffect(() => {
    if (isExiting) {
      // `goBack` would remove a screen that was pushed above this one during the save.
      navigation.dispatch({
        ...StackActions.pop(),
        source: routeKey,
        target: navigation.getState()?.key,
      });
    }
  }, [isExiting, navigation, routeKey]);

  return { isExiting, exitScreen: () => setIsExiting(true) };
}
