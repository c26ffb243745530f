import {
  accountSchema,
  loginRequestSchema,
  passwordChangeSchema,
  refreshRequestSchema,
  tokenPairSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { createQuietLoggerFactory } from '../logger';
import { changePassword, getAccount } from './account';
import { logIn } from './logIn';
import { createSessionRefresher } from './refreshSession';
import { revokeSession } from './sessions';

export function registerAuthRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  const refreshSession = createSessionRefresher(context);

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in',
        body: loginRequestSchema,
        response: { 200: tokenPairSchema },
      },
    },
    request => logIn(context, request.body, request.ip),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      // Every tablet refreshes once an hour.
      childLoggerFactory: createQuietLoggerFactory(app.log),
      schema: {
        summary: 'Get a new access token',
        body: refreshRequestSchema,
        response: { 200: tokenPairSchema },
      },
    },
    request => refreshSession(request.body.refresh_token),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'member' },
      schema: { summary: 'Sign out', response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await revokeSession(context, request.session);
      reply.status(204);
    },
  );

  app.get(
    '/me',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the signed-in member',
        response: { 200: accountSchema },
      },
    },
    request => getAccount(context, request.session),
  );

  app.put(
    '/me/password',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Change your own password',
        body: passwordChangeSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await changePassword(context, request.session, request.body);
      reply.status(204);
    },
  );
}
