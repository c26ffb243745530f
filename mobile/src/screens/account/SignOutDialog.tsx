import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import {
  useSessionActions,
  useSignedInSession,
} from '../../context/SessionContext';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { isEnrolled } = useSignedInSession();
  const { signOut } = useSessionActions();
  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        isEnrolled
          ? 'This tablet stays enrolled but stops checking in, so it gets no new messages or profiles. After 7 days it becomes non-compliant.'
          : 'You get no alerts on this device until you sign in again.'
      }
      confirmLabel="Sign out"
      isDestructive
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
