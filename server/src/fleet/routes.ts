import {
  buildPageSchema,
  deviceCountSchema,
  deviceDetailSchema,
  deviceExportQuerySchema,
  deviceFilterSchema,
  deviceListItemSchema,
  deviceListQuerySchema,
  deviceUpdateSchema,
  fleetSummarySchema,
  idParamsSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { countDevices } from './countDevices';
import { exportDevices } from './export/exportDevices';
import {
  createExportLimiter,
  EXPORT_IDLE_TIMEOUT_MS,
} from './export/exportLimits';
import { getDeviceDetail } from './getDeviceDetail';
import { getFleetSummary } from './getFleetSummary';
import { listDevices } from './listDevices';
import { updateDevice } from './updateDevice';

export function registerDeviceRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  const limitExport = createExportLimiter();

  app.get(
    '/devices',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List devices',
        querystring: deviceListQuerySchema,
        response: { 200: buildPageSchema(deviceListItemSchema) },
      },
    },
    ({ session, query }) => listDevices(context, session.orgId, query),
  );

  app.get(
    '/devices/count',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Count the devices that match a filter',
        querystring: deviceFilterSchema,
        response: { 200: deviceCountSchema },
      },
    },
    ({ session, query }) => countDevices(context, session.orgId, query),
  );

  app.get(
    '/devices/summary',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Get the fleet counts and the 30-day compliance trend',
        response: { 200: fleetSummarySchema },
      },
    },
    ({ session }) => getFleetSummary(context, session),
  );

  app.get(
    '/devices/export',
    {
      config: { access: 'admin' },
      exposeHeadRoute: false,
      schema: {
        summary: 'Export devices as CSV, now or as of a past date',
        querystring: deviceExportQuerySchema,
      },
    },
    async ({ session, query }, reply) => {
      const { fileName, content } = await limitExport(() =>
        exportDevices(context, session, query),
      );
      reply.raw.setTimeout(EXPORT_IDLE_TIMEOUT_MS, () => reply.raw.destroy());
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(content);
    },
  );

  app.get(
    '/devices/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Get a device',
        params: idParamsSchema,
        response: { 200: deviceDetailSchema },
      },
    },
    ({ session, params }) => getDeviceDetail(context, session, params.id),
  );

  app.patch(
    '/devices/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Edit a device's name, asset tag or notes",
        params: idParamsSchema,
        body: deviceUpdateSchema,
        response: { 200: deviceDetailSchema },
      },
    },
    ({ session, params, body }) =>
      updateDevice(context, session, params.id, body),
  );
}
