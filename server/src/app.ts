import compress from '@fastify/compress';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerDownloadRoutes } from './actions/downloadRoutes';
import { registerActionRoutes } from './actions/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerAssetRoutes } from './assets/routes';
import { registerAuditRoutes } from './audit/routes';
import { registerAccessControl } from './auth/accessControl';
import { registerAuthRoutes } from './auth/routes';
import { registerCertificateRoutes } from './certificates/routes';
import { registerCheckinRoutes } from './checkin/routes';
import { registerCommandRoutes } from './commands/routes';
import type { ServerContext } from './context';
import { registerEnrollmentRoutes } from './enrollment/routes';
import { registerHistoryRoutes } from './fleet/historyRoutes';
import { registerDeviceRoutes } from './fleet/routes';
import { registerGroupRoutes } from './groups/routes';
import { registerHealthRoutes } from './health/routes';
import { createNotFoundError } from './http/ApiError';
import type { ApiServer } from './http/ApiServer';
import { registerCsvExports } from './http/csvExport';
import { limitPendingRequests } from './http/pendingRequests';
import { ignoreEmptyBody, refuseUnknownKeys } from './http/requestBodies';
import { sendError } from './http/sendError';
import { compileSerializer, compileValidator } from './http/validation';
import { registerImportRoutes } from './imports/routes';
import { registerMemberRoutes } from './members/routes';
import { registerMessageRoutes } from './messages/routes';
import { registerPolicyRoutes } from './policies/routes';
import { MINUTE_MS } from './time';
import { registerUsageRoutes } from './usage/routes';

const MAX_BODY_BYTES = 1024 * 1024;
// A smaller response fits in one packet anyway.
const MIN_COMPRESSED_BYTES = 1024;
// Up to this size, compressing takes less time than setting up a stream for it.
const MAX_INLINE_COMPRESSED_BYTES = 32 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = MINUTE_MS;
// A socket is also idle while its handler runs, so this exceeds the slowest bulk action.
const SOCKET_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

const ROUTE_MODULES = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerMemberRoutes,
  registerEnrollmentRoutes,
  registerCheckinRoutes,
  registerPolicyRoutes,
  registerGroupRoutes,
  registerCertificateRoutes,
  registerDownloadRoutes,
  registerActionRoutes,
  registerDeviceRoutes,
  registerAssetRoutes,
  registerImportRoutes,
  registerHistoryRoutes,
  registerCommandRoutes,
  registerMessageRoutes,
  registerUsageRoutes,
  registerAlertRoutes,
  registerAuditRoutes,
];

/** Registers Fastify plugins before access control and the routes. */
export type PluginRegistrar = (app: ApiServer) => Promise<void>;

export async function createApp(
  context: ServerContext,
  registerPlugins?: PluginRegistrar,
): Promise<ApiServer> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    trustProxy: context.config.trustProxy,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('Route');
  });
  app.addHook('onRequest', ignoreEmptyBody);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    done();
  });

  app.addHook('onRoute', refuseUnknownKeys);
  app.addHook('onRoute', route => {
    route.handler = limitPendingRequests(route.handler);
  });
  // close() ends only the connections that are idle now, and would wait for the others to time out.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  await app.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    syncThreshold: MAX_INLINE_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  await registerPlugins?.(app);
  registerCsvExports(app);
  registerAccessControl(app, context);
  for (const registerRoutes of ROUTE_MODULES) {
    registerRoutes(app, context);
  }
  return app;
}
