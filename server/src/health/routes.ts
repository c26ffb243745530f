import * as z from 'zod';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { checkHealth } from './checkHealth';

export function registerHealthRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(context),
  );
}
