import {
  buildPageSchema,
  codeRequestSchema,
  codeValidationRequestSchema,
  codeValidationSchema,
  enrollmentCodeSchema,
  newEnrollmentCodeSchema,
  pageQuerySchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { createCode, listCodes, revokeCode } from './codes';
import { validateCode } from './redeemCode';

export function registerCodeRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/enrollment-codes',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List enrollment codes, newest first',
        querystring: pageQuerySchema,
        response: { 200: buildPageSchema(enrollmentCodeSchema) },
      },
    },
    request => listCodes(context, request.session.orgId, request.query),
  );

  app.post(
    '/enrollment-codes',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create an enrollment code',
        body: newEnrollmentCodeSchema,
        response: { 201: enrollmentCodeSchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      return createCode(context, request.session, request.body);
    },
  );

  app.post(
    '/enrollment-codes/validate',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Check an enrollment code without using it',
        body: codeValidationRequestSchema,
        response: { 200: codeValidationSchema },
      },
    },
    request => validateCode(context, request.session, request.body),
  );

  app.post(
    '/enrollment-codes/:code/revoke',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Revoke an enrollment code',
        params: codeRequestSchema,
        response: { 200: enrollmentCodeSchema },
      },
    },
    request => revokeCode(context, request.session, request.params.code),
  );
}
