import { accountSchema, idSchema } from '@tabard/contract';
import * as z from 'zod';
import { sessionTokensSchema } from '../api/client';
import type { Services } from '../services/Services';
import { parseRecord, serializeRecord } from '../storage/recordFormat';
import { StorageError } from '../storage/StorageError';
import { logError } from '../utils/logError';

/** An uninstall deletes this key but, on iPadOS, not the keystore. */
const INSTALLATION_KEY = 'installation';

const pendingEnrollmentSchema = z.object({
  code: z.string(),
  requestId: z.string(),
  isLocationEnabled: z.boolean(),
  /** An Accept was sent, so the server may have enrolled the tablet. */
  isSubmitted: z.boolean().default(false),
});
export type PendingEnrollment = z.infer<typeof pendingEnrollmentSchema>;

const loginSchema = z.object({
  tokens: sessionTokensSchema,
  account: accountSchema,
  pendingEnrollment: pendingEnrollmentSchema.nullable(),
  /** True from enrollment until the notification prompt is answered. */
  isNotificationPromptDue: z.boolean().optional(),
});
export type Login = z.infer<typeof loginSchema>;

/** Tokens that are kept only to revoke them. */
const pendingSignOutSchema = z.object({
  serverUrl: z.string(),
  tokens: sessionTokensSchema,
});
export type PendingSignOut = z.infer<typeof pendingSignOutSchema>;

/** One keystore entry holds all of it, so that termination cannot leave half of a transition. */
const sessionRecordSchema = z.object({
  serverUrl: z.string(),
  enrollmentId: idSchema.nullable(),
  login: loginSchema.nullable(),
  /** For the next sign-in, when the server ended the session at Consent. */
  enrollmentCode: z.string().optional(),
  pendingSignOuts: z.array(pendingSignOutSchema).default([]),
  /** The record is kept only for `pendingSignOuts`, so `serverUrl` must not be offered again. */
  isCleared: z.boolean().optional(),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export interface SignedInRecord extends Pick<
  SessionRecord,
  'serverUrl' | 'enrollmentId'
> {
  login: Login;
}

/** `enrollment_closed` and `reset` delete the enrollment and its outbox. The others keep them. */
export type SessionEndReason =
  'signed_out' | 'unauthorized' | 'demoted' | 'enrollment_closed' | 'reset';

function listPendingSignOuts(
  { serverUrl, login, pendingSignOuts }: SessionRecord,
  reason: SessionEndReason,
): PendingSignOut[] {
  const isLoginRefused =
    reason === 'unauthorized' || reason === 'enrollment_closed';
  return login && !isLoginRefused
    ? [...pendingSignOuts, { serverUrl, tokens: login.tokens }]
    : pendingSignOuts;
}

/** Returns null when `reason` deletes the enrollment and no tokens are left to revoke. */
export function buildSignedOutRecord(
  record: SessionRecord | null,
  reason: SessionEndReason,
): SessionRecord | null {
  if (!record) {
    return null;
  }
  const { serverUrl, enrollmentId, login } = record;
  const pendingSignOuts = listPendingSignOuts(record, reason);
  const signedOutRecord = { serverUrl, login: null, pendingSignOuts };
  if (reason === 'enrollment_closed' || reason === 'reset') {
    return pendingSignOuts.length > 0
      ? { ...signedOutRecord, enrollmentId: null, isCleared: true }
      : null;
  }
  const enrollmentCode =
    reason === 'unauthorized' ? login?.pendingEnrollment?.code : undefined;
  return { ...signedOutRecord, enrollmentId, enrollmentCode };
}

async function hasInstallationKey({
  keyValueStore,
}: Services): Promise<boolean> {
  return (await keyValueStore.getItem(INSTALLATION_KEY)) !== null;
}

/** Deletes a record that an earlier installation left. */
export async function loadSessionRecord(
  services: Services,
): Promise<SessionRecord | null> {
  if (!(await hasInstallationKey(services))) {
    await services.secureStore.deleteSecret();
    return null;
  }
  return parseRecord(
    sessionRecordSchema,
    await services.secureStore.readSecret(),
  );
}

/** Rejects with `StorageError`. */
export async function saveSessionRecord(
  services: Services,
  record: SessionRecord,
): Promise<void> {
  try {
    if (!(await hasInstallationKey(services))) {
      await services.keyValueStore.setItem(INSTALLATION_KEY, 'true');
    }
    await services.secureStore.writeSecret(serializeRecord(record));
  } catch (error) {
    logError(error);
    throw new StorageError();
  }
}

/** Null deletes the record. So does a failed save, because the login must not outlast sign-out. */
export async function saveSignedOutRecord(
  services: Services,
  record: SessionRecord | null,
): Promise<void> {
  if (record) {
    await saveSessionRecord(services, record).catch(() =>
      services.secureStore.deleteSecret(),
    );
  } else {
    await services.secureStore.deleteSecret();
  }
}
