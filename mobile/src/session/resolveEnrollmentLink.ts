import { parseEnrollmentLink, type EnrollmentLink } from '@tabard/contract';
import { buildServerUrlSchema, getServerHost } from './serverUrl';
import type { SessionState } from './SessionState';

/** `refusal` is written for users. */
type LinkResolution = { link: EnrollmentLink } | { refusal: string };

function findSessionRefusal(
  session: SessionState,
  serverUrl: string,
): string | null {
  if (session.status === 'unreadable') {
    return 'Open this link again once Tabard has started.';
  }
  if (session.status === 'awaiting_consent') {
    return 'Accept or decline this enrollment first.';
  }
  if (session.status === 'signed_in' && session.isEnrolled) {
    return 'This tablet is already enrolled.';
  }
  const isBoundToServer =
    session.status === 'signed_in' ||
    (session.status === 'sign_in_required' && session.isEnrolled);
  if (isBoundToServer && session.serverUrl !== serverUrl) {
    return `This code is for another server. This tablet uses ${getServerHost(session.serverUrl)}.`;
  }
  return null;
}

/** Decides whether a scanned or opened link may start an enrollment. */
export function resolveEnrollmentLink(
  text: string,
  session: SessionState,
  isHttpAllowed: boolean,
): LinkResolution {
  const link = parseEnrollmentLink(text);
  if (link === null) {
    return { refusal: 'This is not a Tabard enrollment code.' };
  }
  const serverUrl = buildServerUrlSchema(isHttpAllowed).safeParse(
    link.serverUrl,
  ).data;
  if (serverUrl === undefined) {
    return {
      refusal:
        'This code has no secure server address. Ask your IT administrator for a new one.',
    };
  }
  const refusal = findSessionRefusal(session, serverUrl);
  return refusal === null
    ? { link: { serverUrl, code: link.code } }
    : { refusal };
}
