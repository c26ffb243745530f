import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        // The route pattern replaces the URL, because a download URL is a credential.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
          ip: request.ip,
        }),
        // A pg error also carries the failing row and the client with its password.
        err: (error: Error) => ({
          type: error.name,
          message: error.message,
          stack: error.stack,
        }),
      },
    },
    destination,
  );
}

/** For a route that logs only warnings and errors. Its requests share one logger, because each logs at most one line. */
export function createQuietLoggerFactory(
  logger: FastifyBaseLogger,
): () => FastifyBaseLogger {
  const quietLogger = logger.child({}, { level: 'warn' });
  return () => quietLogger;
}
