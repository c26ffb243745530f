import {
  assignmentChangeSchema,
  assignmentResultSchema,
  buildPageSchema,
  certificateReplacementSchema,
  idParamsSchema,
  newPolicySchema,
  pageQuerySchema,
  policyEditPreviewSchema,
  policySchema,
  policyScopeSchema,
  policyUpdateSchema,
  replacementResultSchema,
  repeatableRequestSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { changeAssignments } from './assignments';
import { setPolicyScope } from './policyScope';
import { previewEdit } from './previewEdit';
import { getPolicy, listPolicies } from './readPolicies';
import { replaceCertificate } from './replaceCertificate';
import { createPolicy, deletePolicy, updatePolicy } from './writePolicies';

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
    ({ session, query }) => listPolicies(context, session.orgId, query),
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
      return createPolicy(context, session, body);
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
    ({ session, params }) => getPolicy(context, session.orgId, params.id),
  );

  app.put(
    '/policies/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary:
          'Edit a policy and queue all its payloads, or the changed ones',
        params: idParamsSchema,
        body: policyUpdateSchema,
        response: { 200: policySchema },
      },
    },
    ({ session, params, body }) =>
      updatePolicy(context, session, params.id, body),
  );

  app.post(
    '/policies/:id/preview',
    {
      config: { access: 'admin', recordSchema: policySchema },
      schema: {
        summary:
          'Count the installs that an edit would queue, without saving it',
        params: idParamsSchema,
        body: policyUpdateSchema,
        response: { 200: policyEditPreviewSchema },
      },
    },
    ({ session, params, body }) =>
      previewEdit(context, session.orgId, params.id, body),
  );

  app.put(
    '/policies/:id/scope',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Attach a policy to groups or to all devices',
        params: idParamsSchema,
        body: policyScopeSchema,
        response: { 200: policySchema },
      },
    },
    ({ session, params, body }) =>
      setPolicyScope(context, session, params.id, body),
  );

  app.delete(
    '/policies/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Delete a policy that has no scope and no active device',
        params: idParamsSchema,
        body: repeatableRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, params, body }, reply) => {
      await deletePolicy(context, session, params.id, body?.request_id);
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

  app.post(
    '/certificates/:id/replace',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Replace a certificate in every policy that uses it',
        params: idParamsSchema,
        body: certificateReplacementSchema,
        response: { 200: replacementResultSchema },
      },
    },
    ({ session, params, body }) =>
      replaceCertificate(context, session, params.id, body),
  );
}
