import {
  buildPageSchema,
  memberListQuerySchema,
  memberSchema,
  memberUpdateSchema,
  newMemberSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { eraseMember } from './eraseMember';
import { getMember, listMembers } from './readMembers';
import { createMember, updateMember } from './saveMember';

const memberParamsSchema = memberSchema.pick({ user_id: true });

export function registerMemberRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/members',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List members by name',
        querystring: memberListQuerySchema,
        response: { 200: buildPageSchema(memberSchema) },
      },
    },
    request => listMembers(context, request.session.orgId, request.query),
  );

  app.post(
    '/members',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add a member',
        body: newMemberSchema,
        response: { 201: memberSchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      return createMember(context, request.session, request.body);
    },
  );

  app.get(
    '/members/:user_id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Get a member',
        params: memberParamsSchema,
        response: { 200: memberSchema },
      },
    },
    ({ session, params }) =>
      getMember(context.db, session.orgId, params.user_id),
  );

  app.patch(
    '/members/:user_id',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Change a member's details, role, password or active state",
        params: memberParamsSchema,
        body: memberUpdateSchema,
        response: { 200: memberSchema },
      },
    },
    ({ session, params, body }) =>
      updateMember(context, session, params.user_id, body),
  );

  app.post(
    '/members/:user_id/erase',
    {
      config: { access: 'admin' },
      schema: {
        summary:
          'Erase the personal data of a deactivated member without devices',
        params: memberParamsSchema,
        response: { 200: memberSchema },
      },
    },
    ({ session, params }) => eraseMember(context, session, params.user_id),
  );
}
