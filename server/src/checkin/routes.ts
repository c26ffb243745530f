import { checkinRequestSchema, checkinResponseSchema } from '@tabard/contract';
import { getBearerToken } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/ApiServer';
import { createQuietLoggerFactory } from '../logger';
import { createCheckinBatcher } from './batchCheckins';

export function registerCheckinRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  const submitCheckin = createCheckinBatcher(context);

  app.post(
    '/checkin',
    {
      config: { access: 'agent', isAuthenticatedByHandler: true },
      // At `info`, a fleet's check-ins would be nearly all of the log.
      childLoggerFactory: createQuietLoggerFactory(app.log),
      schema: {
        summary: "Upload a tablet's report and receive what changed for it",
        body: checkinRequestSchema,
        response: { 200: checkinResponseSchema },
      },
    },
    request =>
      submitCheckin({
        accessToken: getBearerToken(request),
        report: request.body,
      }),
  );
}
