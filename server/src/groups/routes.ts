import {
  buildPageSchema,
  groupAssignmentResultSchema,
  groupAssignmentSchema,
  groupInputSchema,
  groupSchema,
  idParamsSchema,
  pageQuerySchema,
  repeatableRequestSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { assignGroup } from './groupAssignments';
import { createGroup, deleteGroup, listGroups, renameGroup } from './groups';

export function registerGroupRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/groups',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List groups by name',
        querystring: pageQuerySchema,
        response: { 200: buildPageSchema(groupSchema) },
      },
    },
    ({ session, query }) => listGroups(context.db, session.orgId, query),
  );

  app.post(
    '/groups',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create a group',
        body: groupInputSchema,
        response: { 201: groupSchema },
      },
    },
    ({ session, body }, reply) => {
      reply.status(201);
      return createGroup(context, session, body);
    },
  );

  app.patch(
    '/groups/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Rename a group',
        params: idParamsSchema,
        body: groupInputSchema,
        response: { 200: groupSchema },
      },
    },
    ({ session, params, body }) =>
      renameGroup(context, session, params.id, body),
  );

  app.delete(
    '/groups/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Delete a group that has no active device or enrollment code',
        params: idParamsSchema,
        body: repeatableRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, params, body }, reply) => {
      await deleteGroup(context, session, params.id, body?.request_id);
      reply.status(204);
    },
  );

  app.post(
    '/group-assignments',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Move devices to a group, or out of theirs',
        body: groupAssignmentSchema,
        response: { 200: groupAssignmentResultSchema },
      },
    },
    ({ session, body }) => assignGroup(context, session, body),
  );
}
