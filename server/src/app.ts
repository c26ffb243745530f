import Fastify, { type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { registerAccessControl } from './auth/accessControl';
import { registerAuthRoutes } from './auth/routes';
import type { ServerContext } from './context';
import { registerHealthRoutes } from './health/routes';
import { createNotFoundError } from './http/ApiError';
import type { ApiServer } from './http/ApiServer';
import { convertZodError } from './http/parseInput';
import { sendError } from './http/sendError';

const MAX_BODY_BYTES = 1024 * 1024;

const ROUTE_MODULES = [registerHealthRoutes, registerAuthRoutes];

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
    trustProxy: context.config.trustProxy,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<ZodType>(({ schema }) => input => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: convertZodError(error) } : { value: data };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('Route');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    done();
  });

  await registerPlugins?.(app);
  registerAccessControl(app, context);
  for (const registerRoutes of ROUTE_MODULES) {
    registerRoutes(app, context);
  }
  return app;
}
