import {
  buildPageSchema,
  complianceHistoryEntrySchema,
  deviceEnrollmentSchema,
  deviceEventSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import {
  listComplianceHistory,
  listDeviceEvents,
  listEnrollments,
} from './deviceHistory';

export function registerHistoryRoutes(
  app: ApiServer,
  { db }: ServerContext,
): void {
  app.get(
    '/devices/:id/events',
    {
      config: { access: 'admin' },
      schema: {
        summary: "List a device's history, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: buildPageSchema(deviceEventSchema) },
      },
    },
    ({ session, params, query }) =>
      listDeviceEvents(db, session.orgId, params.id, query),
  );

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

  app.get(
    '/devices/:id/enrollments',
    {
      config: { access: 'admin' },
      schema: {
        summary: "List a device's enrollments, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: buildPageSchema(deviceEnrollmentSchema) },
      },
    },
    ({ session, params, query }) =>
      listEnrollments(db, session.orgId, params.id, query),
  );
}
