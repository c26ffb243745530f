import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { limitPendingRequests } from '../http/pendingRequests';
import type { AgentSession, EnrollmentIds, Session } from './Session';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `admin`. */
    access?: 'public' | 'member' | 'agent' | 'admin';
    /** The handler enforces `access`, in a statement that it has to run anyway. */
    isAuthenticatedByHandler?: boolean;
  }
  interface FastifyRequest {
    /** Set on `member`, `agent` and `admin` routes. */
    session: Session;
    /** Set on `agent` routes. */
    agentSession: AgentSession;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError('unauthorized', 'Sign in first');
  }
  return token;
}

export function requireEnrollment({
  enrollmentId,
  deviceId,
}: Pick<Session, keyof EnrollmentIds>): EnrollmentIds {
  if (enrollmentId === null || deviceId === null) {
    throw new ApiError('not_enrolled', 'Enroll this tablet first');
  }
  return { enrollmentId, deviceId };
}

async function checkAccess(
  context: ServerContext,
  request: FastifyRequest,
): Promise<void> {
  const { access = 'admin', isAuthenticatedByHandler } =
    request.routeOptions.config;
  if (request.is404 || access === 'public') {
    return;
  }
  const accessToken = getBearerToken(request);
  if (isAuthenticatedByHandler) {
    return;
  }
  request.session = await context.authenticateToken('access', accessToken);
  // An admin's console is not limited, even on an enrolled tablet.
  if (access !== 'admin') {
    context.limitRequestRate(request.session);
  } else if (request.session.role !== 'admin') {
    throw new ApiError('forbidden', 'Only an administrator can do this');
  }
  if (access === 'agent') {
    request.agentSession = {
      ...request.session,
      ...requireEnrollment(request.session),
    };
  }
}

export function registerAccessControl(
  app: ApiServer,
  context: ServerContext,
): void {
  app.decorateRequest('session');
  app.decorateRequest('agentSession');
  app.addHook(
    'onRequest',
    limitPendingRequests((request: FastifyRequest) =>
      checkAccess(context, request),
    ),
  );
}
