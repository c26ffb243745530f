import {
  alertPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { listAlerts, markAlertRead, markAllAlertsRead } from './alerts';

export function registerAlertRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/alerts',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List alerts, newest first',
        querystring: pageQuerySchema,
        response: { 200: alertPageSchema },
      },
    },
    request => listAlerts(context, request.session.orgId, request.query),
  );

  app.post(
    '/alerts/:id/read',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Mark an alert as read',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await markAlertRead(context, request.session, request.params.id);
      reply.status(204);
    },
  );

  app.post(
    '/alerts/read-all',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Mark every alert as read',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await markAllAlertsRead(context, request.session);
      reply.status(204);
    },
  );
}
