import { errorBodySchema, type ErrorCode } from '@tabard/contract';
import { isAxiosError, isCancel } from 'axios';
import { UserFacingError } from '../utils/getErrorMessage';
import { parseServerData } from './parseServerData';

/**
 * `network`: no answer from the company server. `invalid_response`: a JSON body that fails its schema.
 * `cancelled`: the session ended first.
 */
type ApiErrorCode = ErrorCode | 'network' | 'invalid_response' | 'cancelled';

interface ApiErrorDetails {
  status?: number;
  fieldErrors?: Record<string, string>;
}

const SESSION_ERROR_CODES: ApiErrorCode[] = [
  'unauthorized',
  'enrollment_closed',
  'cancelled',
];
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export class ApiError extends UserFacingError {
  readonly code: ApiErrorCode;
  readonly status: number | null;
  /** Messages by field path, such as `wifi.password`. */
  readonly fieldErrors: Record<string, string>;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.code = code;
    this.status = details.status ?? null;
    this.fieldErrors = details.fieldErrors ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the session has ended, which the user is told once and not for each request. */
export function isSessionError(error: unknown): boolean {
  return SESSION_ERROR_CODES.some(code => hasErrorCode(error, code));
}

/** True when the server refused the request and would refuse it again. */
export function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function createNetworkError(): ApiError {
  return new ApiError(
    'network',
    'Cannot reach the company server. Check your connection.',
  );
}

/** A 4xx without the API's error body comes from a captive portal or a proxy, so its status is ignored. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isCancel(error)) {
    return new ApiError('cancelled', 'You have been signed out.');
  }
  if (!isAxiosError(error) || !error.response) {
    return createNetworkError();
  }
  const { status } = error.response;
  const body = parseServerData(errorBodySchema, error.response.data).data;
  if (body) {
    return new ApiError(body.code, body.message, {
      status,
      fieldErrors: body.field_errors,
    });
  }
  return status >= 500
    ? new ApiError('unavailable', 'The server is unavailable. Try again.', {
        status,
      })
    : createNetworkError();
}

/** The request may succeed when repeated, and may already have been applied. */
export function isServerFailure(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'network' ||
      error.code === 'unavailable' ||
      (error.status ?? 0) >= 500)
  );
}
