import {
  assetLinkSchema,
  buildPageSchema,
  deviceCountSchema,
  deviceDetailSchema,
  deviceExportQuerySchema,
  deviceFilterSchema,
  deviceIdsSchema,
  deviceListItemSchema,
  deviceListQuerySchema,
  deviceTargetSchema,
  deviceUpdateSchema,
  fleetSummarySchema,
  idParamsSchema,
  targetPreviewSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { sendCsvExport } from '../http/csvExport';
import { linkAsset, updateDevice } from './editDevice';
import { exportDevices } from './export/exportDevices';
import { getDeviceDetail } from './getDeviceDetail';
import { getFleetSummary } from './getFleetSummary';
import {
  countDevices,
  listDevices,
  listSelectableIds,
  previewTarget,
} from './listDevices';

export function registerDeviceRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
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
    '/devices/ids',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List the ids of the active devices that match a filter',
        querystring: deviceFilterSchema,
        response: { 200: deviceIdsSchema },
      },
    },
    ({ session, query }) => listSelectableIds(context, session.orgId, query),
  );

  app.post(
    '/devices/target-preview',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Count and name the devices that a bulk action would reach',
        body: deviceTargetSchema,
        response: { 200: targetPreviewSchema },
      },
    },
    ({ session, body }) => previewTarget(context, session.orgId, body),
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
    ({ session, query }, reply) =>
      sendCsvExport(reply, () => exportDevices(context, session, query)),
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
    ({ session, params }) => getDeviceDetail(context, session.orgId, params.id),
  );

  app.patch(
    '/devices/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Edit a device's name, notes or asset fields",
        params: idParamsSchema,
        body: deviceUpdateSchema,
        response: { 200: deviceDetailSchema },
      },
    },
    ({ session, params, body }) =>
      updateDevice(context, session, params.id, body),
  );

  app.post(
    '/devices/:id/asset-link',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Link a device to an asset, and retire the asset's old device",
        params: idParamsSchema,
        body: assetLinkSchema,
        response: { 200: deviceDetailSchema },
      },
    },
    ({ session, params, body }) => linkAsset(context, session, params.id, body),
  );
}
