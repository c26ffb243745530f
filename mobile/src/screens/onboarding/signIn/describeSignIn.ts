import type { SessionState } from '../../../session/SessionState';

/** Tells the user why a sign-in is needed. */
export function describeSignIn(
  session: SessionState,
  code: string | undefined,
): { title: string; description: string } {
  if (code !== undefined) {
    return {
      title: 'Use your work account',
      description: 'Next you review what is collected.',
    };
  }
  if (session.status !== 'sign_in_required') {
    return {
      title: 'Open the console',
      description: "Manage your company's tablets without enrolling this one.",
    };
  }
  return {
    title: 'Welcome back',
    description: session.isEnrolled
      ? 'This tablet is still enrolled. Sign in so that it can check in again.'
      : 'Your session has ended. Sign in to return to the console.',
  };
}
