import {
  buildPageSchema,
  complianceHistoryEntrySchema,
  idParamsSchema,
  pageQuerySchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { listComplianceHistory } from './listComplianceHistory';

export function registerComplianceRoutes(
  app: ApiServer,
  { db }: ServerContext,
): void {
  app.get(
    '/devices/:id/compliance-history',
    {
      config: { access: 'admin' },
      schema: {
        summary: "List a device's compliance reasons, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: buildPageSchema(complianceHistoryEntrySchema) },
      },
    },
    ({ session, params, query }) =>
      listComplianceHistory(db, session.orgId, params.id, query),
  );
}
