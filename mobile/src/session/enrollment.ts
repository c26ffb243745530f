import { isPlaceholderSerial, type EnrollRequest } from '@tabard/contract';
import { onlineManager } from '@tanstack/react-query';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { getAccount } from '../api/auth';
import type { ApiClient } from '../api/client';
import { enrollDevice, validateEnrollmentCode } from '../api/enrollment';
import type { InventoryCollector } from '../services/InventoryCollector';
import type { Services } from '../services/Services';
import { generateRequestId } from '../utils/generateRequestId';
import { getErrorMessage } from '../utils/getErrorMessage';
import { logError } from '../utils/logError';
import type { Login, PendingEnrollment, SignedInRecord } from './sessionRecord';
import { getConnection } from './SessionState';
import type { SessionStore } from './sessionStore';

export interface EnrollmentActions {
  /** Leads a member who is already signed in to Consent. */
  startEnrollment(code: string): Promise<void>;
  acceptConsent(assetTag: string | null): Promise<void>;
  /**
   * Call it before leaving Consent. If an Accept whose response was lost has enrolled
   * the tablet, it continues as enrolled and resolves to true.
   */
  recoverEnrollment(): Promise<boolean>;
  /** Returns an admin from Consent to the console. */
  cancelEnrollment(): Promise<void>;
  /** Does nothing unless an enrollment's notification prompt is still unanswered. */
  showDueNotificationPrompt(): Promise<void>;
}

/** An error that a form shows beside its `code` field. */
export function createCodeError(message: string): ApiError {
  return new ApiError('invalid', message, { fieldErrors: { code: message } });
}

async function readSerial(
  inventoryCollector: InventoryCollector,
): Promise<Pick<EnrollRequest, 'serial' | 'serial_source'>> {
  const { hardwareSerial, platformId } =
    await inventoryCollector.getIdentifiers();
  return isPlaceholderSerial(hardwareSerial)
    ? { serial: platformId, serial_source: 'platform_id' }
    : { serial: hardwareSerial, serial_source: 'hardware' };
}

/** Validates `code` without consuming it. The serial tells the server which policies this tablet keeps. */
export async function prepareEnrollment(
  api: ApiClient,
  inventoryCollector: InventoryCollector,
  code: string,
): Promise<PendingEnrollment> {
  const { serial } = await readSerial(inventoryCollector);
  try {
    const validation = await validateEnrollmentCode(api, code, serial);
    return {
      code,
      requestId: generateRequestId(),
      isLocationEnabled: validation.location_enabled,
      isSubmitted: false,
    };
  } catch (error) {
    throw hasErrorCode(error, 'invalid')
      ? createCodeError(getErrorMessage(error))
      : error;
  }
}

export function createEnrollmentActions(
  store: SessionStore,
  { inventoryCollector, notifier }: Services,
): EnrollmentActions {
  function getApi(): ApiClient {
    return getConnection(store.getState()).api;
  }

  function getSignedInRecord(): SignedInRecord {
    const record = store.getRecord();
    if (!record?.login) {
      throw new Error('The session record has no login');
    }
    return { ...record, login: record.login };
  }

  function restartSession(
    changes: Partial<Login>,
    enrollmentId = getSignedInRecord().enrollmentId,
  ): Promise<void> {
    const { serverUrl, login } = getSignedInRecord();
    return store.startSession({
      serverUrl,
      enrollmentId,
      login: { ...login, ...changes },
    });
  }

  async function showDueNotificationPrompt(): Promise<void> {
    if (!store.getRecord()?.login?.isNotificationPromptDue) {
      return;
    }
    const { agent } = getConnection(store.getState());
    await notifier.requestPermission();
    await store.updateLogin({ isNotificationPromptDue: false });
    // The first check-in ran before the permission was granted, so it scheduled no reminder.
    await agent?.actions.checkIn();
  }

  /** One after the other, because Android shows only one permission prompt at a time. */
  async function requestPermissions(isLocationEnabled: boolean): Promise<void> {
    const { agent } = getConnection(store.getState());
    if (isLocationEnabled) {
      await agent?.actions.requestLocationPermission();
    }
    await showDueNotificationPrompt();
  }

  async function finishEnrollment(
    { isLocationEnabled }: PendingEnrollment,
    enrollmentId: string,
  ): Promise<void> {
    await restartSession(
      { pendingEnrollment: null, isNotificationPromptDue: true },
      enrollmentId,
    );
    requestPermissions(isLocationEnabled).catch(logError);
  }

  async function startEnrollment(code: string): Promise<void> {
    await restartSession({
      pendingEnrollment: await prepareEnrollment(
        getApi(),
        inventoryCollector,
        code,
      ),
    });
  }

  async function acceptConsent(assetTag: string | null): Promise<void> {
    const { pendingEnrollment } = getSignedInRecord().login;
    if (pendingEnrollment === null) {
      return;
    }
    const request = {
      ...(await readSerial(inventoryCollector)),
      code: pendingEnrollment.code,
      request_id: pendingEnrollment.requestId,
      asset_tag: assetTag,
      inventory: await inventoryCollector.collectInventory(),
    };
    // Offline, the client rejects without sending.
    if (onlineManager.isOnline()) {
      await store.updateLogin({
        pendingEnrollment: { ...pendingEnrollment, isSubmitted: true },
      });
    }
    const response = await enrollDevice(getApi(), request);
    await finishEnrollment(pendingEnrollment, response.enrollment_id);
  }

  async function recoverEnrollment(): Promise<boolean> {
    const { pendingEnrollment } = getSignedInRecord().login;
    if (!pendingEnrollment?.isSubmitted) {
      return false;
    }
    const { enrollment_id: enrollmentId } = await getAccount(getApi());
    if (!enrollmentId) {
      return false;
    }
    await finishEnrollment(pendingEnrollment, enrollmentId);
    return true;
  }

  return {
    startEnrollment,
    acceptConsent,
    recoverEnrollment,
    cancelEnrollment: () => restartSession({ pendingEnrollment: null }),
    showDueNotificationPrompt,
  };
}
