import type { BuildConfig } from '../services/Services';
import type { SessionRecord, SignedInRecord } from './sessionRecord';
import type {
  Connection,
  SessionEndReason,
  SessionState,
} from './SessionState';

export function buildSignedInState(
  { serverUrl, enrollmentId, login }: SignedInRecord,
  connection: Connection,
): SessionState {
  const { account, pendingEnrollment } = login;
  if (pendingEnrollment) {
    const { isLocationEnabled } = pendingEnrollment;
    return {
      status: 'awaiting_consent',
      serverUrl,
      account,
      connection,
      isLocationEnabled,
    };
  }
  return {
    status: 'signed_in',
    serverUrl,
    account,
    connection,
    isEnrolled: enrollmentId !== null,
    isAdmin: account.role === 'admin',
  };
}

export function buildSignedOutState(
  record: SessionRecord | null,
  reason: SessionEndReason,
  { defaultServerUrl }: BuildConfig,
): SessionState {
  if (record === null) {
    return { status: 'signed_out', serverUrl: defaultServerUrl };
  }
  const { serverUrl } = record;
  const isEnrolled = record.enrollmentId !== null;
  return isEnrolled || reason === 'unauthorized'
    ? { status: 'sign_in_required', serverUrl, isEnrolled }
    : { status: 'signed_out', serverUrl };
}
