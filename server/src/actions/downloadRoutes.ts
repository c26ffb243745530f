import { downloadUrlSchema, idParamsSchema } from '@tabard/contract';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { downloadPayload, type PayloadFile } from './downloadPayload';
import {
  createDownloadUrl,
  downloadSignedFile,
  signedQuerySchema,
} from './downloadUrls';

const FILE_RESPONSE = { 200: z.unknown().describe("The file's bytes") };

function sendFile(reply: FastifyReply, file: PayloadFile): FastifyReply {
  return reply
    .type(file.contentType)
    .header('content-disposition', `inline; filename="${file.fileName}"`)
    .send(file.content);
}

export function registerDownloadRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/payloads/:id/file',
    {
      config: { access: 'agent' },
      schema: {
        summary: "Download a payload's file",
        params: idParamsSchema,
        response: FILE_RESPONSE,
      },
    },
    async ({ agentSession, params }, reply) =>
      sendFile(reply, await downloadPayload(context, agentSession, params.id)),
  );

  app.post(
    '/payloads/:id/download-url',
    {
      config: { access: 'agent' },
      schema: {
        summary: "Get a 5-minute URL of a payload's file for the browser",
        params: idParamsSchema,
        response: { 200: downloadUrlSchema },
      },
    },
    ({ agentSession, params }) =>
      createDownloadUrl(context, agentSession, params.id),
  );

  app.get(
    '/downloads/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Download a file through its signed URL',
        params: idParamsSchema,
        querystring: signedQuerySchema,
        response: FILE_RESPONSE,
      },
    },
    async ({ params, query }, reply) =>
      sendFile(reply, await downloadSignedFile(context, params.id, query)),
  );
}
