import {
  buildPageSchema,
  idParamsSchema,
  messageRecipientSchema,
  newMessageSchema,
  pageQuerySchema,
  recipientListQuerySchema,
  sentMessageSchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { markMessageRead } from './inbox';
import { sendMessage } from './sendMessage';
import { listRecipients, listSentMessages } from './sentMessages';

export function registerMessageRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/messages',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'List sent messages, newest first',
        querystring: pageQuerySchema,
        response: { 200: buildPageSchema(sentMessageSchema) },
      },
    },
    request => listSentMessages(context, request.session.orgId, request.query),
  );

  app.post(
    '/messages',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Send a message to devices',
        body: newMessageSchema,
        response: { 201: sentMessageSchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      return sendMessage(context, request.session, request.body);
    },
  );

  app.get(
    '/messages/:id/recipients',
    {
      config: { access: 'admin' },
      schema: {
        summary:
          "List a message's devices by name, with their delivery and read times",
        params: idParamsSchema,
        querystring: recipientListQuerySchema,
        response: { 200: buildPageSchema(messageRecipientSchema) },
      },
    },
    ({ session, params, query }) =>
      listRecipients(context, session.orgId, params.id, query),
  );

  app.post(
    '/messages/:id/read',
    {
      config: { access: 'agent' },
      schema: {
        summary: 'Mark a message as read on this tablet',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await markMessageRead(context, request.agentSession, request.params.id);
      reply.status(204);
    },
  );
}
