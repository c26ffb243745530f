import type { ErrorBody } from '@tabard/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';
import { createUnavailableError } from './pendingRequests';

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // A route that streams a file has already set its own content type and encoding.
  reply.type('application/json').removeHeader('content-encoding');
  if (error instanceof ApiError) {
    reply.status(error.statusCode).send(error.body);
  } else if (error.statusCode !== undefined && error.statusCode < 500) {
    // Fastify's own refusals: malformed JSON or URL, unsupported content type, body too large.
    reply.status(error.statusCode).send({
      code: 'invalid_input',
      message: error.message,
    } satisfies ErrorBody);
  } else if (error.statusCode === 503) {
    request.log.error({ err: error, req: request }, 'Database unavailable');
    reply.status(503).send(createUnavailableError().body);
  } else {
    request.log.error({ err: error, req: request }, 'Request failed');
    reply.status(500).send({
      code: 'internal_error',
      message: 'The server had a problem. Try again.',
    } satisfies ErrorBody);
  }
}
