import { isPlaceholderSerial } from '@tabard/contract';
import { ApiError, hasErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { enrollDevice, validateEnrollmentCode } from '../api/enrollment';
import type { InventoryCollector } from '../services/InventoryCollector';
import { generateRequestId } from '../utils/generateRequestId';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { PendingEnrollment } from './sessionRecord';

/** An error that a form shows beside its `code` field. */
export function createCodeError(message: string): ApiError {
  return new ApiError('invalid', message, { fieldErrors: { code: message } });
}

/** Validates `code` without consuming it. */
export async function prepareEnrollment(
  api: ApiClient,
  code: string,
): Promise<PendingEnrollment> {
  try {
    const validation = await validateEnrollmentCode(api, code);
    return {
      code,
      requestId: generateRequestId(),
      isLocationEnabled: validation.location_enabled,
    };
  } catch (error) {
    throw hasErrorCode(error, 'invalid')
      ? createCodeError(getErrorMessage(error))
      : error;
  }
}

/** Returns the enrollment id. Repeating it with the same `requestId` consumes nothing. */
export async function completeEnrollment(
  api: ApiClient,
  inventoryCollector: InventoryCollector,
  { code, requestId }: PendingEnrollment,
): Promise<string> {
  const { hardwareSerial, platformId } =
    await inventoryCollector.getIdentifiers();
  const hasSerial = !isPlaceholderSerial(hardwareSerial);
  const response = await enrollDevice(api, {
    code,
    request_id: requestId,
    serial: hasSerial ? hardwareSerial : platformId,
    serial_source: hasSerial ? 'hardware' : 'platform_id',
    inventory: await inventoryCollector.collectInventory(),
  });
  return response.enrollment_id;
}
