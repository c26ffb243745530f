import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface UnguardedExit {
  /** While it is true, the screen must not render its `DiscardGuard`. */
  isExiting: boolean;
  exitScreen(): void;
}

/** Goes back from outside the form's submit handler, in the render after the guard has unmounted. */
export function useUnguardedExit(): UnguardedExit {
  const navigation = useNavigation();
  const [isExiting, setIsExiting] = useState(false);

  useEffect(() => {
    if (isExiting) {
      navigation.goBack();
    }
  }, [isExiting, navigation]);

  return { isExiting, exitScreen: () => setIsExiting(true) };
}
