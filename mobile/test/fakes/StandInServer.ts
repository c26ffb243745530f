import { AxiosError } from 'axios';
import { createAgentRoutes } from './standIn/agentRoutes';
import { createAuthRoutes, PUBLIC_ROUTES } from './standIn/authRoutes';
import { createConsoleRoutes } from './standIn/consoleRoutes';
import {
  buildErrorResponse,
  buildHtmlResponse,
  matchRoute,
  NOT_FOUND,
  StandInResponse,
  UNAUTHORIZED,
  type RouteHandler,
  type StandInRequest,
} from './standIn/http';
import { StandInState } from './standIn/StandInState';

const FAULT_RESPONSES = {
  401: UNAUTHORIZED,
  409: buildErrorResponse(409, 'conflict', 'Someone else changed this'),
  500: buildErrorResponse(
    500,
    'internal_error',
    'The server had a problem. Try again.',
  ),
  captive_portal: buildHtmlResponse(200),
};

/**
 * `timeout` fails at once, and `silence` only when the request's own timeout has passed.
 * `lost_response` is the only fault with which the server applies the request.
 */
type Fault =
  | keyof typeof FAULT_RESPONSES
  | 'timeout'
  | 'silence'
  | 'lost_response'
  | StandInResponse;

/** An in-memory company server. A route reads `POST /actions/:id/state`, or `*` for all. */
export class StandInServer {
  readonly url = 'https://tabard.example.com';
  readonly state = new StandInState();
  private requests: StandInRequest[] = [];
  private faults: { route: string; fault: Fault; remainingCount: number }[] =
    [];
  private readonly holds: { route: string; released: Promise<void> }[] = [];
  private readonly routes = Object.entries({
    ...createAuthRoutes(this.state),
    ...createAgentRoutes(this.state),
    ...createConsoleRoutes(this.state),
  });

  setHandler(route: string, handler: RouteHandler): void {
    this.routes.unshift([route, handler]);
  }

  /** `result` is a JSON body, a `StandInResponse`, or omitted for 204. */
  setResponse(route: string, result?: unknown): void {
    this.setHandler(route, () => result);
  }

  setFault(route: string, fault: Fault, requestCount = Infinity): void {
    this.faults.unshift({ route, fault, remainingCount: requestCount });
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** Requests are applied at once, and answered when the returned function is called. */
  holdResponses(route: string): () => void {
    let releaseResponses = () => {};
    const released = new Promise<void>(resolve => {
      releaseResponses = resolve;
    });
    this.holds.unshift({ route, released });
    return releaseResponses;
  }

  getRequests(route = '*'): StandInRequest[] {
    return this.requests.filter(request => matchRoute(route, request));
  }

  getLastBody(route: string): unknown {
    return this.getRequests(route).at(-1)?.body;
  }

  clearRequests(): void {
    this.requests = [];
  }

  async handleRequest(request: StandInRequest): Promise<StandInResponse> {
    this.requests.push(request);
    const rule = this.faults.find(
      ({ route, remainingCount }) =>
        remainingCount > 0 && matchRoute(route, request),
    );
    const hold = this.holds.find(({ route }) => matchRoute(route, request));
    if (rule) {
      rule.remainingCount -= 1;
      return this.applyFault(rule.fault, request);
    }
    const response = this.routeRequest(request);
    await hold?.released;
    return response;
  }

  private async applyFault(
    fault: Fault,
    request: StandInRequest,
  ): Promise<StandInResponse> {
    if (fault instanceof StandInResponse) {
      return fault;
    }
    if (fault === 'lost_response') {
      this.routeRequest(request);
    } else if (fault === 'silence') {
      await new Promise<void>(
        resolve =>
          request.timeoutMs > 0 && setTimeout(resolve, request.timeoutMs),
      );
    } else if (fault !== 'timeout') {
      return FAULT_RESPONSES[fault];
    }
    throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
  }

  private routeRequest(request: StandInRequest): StandInResponse {
    try {
      if (!PUBLIC_ROUTES.some(route => matchRoute(route, request))) {
        this.state.authenticateToken('access_token', request.accessToken);
      }
      for (const [route, handler] of this.routes) {
        const match = matchRoute(route, request);
        if (match) {
          return convertToResponse(handler(request, match[1] ?? ''));
        }
      }
      return NOT_FOUND;
    } catch (error) {
      if (error instanceof StandInResponse) {
        return error;
      }
      throw error;
    }
  }
}

function convertToResponse(result: unknown): StandInResponse {
  if (result instanceof StandInResponse) {
    return result;
  }
  return result === undefined
    ? new StandInResponse(204)
    : new StandInResponse(200, JSON.stringify(result));
}
