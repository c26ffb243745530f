import type { ErrorBody, ErrorCode } from '@tabard/contract';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  not_enrolled: 403,
  not_found: 404,
  conflict: 409,
  version_conflict: 409,
  target_changed: 409,
  policy_in_use: 409,
  certificate_in_use: 409,
  invalid_transition: 409,
  last_admin: 409,
  enrollment_closed: 410,
  invalid: 422,
  invalid_input: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** An expected refusal. The app shows `message` and `fieldErrors` to its user. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    fieldErrors?: Record<string, string>,
  ) {
    super(message);
    this.statusCode = STATUS_CODES[code];
    this.body = { code, message, field_errors: fieldErrors };
  }
}

export function createNotFoundError(recordName: string): ApiError {
  return new ApiError('not_found', `${recordName} not found`);
}

/** `fieldErrors` maps a path such as `wifi.password` to its message. */
export function createInvalidInputError(
  fieldErrors: Record<string, string>,
): ApiError {
  return new ApiError(
    'invalid_input',
    'Some fields are not valid',
    fieldErrors,
  );
}
