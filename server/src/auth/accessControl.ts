import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { limitPendingRequests } from '../http/pendingRequests';
import { requireEnrollment } from './authenticateToken';
import type { AgentSession, Session } from './Session';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `admin`. The handler of a `handler` route authenticates the bearer token itself. */
    access?: 'public' | 'member' | 'agent' | 'admin' | 'handler';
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

async function checkAccess(
  context: ServerContext,
  request: FastifyRequest,
): Promise<void> {
  const { access = 'admin' } = request.routeOptions.config;
  if (request.is404 || access === 'public' || access === 'handler') {
    return;
  }
  request.session = await context.authenticateToken(
    'access',
    getBearerToken(request),
  );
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
