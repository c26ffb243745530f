import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import type { LeaveWarning } from './leaveWarnings';

/** While `warning` is set, asks before the screen is removed. */
export function LeaveGuard({
  warning,
}: {
  warning: LeaveWarning | null;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(warning !== null, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (blockedAction !== null && warning === null) {
    setBlockedAction(null);
  }
  return (
    blockedAction &&
    warning && (
      <ConfirmDialog
        {...warning}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
