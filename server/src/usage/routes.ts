import {
  idParamsSchema,
  usageSchema,
  usageEntrySchema,
} from '@tabard/contract';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { enterUsage } from './enterUsage';

export function registerUsageRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.put(
    '/devices/:id/usage',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Enter a device's data use for the current period",
        params: idParamsSchema,
        body: usageEntrySchema,
        response: { 200: usageSchema },
      },
    },
    request =>
      enterUsage(context, request.session, request.params.id, request.body),
  );
}
