import {
  codeValidationSchema,
  enrollResponseSchema,
  type CodeValidation,
  type EnrollRequest,
  type EnrollResponse,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function validateEnrollmentCode(
  api: ApiClient,
  code: string,
  serial: string,
): Promise<CodeValidation> {
  const response = await api.post('/enrollment-codes/validate', {
    code,
    serial,
  });
  return parseBody(codeValidationSchema, response);
}

export async function enrollDevice(
  api: ApiClient,
  request: EnrollRequest,
): Promise<EnrollResponse> {
  const response = await api.post('/enroll', request);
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
  const response = await api.post('/unenroll-request');
  assertNoContent(response);
}
