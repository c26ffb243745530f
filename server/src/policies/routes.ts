import {
  assignmentChangeSchema,
  assignmentResultSchema,
  buildPageSchema,
  idParamsSchema,
  newPolicySchema,
  pageQuerySchema,
  policySchema,
  policyUpdateSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { changeAssignments } from './assignments';
import { createPolicy } from './createPolicy';
import { deletePolicy } from './deletePolicy';
import { getPolicy, listPolicies } from './readPolicies';
import { updatePolicy } from './updatePolicy';

export function registerPolicyRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/policies',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List policies by name, with their rollout counts',
        querystring: pageQuerySchema,
        response: { 200: buildPageSchema(policySchema) },
      },
    },
    ({ session, query }) => listPolicies(context.db, session.orgId, query),
  );

  app.post(
    '/policies',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create a policy',
        body: newPolicySchema,
        response: { 201: policySchema },
      },
    },
    ({ session, body }, reply) => {
      reply.status(201);
      return createPolicy(context, session.orgId, body);
    },
  );

  app.get(
    '/policies/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Get a policy',
        params: idParamsSchema,
        response: { 200: policySchema },
      },
    },
    ({ session, params }) => getPolicy(context.db, session.orgId, params.id),
  );

  app.put(
    '/policies/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Edit a policy and queue its payloads again',
        params: idParamsSchema,
        body: policyUpdateSchema,
        response: { 200: policySchema },
      },
    },
    ({ session, params, body }) =>
      updatePolicy(context, session, params.id, body),
  );

  app.delete(
    '/policies/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Delete a policy that no active device has',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, params }, reply) => {
      await deletePolicy(context, session, params.id);
      reply.status(204);
    },
  );

  app.post(
    '/policy-assignments',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Assign policies to devices and remove others',
        body: assignmentChangeSchema,
        response: { 200: assignmentResultSchema },
      },
    },
    ({ session, body }) => changeAssignments(context, session, body),
  );
}
