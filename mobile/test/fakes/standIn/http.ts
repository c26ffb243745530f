import type { ErrorCode } from '@tabard/contract';

export interface StandInRequest {
  method: string;
  serverUrl: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
  accessToken: string | null;
  timeoutMs: number;
}

export class StandInResponse {
  readonly status: number;
  readonly body: string;
  readonly contentType: string;

  constructor(status: number, body = '', contentType = 'application/json') {
    this.status = status;
    this.body = body;
    this.contentType = contentType;
  }
}

/**
 * `id` is the path's parameter. Returns or throws a `StandInResponse`;
 * any other result is a JSON body with status 200, and undefined is 204.
 */
export type RouteHandler = (request: StandInRequest, id: string) => unknown;

/** Keys have the form `POST /actions/:id/state`. */
export type Routes = Record<string, RouteHandler>;

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  message: string,
  fieldErrors?: Record<string, string>,
): StandInResponse {
  return new StandInResponse(
    status,
    JSON.stringify({ code, message, field_errors: fieldErrors }),
  );
}

export function buildHtmlResponse(status: number): StandInResponse {
  return new StandInResponse(
    status,
    '<html>Sign in to Wi-Fi</html>',
    'text/html',
  );
}

export const UNAUTHORIZED = buildErrorResponse(
  401,
  'unauthorized',
  'Your session has ended. Sign in again.',
);
export const NOT_FOUND = buildErrorResponse(404, 'not_found', 'Not found');
export const ENROLLMENT_CLOSED = buildErrorResponse(
  410,
  'enrollment_closed',
  'This tablet is no longer enrolled',
);

/** A parameter matches an id or an enrollment code, so `/devices/:id` leaves `/devices/summary` alone. */
export function matchRoute(
  route: string,
  { method, path }: StandInRequest,
): RegExpMatchArray | null {
  const pattern =
    route === '*' ? '.*' : route.replace(/:\w+/, '([\\da-f-]{36}|[\\dA-Z]{8})');
  return `${method} ${path}`.match(`^${pattern}$`);
}
