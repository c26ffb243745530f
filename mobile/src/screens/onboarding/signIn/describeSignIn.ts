import type { SessionState } from '../../../session/SessionState';

interface SignInDescription {
  title: string;
  description: string;
  /** Who can help when the sign-in fails. */
  recoveryHint: string;
}

const EMPLOYEE_RECOVERY_HINT =
  'Your IT administrator can reset your password or reactivate your account.';
const ADMIN_RECOVERY_HINT =
  'Another administrator can reset your password, or it can be reset on the server.';

/** Tells the user why a sign-in is needed. */
export function describeSignIn(
  session: SessionState,
  code: string | undefined,
): SignInDescription {
  const isEnrolled =
    session.status === 'sign_in_required' && session.isEnrolled;
  if (code !== undefined) {
    return {
      title: 'Use your work account',
      description: isEnrolled
        ? 'If this tablet is already yours, it carries on where it left off.'
        : 'Next you review what is collected.',
      recoveryHint: EMPLOYEE_RECOVERY_HINT,
    };
  }
  if (session.status !== 'sign_in_required') {
    return {
      title: 'Open the console',
      description: "Manage your company's tablets without enrolling this one.",
      recoveryHint: ADMIN_RECOVERY_HINT,
    };
  }
  if (isEnrolled) {
    return {
      title: 'Welcome back',
      description:
        'This tablet is still enrolled. Sign in so that it can check in again. Taking it over? Use your own account, and have an enrollment code ready.',
      recoveryHint: EMPLOYEE_RECOVERY_HINT,
    };
  }
  return {
    title: 'Welcome back',
    description: 'Your session has ended. Sign in to return to the console.',
    recoveryHint: ADMIN_RECOVERY_HINT,
  };
}
