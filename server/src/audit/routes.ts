import {
  auditEventSchema,
  auditFilterSchema,
  auditListQuerySchema,
  buildPageSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { sendCsvExport } from '../http/csvExport';
import { exportAuditEvents, listAuditEvents } from './auditEvents';

export function registerAuditRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/audit-events',
    {
      config: { access: 'admin' },
      schema: {
        summary: "List the organisation's admin writes, newest first",
        querystring: auditListQuerySchema,
        response: { 200: buildPageSchema(auditEventSchema) },
      },
    },
    ({ session, query }) => listAuditEvents(context.db, session, query),
  );

  app.get(
    '/audit-events/export',
    {
      config: { access: 'admin' },
      exposeHeadRoute: false,
      schema: {
        summary: "Export the organisation's admin writes as CSV",
        querystring: auditFilterSchema,
      },
    },
    ({ session, query }, reply) =>
      sendCsvExport(reply, () => exportAuditEvents(context, session, query)),
  );
}
