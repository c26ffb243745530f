import {
  assetListQuerySchema,
  assetSchema,
  assetStateChangeSchema,
  assetStateResultSchema,
  assetSummarySchema,
  assetUpdateSchema,
  buildPageSchema,
  bulkAssetResultSchema,
  bulkAssetUpdateSchema,
  idParamsSchema,
  newAssetSchema,
  repeatableRequestSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { changeAssetStates, updateAssets } from './assetStates';
import { createAsset, deleteAsset, updateAsset } from './editAssets';
import { getAsset, getAssetSummary, listAssets } from './listAssets';

export function registerAssetRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/assets',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List assets by tag',
        querystring: assetListQuerySchema,
        response: { 200: buildPageSchema(assetSchema) },
      },
    },
    ({ session, query }) => listAssets(context, session.orgId, query),
  );

  app.get(
    '/assets/summary',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Get the counts of the asset register',
        response: { 200: assetSummarySchema },
      },
    },
    ({ session }) => getAssetSummary(context, session.orgId),
  );

  app.post(
    '/assets',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add an asset that has not enrolled',
        body: newAssetSchema,
        response: { 201: assetSchema },
      },
    },
    ({ session, body }, reply) => {
      reply.status(201);
      return createAsset(context, session, body);
    },
  );

  app.patch(
    '/assets',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Set the state of several assets, enrolled or not',
        body: bulkAssetUpdateSchema,
        response: { 200: bulkAssetResultSchema },
      },
    },
    ({ session, body }) => updateAssets(context, session, body),
  );

  app.get(
    '/assets/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Get an asset',
        params: idParamsSchema,
        response: { 200: assetSchema },
      },
    },
    ({ session, params }) => getAsset(context.db, session.orgId, params.id),
  );

  app.patch(
    '/assets/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Edit an asset',
        params: idParamsSchema,
        body: assetUpdateSchema,
        response: { 200: assetSchema },
      },
    },
    ({ session, params, body }) =>
      updateAsset(context, session, params.id, body),
  );

  app.delete(
    '/assets/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Delete an asset that never enrolled',
        params: idParamsSchema,
        body: repeatableRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, params, body }, reply) => {
      await deleteAsset(context, session, params.id, body?.request_id);
      reply.status(204);
    },
  );

  app.post(
    '/asset-state-changes',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Set the state of the target devices' assets",
        body: assetStateChangeSchema,
        response: { 200: assetStateResultSchema },
      },
    },
    ({ session, body }) => changeAssetStates(context, session, body),
  );
}
