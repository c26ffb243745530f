import {
  codeValidationSchema,
  enrollResponseSchema,
  type CodeValidation,
  type EnrollRequest,
  type EnrollResponse,
} from '@tabard/contract';
import { getLockWaitTimeoutMs, type ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function validateEnrollmentCode(
  api: ApiClient,
  code: string,
): Promise<CodeValidation> {
  const response = await api.post('/enrollment-codes/validate', { code });
  return parseBody(codeValidationSchema, response);
}

export async function enrollDevice(
  api: ApiClient,
  request: EnrollRequest,
): Promise<EnrollResponse> {
  const response = await api.post('/enroll', request, {
    timeout: getLockWaitTimeoutMs(api),
  });
  return parseBody(enrollResponseSchema, response);
}

/** Needs no token. Rejects with `enrollment_closed` after a retirement or a re-enrollment. */
export async function assertEnrollmentOpen(
  api: ApiClient,
  enrollmentId: string,
): Promise<void> {
  const response = await api.get(`/enrollments/${enrollmentId}/status`);
  assertNoContent(response);
}

export async function requestUnenrollment(api: ApiClient): Promise<void> {
  const response = await api.post('/unenroll-request', null, {
    timeout: getLockWaitTimeoutMs(api),
  });
  assertNoContent(response);
}

export async function declineUnenrollment(
  api: ApiClient,
  deviceId: string,
): Promise<void> {
  const response = await api.delete(`/devices/${deviceId}/unenroll-request`);
  assertNoContent(response);
}
