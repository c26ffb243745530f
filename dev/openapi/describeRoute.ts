import type { SwaggerTransform } from '@fastify/swagger';
import { errorBodySchema } from '@tabard/contract';
import { NO_CONTENT_RESPONSE } from '@tabard/server/src/http/responses';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no token.',
  member: 'Role: any member.',
  agent: 'Role: any member, with a token that is bound to an open enrollment.',
  admin: 'Role: admin.',
};

/** These routes send bytes, which their response schemas cannot describe. */
const FILE_CONTENT_TYPES: Record<string, string> = {
  '/audit-events/export': 'text/csv',
  '/devices/export': 'text/csv',
  '/payloads/:id/file': '*/*',
  '/downloads/:id': '*/*',
};

function buildResponse(
  description: string,
  contentType: string,
  schema: z.ZodType,
): object {
  return { description, content: { [contentType]: { schema } } };
}

/** Adds the role, the security requirement and the error body to a route's schema. */
export const describeRoute: SwaggerTransform = input => {
  const { schema, url, route } = input;
  const { access = 'admin' } = route.config ?? {};
  const fileContentType = FILE_CONTENT_TYPES[url];
  const response = Object.assign(
    { default: buildResponse('An error', 'application/json', errorBodySchema) },
    schema.response,
    schema.response === NO_CONTENT_RESPONSE && {
      204: z.null().describe('No content'),
    },
    fileContentType && {
      200: buildResponse('The file', fileContentType, z.file()),
    },
  );
  return jsonSchemaTransform({
    ...input,
    schema: {
      ...schema,
      tags: url.split('/').slice(1, 2),
      description: ACCESS_DESCRIPTIONS[access],
      security: access === 'public' ? [] : [{ bearer: [] }],
      response,
    },
  });
};
