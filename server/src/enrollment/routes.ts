import {
  enrollRequestSchema,
  enrollResponseSchema,
  idParamsSchema,
  repeatableRequestSchema,
} from '@tabard/contract';
import { assertEnrollmentOpen } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { registerCodeRoutes } from './codeRoutes';
import { enrollDevice } from './enrollDevice';
import { declineUnenroll, requestUnenroll } from './unenrollRequests';

export function registerEnrollmentRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  registerCodeRoutes(app, context);

  app.post(
    '/enroll',
    {
      config: { access: 'member' },
      schema: {
        summary: "Enroll a tablet and bind the caller's tokens to it",
        body: enrollRequestSchema,
        response: { 200: enrollResponseSchema },
      },
    },
    request => enrollDevice(context, request.session, request.body),
  );

  // Public, because a signed-out tablet has no token and must still clear itself when it is retired.
  app.get(
    '/enrollments/:id/status',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Check that an enrollment is open (410 once it is closed)',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params }, reply) => {
      await assertEnrollmentOpen(context.agentDb, { id: params.id });
      reply.status(204);
    },
  );

  app.post(
    '/unenroll-request',
    {
      config: { access: 'agent' },
      schema: {
        summary: 'Ask the administrators to retire this tablet',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await requestUnenroll(context, request.agentSession);
      reply.status(204);
    },
  );

  app.delete(
    '/devices/:id/unenroll-request',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Decline an unenroll request and tell the employee',
        params: idParamsSchema,
        body: repeatableRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await declineUnenroll(
        context,
        request.session,
        request.params.id,
        request.body?.request_id,
      );
      reply.status(204);
    },
  );
}
