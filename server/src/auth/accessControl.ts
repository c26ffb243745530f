import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { limitPendingRequests } from '../http/pendingRequests';
import type { AgentSession, Session } from './Session';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `admin`. */
    access?: 'public' | 'member' | 'agent' | 'admin';
  }
  interface FastifyRequest {
    /** Set on `member`, `agent` and `admin` routes. */
    session: Session;
    /** Set on `agent` routes. */
    agentSession: AgentSession;
  }
}

function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError('unauthorized', 'Sign in first');
  }
  return token;
}

function requireEnrollment(session: Session): AgentSession {
  const { enrollmentId, deviceId } = session;
  if (enrollmentId === null || deviceId === null) {
    throw new ApiError('not_enrolled', 'Enroll this tablet first');
  }
  return { ...session, enrollmentId, deviceId };
}

async function checkAccess(
  context: ServerContext,
  request: FastifyRequest,
): Promise<void> {
  const { access = 'admin' } = request.routeOptions.config;
  if (request.is404 || access === 'public') {
    return;
  }
  request.session = await context.authenticateToken(
    'access',
    getBearerToken(request),
  );
  // An admin's console is not limited, even on an enrolled tablet.
  if (access !== 'admin') {
    context.limitRequestRate(request.session);
  } else if (request.session.role !== 'admin') {
    throw new ApiError('forbidden', 'Only an administrator can do this');
  }
  if (access === 'agent') {
    request.agentSession = requireEnrollment(request.session);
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
