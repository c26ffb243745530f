import cors from '@fastify/cors';
import type { ServerContext } from '@tabard/server/src/context';
import {
  startServer,
  type RunningServer,
} from '@tabard/server/src/startServer';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** The production server plus CORS, which only the browser preview needs. */
export function startDevServer(context: ServerContext): Promise<RunningServer> {
  return startServer(context, async app => {
    await app.register(cors, {
      origin: LOOPBACK_ORIGIN_PATTERN,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: '*',
    });
  });
}
